import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, THEMES, type Theme } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { createFriendLink } from '../../../utils/social/friendLinks';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { Portrait } from './Portrait';

/** Scanners need dark modules on a light background, also in the dark theme. */
const CODE_COLORS = THEMES.light.colors;
const MAX_CODE_SIZE = 200;
const CODE_WINDOW_WIDTH_RATIO = 0.5;

export const FriendCodeCard: React.FC = () => {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const { user, services } = useSession();
  const { profile } = useAccount();
  const link = createFriendLink(profile.handle);
  const share = useAsyncAction(() =>
    services.sharing.shareText(`Add me on Pixdrobe! My ID is @${profile.handle}\n${link}`),
  );

  return (
    <Card color="primaryTint" padding={spacing.lg} style={styles.card}>
      <View accessible role="img" aria-label="Your friend QR code" style={styles.code}>
        <QrCode
          value={link}
          size={Math.min(MAX_CODE_SIZE, Math.round(width * CODE_WINDOW_WIDTH_RATIO))}
          color={CODE_COLORS.text}
          backgroundColor={CODE_COLORS.surface}
        />
      </View>
      <View style={styles.identity}>
        <Portrait person={{ ...profile, uid: user.uid }} />
        <AppText selectable variant="label" align="center" style={styles.handle}>
          @{profile.handle}
        </AppText>
        <PressableScale
          aria-label="Share my ID"
          onPress={() => share.runAction()}
          style={styles.share}
        >
          <Icon name="share-outline" size={18} color="primaryText" />
          <AppText variant="label" color="primaryText" style={styles.shareLabel}>
            Share my ID
          </AppText>
        </PressableScale>
      </View>
    </Card>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm },
    code: { padding: spacing.lg, borderRadius: radii.tile, backgroundColor: CODE_COLORS.surface },
    identity: { maxWidth: '100%', alignItems: 'center' },
    handle: { maxWidth: '100%', marginTop: spacing.xs },
    share: {
      minHeight: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginBottom: -spacing.sm,
    },
    shareLabel: { flexShrink: 1 },
  });

import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { SpriteView } from '../../../components/SpriteView';
import { TokenAmount } from '../../../components/TokenAmount';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { formatTokenCount } from '../../../utils/format';
import { useThemedStyles } from '../../../utils/theme';
import { ProfileLinks } from './ProfileLinks';

const PORTRAIT_SIZE = 88;
/** A longer name is set smaller, so that it fits beside the portrait at a window width of 320. */
const MAX_TITLE_NAME_LENGTH = 12;

const TokenTile: React.FC<{ label: string; tokenCount: number }> = ({ label, tokenCount }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  return (
    <PressableScale
      aria-label={`${label}: ${formatTokenCount(tokenCount)}`}
      onPress={() => navigation.navigate('Plan')}
      style={styles.tokenTile}
    >
      <TokenAmount>{tokenCount}</TokenAmount>
      <AppText variant="caption" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </PressableScale>
  );
};

export const ProfileCard: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { profile, balance } = useAccount();
  const { avatarTraits, bodyShape, isLoading } = useCurrentAvatar();

  return (
    <Card padding={0}>
      <View style={styles.summary}>
        <PressableScale aria-label="Edit your avatar" onPress={() => navigation.navigate('Avatar')}>
          <View style={styles.portrait}>
            {!isLoading && (
              <SpriteView
                config={{
                  avatarTraits,
                  bodyShape,
                  pose: 'stand',
                  expression: 'smile',
                  garments: [],
                }}
                crop="head"
                scale={2}
              />
            )}
          </View>
          <View style={styles.brush}>
            <Icon name="brush" size={13} color="onFill" />
          </View>
        </PressableScale>
        <View style={styles.details}>
          <View style={styles.names}>
            <AppText
              variant={profile.displayName.length > MAX_TITLE_NAME_LENGTH ? 'headline' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.name}
            >
              {profile.displayName}
            </AppText>
            <AppText
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.name}
            >
              {`@${profile.handle}`}
            </AppText>
          </View>
          <View style={styles.tokenTiles}>
            <TokenTile label="Plan tokens" tokenCount={balance.planTokens} />
            <TokenTile label="Permanent" tokenCount={balance.permanentTokens} />
          </View>
        </View>
      </View>
      <ProfileLinks />
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    portrait: {
      width: PORTRAIT_SIZE,
      height: PORTRAIT_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.tilePink,
    },
    brush: {
      position: 'absolute',
      right: -4,
      bottom: -4,
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
    details: { flex: 1, gap: spacing.sm },
    names: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    name: { maxWidth: '100%' },
    tokenTiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tokenTile: {
      flexGrow: 1,
      padding: 6,
      borderRadius: radii.tile,
      backgroundColor: colors.warningTint,
    },
  });

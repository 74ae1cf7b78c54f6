import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TokenAmount } from '../../../components/TokenAmount';
import { SAMPLE_IMAGES } from '../../../constants/illustrations';
import type { Theme } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { describeBatchQuote } from '../../../utils/addItem/describeBatchQuote';
import { formatTokenCount } from '../../../utils/format';
import { useThemedStyles } from '../../../utils/theme';

const SAMPLE_CUTOUTS = [SAMPLE_IMAGES.bomber, SAMPLE_IMAGES.goldSkirt, SAMPLE_IMAGES.stripedTee];
const MAX_SHOWN_PHOTO_COUNT = 3;

function getTitle(photoCount: number): string {
  if (photoCount === 0) return 'One photo, every piece';
  return photoCount === 1 ? 'Your photo is ready' : `Your ${photoCount} photos are ready`;
}

interface AddItemIntroductionProps {
  /** The chosen photos that have not been sent. Without any, the card shows an example. */
  photoUris: (string | null)[];
}

/** What AI does with a photo, its cost, and the balance. */
export const AddItemIntroduction: React.FC<AddItemIntroductionProps> = ({ photoUris }) => {
  const styles = useThemedStyles(createStyles);
  const { account, totalTokens } = useAccount();
  const { avatar } = useCurrentAvatar();
  const spendsAvatarTokens =
    account.planTier === 'trial' &&
    !avatar &&
    photoUris.length > 1 &&
    totalTokens >= TOKENS_PER_IMAGE &&
    totalTokens < (photoUris.length + 1) * TOKENS_PER_IMAGE;
  return (
    <Card color="aiTint" style={styles.card}>
      <View aria-hidden style={styles.pictures}>
        {photoUris
          .filter((uri) => uri !== null)
          .slice(0, MAX_SHOWN_PHOTO_COUNT)
          .map((uri) => (
            <AppImage
              key={uri}
              source={uri}
              cachePolicy="none"
              enforceEarlyResizing
              style={styles.photo}
            />
          ))}
        {photoUris.length === 0 && (
          <>
            <AppImage source={SAMPLE_IMAGES.fourGarments} style={styles.photo} />
            <Icon name="arrow-forward" size={20} color="aiText" />
            {SAMPLE_CUTOUTS.map((source, index) => (
              <View key={index} style={styles.cutoutTile}>
                <AppImage source={source} contentFit="contain" style={styles.cutout} />
              </View>
            ))}
          </>
        )}
      </View>
      <AppText role="heading" variant="headline" align="center">
        {getTitle(photoUris.length)}
      </AppText>
      {photoUris.length > 1 ? (
        <AppText variant="footnoteStrong" align="center">
          {describeBatchQuote(photoUris.length, totalTokens)}
        </AppText>
      ) : (
        <TokenAmount variant="footnote" color="textSecondary" style={styles.cost}>
          {`${TOKENS_PER_IMAGE} tokens for each item you keep. You have ${formatTokenCount(totalTokens)}.`}
        </TokenAmount>
      )}
      {spendsAvatarTokens && (
        <AppText variant="footnote" color="textSecondary" align="center">
          That would leave nothing for your avatar. You can make it first.
        </AppText>
      )}
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: 6 },
    pictures: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      marginVertical: spacing.sm,
    },
    photo: {
      width: 92,
      height: 92,
      flexShrink: 1,
      marginRight: spacing.xs,
      borderRadius: radii.tile,
      borderWidth: 3,
      borderColor: colors.onFill,
      transform: [{ rotate: '-4deg' }],
    },
    cutoutTile: {
      width: 52,
      height: 64,
      flexShrink: 1,
      padding: spacing.xs,
      borderRadius: radii.thumbnail,
      backgroundColor: colors.onFill,
    },
    cutout: { flex: 1 },
    cost: { alignSelf: 'center', maxWidth: '100%' },
  });

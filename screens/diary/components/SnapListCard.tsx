import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../constants/theme';
import { useSharingStatus, type SharingStatus } from '../../../hooks/social/useSharingStatus';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Snap } from '../../../types/records';
import { formatDuration } from '../../../utils/dateFormats';
import type { Look } from '../../../utils/diary/dayLooks';
import { formatCount } from '../../../utils/format';
import { describeMediaKind } from '../../../utils/snapMedia';
import { useThemedStyles } from '../../../utils/theme';
import { SnapVisibilityBadge } from '../../social/components/SnapVisibilityBadge';
import { ItemThumbnails } from './ItemThumbnails';
import { SnapThumbnail } from './SnapThumbnail';

const ITEM_TILE_SIZE = 36;
/** "Wednesday" still fits on one line beside the thumbnail at a window width of 320. */
const TITLE_FONT_SCALE_LIMIT = 1.6;

/** The accessible text of the visibility badge and the like count. */
function describeSharing({ visibility, phase }: SharingStatus, likeCount: number): string {
  if (visibility === 'private') return phase === 'confirmed' ? 'Private' : 'Still visible';
  if (phase === 'confirmed') return `Friends, ${formatCount(likeCount, 'like')}`;
  return phase === 'sending' ? 'Friends, sharing' : 'Friends, waiting';
}

interface SnapListCardProps {
  snap: Snap;
  title: string;
  look: Look;
}

export const SnapListCard: React.FC<SnapListCardProps> = ({ snap, title, look }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { outfitName } = look.wornOutfit;
  const mediaKind = describeMediaKind(snap);
  const sharingStatus = useSharingStatus(snap);
  const isShared = sharingStatus.visibility === 'friends';
  const sharingLabel = describeSharing(sharingStatus, snap.likeCount);

  return (
    <Card
      padding={4}
      label={[title, mediaKind, outfitName, snap.caption, sharingLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SnapDetail', { snapId: snap.id })}
      style={styles.card}
    >
      <SnapThumbnail snap={snap} style={styles.thumbnail}>
        {snap.durationMs !== null && (
          <Badge
            tone="overlay"
            icon="play"
            label={formatDuration(snap.durationMs)}
            style={styles.duration}
          />
        )}
      </SnapThumbnail>
      <View style={styles.details}>
        <View>
          <View style={styles.titleRow}>
            <AppText variant="headline" maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}>
              {title}
            </AppText>
            <SnapVisibilityBadge status={sharingStatus} />
          </View>
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}
          >
            {[outfitName, snap.caption].filter(Boolean).join(' · ') || mediaKind}
          </AppText>
        </View>
        <View style={styles.row}>
          <ItemThumbnails items={look.items} size={ITEM_TILE_SIZE} style={styles.items} />
          {isShared && snap.likeCount > 0 && (
            <View style={styles.row}>
              <Icon name="heart" size={18} color="like" />
              <AppText variant="footnoteStrong">{snap.likeCount}</AppText>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', marginHorizontal: spacing.lg, marginBottom: spacing.md },
    thumbnail: { width: 96, minHeight: 108, borderRadius: radii.tile },
    duration: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
    details: {
      flex: 1,
      justifyContent: 'space-between',
      gap: spacing.sm,
      padding: spacing.sm,
      paddingLeft: spacing.md,
    },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.xs,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    items: { flex: 1 },
  });

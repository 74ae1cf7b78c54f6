import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../constants/theme';
import type { Snap } from '../../../types/records';
import { getDayOfMonth } from '../../../utils/calendarDates';
import { useThemedStyles } from '../../../utils/theme';
import { SnapThumbnail } from './SnapThumbnail';

export const DAY_TILE_MARGIN = 2.5;

interface DayTileProps {
  date: string;
  /** The day's snaps, newest first. */
  snaps: Snap[];
  /** Marks today and the days after it, and badges a video or several snaps. A poster omits it. */
  todayDate?: string;
}

/** A calendar day with its latest snap. It fills its parent. */
export const DayTile: React.FC<DayTileProps> = ({ date, snaps, todayDate }) => {
  const styles = useThemedStyles(createStyles);
  const latestSnap = snaps.at(0);
  const isToday = date === todayDate;
  const isFuture = todayDate !== undefined && date > todayDate;
  const hasBadge =
    todayDate !== undefined && (snaps.length > 1 || latestSnap?.mediaType === 'video');
  const numberColor = latestSnap ? 'text' : 'textSecondary';

  return (
    <View
      style={[
        styles.tile,
        isFuture && styles.futureTile,
        latestSnap && styles.filledTile,
        isToday && styles.todayTile,
      ]}
    >
      <AppText
        variant="micro"
        color={isToday ? 'onFill' : numberColor}
        align="center"
        maxFontSizeMultiplier={1}
        style={[styles.number, isToday && styles.todayNumber]}
      >
        {getDayOfMonth(date)}
      </AppText>
      {latestSnap && <SnapThumbnail snap={latestSnap} style={styles.picture} />}
      {!latestSnap && isToday && (
        <View style={[styles.picture, styles.centered]}>
          <Icon name="camera" size={20} color="primaryText" />
        </View>
      )}
      {hasBadge && (
        <View style={[styles.badge, styles.centered]}>
          {snaps.length > 1 ? (
            <AppText variant="micro" color="onFill" maxFontSizeMultiplier={1}>
              {snaps.length}
            </AppText>
          ) : (
            <Icon name="play" size={9} color="onFill" />
          )}
        </View>
      )}
      {isToday && <View style={styles.todayOutline} />}
    </View>
  );
};

const createStyles = ({ colors, radii, shadow }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      margin: DAY_TILE_MARGIN,
      overflow: 'hidden',
      borderRadius: radii.thumbnail,
      backgroundColor: colors.surfaceMuted,
    },
    futureTile: { backgroundColor: 'transparent', boxShadow: `inset 0 0 0 1px ${colors.border}` },
    filledTile: { backgroundColor: colors.surface, ...shadow },
    todayTile: { backgroundColor: colors.primaryTint },
    todayOutline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderRadius: radii.thumbnail,
      borderColor: colors.primary,
    },
    number: { paddingVertical: 1 },
    todayNumber: { backgroundColor: colors.primary },
    picture: { flex: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    badge: {
      position: 'absolute',
      right: 3,
      bottom: 3,
      minWidth: 16,
      height: 16,
      paddingHorizontal: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.mediaOverlay,
    },
  });

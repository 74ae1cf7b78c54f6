import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../constants/theme';
import type { Snap } from '../../../types/records';
import { getDayOfMonth } from '../../../utils/calendarDates';
import type { DayLook } from '../../../utils/diary/dayLooks';
import { useThemedStyles } from '../../../utils/theme';
import { OutfitCollage } from '../../components/OutfitCollage';
import { LookTile } from './LookTile';
import { SnapThumbnail } from './SnapThumbnail';

export const DAY_TILE_MARGIN = 2.5;
/** Rounds to the largest whole number of device pixels at which a sprite fits a tile. */
const SPRITE_SCALE = 0.6;

interface DayTileProps {
  date: string;
  /** The day's snaps, newest first. */
  snaps: Snap[];
  look?: DayLook;
  /** By default the day of the month. */
  title?: string;
  /** Marks today and the days after it, and badges a video or several snaps. A poster omits it. */
  todayDate?: string;
  isTripDay?: boolean;
  /** Shows a plus on an empty day. */
  hasAddIcon?: boolean;
}

/** A day with its latest snap, else its worn look, else its plan. It fills its parent. */
export const DayTile: React.FC<DayTileProps> = ({
  date,
  snaps,
  look,
  title = String(getDayOfMonth(date)),
  todayDate,
  isTripDay = false,
  hasAddIcon = false,
}) => {
  const styles = useThemedStyles(createStyles);
  const latestSnap = snaps.at(0);
  const isToday = date === todayDate;
  const isFuture = todayDate !== undefined && date > todayDate;
  const isWorn = latestSnap !== undefined || look?.status === 'worn';
  const isPlanned = !isWorn && look !== undefined;
  const hasBadge =
    todayDate !== undefined && (snaps.length > 1 || latestSnap?.mediaType === 'video');
  const plainTitleColor = isWorn ? 'text' : 'textSecondary';
  const titleColor = isPlanned ? 'primaryText' : plainTitleColor;

  const renderPicture = (): React.ReactNode => {
    if (latestSnap) return <SnapThumbnail snap={latestSnap} style={styles.picture} />;
    if (look?.status === 'worn') {
      return <LookTile look={look} scale={SPRITE_SCALE} style={styles.picture} />;
    }
    if (look) {
      return look.items.length > 0 ? (
        <View style={[styles.picture, styles.plan]}>
          <OutfitCollage items={look.items} style={styles.picture} />
        </View>
      ) : (
        <LookTile look={look} scale={SPRITE_SCALE} style={styles.picture} />
      );
    }
    return (
      <View style={[styles.picture, styles.centered]}>
        {isToday && <Icon name="shirt-outline" size={22} color="primaryText" />}
        {!isToday && hasAddIcon && <Icon name="add" size={18} color="textSecondary" />}
      </View>
    );
  };

  return (
    <View
      style={[
        styles.tile,
        isFuture && styles.futureTile,
        isTripDay && styles.tripTile,
        isPlanned && styles.plannedTile,
        isWorn && styles.filledTile,
        isToday && styles.todayTile,
      ]}
    >
      <AppText
        variant="micro"
        color={isToday ? 'onFill' : titleColor}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.title, isToday && styles.todayTitle]}
      >
        {title}
      </AppText>
      {renderPicture()}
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
      {(isToday || isPlanned) && <View style={[styles.outline, isPlanned && styles.planOutline]} />}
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
    tripTile: { backgroundColor: colors.successTint, boxShadow: 'none' },
    plannedTile: { backgroundColor: colors.surface, boxShadow: 'none' },
    filledTile: { backgroundColor: colors.surface, ...shadow },
    todayTile: { backgroundColor: colors.primaryTint },
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderRadius: radii.thumbnail,
      borderColor: colors.primary,
    },
    planOutline: { borderWidth: 1.5, borderStyle: 'dashed' },
    title: { paddingVertical: 1 },
    todayTitle: { backgroundColor: colors.primary },
    picture: { flex: 1, borderRadius: 0 },
    plan: { padding: 4, paddingTop: 2, backgroundColor: colors.sketchPaper },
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

import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Snap } from '../../../types/records';
import { DAYS_PER_WEEK } from '../../../utils/calendarDates';
import { formatFullDate } from '../../../utils/dateFormats';
import { countDaysInMonth } from '../../../utils/diary/snapLists';
import { formatCount } from '../../../utils/format';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { DAY_TILE_MARGIN, DayTile } from './DayTile';
import { MonthGrid } from './MonthGrid';

interface DiaryCalendarProps {
  month: string;
  todayDate: string;
  snapsByDate: Map<string, Snap[]>;
}

/** A day opens its snaps. An empty day that is not in the future opens the camera for that day. */
export const DiaryCalendar: React.FC<DiaryCalendarProps> = ({ month, todayDate, snapsByDate }) => {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  // On a narrow phone the grid extends into the screen margin, so that a day stays a full target.
  const gridWidth = Math.max(
    useWindowDimensions().width - 2 * (spacing.lg - DAY_TILE_MARGIN),
    DAYS_PER_WEEK * MIN_TOUCH_TARGET,
  );

  const openDay = (date: string, snaps: Snap[]): void => {
    if (snaps.length > 1) navigation.navigate('SnapDay', { date });
    else if (snaps.length === 1) navigation.navigate('SnapDetail', { snapId: snaps[0].id });
    else navigation.navigate('SnapCamera', date === todayDate ? undefined : { date });
  };

  const renderDay = (date: string): React.ReactNode => {
    const snaps = snapsByDate.get(date) ?? [];
    const tile = <DayTile date={date} snaps={snaps} todayDate={todayDate} />;
    if (snaps.length === 0 && date > todayDate) {
      return (
        <View aria-hidden style={styles.day}>
          {tile}
        </View>
      );
    }
    const summary = snaps.length > 0 ? formatCount(snaps.length, 'snap') : 'add a snap';
    return (
      <PressableScale
        aria-label={`${formatFullDate(date)}, ${summary}`}
        onPress={() => openDay(date, snaps)}
        style={styles.day}
      >
        {tile}
      </PressableScale>
    );
  };

  return (
    <View style={styles.calendar}>
      <View style={[styles.grid, { width: gridWidth }]}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      {countDaysInMonth(snapsByDate, month) > 0 ? (
        <Button
          variant="secondary"
          icon="image-outline"
          label="Make a poster"
          onPress={() => navigation.navigate('MonthlyPoster', { month })}
        />
      ) : (
        <AppText color="textSecondary" align="center">
          No snaps this month. Tap a day to add one.
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    calendar: { gap: spacing.md },
    grid: { alignSelf: 'center' },
    day: { width: '100%', aspectRatio: 52 / 80 },
  });

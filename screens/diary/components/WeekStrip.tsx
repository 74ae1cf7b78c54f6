import React from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { useSnapsByDate } from '../../../hooks/diary/useSnapsByDate';
import { useServices } from '../../../hooks/useServices';
import { addDays, DAYS_PER_WEEK, listDates } from '../../../utils/calendarDates';
import { formatShortDay, formatShortWeekday } from '../../../utils/dateFormats';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { getWeekStartDate } from '../../../utils/diary/posterLooks';
import { useTheme } from '../../../utils/theme';
import { DayButton } from './DayButton';
import { DAY_TILE_MARGIN } from './DayTile';

const TILE_HEIGHT = 80;

interface WeekStripProps {
  todayDate: string;
  dayLooks: DayLooks;
  onOpenDay: (date: string) => void;
}

/**
 * The region's week fills the width, and the next week scrolls in. On the week's first day,
 * yesterday precedes it, so that it can be logged without scrolling.
 */
export const WeekStrip: React.FC<WeekStripProps> = ({ todayDate, dayLooks, onOpenDay }) => {
  const snapsByDate = useSnapsByDate();
  const windowWidth = useWindowDimensions().width;
  const { spacing } = useTheme();
  const weekStartDate = getWeekStartDate(
    todayDate,
    useServices().region.getSettings().firstWeekday,
  );
  const weekEndDate = addDays(weekStartDate, DAYS_PER_WEEK - 1);
  const hasLeadingDay = todayDate === weekStartDate;
  const startDate = hasLeadingDay ? addDays(todayDate, -1) : weekStartDate;
  const dates = listDates(startDate, addDays(weekEndDate, DAYS_PER_WEEK));
  const padding = spacing.lg - DAY_TILE_MARGIN;
  const width = Math.max(MIN_TOUCH_TARGET, (windowWidth - 2 * padding) / DAYS_PER_WEEK);

  const formatTitle = (date: string): string =>
    date < weekStartDate || date > weekEndDate ? formatShortDay(date) : formatShortWeekday(date);

  return (
    <View role="group" aria-label="Your week">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: padding }}
      >
        {dates.map((date) => (
          <DayButton
            key={date}
            hasAddIcon
            date={date}
            title={formatTitle(date)}
            snaps={snapsByDate.get(date) ?? []}
            look={dayLooks.get(date)}
            todayDate={todayDate}
            onOpen={onOpenDay}
            style={{ width, height: TILE_HEIGHT, marginEnd: date < weekStartDate ? spacing.sm : 0 }}
          />
        ))}
      </ScrollView>
    </View>
  );
};

import React from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { useSnapsByDate } from '../../../hooks/diary/useSnapsByDate';
import { addDays, DAYS_PER_WEEK, listDates } from '../../../utils/calendarDates';
import { formatShortDay, formatShortWeekday } from '../../../utils/dateFormats';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { useTheme } from '../../../utils/theme';
import { DayButton } from './DayButton';
import { DAY_TILE_MARGIN } from './DayTile';

/** Today stands in the middle, so that yesterday and tomorrow show on every day of the week. */
const SIDE_DAY_COUNT = 3;
const TILE_HEIGHT = 80;

interface WeekStripProps {
  todayDate: string;
  dayLooks: DayLooks;
  onOpenDay: (date: string) => void;
}

/** Seven days fill the width, and the rest of the coming week scrolls in. */
export const WeekStrip: React.FC<WeekStripProps> = ({ todayDate, dayLooks, onOpenDay }) => {
  const snapsByDate = useSnapsByDate();
  const windowWidth = useWindowDimensions().width;
  const padding = useTheme().spacing.lg - DAY_TILE_MARGIN;
  const width = Math.max(MIN_TOUCH_TARGET, (windowWidth - 2 * padding) / DAYS_PER_WEEK);
  const dates = listDates(addDays(todayDate, -SIDE_DAY_COUNT), addDays(todayDate, DAYS_PER_WEEK));

  return (
    <View role="group" aria-label="Your week">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: padding }}
      >
        {dates.map((date, index) => (
          <DayButton
            key={date}
            hasAddIcon
            date={date}
            title={index < DAYS_PER_WEEK ? formatShortWeekday(date) : formatShortDay(date)}
            snaps={snapsByDate.get(date) ?? []}
            look={dayLooks.get(date)}
            todayDate={todayDate}
            onOpen={onOpenDay}
            style={{ width, height: TILE_HEIGHT }}
          />
        ))}
      </ScrollView>
    </View>
  );
};

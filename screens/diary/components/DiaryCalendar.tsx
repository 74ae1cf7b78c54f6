import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { usePackingLookup, useTrips } from '../../../hooks/diary/useTrips';
import type { Trip } from '../../../types/plannerRecords';
import type { Snap } from '../../../types/records';
import { DAYS_PER_WEEK } from '../../../utils/calendarDates';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { describePacking, includesDate } from '../../../utils/diary/trips';
import { useTheme } from '../../../utils/theme';
import { DayButton } from './DayButton';
import { DaySheet } from './DaySheet';
import { DAY_TILE_MARGIN } from './DayTile';
import { MonthGrid } from './MonthGrid';
import { TripBands } from './TripBands';

interface DiaryCalendarProps {
  month: string;
  todayDate: string;
  snapsByDate: Map<string, Snap[]>;
  dayLooks: DayLooks;
}

/** Every day, past or future, opens its sheet. */
export const DiaryCalendar: React.FC<DiaryCalendarProps> = ({
  month,
  todayDate,
  snapsByDate,
  dayLooks,
}) => {
  const { spacing } = useTheme();
  const { records: trips } = useTrips();
  const listEntries = usePackingLookup(dayLooks);
  const [openDate, setOpenDate] = useState<string | null>(null);
  // On a narrow phone the grid extends into the screen margin, so that a day stays a full target.
  const gridWidth = Math.max(
    useWindowDimensions().width - 2 * (spacing.lg - DAY_TILE_MARGIN),
    DAYS_PER_WEEK * MIN_TOUCH_TARGET,
  );

  const getTripLabel = (trip: Trip): string => {
    const packing = trip.endDate < todayDate ? null : describePacking(listEntries(trip));
    return packing ? `${trip.name} · ${packing}` : trip.name;
  };

  return (
    <View style={[styles.grid, { width: gridWidth }]}>
      <MonthGrid
        month={month}
        renderWeekHeader={(dates) => (
          <TripBands dates={dates} trips={trips} getLabel={getTripLabel} />
        )}
        renderDay={(date) => (
          <DayButton
            date={date}
            snaps={snapsByDate.get(date) ?? []}
            look={dayLooks.get(date)}
            todayDate={todayDate}
            tripName={trips.find((trip) => includesDate(trip, date))?.name}
            onOpen={setOpenDate}
            style={styles.day}
          />
        )}
      />
      {openDate && (
        <DaySheet date={openDate} dayLooks={dayLooks} onClose={() => setOpenDate(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  day: { width: '100%', aspectRatio: 52 / 80 },
});

import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import type { Theme } from '../../../constants/theme';
import { useCalendarMonth } from '../../../hooks/diary/useCalendarMonth';
import type { Snap } from '../../../types/records';
import { getMonth } from '../../../utils/calendarDates';
import { formatMonth } from '../../../utils/dateFormats';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { useThemedStyles } from '../../../utils/theme';
import { DiaryCalendar } from './DiaryCalendar';
import { DiaryEmptyState } from './DiaryEmptyState';
import { MonthStepper } from './MonthStepper';

export type DiaryLayout = 'calendar' | 'list';

const LAYOUT_OPTIONS: SegmentOption<DiaryLayout>[] = [
  { value: 'calendar', label: 'Calendar', icon: 'calendar' },
  { value: 'list', label: 'List', icon: 'list' },
];

/** Below this window width, per unit of font scale, month names are abbreviated. */
const COMPACT_WINDOW_WIDTH = 360;

interface DiaryOverviewProps {
  snapsByDate: Map<string, Snap[]>;
  dayLooks: DayLooks;
  todayDate: string;
  layout: DiaryLayout;
  onLayoutChange: (layout: DiaryLayout) => void;
}

/** The month and the layout switch, followed by the calendar when that layout is chosen. */
export const DiaryOverview: React.FC<DiaryOverviewProps> = ({
  snapsByDate,
  dayLooks,
  todayDate,
  layout,
  onLayoutChange,
}) => {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const [month, setMonth] = useCalendarMonth(todayDate);
  const [latestDate = todayDate] = snapsByDate.keys();

  return (
    <View style={styles.overview}>
      <View style={styles.toolbar}>
        {layout === 'calendar' ? (
          <MonthStepper
            month={month}
            isCompact={width / fontScale < COMPACT_WINDOW_WIDTH}
            onChange={setMonth}
            style={styles.stepper}
          />
        ) : (
          <AppText role="heading" variant="headline" style={styles.heading}>
            {formatMonth(getMonth(latestDate))}
          </AppText>
        )}
        <SegmentedControl
          isIconOnly
          label="Show snaps as"
          options={LAYOUT_OPTIONS}
          value={layout}
          onChange={onLayoutChange}
        />
      </View>
      {layout === 'calendar' && (
        <DiaryCalendar
          month={month}
          todayDate={todayDate}
          snapsByDate={snapsByDate}
          dayLooks={dayLooks}
        />
      )}
      {layout === 'list' && snapsByDate.size === 0 && <DiaryEmptyState />}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    overview: { gap: spacing.xs },
    toolbar: { flexDirection: 'row', alignItems: 'center' },
    stepper: { flex: 1, marginLeft: -spacing.md },
    heading: { flex: 1 },
  });

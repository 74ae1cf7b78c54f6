import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { listWeeks } from '../../../utils/calendarDates';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface MonthGridProps {
  month: string;
  renderDay: (date: string) => React.ReactNode;
  /** Content above a week. A day of another month is null. */
  renderWeekHeader?: (dates: (string | null)[]) => React.ReactNode;
  /** Shares the parent's height among the weeks and ignores the system's text size. */
  isFixedSize?: boolean;
}

export const MonthGrid: React.FC<MonthGridProps> = ({
  month,
  renderDay,
  renderWeekHeader,
  isFixedSize = false,
}) => {
  const { firstWeekday } = useServices().region.getSettings();
  const initials = [
    ...WEEKDAY_INITIALS.slice(firstWeekday),
    ...WEEKDAY_INITIALS.slice(0, firstWeekday),
  ];
  return (
    <View style={isFixedSize && styles.fill}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {initials.map((initial, dayIndex) => (
          <AppText
            key={dayIndex}
            variant="micro"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={isFixedSize ? 1 : COMPACT_FONT_SCALE_LIMIT}
            style={styles.fill}
          >
            {initial}
          </AppText>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((dates, weekIndex) => (
        <React.Fragment key={weekIndex}>
          {renderWeekHeader?.(dates)}
          <View style={[styles.week, isFixedSize && styles.fill]}>
            {dates.map((date, dayIndex) => (
              <View key={date ?? dayIndex} style={styles.fill}>
                {date && renderDay(date)}
              </View>
            ))}
          </View>
        </React.Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: 4 },
});

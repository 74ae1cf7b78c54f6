import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { getDayOfMonth, getMonth } from '../../../utils/calendarDates';
import { formatFullDate } from '../../../utils/dateFormats';
import { useThemedStyles } from '../../../utils/theme';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

/** The weekday row and six weeks, so that the picker keeps its height in every month. */
const GRID_HEIGHT = 20 + 6 * MIN_TOUCH_TARGET;
const DAY_SIZE = 40;

interface DatePickerProps {
  /** The selected day, or the first of a range. Empty while nothing is selected. */
  startDate: string;
  /** The last day of a range. Without it the picker selects one day. */
  endDate?: string;
  /** Later days cannot be chosen. */
  maxDate?: string;
  onSelect: (date: string) => void;
}

/** A month of days to choose from. It needs a width of 308 points. */
export const DatePicker: React.FC<DatePickerProps> = ({
  startDate,
  endDate,
  maxDate,
  onSelect,
}) => {
  const styles = useThemedStyles(createStyles);
  const todayDate = useTodayDate();
  const [month, setMonth] = useState(getMonth(startDate || todayDate));
  const isRange = endDate !== undefined;
  const lastDate = endDate ?? startDate;

  const renderDay = (date: string): React.ReactNode => {
    const isSelected = startDate <= date && date <= lastDate;
    const isEndpoint = date === startDate || date === lastDate;
    const isDisabled = maxDate !== undefined && date > maxDate;
    return (
      <PressableScale
        role={isRange ? 'checkbox' : 'radio'}
        aria-label={formatFullDate(date)}
        aria-checked={isSelected}
        haptic="selection"
        isDisabled={isDisabled}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        {isSelected && (
          <View
            style={[
              styles.band,
              date === startDate && styles.bandStart,
              date === lastDate && styles.bandEnd,
            ]}
          />
        )}
        <View
          style={[
            styles.day,
            date === todayDate && styles.today,
            isEndpoint && styles.selectedDay,
            isDisabled && styles.disabledDay,
          ]}
        >
          <AppText
            variant="label"
            color={isEndpoint ? 'onFill' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </PressableScale>
    );
  };

  return (
    <View>
      <MonthStepper
        month={month}
        lastMonth={maxDate && getMonth(maxDate)}
        onChange={setMonth}
        style={styles.stepper}
      />
      <View role={isRange ? 'group' : 'radiogroup'} aria-label="Day" style={styles.grid}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    stepper: { justifyContent: 'space-between', marginBottom: spacing.sm },
    grid: { minHeight: GRID_HEIGHT },
    target: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    band: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: DAY_SIZE,
      backgroundColor: colors.primaryTint,
    },
    bandStart: { left: '50%' },
    bandEnd: { right: '50%' },
    day: {
      width: DAY_SIZE,
      height: DAY_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    today: { borderWidth: 1.5, borderColor: colors.primary },
    selectedDay: { backgroundColor: colors.primary },
    disabledDay: { opacity: 0.3 },
  });

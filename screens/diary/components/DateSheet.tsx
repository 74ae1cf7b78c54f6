import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { getDayOfMonth, getMonth } from '../../../utils/calendarDates';
import { formatFullDate } from '../../../utils/dateFormats';
import { useThemedStyles } from '../../../utils/theme';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

/** The weekday row and six weeks, so that the sheet keeps its height in every month. */
const GRID_HEIGHT = 20 + 6 * MIN_TOUCH_TARGET;

interface DateSheetProps {
  isVisible: boolean;
  selectedDate: string;
  /** The last day that can be chosen. */
  todayDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export const DateSheet: React.FC<DateSheetProps> = ({
  isVisible,
  selectedDate,
  todayDate,
  onSelect,
  onClose,
}) => {
  const styles = useThemedStyles(createStyles);
  const [month, setMonth] = useState(getMonth(selectedDate));

  const renderDay = (date: string): React.ReactNode => (
    <PressableScale
      role="radio"
      aria-label={formatFullDate(date)}
      aria-checked={date === selectedDate}
      haptic="selection"
      isDisabled={date > todayDate}
      onPress={() => {
        onSelect(date);
        onClose();
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          date === todayDate && styles.today,
          date === selectedDate && styles.selectedDay,
          date > todayDate && styles.futureDay,
        ]}
      >
        <AppText
          variant="label"
          color={date === selectedDate ? 'onFill' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
    </PressableScale>
  );

  return (
    <Sheet hasTitleBar label="Which day?" isVisible={isVisible} onClose={onClose}>
      <MonthStepper
        month={month}
        lastMonth={getMonth(todayDate)}
        onChange={setMonth}
        style={styles.stepper}
      />
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
    </Sheet>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    stepper: { justifyContent: 'space-between', marginHorizontal: -spacing.sm },
    grid: { minHeight: GRID_HEIGHT, marginHorizontal: -spacing.lg },
    target: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    day: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    today: { backgroundColor: colors.primaryTint },
    selectedDay: { backgroundColor: colors.primary },
    futureDay: { opacity: 0.3 },
  });

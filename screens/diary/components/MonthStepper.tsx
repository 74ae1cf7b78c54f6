import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { addMonths } from '../../../utils/calendarDates';
import { formatMonth, formatShortMonth } from '../../../utils/dateFormats';

interface MonthStepperProps {
  month: string;
  lastMonth?: string;
  onChange: (month: string) => void;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const MonthStepper: React.FC<MonthStepperProps> = ({
  month,
  lastMonth,
  onChange,
  isCompact = false,
  style,
}) => (
  <View style={[styles.row, style]}>
    <IconButton
      icon="chevron-back"
      label="Previous month"
      color="primaryText"
      onPress={() => onChange(addMonths(month, -1))}
    />
    <AppText
      role="heading"
      aria-live="polite"
      variant="headline"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      // A constant width keeps "Next month" under the finger.
      style={[styles.title, { minWidth: isCompact ? 88 : 140 }]}
    >
      {isCompact ? formatShortMonth(month) : formatMonth(month)}
    </AppText>
    <IconButton
      icon="chevron-forward"
      label="Next month"
      color="primaryText"
      isDisabled={lastMonth !== undefined && month >= lastMonth}
      onPress={() => onChange(addMonths(month, 1))}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});

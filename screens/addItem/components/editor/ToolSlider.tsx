import Slider from '@react-native-community/slider';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET } from '../../../../constants/theme';
import { useTheme } from '../../../../utils/theme';

interface ToolSliderProps {
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  onChange: (value: number) => void;
  /** Shows the value, after the slider. */
  children: React.ReactNode;
}

export const ToolSlider: React.FC<ToolSliderProps> = ({
  label,
  range,
  value,
  onChange,
  children,
}) => {
  const { colors, spacing } = useTheme();
  return (
    <View style={[styles.row, { gap: spacing.sm, paddingLeft: spacing.xs }]}>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.value}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  value: { minWidth: MIN_TOUCH_TARGET, alignItems: 'center' },
});

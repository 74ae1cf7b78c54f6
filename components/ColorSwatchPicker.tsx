import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { PressableScale } from './PressableScale';

export interface SwatchOption<Value extends string> {
  value: Value;
  label: string;
  /** The swatch's fill; by default `value`. */
  color?: string;
}

interface ColorSwatchPickerProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SwatchOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Swatches with the role `radio`, which wrap onto further lines. */
export function ColorSwatchPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: ColorSwatchPickerProps<Value>): React.ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <PressableScale
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[styles.ring, option.value === value && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: option.color ?? option.value }]} />
        </PressableScale>
      ))}
    </View>
  );
}

const createStyles = ({ colors, colorScheme, radii }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap' },
    ring: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.primary },
    swatch: {
      width: 32,
      height: 32,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colorScheme === 'dark' ? colors.borderStrong : colors.border,
    },
  });

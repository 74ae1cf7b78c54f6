import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  SELECTION_TRANSITION,
  type Theme,
} from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The fill of the segment while it is selected. */
  tone?: 'primary' | 'ai';
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Each segment has the role `radio`. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isIconOnly = false,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): React.ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'textSecondary';
        const backgroundColor = colors[isSelected ? (option.tone ?? 'primary') : 'surfaceMuted'];
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={() => {
              if (!isSelected) {
                onChange(option.value);
              }
            }}
            style={[styles.target, isIconOnly ? styles.iconTarget : styles.labelTarget]}
          >
            <Animated.View style={[styles.segment, SELECTION_TRANSITION, { backgroundColor }]}>
              {option.icon && <Icon name={option.icon} size={isIconOnly ? 20 : 16} color={color} />}
              {!isIconOnly && (
                <AppText
                  variant="label"
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              )}
            </Animated.View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    disabled: { opacity: 0.6 },
    target: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
    labelTarget: { flex: 1 },
    iconTarget: { width: 48 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
  });

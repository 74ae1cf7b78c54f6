import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ColorToken } from '../constants/theme';
import { useTheme } from '../utils/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

const WIDTH_TRANSITION = { transitionProperty: 'width', transitionDuration: 300 } as const;

export const ProgressBar: React.FC<ProgressBarProps> = ({
  label,
  progress,
  color = 'primary',
  height = 8,
  style,
}) => {
  const { colors, radii } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const barStyle = { height, borderRadius: radii.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[barStyle, { backgroundColor: colors.border }, style]}
    >
      <Animated.View
        style={[
          barStyle,
          WIDTH_TRANSITION,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

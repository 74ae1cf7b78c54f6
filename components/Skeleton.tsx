import React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Theme } from '../constants/theme';
import { useTheme } from '../utils/theme';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: ViewStyle['width'];
  height?: ViewStyle['height'];
  radius?: keyof Theme['radii'];
  style?: StyleProp<ViewStyle>;
}

export const Skeleton: React.FC<SkeletonProps> = ({ width, height, radius = 'tile', style }) => {
  const { colors, radii } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted },
        !isMotionReduced && PULSE,
        style,
      ]}
    />
  );
};

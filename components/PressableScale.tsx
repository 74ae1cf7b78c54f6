import React, { useContext, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { HapticKind } from '../types/haptics';
import { HapticsContext } from './HapticsContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = { transitionProperty: ['transform', 'opacity'], transitionDuration: 100 };

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  haptic?: HapticKind;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

/** The base of every control: role `button` by default, with pressed feedback and a haptic. */
export const PressableScale: React.FC<PressableScaleProps> = ({
  onPress,
  haptic = 'light',
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  const playHaptic = useContext(HapticsContext);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  const handlePress = (): void => {
    playHaptic(haptic);
    onPress();
  };

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        PRESS_TRANSITION,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.shrunk,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
});

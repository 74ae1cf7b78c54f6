import React, { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { THEMES } from '../../../constants/theme';

const FLASH_DURATION_MS = 80;

/** Flashes white once when it mounts. With Reduce Motion it ends at once. */
export const ShutterFlash: React.FC = () => {
  const opacity = useSharedValue(0.8);
  useEffect(() => opacity.set(withTiming(0, { duration: FLASH_DURATION_MS })), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.flash, animatedStyle]} />;
};

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, backgroundColor: THEMES.dark.colors.onFill },
});

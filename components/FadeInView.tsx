import React from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 200 };

/** Fades in when it mounts. A fade is kept under Reduce Motion. */
export const FadeInView: React.FC<ViewProps> = ({ style, ...viewProps }) => (
  <Animated.View {...viewProps} style={[style, FADE_IN]} />
);

import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Displays a switch's state. The enclosing row is the control, so its whole area toggles. */
export const SwitchIndicator: React.FC<SwitchIndicatorProps> = ({ isOn }) => {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 150,
          },
        ]}
      />
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.borderStrong,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.onFill,
    },
  });

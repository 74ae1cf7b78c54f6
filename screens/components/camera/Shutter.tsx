import React, { useEffect } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { THEMES } from '../../../constants/theme';

const SHUTTER_SIZE = 92;
const DISC_SIZE = 68;
const RING_WIDTH = 6;
const RING_RADIUS = (SHUTTER_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_GEOMETRY = {
  cx: SHUTTER_SIZE / 2,
  cy: SHUTTER_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

const { colors } = THEMES.dark;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ProgressRing: React.FC<{ durationMs: number }> = ({ durationMs }) => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);
  const animatedProps = useAnimatedProps(
    () => ({
      strokeDashoffset: RING_LENGTH * (1 - progress.get()),
    }),
    [progress],
  );

  return (
    <AnimatedCircle
      {...RING_GEOMETRY}
      stroke={colors.like}
      strokeDasharray={[RING_LENGTH, RING_LENGTH]}
      strokeLinecap="round"
      animatedProps={animatedProps}
    />
  );
};

interface ShutterProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  /** While set, the ring fills once over this duration. */
  progressDurationMs?: number;
  /** Centred on the white disc. */
  children?: React.ReactNode;
}

/** The caller triggers the haptic, since only it knows whether a press captured anything. */
export const Shutter: React.FC<ShutterProps> = ({
  label,
  isDisabled = false,
  progressDurationMs,
  children,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    {...pressableProps}
    style={[styles.shutter, isDisabled && styles.disabled]}
  >
    {({ pressed }) => (
      <>
        <View aria-hidden style={styles.ring}>
          <Svg width={SHUTTER_SIZE} height={SHUTTER_SIZE}>
            <Circle {...RING_GEOMETRY} stroke={colors.onFill} strokeOpacity={0.3} />
            {progressDurationMs !== undefined && <ProgressRing durationMs={progressDurationMs} />}
          </Svg>
        </View>
        <View style={[styles.disc, pressed && styles.pressedDisc]}>{children}</View>
      </>
    )}
  </Pressable>
);

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onFill,
    // The content can change during a hold; a touch on a removed view would lose its release.
    pointerEvents: 'none',
  },
  pressedDisc: { transform: [{ scale: 0.92 }] },
});

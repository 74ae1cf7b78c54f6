import React, { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { clampValue } from '../../../common/sprite/interpolation';
import type { Figure } from '../../../common/sprite/schemas';
import { AppImage } from '../../../components/AppImage';
import { Illustration } from '../../../components/Illustration';
import { SpriteView } from '../../../components/SpriteView';
import { Stage } from '../../../components/Stage';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const SWEEP_DURATION_MS = 1600;
const MAX_HEIGHT = 268;
const STAGE_SCALE = 2;
/** Fits the tallest sprite and its podium. */
const MIN_STAGE_HEIGHT = 106 * STAGE_SCALE;

interface ScanningPreviewProps {
  photoUri: string | null;
  /** Shown when there is no photo. */
  figure: Figure | null;
}

/** The job's input under a sweeping scan line. With Reduce Motion the line stands still. */
export const ScanningPreview: React.FC<ScanningPreviewProps> = ({ photoUri, figure }) => {
  const styles = useThemedStyles(createStyles);
  const preferredHeight = Math.round(useWindowDimensions().height * 0.32);
  const height = clampValue(preferredHeight, photoUri ? 0 : MIN_STAGE_HEIGHT, MAX_HEIGHT);
  const scannedFraction = useSharedValue(0.1);

  useEffect(() => {
    const easing = Easing.inOut(Easing.quad);
    scannedFraction.set(
      withRepeat(withTiming(0.9, { duration: SWEEP_DURATION_MS, easing }), -1, true),
    );
  }, [scannedFraction]);
  const scanStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (scannedFraction.get() - 1) * height }],
  }));

  return (
    <View aria-hidden style={[styles.container, { height }]}>
      {photoUri && <AppImage source={photoUri} style={StyleSheet.absoluteFill} />}
      {!photoUri && figure && (
        <Stage
          scale={STAGE_SCALE}
          sprite={<SpriteView config={{ ...figure, garments: [] }} scale={STAGE_SCALE} />}
          style={{ height }}
        />
      )}
      <Animated.View style={[styles.scan, scanStyle]}>
        <View style={styles.scanTint} />
        <Illustration name="sparkle" scale={3} style={[styles.sparkle, { left: '12%' }]} />
        <Illustration name="sparkle" scale={2} style={[styles.sparkle, { right: '14%' }]} />
      </Animated.View>
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    container: {
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    scan: { ...StyleSheet.absoluteFill, borderBottomWidth: 3, borderBottomColor: colors.onFill },
    scanTint: { flex: 1, opacity: 0.28, backgroundColor: colors.ai },
    sparkle: { position: 'absolute', bottom: -10 },
  });

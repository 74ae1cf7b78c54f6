import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, THEMES } from '../../../constants/theme';
import { formatDuration } from '../../../utils/dateFormats';
import { MAX_VIDEO_DURATION_MS } from '../../../utils/snapMedia';

const TICK_INTERVAL_MS = 1000;

/** Counts from the moment when it mounts. */
export const RecordingTimer: React.FC = () => {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startTimeMs = Date.now();
    const timer = setInterval(
      () => setElapsedMs(Math.min(Date.now() - startTimeMs, MAX_VIDEO_DURATION_MS)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="timer" style={styles.pill}>
      <View style={styles.dot} />
      <AppText
        variant="label"
        color="onFill"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.digits}
      >
        {`${formatDuration(elapsedMs)} / ${formatDuration(MAX_VIDEO_DURATION_MS)}`}
      </AppText>
    </View>
  );
};

const { colors, radii, spacing } = THEMES.dark;

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.destructive,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onFill },
  digits: { fontVariant: ['tabular-nums'] },
});

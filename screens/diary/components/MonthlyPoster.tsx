import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Wordmark } from '../../../components/Wordmark';
import { THEMES } from '../../../constants/theme';
import { formatMonth } from '../../../utils/dateFormats';
import type { PosterDay } from '../../../utils/diary/posterLooks';
import { formatCount } from '../../../utils/format';
import { ThemeProvider } from '../../../utils/theme';
import { DayTile } from './DayTile';
import { MonthGrid } from './MonthGrid';

export const POSTER_SIZE = { widthPx: 1080, heightPx: 1440 };

interface MonthlyPosterProps {
  ref: React.Ref<View>;
  month: string;
  handle: string;
  days: Map<string, PosterDay>;
}

/** The exported image. It ignores the dark theme and the system's text size. */
export const MonthlyPoster: React.FC<MonthlyPosterProps> = ({ ref, month, handle, days }) => (
  <ThemeProvider colorScheme="light">
    <View ref={ref} collapsable={false} style={styles.poster}>
      <View style={[styles.line, styles.titleBand]}>
        <AppText variant="title" maxFontSizeMultiplier={1} style={styles.fill}>
          {formatMonth(month)}
        </AppText>
        <AppText
          variant="footnoteStrong"
          color="primaryText"
          align="right"
          maxFontSizeMultiplier={1}
          style={styles.dayCount}
        >
          {formatCount(days.size, 'day')}
        </AppText>
      </View>
      <MonthGrid
        isFixedSize
        month={month}
        renderDay={(date) => (
          <DayTile date={date} snaps={days.get(date)?.snaps ?? []} look={days.get(date)?.look} />
        )}
      />
      <View style={styles.line}>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.fill}>
          {`@${handle}`}
        </AppText>
        <Wordmark fontSize={18} />
      </View>
    </View>
  </ThemeProvider>
);

const { colors, spacing } = THEMES.light;

const styles = StyleSheet.create({
  poster: {
    width: '100%',
    aspectRatio: POSTER_SIZE.widthPx / POSTER_SIZE.heightPx,
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  titleBand: {
    marginTop: -spacing.md,
    marginHorizontal: -spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tilePink,
  },
  fill: { flex: 1 },
  dayCount: { minWidth: 64 },
});

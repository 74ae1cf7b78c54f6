import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { formatLastWorn } from '../../../utils/closet/closetTexts';
import type { WearSummaries } from '../../../utils/closet/wearStatistics';
import { useThemedStyles } from '../../../utils/theme';

const UNKNOWN_VALUE = '–';

interface WearFiguresProps {
  /** The ID of the item or outfit. */
  recordId: string;
  /** Undefined while the snaps are unavailable. */
  wearSummaries: WearSummaries | undefined;
  /** The third figure: the count of related records, or null while they are unavailable. */
  relatedCount: number | null;
  relatedName: 'outfit' | 'item';
}

export const WearFigures: React.FC<WearFiguresProps> = ({
  recordId,
  wearSummaries,
  relatedCount,
  relatedName,
}) => {
  const styles = useThemedStyles(createStyles);
  const todayDate = useTodayDate();
  const wearSummary = wearSummaries?.get(recordId);
  const wearCount = wearSummary?.wearCount ?? 0;
  const figures = [
    { value: wearSummaries && wearCount, label: wearCount === 1 ? 'time worn' : 'times worn' },
    {
      value: wearSummaries && formatLastWorn(wearSummary, todayDate),
      label: 'last worn',
      isWide: true,
    },
    { value: relatedCount, label: relatedCount === 1 ? relatedName : `${relatedName}s` },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ value, label, isWide }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, isWide && styles.wideFigure, index > 0 && styles.divided]}
        >
          <AppText
            variant="headline"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {value ?? UNKNOWN_VALUE}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.sm },
    figure: { flex: 1 },
    wideFigure: { flex: 1.2 },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });

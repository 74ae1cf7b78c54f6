import React from 'react';
import { StyleSheet, View } from 'react-native';
import { findSwatch } from '../../../common/itemColors';
import { AppText } from '../../../components/AppText';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { type ColorCount } from '../../../utils/closet/itemColors';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { ColorDot } from './ColorDot';
import { StatisticCard } from './StatisticCard';

interface ColorsCardProps {
  colorCounts: ColorCount[];
}

export const ColorsCard: React.FC<ColorsCardProps> = ({ colorCounts }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <StatisticCard title="Your colours">
      <View aria-hidden style={styles.bar}>
        {colorCounts.map(({ colorName, itemCount }) => (
          <View
            key={colorName}
            style={{
              flex: itemCount,
              backgroundColor: findSwatch(colorName) ?? colors.surfaceMuted,
            }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {colorCounts.map(({ colorName, itemCount }) => (
          <View key={colorName} accessible style={[styles.entry, isTextLarge && styles.wideEntry]}>
            <ColorDot colorName={colorName} size={12} />
            <AppText variant="footnote">{colorName}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {itemCount}
            </AppText>
          </View>
        ))}
      </View>
    </StatisticCard>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      height: 26,
      flexDirection: 'row',
      gap: 1,
      overflow: 'hidden',
      borderRadius: radii.thumbnail,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.border,
    },
    legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginTop: spacing.xs },
    entry: {
      minWidth: '33.3%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingRight: spacing.xs,
    },
    wideEntry: { minWidth: '50%' },
  });

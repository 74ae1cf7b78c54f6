import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import type { IllustrationName } from '../../../constants/illustrations';
import type { TileColor } from '../../../constants/theme';
import type { ClosetStatistics } from '../../../utils/closet/closetStatistics';
import { useTheme } from '../../../utils/theme';

/** Below this window width, divided by the font scale, a tile's text goes under its icon. */
const NARROW_WINDOW_WIDTH = 360;

interface SummaryTileProps {
  value: string | number;
  label: string;
  illustration: IllustrationName;
  tileColor: TileColor;
}

const SummaryTile: React.FC<SummaryTileProps> = ({ value, label, illustration, tileColor }) => {
  const { colors, radii } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < NARROW_WINDOW_WIDTH;
  return (
    <Card padding={12} style={[styles.tile, isStacked ? styles.stacked : styles.inline]}>
      <View style={[styles.icon, { backgroundColor: colors[tileColor], borderRadius: radii.tile }]}>
        <Illustration name={illustration} scale={2} />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
};

interface SummaryTilesProps {
  statistics: ClosetStatistics;
  wornLabel: string;
}

export const SummaryTiles: React.FC<SummaryTilesProps> = ({ statistics, wornLabel }) => {
  const { itemCount, outfitCount, wornPercentage, streakDayCount } = statistics;
  return (
    <View style={styles.grid}>
      <SummaryTile
        value={itemCount}
        label={itemCount === 1 ? 'item' : 'items'}
        illustration="category-top"
        tileColor="tileBlue"
      />
      <SummaryTile
        value={outfitCount}
        label={outfitCount === 1 ? 'outfit' : 'outfits'}
        illustration="category-dress"
        tileColor="tileLilac"
      />
      <SummaryTile
        value={`${wornPercentage}%`}
        label={wornLabel}
        illustration="statistic-worn"
        tileColor="tilePink"
      />
      <SummaryTile
        value={streakDayCount}
        label="day streak"
        illustration="statistic-streak"
        tileColor="tileYellow"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  icon: { padding: 6 },
  texts: { flexShrink: 1, maxWidth: '100%' },
});

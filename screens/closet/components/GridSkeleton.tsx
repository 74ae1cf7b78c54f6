import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';
import { GRID_GAP } from './ClosetGrid';
import { ITEM_TILE_ASPECT_RATIO } from './GridCard';

const CHIP_WIDTHS = [68, 80, 104, 84, 96];
const ROW_INDEXES = [0, 1, 2, 3];

interface GridSkeletonProps {
  hasChips?: boolean;
  tileAspectRatio?: number;
}

export const GridSkeleton: React.FC<GridSkeletonProps> = ({
  hasChips = false,
  tileAspectRatio = ITEM_TILE_ASPECT_RATIO,
}) => {
  const card = (
    <Card padding={4} style={styles.card}>
      <Skeleton style={{ aspectRatio: tileAspectRatio }} />
      <View style={styles.texts}>
        <Skeleton width="75%" height={12} />
        <Skeleton width="48%" height={10} />
      </View>
    </Card>
  );
  return (
    <DelayedReveal style={styles.container}>
      {hasChips && (
        <View style={styles.chips}>
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={36} radius="pill" />
          ))}
        </View>
      )}
      {ROW_INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {card}
          {card}
        </View>
      ))}
    </DelayedReveal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: GRID_GAP, paddingHorizontal: 16, paddingTop: 6, overflow: 'hidden' },
  chips: { flexDirection: 'row', gap: 8 },
  row: { flexDirection: 'row', gap: GRID_GAP },
  card: { flex: 1 },
  texts: { gap: 8, paddingHorizontal: 8, paddingVertical: 11 },
});

import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { useIsTextLarge } from '../../../components/useIsTextLarge';

const GAP = 8;
const LARGE_TEXT_COLUMN_COUNT = 2;

interface TileGridProps<Value> {
  records: Value[];
  /** The column count at the default text size. Large text gets `LARGE_TEXT_COLUMN_COUNT`. */
  columnCount: number;
  /** Centres an incomplete row. */
  isCentered?: boolean;
  renderTile: (record: Value) => React.ReactNode;
  /** Text under the name. */
  getDetail?: (record: Value) => string | null;
  onPress?: (record: Value) => void;
}

/** A short wrapping grid of named tiles, for a page or sheet that scrolls. */
export function TileGrid<Value extends { id: string; name: string }>({
  records,
  columnCount,
  isCentered = false,
  renderTile,
  getDetail,
  onPress,
}: TileGridProps<Value>): React.ReactElement {
  const isTextLarge = useIsTextLarge();
  const cellsPerRow = isTextLarge ? LARGE_TEXT_COLUMN_COUNT : columnCount;
  // Rounding down keeps the cells of a row from exceeding its width and wrapping.
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / cellsPerRow) / 10}%` } as const];
  return (
    <View style={[styles.grid, isCentered && styles.centered]}>
      {records.map((record) => {
        const detail = getDetail?.(record);
        const content = (
          <>
            {renderTile(record)}
            <AppText variant="caption" align="center" numberOfLines={2} style={styles.name}>
              {record.name}
            </AppText>
            {detail ? (
              <AppText variant="micro" color="textSecondary" align="center">
                {detail}
              </AppText>
            ) : null}
          </>
        );
        return onPress ? (
          <PressableScale key={record.id} onPress={() => onPress(record)} style={cellStyle}>
            {content}
          </PressableScale>
        ) : (
          <View key={record.id} style={cellStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  centered: { justifyContent: 'center' },
  cell: { padding: GAP / 2 },
  name: { marginTop: 6 },
});

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import React, { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RecyclingList } from '../../../components/RecyclingList';

export const GRID_GAP = 12;
const DENSE_GRID_GAP = 2;
/** FlashList otherwise keeps the first visible card in view, which hides cards added before it. */
const POSITION_MAINTENANCE = { disabled: true };

interface ClosetGridProps<Value> {
  records: Value[];
  renderCard: (record: Value) => React.ReactElement;
  /** The grid returns to its start whenever this changes. */
  scrollResetKey?: string;
  /** Three close columns in place of two. */
  isDense?: boolean;
  header?: React.ReactElement;
  footer?: React.ReactElement;
}

/** Columns of cards. Pressing the selected tab scrolls it to the top. */
export function ClosetGrid<Value extends { id: string }>({
  records,
  renderCard,
  scrollResetKey,
  isDense = false,
  header,
  footer,
}: ClosetGridProps<Value>): React.ReactElement {
  const listRef = useRef<FlashListRef<Value>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <RecyclingList
      key={String(isDense)}
      ref={listRef}
      data={records}
      numColumns={isDense ? 3 : 2}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => (
        <View style={[styles.cell, isDense && styles.denseCell]}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.section}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isDense ? styles.denseContent : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16 - GRID_GAP / 2, paddingBottom: 24 },
  cell: { flexGrow: 1, padding: GRID_GAP / 2 },
  denseContent: { paddingHorizontal: 16 - DENSE_GRID_GAP / 2, paddingBottom: 24 },
  denseCell: { padding: DENSE_GRID_GAP / 2 },
  section: { paddingHorizontal: GRID_GAP / 2 },
});

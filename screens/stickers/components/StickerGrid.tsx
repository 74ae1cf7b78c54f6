import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import React, { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { RecyclingList } from '../../../components/RecyclingList';
import { Skeleton } from '../../../components/Skeleton';
import type { LabeledSticker } from '../../../utils/stickers/labelStickers';
import { NewStickerTile, StickerTile } from './StickerTile';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 6;

interface StickerGridProps {
  stickers: LabeledSticker[];
  header: React.ReactElement;
  onNewPress: () => void;
  onStickerPress: (sticker: LabeledSticker) => void;
}

export const StickerGrid: React.FC<StickerGridProps> = ({
  stickers,
  header,
  onNewPress,
  onStickerPress,
}) => {
  const listRef = useRef<FlashListRef<LabeledSticker | null>>(null);
  useScrollToTop(listRef);
  const cells = useMemo(() => [null, ...stickers], [stickers]);

  const renderCell = ({ item }: { item: LabeledSticker | null }): React.ReactElement => (
    <View style={styles.cell}>
      {item ? (
        <StickerTile
          sticker={item}
          label={item.label}
          onPress={() => onStickerPress(item)}
          style={styles.tile}
        />
      ) : (
        <NewStickerTile label="New sticker" onPress={onNewPress} style={styles.tile} />
      )}
    </View>
  );

  return (
    <RecyclingList
      ref={listRef}
      data={cells}
      numColumns={COLUMN_COUNT}
      keyExtractor={(sticker) => sticker?.id ?? 'new'}
      getItemType={(sticker) => (sticker ? 'sticker' : 'new')}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

export const StickerGridSkeleton: React.FC = () => (
  <DelayedReveal style={[styles.content, styles.skeleton]}>
    <View style={[styles.header, styles.skeletonHeader]}>
      <Skeleton radius="card" height={88} />
      <Skeleton radius="pill" width={96} height={16} />
    </View>
    {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
      <View key={index} style={[styles.cell, styles.skeletonCell]}>
        <Skeleton style={styles.tile} />
      </View>
    ))}
  </DelayedReveal>
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12, paddingBottom: 24 },
  header: { paddingHorizontal: 4, paddingTop: 6 },
  cell: { padding: 4 },
  tile: { aspectRatio: 5 / 6 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonHeader: { width: '100%', gap: 16, paddingBottom: 12 },
  skeletonCell: { width: '33.3%' },
});

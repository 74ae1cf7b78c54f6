import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ItemTile } from '../../../components/ItemTile';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';

const MAX_TILE_COUNT = 5;

interface ItemThumbnailsProps {
  items: Item[];
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** One row of tiles. Those that do not fit wrap out of view. */
export const ItemThumbnails: React.FC<ItemThumbnailsProps> = ({ items, size, style }) => {
  const getFileUri = useFileUri();
  return (
    <View style={[styles.row, { height: size }, style]}>
      {items.slice(0, MAX_TILE_COUNT).map(({ category, thumbnailPath }, index) => (
        <ItemTile
          key={index}
          size={size}
          category={category}
          imageUri={getFileUri(thumbnailPath)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, overflow: 'hidden' },
});

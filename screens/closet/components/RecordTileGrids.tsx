import React from 'react';
import { StyleSheet } from 'react-native';
import { ItemTile } from '../../../components/ItemTile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item, Outfit } from '../../../types/records';
import { OutfitPicture } from '../../components/OutfitPicture';
import { TileGrid } from './TileGrid';

interface OutfitTileGridProps {
  outfits: Outfit[];
  isCentered?: boolean;
  getDetail?: (outfit: Outfit) => string | null;
  onPress?: (outfit: Outfit) => void;
}

export const OutfitTileGrid: React.FC<OutfitTileGridProps> = ({ outfits, ...gridProps }) => (
  <TileGrid
    {...gridProps}
    records={outfits}
    columnCount={3}
    renderTile={(outfit) => <OutfitPicture outfit={outfit} scale={1} style={styles.outfit} />}
  />
);

interface ItemTileGridProps {
  items: Item[];
}

/** Each tile opens its item. */
export const ItemTileGrid: React.FC<ItemTileGridProps> = ({ items }) => {
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  return (
    <TileGrid
      records={items}
      columnCount={4}
      renderTile={(item) => (
        <ItemTile
          category={item.category}
          imageUri={getFileUri(item.thumbnailPath)}
          style={styles.item}
        />
      )}
      getDetail={(item) => (item.isArchived ? 'Archived' : null)}
      onPress={(item) => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
};

const styles = StyleSheet.create({ outfit: { height: 106 }, item: { aspectRatio: 1 } });

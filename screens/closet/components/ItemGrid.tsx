import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { ItemSelection } from '../../../hooks/closet/useItemSelection';
import { useWearIndex } from '../../../hooks/closet/useWearIndex';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { formatWearCount } from '../../../utils/closet/closetTexts';
import { ClosetGrid } from './ClosetGrid';
import { GridCard, ITEM_TILE_ASPECT_RATIO } from './GridCard';

interface ItemCardProps {
  item: Item;
  subtitle: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isDense: boolean;
  onToggle: (itemId: string) => void;
}

const ItemCard = React.memo<ItemCardProps>(function ItemCard({
  item,
  subtitle,
  isSelected,
  isDense,
  onToggle,
}) {
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const toggleItem = (): void => onToggle(item.id);
  const openItem = (): void => navigation.navigate('ItemDetail', { itemId: item.id });
  return (
    <GridCard
      title={item.name}
      subtitle={subtitle}
      stateLabel={item.isFavorite ? 'Favourite' : undefined}
      isSelected={isSelected}
      isDense={isDense}
      onPress={isSelected === undefined ? openItem : toggleItem}
      onLongPress={toggleItem}
    >
      <ItemTile
        category={item.category}
        imageUri={getFileUri(item.thumbnailPath)}
        style={isDense ? styles.denseTile : styles.tile}
      />
      {item.isFavorite && isSelected === undefined && (
        <View style={styles.favorite}>
          <Icon name="heart" size={16} color="like" />
        </View>
      )}
    </GridCard>
  );
});

interface ItemGridProps {
  items: Item[];
  selection: ItemSelection;
  scrollResetKey?: string;
  isDense?: boolean;
  header?: React.ReactElement;
  footer?: React.ReactElement;
}

/** A press opens an item, and a long press starts a selection. */
export const ItemGrid: React.FC<ItemGridProps> = ({ items, selection, ...gridProps }) => {
  const wearIndex = useWearIndex();
  return (
    <ClosetGrid
      {...gridProps}
      records={items}
      renderCard={(item) => (
        <ItemCard
          item={item}
          subtitle={
            wearIndex
              ? formatWearCount(wearIndex.byItemId.get(item.id))
              : CATEGORY_DETAILS[item.category].label
          }
          isSelected={selection.selectedIds?.has(item.id)}
          isDense={gridProps.isDense ?? false}
          onToggle={selection.toggleItem}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  tile: { aspectRatio: ITEM_TILE_ASPECT_RATIO },
  denseTile: { aspectRatio: 1 },
  favorite: { position: 'absolute', top: 8, right: 8 },
});

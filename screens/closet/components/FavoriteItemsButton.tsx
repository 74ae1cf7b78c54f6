import React from 'react';
import { IconButton } from '../../../components/IconButton';
import { useUpdateItems } from '../../../hooks/closet/useItemActions';
import type { Item } from '../../../types/records';

interface FavoriteItemsButtonProps {
  items: Item[];
}

export const FavoriteItemsButton: React.FC<FavoriteItemsButtonProps> = ({ items }) => {
  const updateItems = useUpdateItems(items);
  const isFavorite = items.every((item) => item.isFavorite);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
      color={isFavorite ? 'like' : 'text'}
      onPress={() => updateItems({ isFavorite: !isFavorite })}
    />
  );
};

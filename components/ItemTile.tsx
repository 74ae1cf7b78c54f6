import React from 'react';
import type { Category } from '../common/category';
import { CATEGORY_DETAILS } from '../constants/categories';
import { ImageTile, type TileProps } from './ImageTile';

interface ItemTileProps extends TileProps {
  category: Category;
}

/** An item's image on its category's color, or the category icon when the image is missing. */
export const ItemTile: React.FC<ItemTileProps> = ({ category, ...tileProps }) => {
  const { tileColor, illustration } = CATEGORY_DETAILS[category];
  return <ImageTile {...tileProps} tileColor={tileColor} fallbackIllustration={illustration} />;
};

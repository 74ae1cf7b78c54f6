import type { Category } from '../common/category';
import type { IllustrationName } from './illustrations';
import type { TileColor } from './theme';

interface CategoryDetails {
  label: string;
  pluralLabel: string;
  tileColor: TileColor;
  illustration: IllustrationName;
}

export const CATEGORY_DETAILS: Record<Category, CategoryDetails> = {
  top: { label: 'Top', pluralLabel: 'Tops', tileColor: 'tileBlue', illustration: 'category-top' },
  bottom: {
    label: 'Bottom',
    pluralLabel: 'Bottoms',
    tileColor: 'tileYellow',
    illustration: 'category-bottom',
  },
  outer: {
    label: 'Outer',
    pluralLabel: 'Outer',
    tileColor: 'tilePink',
    illustration: 'category-outer',
  },
  dress: {
    label: 'Dress',
    pluralLabel: 'Dresses',
    tileColor: 'tileGreen',
    illustration: 'category-dress',
  },
  shoes: {
    label: 'Shoes',
    pluralLabel: 'Shoes',
    tileColor: 'tileLilac',
    illustration: 'category-shoes',
  },
  bag: { label: 'Bag', pluralLabel: 'Bags', tileColor: 'tilePink', illustration: 'category-bag' },
  accessory: {
    label: 'Accessory',
    pluralLabel: 'Accessories',
    tileColor: 'tileGreen',
    illustration: 'category-accessory',
  },
};

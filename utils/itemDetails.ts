import { CATEGORY_DETAILS } from '../constants/categories';
import { MAX_NAME_LENGTH, type Item } from '../types/records';

/** What the user sets while adding an item. */
export type ItemDetails = Pick<Item, 'name' | 'category' | 'colour'>;

export type ItemImage = Pick<Item, 'imagePath' | 'thumbnailPath' | 'sourcePhotoPath' | 'isCutOut'>;

/** Returns "Navy top", or "Top" without a colour. */
export function getDefaultName({ category, colour }: Omit<ItemDetails, 'name'>): string {
  const { label } = CATEGORY_DETAILS[category];
  return colour ? `${colour} ${label.toLowerCase()}` : label;
}

/** Returns the name without surplus white space, or the default name if it is blank. */
export function resolveName(details: ItemDetails): string {
  const name = details.name.trim().replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH);
  return name || getDefaultName(details);
}

export function createItem(id: string, details: ItemDetails, image: ItemImage): Item {
  return {
    id,
    name: resolveName(details),
    category: details.category,
    colour: details.colour,
    notes: '',
    ...image,
    appearance: null,
    price: null,
    isArchived: false,
    createdAt: Date.now(),
  };
}

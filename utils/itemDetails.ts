import { matchItemColor } from '../common/garments/garmentColors';
import { nameMainColor, suggestItemName } from '../common/garments/nameGarment';
import { adaptAppearance } from '../common/sprite/appearanceOptions';
import type { GarmentAppearance } from '../common/sprite/schemas';
import { CATEGORY_DETAILS } from '../constants/categories';
import { MAX_NAME_LENGTH, type Item } from '../types/records';

/** What the user sets while adding an item. */
export type ItemDetails = Pick<Item, 'name' | 'category' | 'colour'>;

export type ItemImage = Pick<
  Item,
  'imagePath' | 'thumbnailPath' | 'sourcePhotoPath' | 'uneditedImage' | 'cutoutSource' | 'isCutOut'
>;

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

/** Returns `changedItem`, renamed if `item` still had the name that was suggested for it. */
export function followSuggestedName(item: Item, changedItem: Item): Item {
  if (changedItem.name !== item.name) return changedItem;
  const suggestName = ({ category, appearance, colour }: Item): string | null =>
    appearance && suggestItemName(category, appearance, colour);
  const getName = [suggestName, getDefaultName].find((candidate) => candidate(item) === item.name);
  return { ...changedItem, name: getName?.(changedItem) ?? item.name };
}

/** Gives `item` the appearance that a model read, in the category and colour that its owner chose. */
export function adoptAppearance(item: Item, readAppearance: GarmentAppearance): Item {
  const { category, colour } = item;
  const appearance = adaptAppearance(readAppearance, category);
  return followSuggestedName(
    { ...item, appearance, colour: nameMainColor(appearance) },
    { ...item, appearance: matchItemColor({ category, appearance }, colour) },
  );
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

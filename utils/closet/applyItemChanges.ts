import {
  isNamedByPattern,
  nameSecondColor,
  replaceNamedColor,
  setBaseColor,
  setSecondColor,
  TRIM_LAYOUT,
  hasLayout,
} from '../../common/garments/garmentColors';
import { findSwatch } from '../../common/itemColors';
import type { GarmentAppearance } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { followSuggestedName } from '../itemDetails';

export type ItemChanges = Partial<
  Pick<
    Item,
    | 'name'
    | 'category'
    | 'colour'
    | 'secondColor'
    | 'notes'
    | 'price'
    | 'seasons'
    | 'tags'
    | 'isFavorite'
    | 'brand'
    | 'size'
  >
>;

/** Draws the colour of `item` that its `colour` does not name in `secondColor`. */
function drawSecondColor(item: Item, appearance: GarmentAppearance): GarmentAppearance {
  const { category, colour, secondColor = null } = item;
  const swatch = findSwatch(secondColor);
  if (!swatch) {
    const { pattern, ...plainAppearance } = appearance;
    return pattern && hasLayout(pattern, TRIM_LAYOUT) ? plainAppearance : appearance;
  }
  if (nameSecondColor({ category, appearance }, colour) === secondColor) return appearance;
  return isNamedByPattern(appearance, colour)
    ? setBaseColor(appearance, swatch)
    : setSecondColor({ category, appearance }, swatch);
}

/**
 * Returns `item` with `changes`, which its Pixel look and its suggested name follow. A new category
 * leaves the appearance as it is: the renderer adapts it, and the old category restores it.
 */
export function applyItemChanges(item: Item, changes: ItemChanges): Item {
  const changedItem = { ...item, ...changes };
  let { appearance } = item;
  if (appearance && changedItem.colour !== item.colour) {
    const garment = { category: changedItem.category, appearance };
    appearance = replaceNamedColor(garment, item.colour, changedItem.colour);
  }
  if (appearance && changedItem.secondColor !== item.secondColor) {
    appearance = drawSecondColor(changedItem, appearance);
  }
  return followSuggestedName(item, { ...changedItem, appearance });
}

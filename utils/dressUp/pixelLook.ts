import {
  getSecondColor,
  isNamedByPattern,
  nameSecondColor,
} from '../../common/garments/garmentColors';
import { nameColor } from '../../common/garments/nameColor';
import { nameMainColor } from '../../common/garments/nameGarment';
import { findSwatch, ITEM_COLORS } from '../../common/itemColors';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import {
  SILHOUETTES_BY_CATEGORY,
  type GarmentAppearance,
  type Pattern,
  type Silhouette,
} from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { followSuggestedName } from '../itemDetails';

/** The fields of an item that the Pixel look screen edits. */
export interface PixelLook {
  appearance: GarmentAppearance;
  hiddenPattern: Pattern | undefined;
}

/** An item without an appearance starts from its category's default and its named colour. */
export function getPixelLook({ appearance, hiddenPattern, category, colour }: Item): PixelLook {
  if (appearance) return { appearance: adaptAppearance(appearance, category), hiddenPattern };
  return {
    appearance: {
      silhouette: SILHOUETTES_BY_CATEGORY[category][0],
      baseColor: findSwatch(colour) ?? ITEM_COLORS.Grey,
    },
    hiddenPattern: undefined,
  };
}

/** A new silhouette has its own lengths. Returning to that of `original` restores its lengths. */
export function changeSilhouette(
  appearance: GarmentAppearance,
  silhouette: Silhouette,
  original: GarmentAppearance,
): GarmentAppearance {
  if (silhouette === appearance.silhouette) return appearance;
  const isOriginal = silhouette === original.silhouette;
  return {
    ...appearance,
    silhouette,
    sleeveLength: isOriginal ? original.sleeveLength : undefined,
    hemLength: isOriginal ? original.hemLength : undefined,
  };
}

/** Returns `item` with `look`. Its colours and its suggested name follow what the look changes. */
export function applyPixelLook(item: Item, look: PixelLook): Item {
  const { category } = item;
  const previous = { category, appearance: getPixelLook(item).appearance };
  const garment = { category, appearance: look.appearance };
  const hasNewBaseColor = look.appearance.baseColor !== previous.appearance.baseColor;
  if (!hasNewBaseColor && getSecondColor(garment) === getSecondColor(previous)) {
    return followSuggestedName(item, { ...item, ...look });
  }
  const isNamedByOldPattern = isNamedByPattern(previous.appearance, item.colour);
  const keepsColor = !hasNewBaseColor && !isNamedByOldPattern;
  const renamedColor = isNamedByOldPattern
    ? nameMainColor(look.appearance)
    : nameColor(look.appearance.baseColor);
  const colour = keepsColor ? item.colour : renamedColor;
  const secondColor = nameSecondColor(garment, colour);
  return followSuggestedName(item, { ...item, ...look, colour, secondColor });
}

import { ITEM_COLORS } from '../../common/itemColors';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import {
  SILHOUETTES_BY_CATEGORY,
  type GarmentAppearance,
  type Pattern,
  type Silhouette,
} from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { findSwatch } from '../closet/itemColors';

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

/** Moves the pattern between the appearance, which is drawn, and `hiddenPattern`. */
export function togglePattern({ appearance, hiddenPattern }: PixelLook): PixelLook {
  return {
    appearance: { ...appearance, pattern: appearance.pattern ? undefined : hiddenPattern },
    hiddenPattern: appearance.pattern,
  };
}

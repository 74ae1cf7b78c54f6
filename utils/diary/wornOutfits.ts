import type { Expression, Pose, WornGarment } from '../../common/sprite/schemas';
import type { Outfit, WornOutfit } from '../../types/records';
import { formatCount } from '../format';
import { getPosture } from '../outfitKinds';

export const NO_WORN_OUTFIT: WornOutfit = { outfitId: null, outfitName: null, itemIds: [] };

/** How the avatar appears in a film. */
export interface FilmOutfit {
  wornOutfit: WornOutfit;
  pose: Pose;
  expression: Expression;
  /** The garments of a saved outfit; null to wear the items of `wornOutfit`. */
  garments: WornGarment[] | null;
}

export function createWornOutfit({ id, name, itemIds }: Outfit): WornOutfit {
  return { outfitId: id, outfitName: name, itemIds };
}

export function createFilmOutfit(outfit: Outfit): FilmOutfit {
  const garments = outfit.spriteConfig?.garments ?? null;
  return { wornOutfit: createWornOutfit(outfit), ...getPosture(outfit), garments };
}

export function isWornOutfitEmpty({ outfitId, outfitName, itemIds }: WornOutfit): boolean {
  return outfitId === null && outfitName === null && itemIds.length === 0;
}

export function describeWornOutfit({ outfitName, itemIds }: WornOutfit): {
  title: string;
  subtitle: string;
} {
  const hasItems = itemIds.length > 0;
  return {
    title: outfitName ?? (hasItems ? 'From your closet' : 'Everyday basics'),
    subtitle: hasItems ? formatCount(itemIds.length, 'item') : 'No closet items',
  };
}

export function isSameWornOutfit(first: WornOutfit, second: WornOutfit): boolean {
  return (
    first.outfitId === second.outfitId &&
    first.itemIds.length === second.itemIds.length &&
    first.itemIds.every((id) => second.itemIds.includes(id))
  );
}

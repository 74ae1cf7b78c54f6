import { getLayer } from '../../common/sprite/layers';
import type { WornGarment } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { findSimilarItems } from '../findSimilarItems';
import { getSlot, SLOTS } from './outfitSlots';

export interface GarmentMatch {
  garment: WornGarment;
  /** The closet items that could be this garment, the most similar first. */
  candidates: Item[];
  linkedItem: Item | undefined;
}

function listCandidates(garment: WornGarment, closetItems: Item[]): Item[] {
  return findSimilarItems(garment, closetItems)
    .map(({ item }) => item)
    .filter((item) => item.category !== 'accessory' || getSlot(item) === getLayer(garment));
}

/**
 * Pairs each of a photo's `garments`, in slot order, with its candidates. Each of `linkedItems`
 * belongs to the garment that ranks it highest, unless that garment is taken.
 */
export function matchGarments(
  garments: WornGarment[],
  closetItems: Item[],
  linkedItems: Item[],
): GarmentMatch[] {
  const matches = SLOTS.flatMap((slot) =>
    garments.filter((garment) => getLayer(garment) === slot),
  ).map((garment): GarmentMatch => ({
    garment,
    candidates: listCandidates(garment, closetItems),
    linkedItem: undefined,
  }));
  for (const item of linkedItems) {
    const openMatches = matches.filter(
      ({ candidates, linkedItem }) => !linkedItem && candidates.includes(item),
    );
    const match = openMatches
      .sort((first, second) => first.candidates.indexOf(item) - second.candidates.indexOf(item))
      .at(0);
    if (match) match.linkedItem = item;
  }
  return matches.filter(({ candidates }) => candidates.length > 0);
}

/** Links `item` to the garment of `match`, or unlinks it. Returns the new IDs in slot order. */
export function toggleLink(
  itemIds: string[],
  matches: GarmentMatch[],
  match: GarmentMatch,
  item: Item,
): string[] {
  const matchedIds = matches.flatMap((other) => {
    if (other === match) return match.linkedItem === item ? [] : item.id;
    return other.linkedItem && other.linkedItem !== item ? other.linkedItem.id : [];
  });
  const unmatchedIds = itemIds.filter(
    (id) => id !== item.id && !matches.some(({ linkedItem }) => linkedItem?.id === id),
  );
  return [...matchedIds, ...unmatchedIds];
}

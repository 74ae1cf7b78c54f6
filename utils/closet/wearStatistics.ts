import type { Snap } from '../../types/records';

export interface WearTally {
  /** The number of days on which at least one snap shows the item or outfit. */
  wearCount: number;
  /** The latest of those days, as yyyy-mm-dd. */
  lastWornDate: string;
}

/** An ID that no snap mentions has no entry. */
export type WearTallies = ReadonlyMap<string, WearTally>;

export interface WearIndex {
  byItemId: WearTallies;
  byOutfitId: WearTallies;
}

type WornSnap = Pick<Snap, 'date' | 'itemIds' | 'outfitId'>;

/** `date` must not precede any date that was added to `tallies` before. */
function addWear(tallies: Map<string, WearTally>, id: string, date: string): void {
  const tally = tallies.get(id);
  if (tally?.lastWornDate !== date) {
    tallies.set(id, { wearCount: (tally?.wearCount ?? 0) + 1, lastWornDate: date });
  }
}

/** Derives the wears of every item and outfit in `snaps`. Snaps of the same day count once. */
export function countWears(snaps: readonly WornSnap[]): WearIndex {
  const byItemId = new Map<string, WearTally>();
  const byOutfitId = new Map<string, WearTally>();
  const oldestFirst = [...snaps].sort((first, second) => (first.date < second.date ? -1 : 1));
  for (const { date, itemIds, outfitId } of oldestFirst) {
    itemIds.forEach((itemId) => addWear(byItemId, itemId, date));
    if (outfitId !== null) addWear(byOutfitId, outfitId, date);
  }
  return { byItemId, byOutfitId };
}

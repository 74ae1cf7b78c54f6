import type { Snap } from '../../types/records';

export interface WearRecord {
  /** The number of days on which at least one snap shows the item or outfit. */
  wearCount: number;
  /** The latest of those days, as yyyy-mm-dd. */
  lastWornDate: string;
}

/** An ID that no snap mentions has no entry. */
export interface WearIndex {
  byItemId: ReadonlyMap<string, WearRecord>;
  byOutfitId: ReadonlyMap<string, WearRecord>;
}

type WornSnap = Pick<Snap, 'date' | 'itemIds' | 'outfitId'>;

/** `date` must not precede any date that was added to `records` before. */
function addWear(records: Map<string, WearRecord>, id: string, date: string): void {
  const record = records.get(id);
  if (record?.lastWornDate !== date) {
    records.set(id, { wearCount: (record?.wearCount ?? 0) + 1, lastWornDate: date });
  }
}

/** Derives the wears of every item and outfit in `snaps`. Snaps of the same day count once. */
export function countWears(snaps: readonly WornSnap[]): WearIndex {
  const byItemId = new Map<string, WearRecord>();
  const byOutfitId = new Map<string, WearRecord>();
  const oldestFirst = [...snaps].sort((first, second) => (first.date < second.date ? -1 : 1));
  for (const { date, itemIds, outfitId } of oldestFirst) {
    itemIds.forEach((itemId) => addWear(byItemId, itemId, date));
    if (outfitId !== null) addWear(byOutfitId, outfitId, date);
  }
  return { byItemId, byOutfitId };
}

import type { DayOutfit } from '../../types/plannerRecords';
import type { Snap } from '../../types/records';

export interface WearSummary {
  /** The number of days on which the item or outfit was worn. */
  wearCount: number;
  /** The latest of those days, as yyyy-mm-dd. */
  lastWornDate: string;
}

/** An ID that no wear mentions has no entry. */
export type WearSummaries = ReadonlyMap<string, WearSummary>;

export interface WearIndex {
  byItemId: WearSummaries;
  byOutfitId: WearSummaries;
}

export type Wear = Pick<Snap, 'date' | 'itemIds' | 'outfitId'>;

/** Every snap is a wear, and so is a day outfit that its owner confirmed. A plan is not. */
export function listWears(snaps: readonly Wear[], dayOutfits: readonly DayOutfit[]): Wear[] {
  const confirmedWears = dayOutfits
    .filter(({ status }) => status === 'worn')
    .map(({ id, itemIds, outfitId }) => ({ date: id, itemIds, outfitId }));
  return [...snaps, ...confirmedWears];
}

/** `date` must not precede any date that was added to `summaries` before. */
function addWear(summaries: Map<string, WearSummary>, id: string, date: string): void {
  const summary = summaries.get(id);
  if (summary?.lastWornDate !== date) {
    summaries.set(id, { wearCount: (summary?.wearCount ?? 0) + 1, lastWornDate: date });
  }
}

/** Counts the wears of every item and outfit in `wears`. Wears of the same day count once. */
export function countWears(wears: readonly Wear[]): WearIndex {
  const byItemId = new Map<string, WearSummary>();
  const byOutfitId = new Map<string, WearSummary>();
  const oldestFirst = [...wears].sort((first, second) => (first.date < second.date ? -1 : 1));
  for (const { date, itemIds, outfitId } of oldestFirst) {
    itemIds.forEach((itemId) => addWear(byItemId, itemId, date));
    if (outfitId !== null) addWear(byOutfitId, outfitId, date);
  }
  return { byItemId, byOutfitId };
}

import { createDayOutfitStore } from '../../stores/plannerStores';
import type { DayOutfit } from '../../types/plannerRecords';
import type { Snap } from '../../types/records';
import {
  countWears,
  listWears,
  type Wear,
  type WearIndex,
} from '../../utils/closet/wearStatistics';
import { combineLoadStates, type LoadState } from '../combineLoadStates';
import { useRecords, useSnaps } from '../useRecords';

interface WearHistory {
  wears: Wear[];
  wearIndex: WearIndex;
}

/** Several mounted components use the history, and a store's list is immutable, so they share one. */
const historyCache = new WeakMap<Snap[], WearHistory & { dayOutfits: DayOutfit[] }>();

function getWearHistory(snaps: Snap[], dayOutfits: DayOutfit[]): WearHistory {
  const cachedHistory = historyCache.get(snaps);
  if (cachedHistory?.dayOutfits === dayOutfits) return cachedHistory;
  const wears = listWears(snaps, dayOutfits);
  const history = { dayOutfits, wears, wearIndex: countWears(wears) };
  historyCache.set(snaps, history);
  return history;
}

/** The history is complete only once `loadState` is ready. */
export function useWearHistory(): WearHistory & { loadState: LoadState } {
  const snaps = useSnaps();
  const dayOutfits = useRecords(createDayOutfitStore);
  const { wears, wearIndex } = getWearHistory(snaps.records, dayOutfits.records);
  return { wears, wearIndex, loadState: combineLoadStates([snaps, dayOutfits]) };
}

/** Null while the diary is loading or unreadable, which must not be shown as "never worn". */
export function useWearIndex(): WearIndex | null {
  const { loadState, wearIndex } = useWearHistory();
  return loadState.status === 'ready' ? wearIndex : null;
}

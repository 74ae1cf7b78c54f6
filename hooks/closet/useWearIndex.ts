import type { Snap } from '../../types/records';
import { countWears, type WearIndex } from '../../utils/closet/wearStatistics';
import { useSnaps } from '../useRecords';

/** Several mounted components use the index, and a store's list is immutable, so they share one. */
const wearIndexCache = new WeakMap<Snap[], WearIndex>();

function getWearIndex(snaps: Snap[]): WearIndex {
  const wearIndex = wearIndexCache.get(snaps) ?? countWears(snaps);
  wearIndexCache.set(snaps, wearIndex);
  return wearIndex;
}

/** Null while the snaps are loading or unreadable, which must not be shown as "never worn". */
export function useWearIndex(): WearIndex | null {
  const { status, records } = useSnaps();
  return status === 'ready' ? getWearIndex(records) : null;
}

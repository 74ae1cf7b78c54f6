import { useMemo } from 'react';
import { calculateStatistics, type ClosetStatistics } from '../../utils/closet/closetStatistics';
import { combineLoadStates, type LoadState } from '../combineLoadStates';
import { useItems, useOutfits, useSnaps } from '../useRecords';
import { useTodayDate } from '../useTodayDate';

/** `statistics` is complete only once `loadState` is ready. */
export function useStatistics(): { loadState: LoadState; statistics: ClosetStatistics } {
  const items = useItems();
  const outfits = useOutfits();
  const snaps = useSnaps();
  const todayDate = useTodayDate();
  const statistics = useMemo(
    () =>
      calculateStatistics(
        { items: items.records, outfits: outfits.records, snaps: snaps.records },
        todayDate,
      ),
    [items.records, outfits.records, snaps.records, todayDate],
  );
  return { loadState: combineLoadStates([items, outfits, snaps]), statistics };
}

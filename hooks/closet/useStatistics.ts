import { useMemo } from 'react';
import { calculateStatistics, type ClosetStatistics } from '../../utils/closet/closetStatistics';
import { combineLoadStates, type LoadState } from '../combineLoadStates';
import { useItems, useOutfits } from '../useRecords';
import { useTodayDate } from '../useTodayDate';
import { useWearHistory } from './useWearIndex';

/** `statistics` is complete only once `loadState` is ready. */
export function useStatistics(periodDayCount: number | null = null): {
  loadState: LoadState;
  statistics: ClosetStatistics;
} {
  const items = useItems();
  const outfits = useOutfits();
  const { wears, loadState } = useWearHistory();
  const todayDate = useTodayDate();
  const statistics = useMemo(
    () =>
      calculateStatistics(
        { items: items.records, outfits: outfits.records, wears },
        todayDate,
        periodDayCount,
      ),
    [items.records, outfits.records, wears, todayDate, periodDayCount],
  );
  return { loadState: combineLoadStates([items, outfits, loadState]), statistics };
}

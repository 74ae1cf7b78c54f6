import { useMemo } from 'react';
import { createDayOutfitStore } from '../../stores/plannerStores';
import { useRecords } from '../useRecords';

/** The first day after `todayDate` for which each outfit is planned, by outfit ID. */
export function useNextPlanDates(todayDate: string): ReadonlyMap<string | null, string> {
  const { records } = useRecords(createDayOutfitStore);
  return useMemo(() => {
    const latestFirst = records
      .filter(({ id, status }) => status === 'planned' && id > todayDate)
      .sort((first, second) => second.id.localeCompare(first.id));
    return new Map(latestFirst.map(({ id, outfitId }) => [outfitId, id]));
  }, [records, todayDate]);
}

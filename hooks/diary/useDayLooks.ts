import { useMemo } from 'react';
import { createDayOutfitStore } from '../../stores/plannerStores';
import {
  buildDayLooks,
  createLookResolver,
  type DayLooks,
  type LookResolver,
} from '../../utils/diary/dayLooks';
import { combineLoadStates, type LoadState } from '../combineLoadStates';
import { useItems, useOutfits, useRecords, useSnaps } from '../useRecords';

export function useLookResolver(): LookResolver {
  const { records: outfits } = useOutfits();
  const { records: items } = useItems();
  return useMemo(() => createLookResolver(outfits, items), [outfits, items]);
}

/** What was worn or is planned, by date. It is complete once `useDiaryLoadState` is ready. */
export function useDayLooks(): DayLooks {
  const { records: dayOutfits } = useRecords(createDayOutfitStore);
  const { records: snaps } = useSnaps();
  const resolveLook = useLookResolver();
  return useMemo(
    () => buildDayLooks(dayOutfits, snaps, resolveLook),
    [dayOutfits, snaps, resolveLook],
  );
}

export function useDiaryLoadState(): LoadState {
  return combineLoadStates([
    useRecords(createDayOutfitStore),
    useSnaps(),
    useOutfits(),
    useItems(),
  ]);
}

import { createDayOutfitStore } from '../../stores/plannerStores';
import type { SnapDetails } from '../../stores/diary/editSnap';
import type { WornOutfit } from '../../types/records';
import { buildDayLooks } from '../../utils/diary/dayLooks';
import { isSameWornOutfit, isWornOutfitEmpty, NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import { useRecords, useSnaps } from '../useRecords';
import { useDayLooks, useLookResolver } from './useDayLooks';

/** What was worn on `date`, or else is planned for it. */
export function useOutfitOfDay(date: string): WornOutfit | null {
  return useDayLooks().get(date)?.wornOutfit ?? null;
}

/**
 * Returns a function that moves a snap to another day. An outfit that came from the old day gives
 * way to that of the new day; one that the user chose stays. `snapId` is the snap, once it is stored.
 */
export function useMoveToDay(
  snapId?: string,
): (details: SnapDetails, date: string) => Pick<SnapDetails, 'date' | 'wornOutfit'> {
  const { records: dayOutfits } = useRecords(createDayOutfitStore);
  const { records: snaps } = useSnaps();
  const resolveLook = useLookResolver();

  return ({ date: oldDate, wornOutfit }, date) => {
    const otherSnaps = snaps.filter(({ id }) => id !== snapId);
    const dayLooks = buildDayLooks(dayOutfits, otherSnaps, resolveLook);
    const getOutfit = (day: string): WornOutfit => dayLooks.get(day)?.wornOutfit ?? NO_WORN_OUTFIT;
    const isSuggested =
      isWornOutfitEmpty(wornOutfit) || isSameWornOutfit(wornOutfit, getOutfit(oldDate));
    return { date, wornOutfit: isSuggested && date !== oldDate ? getOutfit(date) : wornOutfit };
  };
}

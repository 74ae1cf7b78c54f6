import { useMemo } from 'react';
import { collectPlannedItemIds, type DayLooks } from '../../utils/diary/dayLooks';
import { suggestOutfits, type Suggestion } from '../../utils/diary/suggestions/suggestOutfits';
import { getSeason } from '../../utils/seasons';
import { useWearIndex } from '../closet/useWearIndex';
import { useItems, useOutfits } from '../useRecords';
import { useServices } from '../useServices';

/** Empty until the wears are loaded, because a reason must be true. */
export function useSuggestions(date: string, dayLooks: DayLooks): Suggestion[] {
  const { records: items } = useItems();
  const { records: outfits } = useOutfits();
  const wearIndex = useWearIndex();
  const season = getSeason(date, useServices().region.getSettings().regionCode);

  return useMemo(() => {
    if (!wearIndex) return [];
    const plannedItemIds = collectPlannedItemIds(dayLooks, date);
    return suggestOutfits({ items, outfits, wearIndex, plannedItemIds, date, season });
  }, [items, outfits, wearIndex, dayLooks, date, season]);
}

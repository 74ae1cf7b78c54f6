import { useMemo } from 'react';
import type { DayLooks, Look } from '../../utils/diary/dayLooks';
import { formatLastWornAgo } from '../../utils/diary/dayTexts';
import { getSuggestedLook } from '../../utils/diary/suggestions/suggestOutfits';
import { createWornOutfit } from '../../utils/diary/wornOutfits';
import { getSeason, suitsSeason } from '../../utils/seasons';
import { useWearIndex } from '../closet/useWearIndex';
import { useOutfits } from '../useRecords';
import { useServices } from '../useServices';
import { useTodayDate } from '../useTodayDate';
import { useLookResolver } from './useDayLooks';
import { useSuggestions } from './useSuggestions';

const MAX_OUTFIT_COUNT = 8;
/** The suggestions follow this many saved outfits. */
const LEADING_OUTFIT_COUNT = 2;

export interface OutfitChoice {
  look: Look;
  name: string;
  note: string;
}

/** The saved outfits that suit `date`, the least recently worn first, and suggestions for it. */
export function useOutfitChoices(date: string, dayLooks: DayLooks): OutfitChoice[] {
  const { records: outfits } = useOutfits();
  const resolveLook = useLookResolver();
  const wearSummaries = useWearIndex()?.byOutfitId;
  const todayDate = useTodayDate();
  const suggestions = useSuggestions(date, dayLooks);
  const season = getSeason(date, useServices().region.getSettings().regionCode);

  const savedChoices = useMemo(
    () =>
      outfits
        .map((outfit) => {
          const look = resolveLook(createWornOutfit(outfit));
          const isSuitable = look.items.every(
            (item) => !item.isArchived && suitsSeason(item, season),
          );
          const lastWornDate = wearSummaries?.get(outfit.id)?.lastWornDate;
          return { look, outfit, isSuitable, lastWornDate };
        })
        .sort(
          (first, second) =>
            Number(second.isSuitable) - Number(first.isSuitable) ||
            (first.lastWornDate ?? '').localeCompare(second.lastWornDate ?? '') ||
            second.outfit.createdAt - first.outfit.createdAt,
        )
        .slice(0, MAX_OUTFIT_COUNT)
        .map(({ look, outfit, lastWornDate }) => ({
          look,
          name: outfit.name,
          note: formatLastWornAgo(lastWornDate, todayDate),
        })),
    [outfits, resolveLook, season, wearSummaries, todayDate],
  );
  const suggestedChoices = (date < todayDate ? [] : suggestions)
    .filter(({ outfit }) => outfit === null)
    .map((suggestion) => ({
      look: getSuggestedLook(suggestion),
      name: suggestion.items[0].name,
      note: 'Suggested',
    }));

  return [
    ...savedChoices.slice(0, LEADING_OUTFIT_COUNT),
    ...suggestedChoices,
    ...savedChoices.slice(LEADING_OUTFIT_COUNT),
  ];
}

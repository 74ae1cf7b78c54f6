import type { Category } from '../../../common/category';
import type { Item, Outfit } from '../../../types/records';
import { suitsSeason } from '../../seasons';
import type { Look } from '../dayLooks';
import { createWornOutfit, NO_WORN_OUTFIT } from '../wornOutfits';
import { composeOutfits } from './composeOutfits';
import { describeUnwornPeriod, listReasons, type Reason } from './describeSuggestion';
import { getDailyFraction, isRepeat, type SuggestionInput } from './scoreItem';

export const SUGGESTION_COUNT = 3;

export interface Suggestion {
  items: Item[];
  /** Null unless the suggestion is one of the user's saved outfits. */
  outfit: Outfit | null;
  reason: Reason;
}

export function getSuggestedLook({ items, outfit }: Suggestion): Look {
  const looseItems = { ...NO_WORN_OUTFIT, itemIds: items.map(({ id }) => id) };
  return { wornOutfit: outfit ? createWornOutfit(outfit) : looseItems, outfit, items };
}

function isComplete(items: Item[]): boolean {
  const hasCategory = (category: Category): boolean =>
    items.some((item) => item.category === category);
  const hasBase = hasCategory('dress') || (hasCategory('top') && hasCategory('bottom'));
  return hasBase && hasCategory('shoes');
}

/** Chooses one of the saved outfits that are complete, in season and no repeat of this week. */
function suggestSavedOutfit(input: SuggestionInput): Suggestion | undefined {
  const { wearIndex, date, season } = input;
  const itemsById = new Map(input.items.map((item) => [item.id, item]));
  const isAvailable = (item: Item): boolean =>
    !item.isArchived && suitsSeason(item, season) && !isRepeat(item, input);

  return input.outfits
    .flatMap((outfit) => {
      const items = outfit.itemIds.flatMap((id) => itemsById.get(id) ?? []);
      const title = describeUnwornPeriod(wearIndex.byOutfitId.get(outfit.id)?.lastWornDate, date);
      if (!title || !isComplete(items) || !items.every(isAvailable)) return [];
      const reason = { title, detail: `Your outfit ${outfit.name}` };
      return { suggestion: { items, outfit, reason }, order: getDailyFraction(outfit.id, date) };
    })
    .sort((first, second) => first.order - second.order)
    .at(0)?.suggestion;
}

/** Suggests up to three outfits, one of them a saved one. The same input gives the same result. */
export function suggestOutfits(input: SuggestionInput): Suggestion[] {
  const savedSuggestion = suggestSavedOutfit(input);
  const composedCount = SUGGESTION_COUNT - (savedSuggestion ? 1 : 0);
  const suggestions: Suggestion[] = [];
  for (const garments of composeOutfits(input, composedCount, savedSuggestion?.items ?? [])) {
    const reasons = listReasons(garments, input);
    const isNew = ({ title }: Reason): boolean =>
      suggestions.every(({ reason }) => reason.title !== title);
    suggestions.push({
      items: garments.map(({ item }) => item),
      outfit: null,
      reason: reasons.slice(0, -1).find(isNew) ?? reasons[0],
    });
  }
  if (savedSuggestion) suggestions.splice(1, 0, savedSuggestion);
  return suggestions;
}

import dayjs from 'dayjs';
import type { Category } from '../../common/category';
import { supportsPattern } from '../../common/sprite/appearanceOptions';
import type { Pattern } from '../../common/sprite/schemas';
import type { Item, Season } from '../../types/records';
import { suitsSeason } from '../seasons';
import { areSlotsExclusive, getSlot } from './outfitSlots';

const BASE_LAYOUTS: Category[][] = [['top', 'bottom'], ['dress']];
const OPTIONAL_CATEGORIES: Category[] = ['outer', 'bag', 'accessory'];
/** No outer layer, bag or accessory is as likely as this many items, so an only cap stays rare. */
const NO_ITEM_WEIGHT = 3;
const MAX_OPTIONAL_ITEM_PROBABILITY = 2 / 3;
const HIGH_CONTRAST_PATTERN_KINDS: Pattern['kind'][] = ['stripes', 'checks', 'print'];
/** An item's weight grows by one for each day since it was worn, up to this many days. */
const MAX_UNWORN_DAY_COUNT = 30;
/** Makes an item that is already in a slot less likely, so that a shuffle changes the outfit. */
const CURRENT_ITEM_WEIGHT_FACTOR = 0.1;

export interface ShuffleInput {
  closetItems: Item[];
  /** The items in the slots, `lockedItems` included. */
  currentItems: Item[];
  lockedItems: Item[];
  /** Dates are yyyy-mm-dd. */
  getLastWornDate: (itemId: string) => string | undefined;
  today: string;
  season: Season;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}

function hasHighContrastPattern({ category, appearance }: Item): boolean {
  const kind = appearance?.pattern?.kind;
  return (
    supportsPattern(category) && kind !== undefined && HIGH_CONTRAST_PATTERN_KINDS.includes(kind)
  );
}

function hasOnlyHighContrastItems(items: Item[]): boolean {
  return items.length > 0 && items.every(hasHighContrastPattern);
}

function getWeight(item: Item, { currentItems, getLastWornDate, today }: ShuffleInput): number {
  const lastWornDate = getLastWornDate(item.id);
  const unwornDayCount = lastWornDate ? dayjs(today).diff(lastWornDate, 'day') : Infinity;
  const weight = 1 + Math.max(0, Math.min(MAX_UNWORN_DAY_COUNT, unwornDayCount));
  return currentItems.includes(item) ? weight * CURRENT_ITEM_WEIGHT_FACTOR : weight;
}

function sampleItem(items: Item[], input: ShuffleInput): Item | undefined {
  const weights = items.map((item) => getWeight(item, input));
  let remainder = input.getRandom() * weights.reduce((sum, weight) => sum + weight, 0);
  return items.find((_, index) => (remainder -= weights[index]) < 0) ?? items.at(-1);
}

/** Returns the unarchived items of `category` that no locked item excludes. */
function listWearableItems(category: Category, { closetItems, lockedItems }: ShuffleInput): Item[] {
  const lockedSlots = lockedItems.map(getSlot);
  return closetItems.filter(
    (item) =>
      item.category === category &&
      !item.isArchived &&
      !lockedSlots.some((slot) => areSlotsExclusive(slot, getSlot(item))),
  );
}

function listSeasonalItems(category: Category, input: ShuffleInput): Item[] {
  return listWearableItems(category, input).filter((item) => suitsSeason(item, input.season));
}

/** For a category that an outfit needs: its items in season, or else all of them. */
function listRequiredCandidates(category: Category, input: ShuffleInput): Item[] {
  const seasonalItems = listSeasonalItems(category, input);
  return seasonalItems.length > 0 ? seasonalItems : listWearableItems(category, input);
}

function isComplete(layout: Item[][]): boolean {
  return layout.every((items) => items.length > 0);
}

/** Chooses between a top with a bottom and a dress. Returns the candidates for each category. */
function chooseBaseCandidates(input: ShuffleInput): Item[][] {
  const lockedHighContrastCount = input.lockedItems.filter(hasHighContrastPattern).length;
  const listLayouts = (listItems: typeof listSeasonalItems): Item[][][] =>
    BASE_LAYOUTS.map((categories) => categories.map((category) => listItems(category, input)));
  const seasonalLayouts = listLayouts(listSeasonalItems);
  const layouts = seasonalLayouts.some(isComplete)
    ? seasonalLayouts
    : listLayouts(listRequiredCandidates);
  const completeLayouts = layouts.filter(isComplete);
  const lowContrastLayouts = completeLayouts.filter(
    (layout) => lockedHighContrastCount + layout.filter(hasOnlyHighContrastItems).length <= 1,
  );
  const preferredLayouts = lowContrastLayouts.length > 0 ? lowContrastLayouts : completeLayouts;
  const upperItem = sampleItem(
    preferredLayouts.flatMap(([upperItems]) => upperItems),
    input,
  );
  return upperItem?.category === 'dress' ? layouts[1] : layouts[0];
}

/**
 * Returns `lockedItems` plus a top and a bottom or a dress, shoes and some optional items. A second
 * high-contrast pattern, or an item out of season, appears only when the outfit needs it.
 */
export function shuffleOutfit(input: ShuffleInput): Item[] {
  const outfit = [...input.lockedItems];
  const addItem = (candidates: Item[], isRequired: boolean): void => {
    const matchingItems = outfit.some(hasHighContrastPattern)
      ? candidates.filter((item) => !hasHighContrastPattern(item))
      : candidates;
    const item = sampleItem(
      matchingItems.length === 0 && isRequired ? candidates : matchingItems,
      input,
    );
    if (item) outfit.push(item);
  };

  // A category with only high-contrast items goes first, so that the others can avoid a second one.
  const requiredCandidates = [
    ...chooseBaseCandidates(input),
    listRequiredCandidates('shoes', input),
  ].sort(
    (first, second) =>
      Number(hasOnlyHighContrastItems(second)) - Number(hasOnlyHighContrastItems(first)),
  );
  for (const candidates of requiredCandidates) addItem(candidates, true);
  for (const category of OPTIONAL_CATEGORIES) {
    const candidates =
      outfit.length > 0
        ? listSeasonalItems(category, input)
        : listRequiredCandidates(category, input);
    const probability = Math.min(
      MAX_OPTIONAL_ITEM_PROBABILITY,
      candidates.length / (candidates.length + NO_ITEM_WEIGHT),
    );
    if (outfit.length === 0 || input.getRandom() < probability) addItem(candidates, false);
  }
  return outfit;
}

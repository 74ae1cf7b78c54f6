import dayjs from 'dayjs';
import type { Category } from '../../common/category';
import { supportsPattern } from '../../common/sprite/appearanceOptions';
import type { Pattern } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { getSlot } from './outfitSlots';

const BASE_LAYOUTS: Category[][] = [['top', 'bottom'], ['dress']];
const OPTIONAL_CATEGORIES: Category[] = ['outer', 'bag', 'accessory'];
const OPTIONAL_ITEM_PROBABILITY = 2 / 3;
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

/** Returns the unarchived items of `category`, or none if a locked item excludes them. */
function listCandidates(category: Category, { closetItems, lockedItems }: ShuffleInput): Item[] {
  const isExcluded = lockedItems.some(
    (item) =>
      getSlot(item.category) === getSlot(category) ||
      (item.category === 'dress' && category === 'bottom') ||
      (item.category === 'bottom' && category === 'dress'),
  );
  if (isExcluded) return [];
  return closetItems.filter((item) => item.category === category && !item.isArchived);
}

/** Chooses between a top with a bottom and a dress. Returns the candidates for each category. */
function chooseBaseCandidates(input: ShuffleInput): Item[][] {
  const lockedHighContrastCount = input.lockedItems.filter(hasHighContrastPattern).length;
  const layouts = BASE_LAYOUTS.map((categories) =>
    categories.map((category) => listCandidates(category, input)),
  );
  const completeLayouts = layouts.filter((layout) => layout.every((items) => items.length > 0));
  const quietLayouts = completeLayouts.filter(
    (layout) => lockedHighContrastCount + layout.filter(hasOnlyHighContrastItems).length <= 1,
  );
  const preferredLayouts = quietLayouts.length > 0 ? quietLayouts : completeLayouts;
  const upperItem = sampleItem(
    preferredLayouts.flatMap(([upperItems]) => upperItems),
    input,
  );
  return upperItem?.category === 'dress' ? layouts[1] : layouts[0];
}

/**
 * Returns `lockedItems` plus a top and a bottom or a dress, shoes and some optional items. A second
 * high-contrast pattern appears only when the outfit cannot be completed without it.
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
  const requiredCandidates = [...chooseBaseCandidates(input), listCandidates('shoes', input)].sort(
    (first, second) =>
      Number(hasOnlyHighContrastItems(second)) - Number(hasOnlyHighContrastItems(first)),
  );
  for (const candidates of requiredCandidates) addItem(candidates, true);
  for (const category of OPTIONAL_CATEGORIES) {
    const isIncluded = outfit.length === 0 || input.getRandom() < OPTIONAL_ITEM_PROBABILITY;
    if (isIncluded) addItem(listCandidates(category, input), false);
  }
  return outfit;
}

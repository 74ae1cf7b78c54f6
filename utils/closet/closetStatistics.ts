import type { Item, Outfit } from '../../types/records';
import { addDays } from '../calendarDates';
import { sortRecords } from './closetQuery';
import { countColors, type ColorCount } from './itemColors';
import { countWears, type Wear, type WearSummaries } from './wearStatistics';

export interface WearRanking<Value> {
  record: Value;
  wearCount: number;
}

export interface ItemCost extends WearRanking<Item> {
  costPerWear: number;
}

/**
 * The rankings are history and include archived items. The other figures exclude them. A period
 * limits `wornPercentage` and the two most-worn rankings.
 */
export interface ClosetStatistics {
  itemCount: number;
  pricedItemCount: number;
  totalPrice: number;
  outfitCount: number;
  wornPercentage: number;
  streakDayCount: number;
  mostWornItems: WearRanking<Item>[];
  mostWornOutfits: WearRanking<Outfit>[];
  /** The worn items that have a price, the lowest cost first. */
  itemCosts: ItemCost[];
  neverWornItems: Item[];
  colorCounts: ColorCount[];
}

/** Null for an item without a price or without a wear. */
export function calculateCostPerWear(price: number | null, wearCount: number): number | null {
  return price === null || wearCount === 0 ? null : price / wearCount;
}

/** Counts consecutive days with a wear. A streak that ended yesterday holds until `todayDate` ends. */
export function countStreakDays(wears: Pick<Wear, 'date'>[], todayDate: string): number {
  const dates = new Set(wears.map((wear) => wear.date));
  const lastDate = dates.has(todayDate) ? todayDate : addDays(todayDate, -1);
  let dayCount = 0;
  while (dates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Rounds to a whole percentage, which is 0 only for none and 100 only for all. */
export function calculatePercentage(count: number, totalCount: number): number {
  if (count === 0) return 0;
  if (count === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * count) / totalCount)));
}

/** Lists the unarchived `items` that have no wear, oldest first. */
function listNeverWornItems(items: Item[], wearSummaries: WearSummaries): Item[] {
  const neverWornItems = items.filter((item) => !item.isArchived && !wearSummaries.has(item.id));
  return sortRecords(neverWornItems, 'newest').reverse();
}

function rankByWears<Value extends Item | Outfit>(
  records: Value[],
  wearSummaries: WearSummaries,
): WearRanking<Value>[] {
  return sortRecords(records, 'mostWorn', wearSummaries)
    .map((record) => ({ record, wearCount: wearSummaries.get(record.id)?.wearCount ?? 0 }))
    .filter(({ wearCount }) => wearCount > 0);
}

/** `periodDayCount` counts back from `todayDate`, which it includes. Null means all time. */
export function calculateStatistics(
  { items, outfits, wears }: { items: Item[]; outfits: Outfit[]; wears: Wear[] },
  todayDate: string,
  periodDayCount: number | null = null,
): ClosetStatistics {
  const wearIndex = countWears(wears);
  const { byItemId } = wearIndex;
  const startDate = periodDayCount === null ? null : addDays(todayDate, 1 - periodDayCount);
  const periodIndex = startDate
    ? countWears(wears.filter(({ date }) => date >= startDate))
    : wearIndex;
  const activeItems = items.filter((item) => !item.isArchived);
  const neverWornItems = listNeverWornItems(items, byItemId);
  const prices = activeItems.flatMap(({ price }) => price ?? []);
  const itemCosts = rankByWears(items, byItemId).flatMap((ranking) => {
    const costPerWear = calculateCostPerWear(ranking.record.price, ranking.wearCount);
    return costPerWear === null ? [] : { ...ranking, costPerWear };
  });

  return {
    itemCount: activeItems.length,
    pricedItemCount: prices.length,
    totalPrice: prices.reduce((total, price) => total + price, 0),
    outfitCount: outfits.length,
    wornPercentage: calculatePercentage(
      activeItems.filter(({ id }) => periodIndex.byItemId.has(id)).length,
      activeItems.length,
    ),
    streakDayCount: countStreakDays(wears, todayDate),
    mostWornItems: rankByWears(items, periodIndex.byItemId),
    mostWornOutfits: rankByWears(outfits, periodIndex.byOutfitId),
    itemCosts: itemCosts.sort((first, second) => first.costPerWear - second.costPerWear),
    neverWornItems,
    colorCounts: countColors(activeItems),
  };
}

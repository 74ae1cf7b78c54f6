import { str as getCrc32 } from 'crc-32';
import type { Category } from '../../../common/category';
import type { Item, Outfit, Season } from '../../../types/records';
import { countDaysBetween, DAYS_PER_WEEK } from '../../calendarDates';
import type { WearIndex } from '../../closet/wearStatistics';

export interface SuggestionInput {
  items: Item[];
  outfits: Outfit[];
  wearIndex: WearIndex;
  /** The items of the other plans within a week of `date`. */
  plannedItemIds: ReadonlySet<string>;
  /** The day to dress for. */
  date: string;
  season: Season;
}

/** An unworn item's score stops growing after this many days. */
const MAX_UNWORN_DAY_COUNT = 60;
const MAX_UNWORN_SCORE = 2;
/** Lets an ignored suggestion give way to another on the next day. */
const MAX_DAILY_SCORE = 1.5;
/** Nobody notices the same shoes or coat twice in a week. */
const REPEAT_PENALTIES: Record<Category, number> = {
  top: 4,
  dress: 4,
  bottom: 2,
  outer: 0,
  shoes: 0,
  bag: 0,
  accessory: 1,
};

/** Maps `key` to a number in [0, 1) that is constant for one `date` and unrelated on the next. */
export function getDailyFraction(key: string, date: string): number {
  // A CRC is linear, so the square root decorrelates the results of similar texts.
  return Math.sqrt(getCrc32(`${key}/${date}`) >>> 0) % 1;
}

/** Infinity for an item or outfit without a wear. */
export function countUnwornDays(lastWornDate: string | undefined, date: string): number {
  return lastWornDate ? countDaysBetween(lastWornDate, date) : Infinity;
}

export function isRepeat(
  item: Item,
  { wearIndex, plannedItemIds, date }: SuggestionInput,
): boolean {
  const unwornDayCount = countUnwornDays(wearIndex.byItemId.get(item.id)?.lastWornDate, date);
  const isRecent = unwornDayCount < DAYS_PER_WEEK || plannedItemIds.has(item.id);
  return isRecent && REPEAT_PENALTIES[item.category] > 0;
}

/** Higher for a long-unworn item, and lower for one that was worn or is planned this week. */
export function scoreItem(item: Item, input: SuggestionInput): number {
  const { wearIndex, date } = input;
  const unwornDayCount = countUnwornDays(wearIndex.byItemId.get(item.id)?.lastWornDate, date);
  return (
    MAX_UNWORN_SCORE * Math.min(1, unwornDayCount / MAX_UNWORN_DAY_COUNT) +
    MAX_DAILY_SCORE * getDailyFraction(item.id, date) -
    (isRepeat(item, input) ? REPEAT_PENALTIES[item.category] : 0)
  );
}

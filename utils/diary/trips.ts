import { z } from 'zod';
import { CATEGORIES } from '../../common/category';
import type { Trip } from '../../types/plannerRecords';
import { MAX_NAME_LENGTH, type Item } from '../../types/records';
import { countDaysBetween, DAYS_PER_WEEK, listDates } from '../calendarDates';
import { formatShortDay, formatShortWeekday } from '../dateFormats';
import { formatCount } from '../format';
import type { DayLooks } from './dayLooks';

export const MAX_TRIP_DAY_COUNT = 60;
/** More days than this are counted in a packing row, not named. */
const MAX_NAMED_DAY_COUNT = 3;

export const tripDetailsSchema = z
  .object({
    name: z
      .string()
      .overwrite((text) => text.replace(/\s+/g, ' ').trim())
      .min(1, 'Give your trip a name.')
      .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
    startDate: z.iso.date('Tap the first day of your trip, then the last.'),
    endDate: z.string(),
  })
  .refine((details) => !(countTripDays(details) > MAX_TRIP_DAY_COUNT), {
    path: ['startDate'],
    message: `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`,
  });
export type TripDetails = Pick<Trip, 'name' | 'startDate' | 'endDate'>;

export interface PackingEntry {
  /** An item's ID, or 'text:' and the text of an extra. */
  key: string;
  name: string;
  /** Null for an extra that is not in the closet. */
  item: Item | null;
  /** The days whose outfit needs it. An extra has none. */
  dates: string[];
  isPacked: boolean;
}

export function getTextKey(text: string): string {
  return `text:${text.toLowerCase()}`;
}

export function countTripDays({ startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function includesDate({ startDate, endDate }: Trip, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** The trips that have not ended come first, the nearest at the top; then the latest past trip. */
export function sortTrips(trips: Trip[], todayDate: string): Trip[] {
  const earliestFirst = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return [
    ...earliestFirst.filter(({ endDate }) => endDate >= todayDate),
    ...earliestFirst.filter(({ endDate }) => endDate < todayDate).reverse(),
  ];
}

/** Lists each item of the trip's outfits and extras once, by category, and then the text extras. */
export function listPackingEntries(
  trip: Trip,
  dayLooks: DayLooks,
  findItems: (itemIds: string[]) => Item[],
): PackingEntry[] {
  const datesByItem = new Map<Item, string[]>();
  for (const date of listDates(trip.startDate, trip.endDate)) {
    const items = findItems(dayLooks.get(date)?.wornOutfit.itemIds ?? []);
    for (const item of items) datesByItem.set(item, [...(datesByItem.get(item) ?? []), date]);
  }
  for (const item of findItems(trip.extraItemIds)) {
    if (!datesByItem.has(item)) datesByItem.set(item, []);
  }
  const itemEntries = CATEGORIES.flatMap((category) =>
    [...datesByItem]
      .filter(([item]) => item.category === category)
      .map(([item, dates]) => ({ key: item.id, name: item.name, item, dates })),
  );
  const textEntries = trip.extraTexts.map((text) => ({
    key: getTextKey(text),
    name: text,
    item: null,
    dates: [],
  }));
  return [...itemEntries, ...textEntries].map((entry) => ({
    ...entry,
    isPacked: trip.packedKeys.includes(entry.key),
  }));
}

export function countPacked(entries: PackingEntry[]): number {
  return entries.filter(({ isPacked }) => isPacked).length;
}

/** Returns "3 of 7 packed", "All packed", or null for an empty list. */
export function describePacking(entries: PackingEntry[]): string | null {
  if (entries.length === 0) return null;
  const packedCount = countPacked(entries);
  return packedCount === entries.length
    ? 'All packed'
    : `${packedCount} of ${entries.length} packed`;
}

/** Returns "Thu, Fri", "Thu 21" in a trip that repeats weekdays, "5 days" or "Extra". */
export function describeEntryDays({ dates }: PackingEntry, trip: Trip): string {
  if (dates.length === 0) return 'Extra';
  const hasUniqueWeekdays = countTripDays(trip) <= DAYS_PER_WEEK;
  if (dates.length > (hasUniqueWeekdays ? MAX_NAMED_DAY_COUNT : 1)) {
    return formatCount(dates.length, 'day');
  }
  return dates.map(hasUniqueWeekdays ? formatShortWeekday : formatShortDay).join(', ');
}

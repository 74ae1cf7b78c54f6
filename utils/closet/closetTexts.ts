import dayjs from 'dayjs';
import type { Item } from '../../types/records';
import { addDays } from '../calendarDates';
import { formatDateRange, formatRelativeDate, formatWeekday } from '../dateFormats';
import { formatCount } from '../format';
import type { WearSummary } from './wearStatistics';

/** Within this many days a weekday's name identifies one date. */
const RECENT_DAY_COUNT = 6;

export function formatWearCount(wearSummary: WearSummary | undefined): string {
  if (!wearSummary) return 'Not worn yet';
  const { wearCount } = wearSummary;
  if (wearCount <= 2) return wearCount === 1 ? 'Worn once' : 'Worn twice';
  return `Worn ${formatCount(wearCount, 'time')}`;
}

/** Names the day of a wear in the last week, and otherwise gives the wear count. */
export function formatRecentWear(wearSummary: WearSummary | undefined, todayDate: string): string {
  if (!wearSummary || wearSummary.lastWornDate < addDays(todayDate, -RECENT_DAY_COUNT)) {
    return formatWearCount(wearSummary);
  }
  const day = formatRelativeDate(wearSummary.lastWornDate, todayDate, '[On] dddd');
  return `Worn ${day[0].toLowerCase()}${day.slice(1)}`;
}

/** Returns "Planned for Saturday" or, further ahead, "Planned for 21 January". */
export function formatNextPlan(date: string, todayDate: string): string {
  const isNear = date <= addDays(todayDate, RECENT_DAY_COUNT);
  return `Planned for ${isNear ? formatWeekday(date) : formatDateRange(date, date)}`;
}

/** Returns "Never", "Today", "Yesterday", "3 Jan" or, in another year, "Dec 2026". */
export function formatLastWorn(wearSummary: WearSummary | undefined, todayDate: string): string {
  if (!wearSummary) return 'Never';
  const isCurrentYear = dayjs(wearSummary.lastWornDate).isSame(todayDate, 'year');
  return formatRelativeDate(
    wearSummary.lastWornDate,
    todayDate,
    isCurrentYear ? 'D MMM' : 'MMM YYYY',
  );
}

/** Returns the name of a single item, and the count of several. */
export function describeItems(items: Item[]): string {
  return items.length === 1 ? items[0].name : formatCount(items.length, 'item');
}

export function getNameError(name: string): string | null {
  return name === '' ? 'Give it a name.' : null;
}

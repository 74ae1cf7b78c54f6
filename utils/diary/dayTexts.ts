import type { Trip } from '../../types/plannerRecords';
import { countDaysBetween, DAYS_PER_WEEK } from '../calendarDates';
import { formatWeekday } from '../dateFormats';
import { formatCount } from '../format';
import { getLookName, type DayLook } from './dayLooks';

const DAYS_PER_MONTH = 30;

/** Returns "Not worn yet", "Today", "Yesterday", "12 days ago", "3 weeks ago" or "4 months ago". */
export function formatLastWornAgo(lastWornDate: string | undefined, todayDate: string): string {
  if (!lastWornDate) return 'Not worn yet';
  const dayCount = countDaysBetween(lastWornDate, todayDate);
  if (dayCount <= 1) return dayCount === 1 ? 'Yesterday' : 'Today';
  if (dayCount < 2 * DAYS_PER_WEEK) return `${dayCount} days ago`;
  if (dayCount < 2 * DAYS_PER_MONTH) return `${Math.floor(dayCount / DAYS_PER_WEEK)} weeks ago`;
  return `${Math.floor(dayCount / DAYS_PER_MONTH)} months ago`;
}

/** The end of a day's accessible name, such as "2 snaps" or "planned Gallery day". */
export function summarizeDay(
  look: DayLook | undefined,
  snapCount: number,
  isFuture: boolean,
): string {
  if (snapCount > 0) return formatCount(snapCount, 'snap');
  if (look) return `${look.status === 'worn' ? 'wore' : 'planned'} ${getLookName(look)}`;
  return isFuture ? 'nothing planned' : 'nothing logged';
}

/** The line under the title of a day's sheet. */
export function describeDay(look: DayLook | undefined, date: string, todayDate: string): string {
  if (look?.status === 'worn') return date === todayDate ? 'You’re wearing this' : 'You wore this';
  if (date > todayDate) return look ? 'Planned' : 'Nothing planned yet';
  if (date === todayDate) return look ? 'Your plan for today' : 'What are you wearing?';
  return look ? 'Planned. Did you wear it?' : 'What did you wear?';
}

export function getSaveLabel(date: string, todayDate: string): string {
  if (date > todayDate) return `Plan for ${formatWeekday(date)}`;
  return date === todayDate ? 'Wear today' : 'Wore it';
}

/** Returns "In 7 days", "Tomorrow", "Day 2", or null for a trip that has ended. */
export function describeTripProgress(
  { startDate, endDate }: Trip,
  todayDate: string,
): string | null {
  if (endDate < todayDate) return null;
  const dayCount = countDaysBetween(todayDate, startDate);
  if (dayCount <= 0) return `Day ${1 - dayCount}`;
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

import dayjs from 'dayjs';
import type { Snap } from '../types/records';
import { addDays, getDayOfMonth } from './calendarDates';
import { formatRegionalDate, formatRegionalTime, isMonthFirst } from './regionalFormats';

/** Formats '2027-04' as "April 2027". */
export function formatMonth(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

/** Formats '2027-04' as "Apr 2027". */
export function formatShortMonth(month: string): string {
  return dayjs(month).format('MMM YYYY');
}

/** Formats '2027-04-28' as "Wednesday 28 April 2027". */
export function formatFullDate(date: string): string {
  return formatRegionalDate(date, 'dddd D MMMM YYYY');
}

/** Formats '2027-04-28' as "Wed 28 April", or as "28 Apr 2027" when `todayDate` is in another year. */
export function formatDateTitle(date: string, todayDate: string): string {
  return formatRegionalDate(
    date,
    dayjs(date).isSame(todayDate, 'year') ? 'ddd D MMMM' : 'D MMM YYYY',
  );
}

/** Formats '2027-04' or '2027-04-28' as "April". */
export function formatMonthName(monthOrDate: string): string {
  return dayjs(monthOrDate).format('MMMM');
}

/** Formats '2027-04-28' as "Wednesday". */
export function formatWeekday(date: string): string {
  return dayjs(date).format('dddd');
}

/** Formats '2027-04-28' as "Wed". */
export function formatShortWeekday(date: string): string {
  return dayjs(date).format('ddd');
}

/** Formats '2027-04-28' as "Wed 28". */
export function formatShortDay(date: string): string {
  return dayjs(date).format('ddd D');
}

/** Formats '2027-04-28' as "Wednesday 28 April", with the year when `todayDate` is in another. */
export function formatDayHeading(date: string, todayDate: string): string {
  const isCurrentYear = dayjs(date).isSame(todayDate, 'year');
  return formatRegionalDate(date, isCurrentYear ? 'dddd D MMMM' : 'ddd D MMM YYYY');
}

/** Formats a range as "21 January", "21–24 January" or "30 Jan – 2 Feb". */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatRegionalDate(startDate, 'D MMMM');
  if (!dayjs(startDate).isSame(endDate, 'month')) {
    return [startDate, endDate].map((date) => formatRegionalDate(date, 'D MMM')).join(' – ');
  }
  const days = `${getDayOfMonth(startDate)}–${getDayOfMonth(endDate)}`;
  const monthName = formatMonthName(startDate);
  return isMonthFirst() ? `${monthName} ${days}` : `${days} ${monthName}`;
}

/** Formats '19:30' as "19:30" or "7:30 PM". */
export function formatClockTime(time: string): string {
  return formatRegionalTime(`2000-01-01T${time}`);
}

/** Returns "Today", "Yesterday", or `date` in the dayjs format `template`. */
export function formatRelativeDate(date: string, todayDate: string, template: string): string {
  if (date === todayDate) return 'Today';
  return date === addDays(todayDate, -1) ? 'Yesterday' : formatRegionalDate(date, template);
}

/** Formats 12,400 ms as "0:12". */
export function formatDuration(durationMs: number): string {
  return `0:${String(Math.round(durationMs / 1000)).padStart(2, '0')}`;
}

/** Formats the time when the snap was saved as "09:41", or as "Added 3 May" on another day. */
export function formatSnapTime({ date, createdAt }: Pick<Snap, 'date' | 'createdAt'>): string {
  return dayjs(createdAt).isSame(date, 'day')
    ? formatRegionalTime(createdAt)
    : `Added ${formatRegionalDate(createdAt, 'D MMM')}`;
}

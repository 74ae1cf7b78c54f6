// A `date` is 'YYYY-MM-DD' and a `month` is 'YYYY-MM'. Neither has a time zone, and both sort as text.
import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
/** `Date.parse` reads a date or month as UTC, in which every day has this length. */
const DAY_DURATION_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** The calendar day in the phone's current time zone. */
export function getTodayDate(): string {
  return dayjs().format(DATE_FORMAT);
}

export function getMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function getDayOfMonth(date: string): number {
  return dayjs(date).date();
}

export function addDays(date: string, dayCount: number): string {
  const time = Date.parse(date) + dayCount * DAY_DURATION_MS;
  return new Date(time).toISOString().slice(0, DATE_FORMAT.length);
}

/** Counts calendar days, whatever their length. It is negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_DURATION_MS;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_date, dayIndex) => addDays(startDate, dayIndex));
}

/** The epoch milliseconds at which the phone's clock shows `time` ('HH:mm') on `date`. */
export function getLocalTime(date: string, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** Lists the weeks of `month` from `firstWeekday`, of which 0 is Sunday. A day of an adjacent month is null. */
export function listWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const firstDay = dayjs(month);
  const leadingDayCount = (firstDay.day() + DAYS_PER_WEEK - firstWeekday) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const date = addDays(month, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount);
      return getMonth(date) === month ? date : null;
    }),
  );
}

import dayjs from 'dayjs';
import type { Snap } from '../../types/records';
import { addDays, DAYS_PER_WEEK, getMonth, listDates } from '../calendarDates';
import { isOutfitRender } from '../snapMedia';
import type { DayLook, DayLooks } from './dayLooks';

/** The upper row of the weekly poster holds this many looks. */
const MAX_SINGLE_ROW_LENGTH = 3;

export interface DatedLook {
  date: string;
  look: DayLook;
}

/** A day of the monthly poster shows its first snap, or else its look. */
export interface PosterDay {
  snaps: Snap[];
  look: DayLook | undefined;
}

/** A look whose outfit and items were all deleted has nothing to draw. */
function findWornLook(dayLooks: DayLooks, date: string): DayLook | undefined {
  const look = dayLooks.get(date);
  const isDrawable = look && (look.items.length > 0 || look.outfit?.spriteConfig);
  return isDrawable && look.status === 'worn' ? look : undefined;
}

/** `firstWeekday` is 0 for Sunday. */
export function getWeekStartDate(date: string, firstWeekday: number): string {
  return addDays(date, -((dayjs(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getWeekEndDate(startDate: string): string {
  return addDays(startDate, DAYS_PER_WEEK - 1);
}

/** Lists the worn looks of the week that begins on `startDate`, in order. */
export function listWeekLooks(dayLooks: DayLooks, startDate: string): DatedLook[] {
  return listDates(startDate, getWeekEndDate(startDate)).flatMap((date) => {
    const look = findWornLook(dayLooks, date);
    return look ? { date, look } : [];
  });
}

/** Returns the upper and the lower row. A few looks share the upper one. */
export function splitIntoRows<Value>(values: Value[]): [Value[], Value[]] {
  const upperCount =
    values.length > MAX_SINGLE_ROW_LENGTH ? Math.floor(values.length / 2) : values.length;
  return [values.slice(0, upperCount), values.slice(upperCount)];
}

/** True for a private photo, video or film. An outfit's sprite shows nothing of the real day. */
export function isPrivatePicture(snap: Snap): boolean {
  return snap.visibility === 'private' && !isOutfitRender(snap);
}

/** Returns the days of `month` that have something to show, by date. */
export function collectPosterDays(
  month: string,
  snapsByDate: Map<string, Snap[]>,
  dayLooks: DayLooks,
  includesPrivate: boolean,
): Map<string, PosterDay> {
  const dates = [...snapsByDate.keys(), ...dayLooks.keys()].filter(
    (date) => getMonth(date) === month,
  );
  const posterDays = new Map<string, PosterDay>();
  for (const date of dates) {
    const snaps = (snapsByDate.get(date) ?? []).filter(
      (snap) => includesPrivate || !isPrivatePicture(snap),
    );
    const look = findWornLook(dayLooks, date);
    if (snaps.length > 0 || look) posterDays.set(date, { snaps, look });
  }
  return posterDays;
}

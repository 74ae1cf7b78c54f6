import type { Snap } from '../../types/records';
import { getMonth } from '../calendarDates';

/** A row of the diary's list: a month's heading or a snap. */
export type DiaryRow = { type: 'month'; key: string; month: string } | SnapRow;
type SnapRow = { type: 'snap'; key: string; snap: Snap };

function compareNewestFirst(first: Snap, second: Snap): number {
  if (first.date === second.date) return second.createdAt - first.createdAt;
  return first.date < second.date ? 1 : -1;
}

/** The dates, and the snaps of each date, are ordered newest first. */
export function groupSnapsByDate(snaps: Snap[]): Map<string, Snap[]> {
  const snapsByDate = new Map<string, Snap[]>();
  for (const snap of [...snaps].sort(compareNewestFirst)) {
    snapsByDate.set(snap.date, [...(snapsByDate.get(snap.date) ?? []), snap]);
  }
  return snapsByDate;
}

/** Lists the snaps in order, with a heading wherever the month changes. */
export function listDiaryRows(snapsByDate: Map<string, Snap[]>): DiaryRow[] {
  const rows: DiaryRow[] = [];
  let previousMonth: string | null = null;
  for (const [date, snaps] of snapsByDate) {
    const month = getMonth(date);
    if (previousMonth && month !== previousMonth) rows.push({ type: 'month', key: month, month });
    previousMonth = month;
    rows.push(...snaps.map((snap): SnapRow => ({ type: 'snap', key: snap.id, snap })));
  }
  return rows;
}

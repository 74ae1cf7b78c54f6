import type { SnapDescription } from './social';

/** A user's snaps are queried by these fields and then by ID, all descending. */
export const FEED_ORDER_FIELDS = ['date', 'createdAt'] as const;
/** The most entries of a profile's `recentSnapTimes`. A shorter list covers every snap. */
export const RECENT_SNAP_COUNT = 20;

const HOUR_MS = 60 * 60 * 1000;
/** A calendar day lasts this long around its noon in UTC, across all time zones. */
const DAY_RADIUS_MS = 26 * HOUR_MS;

type TimedSnap = Pick<SnapDescription, 'date' | 'createdAt' | 'isBackdated'>;
export type FeedCursor = Pick<SnapDescription, 'date' | 'createdAt'> & { id: string };

function getNoonTime(date: string): number {
  return Date.parse(`${date}T12:00:00Z`);
}

/** Format 1 has no `isBackdated`. Such a snap counts if no time zone has `createdAt` on `date`. */
export function isSnapBackdated({ date, createdAt, isBackdated }: TimedSnap): boolean {
  return isBackdated ?? Math.abs(createdAt - getNoonTime(date)) > DAY_RADIUS_MS;
}

/** The time that orders the snaps of different users: when the snap was taken, or noon of its day. */
export function getSnapTime(snap: TimedSnap): number {
  return isSnapBackdated(snap) ? Math.min(getNoonTime(snap.date), snap.createdAt) : snap.createdAt;
}

/** Sorts one user's snaps as the query does. */
export function compareFeedOrder(first: FeedCursor, second: FeedCursor): number {
  for (const field of [...FEED_ORDER_FIELDS, 'id'] as const) {
    if (first[field] !== second[field]) return first[field] > second[field] ? -1 : 1;
  }
  return 0;
}

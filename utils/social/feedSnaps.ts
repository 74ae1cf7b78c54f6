import dayjs from 'dayjs';
import { compareFeedOrder, getSnapTime, isSnapBackdated } from '../../common/feedOrder';
import type { Report, SharedSnap } from '../../common/social';
import { formatRegionalDate } from '../regionalFormats';

export interface FeedSnap extends SharedSnap {
  id: string;
  ownerId: string;
}

export function compareNewestFirst(first: FeedSnap, second: FeedSnap): number {
  return getSnapTime(second) - getSnapTime(first) || compareFeedOrder(first, second);
}

export function isSnapReported(reports: Report[], { id, ownerId }: FeedSnap): boolean {
  return reports.some(({ snapId, reportedId }) => snapId === id && reportedId === ownerId);
}

/**
 * Formats a snap's age as "now", "20 min" or "2 h", which holds in every time zone. An older or
 * backdated snap gets its owner's date, as "Tue 5 Jan" or "31 Dec 2026".
 */
export function formatFeedTime(snap: SharedSnap, nowMs: number): string {
  const now = dayjs(nowMs);
  const hourCount = now.diff(snap.createdAt, 'hour');
  if (isSnapBackdated(snap) || hourCount >= 24) {
    return formatRegionalDate(
      snap.date,
      now.isSame(snap.date, 'year') ? 'ddd D MMM' : 'D MMM YYYY',
    );
  }
  if (hourCount >= 1) return `${hourCount} h`;
  const minuteCount = now.diff(snap.createdAt, 'minute');
  return minuteCount >= 1 ? `${minuteCount} min` : 'now';
}

import dayjs from 'dayjs';
import type { PushMessage } from '../../common/social';
import { formatCount } from '../format';

const MAX_LISTED_NAME_COUNT = 3;

/** Formats names as "Zuri and Theo", and more than three as "Zuri, Theo and 2 others". */
export function formatNames(names: string[]): string {
  const parts =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, 2), formatCount(names.length - 2, 'other')]
      : names;
  return [parts.slice(0, -1).join(', '), parts[parts.length - 1]].filter(Boolean).join(' and ');
}

/** Formats the calendar day `date` as "Today", "Yesterday", "Mon 4 January" or "4 January 2026". */
export function formatSharedDate(date: string, nowMs = Date.now()): string {
  const day = dayjs(date);
  const today = dayjs(nowMs);
  if (day.isSame(today, 'day')) return 'Today';
  if (day.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return day.format(day.isSame(today, 'year') ? 'ddd D MMMM' : 'D MMMM YYYY');
}

export function formatPushMessage({ senderName, subject }: PushMessage): string {
  switch (subject.kind) {
    case 'friendRequest':
      return `${senderName} wants to be friends`;
    case 'friendAccepted':
      return `You and ${senderName} are now friends`;
    case 'like':
      return `${senderName} liked your snap`;
  }
}

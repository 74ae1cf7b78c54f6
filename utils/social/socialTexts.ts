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

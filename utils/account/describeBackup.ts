import { formatCount } from '../format';

const RECORD_NOUNS = {
  items: 'item',
  outfits: 'outfit',
  snaps: 'snap',
  dayOutfits: 'calendar day',
  trips: 'trip',
  stickers: 'sticker',
  avatars: 'avatar',
  aiJobs: 'unsaved picture',
  batchPhotos: 'waiting photo',
  reminderSettings: 'reminder',
};

/** Joins one or more `phrases` as "a, b and c". */
export function joinPhrases(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

/** Formats counts by collection name as "24 items, 3 outfits and 1 snap"; null when all are 0. */
export function formatRecordCounts(recordCounts: Record<string, number>): string | null {
  const phrases = Object.entries(RECORD_NOUNS)
    .filter(([name]) => recordCounts[name] > 0)
    // A no-break space keeps each count with its noun.
    .map(([name, noun]) => formatCount(recordCounts[name], noun).replace(' ', '\u00A0'));
  return phrases.length > 0 ? joinPhrases(phrases) : null;
}

/** Formats 2_400_000 as "2.4 MB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

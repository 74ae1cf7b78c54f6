import { formatCount } from '../format';

const RECORD_NOUNS = {
  items: 'item',
  outfits: 'outfit',
  snaps: 'snap',
  dayOutfits: 'calendar day',
  trips: 'trip',
  stickers: 'sticker',
  avatars: 'avatar',
  aiJobs: 'unsaved AI picture',
};

/** Formats counts by collection name as "24 items, 3 outfits and 1 snap"; null when all are 0. */
export function formatRecordCounts(recordCounts: Record<string, number>): string | null {
  const phrases = Object.entries(RECORD_NOUNS)
    .filter(([name]) => recordCounts[name] > 0)
    // A no-break space keeps each count with its noun.
    .map(([name, noun]) => formatCount(recordCounts[name], noun).replace(' ', '\u00A0'));
  const lastPhrase = phrases.pop() ?? null;
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}

/** Formats 2_400_000 as "2.4 MB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

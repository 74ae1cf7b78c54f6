import { MAX_TAG_COUNT, MAX_TAG_LENGTH, type Item } from '../../types/records';
import { normalizeText } from './searchText';

const SUGGESTED_TAGS = ['Work', 'Weekend', 'Going out', 'Sport', 'Cosy', 'Holiday'];

/** Lists the tags that `items` have, each once, in alphabetical order. */
export function listUsedTags(items: Item[]): string[] {
  return [...new Set(items.flatMap(({ tags }) => tags ?? []))].sort();
}

export function listOfferedTags(items: Item[]): string[] {
  return [...new Set([...SUGGESTED_TAGS, ...listUsedTags(items)])];
}

/** Splits typed `text` at commas. A tag that differs from a known one only in case takes its spelling. */
export function parseTags(text: string, knownTags: string[]): string[] {
  return text
    .split(/[,#，、]/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((tag) => knownTags.find((known) => normalizeText(known) === normalizeText(tag)) ?? tag);
}

export function addTags(tags: string[] = [], newTags: string[]): string[] {
  return [...new Set([...tags, ...newTags])];
}

/** Returns why `newTags` cannot be added to all of `items`, or null. */
export function getTagsError(items: Item[], newTags: string[]): string | null {
  if (newTags.some((tag) => tag.length > MAX_TAG_LENGTH)) {
    return `A tag can have ${MAX_TAG_LENGTH} characters at most.`;
  }
  const isFull = items.some(({ tags }) => addTags(tags, newTags).length > MAX_TAG_COUNT);
  return isFull ? `An item can have ${MAX_TAG_COUNT} tags at most.` : null;
}

import type { Category } from '../../common/category';
import { CATEGORY_DETAILS } from '../../constants/categories';
import type { Item, Outfit } from '../../types/records';
import { isGenerated } from '../outfitKinds';
import { createSortKey, normalizeText, splitSearchTerms } from './searchText';
import type { WearTallies } from './wearStatistics';

export type SortOrder = 'newest' | 'name' | 'mostWorn' | 'leastWorn';

interface ClosetFilter {
  /** Null while the search field is closed. */
  searchText: string | null;
  category: Category | null;
  color: string | null;
  isFavoriteOnly: boolean;
  outfitKind: 'generated' | 'combination' | null;
}

export interface ClosetQuery extends ClosetFilter {
  sortOrder: SortOrder;
}

export const EMPTY_FILTER: ClosetFilter = {
  searchText: null,
  category: null,
  color: null,
  isFavoriteOnly: false,
  outfitKind: null,
};

export function isWearOrder(sortOrder: SortOrder): boolean {
  return sortOrder === 'mostWorn' || sortOrder === 'leastWorn';
}

/** Records are immutable, so their text is normalized once and not on every keystroke or write. */
function cacheByRecord<Value extends object>(
  getText: (record: Value) => string,
): (record: Value) => string {
  const cache = new WeakMap<Value, string>();
  return (record) => {
    const text = cache.get(record) ?? getText(record);
    cache.set(record, text);
    return text;
  };
}

const getSortKey = cacheByRecord((record: Item | Outfit) => createSortKey(record.name));

const getSearchableText = cacheByRecord((item: Item) => {
  const { label, pluralLabel } = CATEGORY_DETAILS[item.category];
  return normalizeText([item.name, item.colour, label, pluralLabel, item.notes].join(' '));
});

function includesAllTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/** Every word of `searchText` must occur in the name, color, category or notes. */
export function filterItems(items: Item[], { searchText, category, color }: ClosetFilter): Item[] {
  const terms = splitSearchTerms(searchText ?? '');
  return items.filter(
    (item) =>
      (category === null || item.category === category) &&
      (color === null || item.colour === color) &&
      (terms.length === 0 || includesAllTerms(getSearchableText(item), terms)),
  );
}

/** Every word of `searchText` must occur in the outfit's name or match one of its items. */
export function filterOutfits(
  outfits: Outfit[],
  { searchText, isFavoriteOnly, outfitKind }: ClosetFilter,
  findItems: (itemIds: string[]) => Item[],
): Outfit[] {
  const terms = splitSearchTerms(searchText ?? '');
  const getOutfitText = ({ name, itemIds }: Outfit): string =>
    [normalizeText(name), ...findItems(itemIds).map(getSearchableText)].join(' ');
  return outfits.filter(
    (outfit) =>
      (outfit.isFavorite || !isFavoriteOnly) &&
      (outfitKind === null || isGenerated(outfit) === (outfitKind === 'generated')) &&
      (terms.length === 0 || includesAllTerms(getOutfitText(outfit), terms)),
  );
}

function compareKeys<Key extends string | number>(first: Key, second: Key): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Ties are ordered newest first, then by ID, so that an edit never reorders them. */
export function sortRecords<Value extends Item | Outfit>(
  records: Value[],
  sortOrder: SortOrder,
  wearTallies?: WearTallies | null,
): Value[] {
  const getKey = (record: Value): string | number => {
    if (sortOrder === 'newest') return 0;
    if (sortOrder === 'name') return getSortKey(record);
    const wearCount = wearTallies?.get(record.id)?.wearCount ?? 0;
    return sortOrder === 'mostWorn' ? -wearCount : wearCount;
  };
  return records
    .map((record) => ({ record, key: getKey(record) }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) ||
        second.record.createdAt - first.record.createdAt ||
        compareKeys(first.record.id, second.record.id),
    )
    .map(({ record }) => record);
}

/** Lists the outfits that contain any of `itemIds`, newest first. */
export function listOutfitsWithItems(outfits: Outfit[], itemIds: string[]): Outfit[] {
  const itemIdSet = new Set(itemIds);
  return sortRecords(
    outfits.filter((outfit) => outfit.itemIds.some((itemId) => itemIdSet.has(itemId))),
    'newest',
  );
}

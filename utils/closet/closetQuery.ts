import type { Category } from '../../common/category';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import { CATEGORY_DETAILS } from '../../constants/categories';
import type { Item, Outfit, Season } from '../../types/records';
import { isGenerated } from '../outfitKinds';
import { getItemSeasons, suitsSeason } from '../seasons';
import { createSearchIndex, createSearchMatcher } from './searchIndex';
import { createSortKey } from './searchText';
import type { WearSummaries } from './wearStatistics';

export type SortOrder = 'newest' | 'name' | 'mostWorn' | 'leastWorn';

/** The choices of the Filter sheet. An item must match one choice of each group. */
interface ItemFilter {
  seasons: Season[];
  tags: string[];
  color: string | null;
  isFavoriteOnly: boolean;
  isNeverWornOnly: boolean;
}

interface ClosetFilter extends ItemFilter {
  /** Null while the search field is closed. */
  searchText: string | null;
  category: Category | null;
  outfitKind: 'generated' | 'combination' | null;
}

export interface ClosetQuery extends ClosetFilter {
  sortOrder: SortOrder;
}

export const EMPTY_ITEM_FILTER: ItemFilter = {
  seasons: [],
  tags: [],
  color: null,
  isFavoriteOnly: false,
  isNeverWornOnly: false,
};

export const EMPTY_FILTER: ClosetFilter = {
  ...EMPTY_ITEM_FILTER,
  searchText: null,
  category: null,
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

const getItemIndex = cacheByRecord((item: Item) => {
  const { label, pluralLabel } = CATEGORY_DETAILS[item.category];
  const appearance = item.appearance && adaptAppearance(item.appearance, item.category);
  const texts = [
    ...[item.name, item.notes, item.brand, item.size, ...(item.tags ?? [])],
    ...[item.colour, item.secondColor, label, pluralLabel, ...getItemSeasons(item)],
    appearance?.silhouette.replace(/[A-Z]/g, ' $&'),
    appearance?.pattern?.kind,
    item.isFavorite ? 'favourite' : null,
  ];
  return createSearchIndex(texts.join(' '));
});

/** Without `wearSummaries`, `isNeverWornOnly` has no effect. */
export function filterItems(
  items: Item[],
  filter: ClosetFilter,
  wearSummaries?: WearSummaries | null,
): Item[] {
  const { category, color, seasons, tags } = filter;
  const matchesSearch = createSearchMatcher(filter.searchText ?? '');
  return items.filter(
    (item) =>
      (category === null || item.category === category) &&
      (color === null || item.colour === color || item.secondColor === color) &&
      (!filter.isFavoriteOnly || item.isFavorite) &&
      (!filter.isNeverWornOnly || !wearSummaries?.has(item.id)) &&
      (tags.length === 0 || tags.some((tag) => item.tags?.includes(tag))) &&
      (seasons.length === 0 || seasons.some((season) => suitsSeason(item, season))) &&
      (!matchesSearch || matchesSearch(getItemIndex(item))),
  );
}

/** Every word of `searchText` must occur in the outfit's name or match one of its items. */
export function filterOutfits(
  outfits: Outfit[],
  { searchText, isFavoriteOnly, outfitKind }: ClosetFilter,
  findItems: (itemIds: string[]) => Item[],
): Outfit[] {
  const matchesSearch = createSearchMatcher(searchText ?? '');
  const getOutfitIndex = ({ name, itemIds }: Outfit): string =>
    [createSearchIndex(name), ...findItems(itemIds).map(getItemIndex)].join('');
  return outfits.filter(
    (outfit) =>
      (outfit.isFavorite || !isFavoriteOnly) &&
      (outfitKind === null || isGenerated(outfit) === (outfitKind === 'generated')) &&
      (!matchesSearch || matchesSearch(getOutfitIndex(outfit))),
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
  wearSummaries?: WearSummaries | null,
): Value[] {
  const getKey = (record: Value): string | number => {
    if (sortOrder === 'newest') return 0;
    if (sortOrder === 'name') return getSortKey(record);
    const wearCount = wearSummaries?.get(record.id)?.wearCount ?? 0;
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

import { useMemo } from 'react';
import type { Item, Outfit } from '../../types/records';
import {
  EMPTY_FILTER,
  filterItems,
  filterOutfits,
  isWearOrder,
  sortRecords,
} from '../../utils/closet/closetQuery';
import { combineLoadStates, type LoadState } from '../combineLoadStates';
import { useItemLookup, useItems, useOutfits } from '../useRecords';
import { useClosetQuery, type ClosetQueryState } from './useClosetQuery';
import { useWearHistory, useWearIndex } from './useWearIndex';

export interface ClosetList<Value> extends ClosetQueryState {
  loadState: LoadState;
  /** The sorted records of the segment, before the filter. */
  allRecords: Value[];
  matchingRecords: Value[];
}

export interface ClosetItemList extends ClosetList<Item> {
  archivedCount: number;
  /** The number of matches without the category filter. */
  countInAllCategories: number;
}

/** A card draws on the items, the outfits and the wears, so a retry reloads each one that failed. */
function useSharedReload(loadState: LoadState): LoadState {
  const { retryLoad } = combineLoadStates([useItems(), useOutfits(), useWearHistory().loadState]);
  return { ...loadState, retryLoad };
}

export function useClosetItems(): ClosetItemList {
  const items = useItems();
  const loadState = useSharedReload(items);
  const { records } = items;
  const wearIndex = useWearIndex();
  const queryState = useClosetQuery(records.length);
  const { query } = queryState;
  // In any other order, a new snap must not sort the items again.
  const wearSummaries = isWearOrder(query.sortOrder) ? wearIndex?.byItemId : null;

  const allRecords = useMemo(
    () =>
      sortRecords(
        records.filter((item) => !item.isArchived),
        query.sortOrder,
        wearSummaries,
      ),
    [records, query.sortOrder, wearSummaries],
  );
  const filterSummaries = query.isNeverWornOnly ? wearIndex?.byItemId : null;
  const recordsInAllCategories = useMemo(
    () => filterItems(allRecords, { ...query, category: null }, filterSummaries),
    [allRecords, query, filterSummaries],
  );
  const matchingRecords = useMemo(
    () => filterItems(recordsInAllCategories, { ...EMPTY_FILTER, category: query.category }),
    [recordsInAllCategories, query.category],
  );
  const countInAllCategories = recordsInAllCategories.length;
  const archivedCount = records.length - allRecords.length;
  return {
    ...queryState,
    loadState,
    allRecords,
    matchingRecords,
    archivedCount,
    countInAllCategories,
  };
}

export function useClosetOutfits(): ClosetList<Outfit> {
  const outfits = useOutfits();
  const loadState = useSharedReload(outfits);
  const { records } = outfits;
  const findItems = useItemLookup();
  const wearSummaries = useWearIndex()?.byOutfitId;
  const queryState = useClosetQuery(records.length);
  const { query } = queryState;

  const allRecords = useMemo(
    () => sortRecords(records, query.sortOrder, wearSummaries),
    [records, query.sortOrder, wearSummaries],
  );
  const matchingRecords = useMemo(
    () => filterOutfits(allRecords, query, findItems),
    [allRecords, query, findItems],
  );
  return { ...queryState, loadState, allRecords, matchingRecords };
}

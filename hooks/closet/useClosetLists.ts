import { useDeferredValue, useMemo } from 'react';
import type { Item, Outfit } from '../../types/records';
import { filterItems, filterOutfits, sortRecords } from '../../utils/closet/closetQuery';
import { useWearIndex } from '../statistics/useWearIndex';
import { useItemLookup, useItems, useOutfits } from '../useRecords';
import type { LoadState } from './combineLoadStates';
import { useClosetQuery, type ClosetQueryState } from './useClosetQuery';

export interface ClosetList<Value> extends ClosetQueryState {
  loadState: LoadState;
  /** The sorted records of the segment, before the filter. */
  allRecords: Value[];
  matchingRecords: Value[];
}

export interface ClosetItemList extends ClosetList<Item> {
  archivedCount: number;
}

export function useClosetItems(): ClosetItemList {
  // Deferred, so that archiving many items does not wait for a sort after each one.
  const loadState = useDeferredValue(useItems());
  const { records } = loadState;
  const wearTallies = useWearIndex()?.byItemId;
  const queryState = useClosetQuery(records.length);
  const { query } = queryState;

  const allRecords = useMemo(
    () =>
      sortRecords(
        records.filter((item) => !item.isArchived),
        query.sortOrder,
        wearTallies,
      ),
    [records, query.sortOrder, wearTallies],
  );
  const matchingRecords = useMemo(() => filterItems(allRecords, query), [allRecords, query]);
  const archivedCount = records.length - allRecords.length;
  return { ...queryState, loadState, allRecords, matchingRecords, archivedCount };
}

export function useClosetOutfits(): ClosetList<Outfit> {
  const loadState = useOutfits();
  const { records } = loadState;
  const findItems = useItemLookup();
  const wearTallies = useWearIndex()?.byOutfitId;
  const queryState = useClosetQuery(records.length);
  const { query } = queryState;

  const allRecords = useMemo(
    () => sortRecords(records, query.sortOrder, wearTallies),
    [records, query.sortOrder, wearTallies],
  );
  const matchingRecords = useMemo(
    () => filterOutfits(allRecords, query, findItems),
    [allRecords, query, findItems],
  );
  return { ...queryState, loadState, allRecords, matchingRecords };
}

import { useCallback, useMemo } from 'react';
import type { RecordState, RecordStore } from '../stores/createRecordStore';
import {
  createItemStore,
  createOutfitStore,
  createSnapStore,
  createStickerStore,
} from '../stores/recordStores';
import type { StoreFactory } from '../stores/UserSession';
import type { Item, Outfit, Snap, Sticker } from '../types/records';
import { useSession, useSessionState } from './useSession';

export interface RecordList<Value> extends RecordState<Value> {
  retryLoad: () => void;
}

export function useRecords<Value>(
  createStore: StoreFactory<RecordStore<Value>>,
): RecordList<Value> {
  const store = useSession().getStore(createStore);
  const state = useSessionState(createStore);
  return useMemo(() => ({ ...state, retryLoad: () => void store.reloadRecords() }), [state, store]);
}

export function useItems(): RecordList<Item> {
  return useRecords(createItemStore);
}

export function useOutfits(): RecordList<Outfit> {
  return useRecords(createOutfitStore);
}

export function useSnaps(): RecordList<Snap> {
  return useRecords(createSnapStore);
}

export function useStickers(): RecordList<Sticker> {
  return useRecords(createStickerStore);
}

/** Returns a function that finds the items of `itemIds` in order, skipping deleted ones. */
export function useItemLookup(): (itemIds: string[]) => Item[] {
  const { records } = useItems();
  const itemsById = useMemo(() => new Map(records.map((item) => [item.id, item])), [records]);
  return useCallback((itemIds) => itemIds.flatMap((id) => itemsById.get(id) ?? []), [itemsById]);
}

/** Returns a function that resolves a record's relative path to a displayable URI. */
export function useFileUri(): (path: string) => string {
  const { files } = useSession();
  return useCallback((path) => files.getUri(path), [files]);
}

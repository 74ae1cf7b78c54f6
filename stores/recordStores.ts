import {
  AVATAR_COLLECTION,
  ITEM_COLLECTION,
  OUTFIT_COLLECTION,
  SNAP_COLLECTION,
  STICKER_COLLECTION,
} from '../services/storage/collections';
import type { Avatar, Item, Outfit, Snap, Sticker } from '../types/records';
import { createRecordStore, type RecordStore } from './createRecordStore';
import type { UserSession } from './UserSession';

export function createItemStore(session: UserSession): RecordStore<Item> {
  return createRecordStore(session, ITEM_COLLECTION);
}

export function createOutfitStore(session: UserSession): RecordStore<Outfit> {
  return createRecordStore(session, OUTFIT_COLLECTION);
}

export function createAvatarStore(session: UserSession): RecordStore<Avatar> {
  return createRecordStore(session, AVATAR_COLLECTION);
}

export function createSnapStore(session: UserSession): RecordStore<Snap> {
  return createRecordStore(session, SNAP_COLLECTION);
}

export function createStickerStore(session: UserSession): RecordStore<Sticker> {
  return createRecordStore(session, STICKER_COLLECTION);
}

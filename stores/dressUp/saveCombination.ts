import type { Outfit } from '../../types/records';
import { suggestOutfitName } from '../../utils/dressUp/suggestOutfitName';
import { hasSameItems, type Posture } from '../../utils/outfitKinds';
import { createItemStore, createOutfitStore } from '../recordStores';
import type { UserSession } from '../UserSession';

interface CombinationOptions {
  /** By default the name is suggested from the items. */
  name?: string;
  posture?: Posture;
}

/** Resolves to a saved outfit that consists of exactly `itemIds`, preferring a generated one. */
export async function findOutfitOfItems(
  session: UserSession,
  itemIds: string[],
): Promise<Outfit | undefined> {
  const outfits = (await session.getStore(createOutfitStore).readRecords()).filter((outfit) =>
    hasSameItems(outfit, itemIds),
  );
  return outfits.find(({ spriteConfig }) => spriteConfig) ?? outfits.at(0);
}

/** Stores `itemIds` as a new outfit without a picture. It needs no connection and no tokens. */
export async function saveCombination(
  session: UserSession,
  itemIds: string[],
  { name, posture }: CombinationOptions = {},
): Promise<Outfit> {
  const itemStore = session.getStore(createItemStore);
  const outfitStore = session.getStore(createOutfitStore);
  await itemStore.readRecords();
  const items = itemIds.flatMap((id) => itemStore.findRecord(id) ?? []);
  const takenNames = (await outfitStore.readRecords()).map((outfit) => outfit.name);
  const createdAt = Date.now();
  const outfit: Outfit = {
    id: session.services.createId(),
    name: name ?? suggestOutfitName(items, createdAt, takenNames),
    itemIds: items.map(({ id }) => id),
    sourcePhotoPath: null,
    renderPath: null,
    spriteConfig: null,
    posture,
    isFavorite: false,
    createdAt,
  };
  await outfitStore.saveRecord(outfit);
  return outfit;
}

/** Changes an outfit's items and deletes its picture. Its ID, and so its history, stays. */
export function replaceWithCombination(
  session: UserSession,
  outfitId: string,
  itemIds: string[],
  posture: Posture,
): Promise<void> {
  return session
    .getStore(createOutfitStore)
    .updateRecord(outfitId, { itemIds, posture, renderPath: null, spriteConfig: null });
}

import type { Item } from '../../types/records';
import { applyItemChanges, type ItemChanges } from '../../utils/closet/applyItemChanges';
import { listOutfitsWithItems } from '../../utils/closet/closetQuery';
import { ignoreDiskFull } from '../../utils/ignoreDiskFull';
import { createItemStore, createOutfitStore } from '../recordStores';
import type { UserSession } from '../UserSession';

export type ItemEdit = ItemChanges | ((item: Item) => ItemChanges);

export function updateItems(
  session: UserSession,
  itemIds: string[],
  edit: ItemEdit,
): Promise<void> {
  return session
    .getStore(createItemStore)
    .updateRecords(itemIds, (item) =>
      applyItemChanges(item, typeof edit === 'function' ? edit(item) : edit),
    );
}

export function setItemsArchived(
  session: UserSession,
  itemIds: string[],
  isArchived: boolean,
): Promise<void> {
  return session.getStore(createItemStore).updateRecords(itemIds, { isArchived });
}

/**
 * Deletes the items and removes them from their outfits. Snaps are history and stay unchanged.
 * An item is deleted before its references: an interruption then leaves an ID that readers skip,
 * whereas the reverse order would leave an existing item without its outfits.
 */
export async function deleteItems(session: UserSession, itemIds: string[]): Promise<void> {
  const itemStore = session.getStore(createItemStore);
  const outfitStore = session.getStore(createOutfitStore);
  const outfits = await outfitStore.readRecords();
  await itemStore.deleteRecords(itemIds);
  const deletedIds = new Set(itemIds);
  for (const { id: outfitId } of listOutfitsWithItems(outfits, itemIds)) {
    await outfitStore
      .updateRecord(outfitId, (outfit) => ({
        itemIds: outfit.itemIds.filter((id) => !deletedIds.has(id)),
      }))
      .catch(ignoreDiskFull);
  }
}

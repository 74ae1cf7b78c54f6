import { hasSameItems } from '../../utils/outfitKinds';
import { createDayOutfitStore } from '../plannerStores';
import { createOutfitStore, createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';

/**
 * Sets the closet items that a photo outfit shows, also in its snaps and day outfits, which the
 * items' wears are counted from. A wear of other items, from before an edit, is not changed.
 */
export async function linkOutfitItems(
  session: UserSession,
  outfitId: string,
  itemIds: string[],
): Promise<void> {
  await session.enqueueTask('outfitLinks', async () => {
    const outfitStore = session.getStore(createOutfitStore);
    const outfit = (await outfitStore.readRecords()).find(({ id }) => id === outfitId);
    if (!outfit) return;
    const wearStores = [session.getStore(createSnapStore), session.getStore(createDayOutfitStore)];
    // The outfit is written last, so that a retry still finds the wears that were not written.
    for (const store of wearStores) {
      const wearIds = (await store.readRecords())
        .filter((wear) => wear.outfitId === outfitId && hasSameItems(outfit, wear.itemIds))
        .map(({ id }) => id);
      await store.updateRecords(wearIds, { itemIds });
    }
    await outfitStore.updateRecord(outfitId, { itemIds });
  });
}

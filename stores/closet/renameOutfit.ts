import { createDayOutfitStore } from '../plannerStores';
import { createOutfitStore, createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';

/** Also renames the copies in snaps and day outfits, which are shown once the outfit is deleted. */
export async function renameOutfit(
  session: UserSession,
  outfitId: string,
  name: string,
): Promise<void> {
  await session.getStore(createOutfitStore).updateRecord(outfitId, { name });
  for (const store of [session.getStore(createSnapStore), session.getStore(createDayOutfitStore)]) {
    const records = (await store.readRecords()).filter((record) => record.outfitId === outfitId);
    await store.updateRecords(
      records.map(({ id }) => id),
      { outfitName: name },
    );
  }
}

import type { Cutout } from '../../common/aiJobs';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';

/** Item IDs derive from the job's, so repeating this after an interruption adds nothing twice. */
export async function saveCutoutItems(
  session: UserSession,
  job: AiJobRecord,
  cutouts: Cutout[],
): Promise<void> {
  const { files } = session;
  const itemStore = session.getStore(createItemStore);
  const existingItems = await itemStore.readRecords();
  const sourcePhotoPath = `items/${job.id}-source.jpg`;

  for (const cutout of cutouts) {
    const id = `${job.id}-${cutout.selectionIndex}`;
    if (existingItems.some((item) => item.id === id)) continue;
    const { name, category, colour } = job.selections[cutout.selectionIndex];
    const item: Item = {
      id,
      name,
      category,
      colour,
      notes: '',
      imagePath: `items/${id}.png`,
      thumbnailPath: `items/${id}-thumbnail.png`,
      sourcePhotoPath: job.photoPath && sourcePhotoPath,
      appearance: adaptAppearance(cutout.appearance, category),
      isCutOut: true,
      price: null,
      isArchived: false,
      createdAt: Date.now(),
    };
    await itemStore.saveRecord(item, async () => {
      await files.writeBase64(item.imagePath, cutout.image);
      await files.writeBase64(item.thumbnailPath, cutout.thumbnail);
      if (job.photoPath) await files.copyFile(files.getUri(job.photoPath), sourcePhotoPath);
    });
  }
}

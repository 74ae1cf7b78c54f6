import type { Cutout } from '../../common/aiJobs';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { adoptAppearance, createItem, type ItemImage } from '../../utils/itemDetails';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';

async function saveCutoutItem(
  session: UserSession,
  { id: jobId, context, photoPath, selections }: AiJobRecord,
  cutout: Cutout,
): Promise<void> {
  const { files } = session;
  const itemStore = session.getStore(createItemStore);
  const items = await itemStore.readRecords();
  const id = `${jobId}-${cutout.selectionIndex}`;
  const image: ItemImage = {
    imagePath: `items/${id}.webp`,
    thumbnailPath: `items/${id}-thumbnail.webp`,
    sourcePhotoPath: photoPath && photoPath.replace(/^jobs\//, 'items/'),
    uneditedImage: undefined,
    cutoutSource: photoPath ? cutout.source : undefined,
    isCutOut: true,
  };
  // The extension is ignored, because an interrupted save of format 1 has stored a PNG.
  if (items.some((item) => item.id === id || item.imagePath.startsWith(`items/${id}.`))) return;

  const writeFiles = async (): Promise<void> => {
    await files.writeBase64(image.imagePath, cutout.image);
    await files.writeBase64(image.thumbnailPath, cutout.thumbnail);
    if (photoPath && image.sourcePhotoPath) {
      await files.copyFile(files.getUri(photoPath), image.sourcePhotoPath);
    }
  };
  // An existing appearance stays, because its owner may have edited it.
  const applyCutout = (item: Item): Item => ({
    ...(item.appearance ? item : adoptAppearance(item, cutout.appearance)),
    ...image,
  });

  const targetItem = items.find((item) => context.kind === 'cutout' && item.id === context.itemId);
  if (targetItem) return itemStore.updateRecord(targetItem.id, applyCutout, writeFiles);
  const newItem = createItem(id, selections[cutout.selectionIndex], image);
  return itemStore.saveRecord(applyCutout(newItem), writeFiles);
}

/**
 * IDs and paths derive from the job's ID, so repeating this after an interruption adds nothing
 * twice. The cut-out for an item that was deleted in the meantime becomes a new item.
 */
export async function saveCutoutItems(
  session: UserSession,
  job: AiJobRecord,
  cutouts: Cutout[],
): Promise<void> {
  for (const cutout of cutouts) await saveCutoutItem(session, job, cutout);
}

import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import type { Photo } from '../../types/media';
import { isJobForItem } from '../../utils/aiJobs/jobStates';
import { createItem, type ItemDetails, type ItemImage } from '../../utils/itemDetails';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { runInBackground } from '../aiJobs/followAiJob';
import { normalizePhoto, type NormalizedPhoto } from '../aiJobs/normalizePhoto';
import { settleCutoutJob } from '../aiJobs/settleCutoutJob';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { removePendingPhoto } from './editBatch';

const THUMBNAIL_SIZE_PX = 400;

/** A stored photo that is not an item yet: unsent, queued in the batch, or of a failed job. */
export interface PendingPhoto {
  id: string;
  uri: string;
}

type ImageSource = Pick<ItemImage, 'sourcePhotoPath' | 'uneditedImage' | 'cutoutSource'>;

const NO_SOURCE: ImageSource = {
  sourcePhotoPath: null,
  uneditedImage: undefined,
  cutoutSource: undefined,
};

interface PreparedImage {
  image: ItemImage;
  writeFiles: () => Promise<void>;
}

/** Each call uses new paths, so that no image cache shows a replaced photo. */
async function prepareImage(
  session: UserSession,
  photo: NormalizedPhoto,
  source: ImageSource,
): Promise<PreparedImage> {
  const { files, services } = session;
  const isCutOut = photo.format === 'png';
  const [format, extension] = isCutOut ? (['webp', 'webp'] as const) : (['jpeg', 'jpg'] as const);
  const encodePhoto = (maxSizePx: number): Promise<Photo> =>
    services.imageProcessor.resizeImage(photo.uri, { maxSizePx, format });
  const { uri } = isCutOut ? await encodePhoto(UPLOAD_PHOTO_SIZE_PX) : photo;
  const thumbnail = await encodePhoto(THUMBNAIL_SIZE_PX);
  const fileId = services.createId();
  const image: ItemImage = {
    imagePath: `items/${fileId}.${extension}`,
    thumbnailPath: `items/${fileId}-thumbnail.${extension}`,
    ...source,
    isCutOut,
  };
  const writeFiles = async (): Promise<void> => {
    await files.copyFile(uri, image.imagePath);
    await files.copyFile(thumbnail.uri, image.thumbnailPath);
  };
  return { image, writeFiles };
}

/**
 * Saves the pending photo `id` as the item with that ID, so a repeat after an interruption adds
 * none. It makes no server call.
 */
export async function addPhotoItem(
  session: UserSession,
  { id, uri }: PendingPhoto,
  details: ItemDetails,
): Promise<void> {
  const photo = await normalizePhoto(session.services, uri);
  const { image, writeFiles } = await prepareImage(session, photo, NO_SOURCE);
  await session.getStore(createItemStore).saveRecord(createItem(id, details, image), writeFiles);
  await removePendingPhoto(session, id);
}

/** Undecided candidates show the previous photo, and keeping one would overwrite the new one. */
async function discardItemCandidates(session: UserSession, itemId: string): Promise<void> {
  const jobs = await session.getStore(createAiJobStore).readRecords();
  const itemJobs = jobs.filter((job) => isJobForItem(job, itemId));
  await Promise.all(itemJobs.map(({ id }) => settleCutoutJob(session, id, [])));
}

/** Changes only the item's images, so its outfits, history and pixel look stay. */
export async function replaceItemImage(
  session: UserSession,
  itemId: string,
  photo: NormalizedPhoto,
  source: ImageSource,
): Promise<void> {
  const { image, writeFiles } = await prepareImage(session, photo, source);
  await session.getStore(createItemStore).updateRecord(itemId, image, writeFiles);
  runInBackground(session, discardItemCandidates(session, itemId));
}

export async function replaceItemPhoto(
  session: UserSession,
  itemId: string,
  photoUri: string,
): Promise<void> {
  const photo = await normalizePhoto(session.services, photoUri);
  await replaceItemImage(session, itemId, photo, NO_SOURCE);
}

import type { Item, Sticker } from '../../types/records';
import { decodePng } from '../../utils/png';
import { createPhotoArtwork, type StickerArtwork } from '../../utils/stickers/stickerArtwork';
import { createStickerStore } from '../recordStores';
import { shareImage } from '../temporaryImages';
import type { UserSession } from '../UserSession';

/** An item's outline is traced at this size, the only pixels that JavaScript reads. */
export const SAMPLE_SIZE_PX = 168;
const RECEIVED_SIZE_PX = 1024;

export interface StickerDraft extends Pick<Sticker, 'sourceType' | 'sourceId'> {
  artwork: StickerArtwork;
  outlineColor: string;
}

export async function loadItemArtwork(
  { files, services }: UserSession,
  { imagePath }: Pick<Item, 'imagePath'>,
): Promise<StickerArtwork> {
  const uri = files.getUri(imagePath);
  const sample = await services.imageProcessor.resizeImage(uri, {
    maxSizePx: SAMPLE_SIZE_PX,
    format: 'png',
  });
  return createPhotoArtwork(decodePng(await services.fileStore.readBytes(sample.uri)), uri);
}

function storeSticker(
  session: UserSession,
  fields: Pick<Sticker, 'sourceType' | 'sourceId' | 'aspectRatio'>,
  pngUri: string,
): Promise<void> {
  const id = session.services.createId();
  const sticker = { ...fields, id, pngPath: `stickers/${id}.png`, createdAt: Date.now() };
  return session
    .getStore(createStickerStore)
    .saveRecord(sticker, () => session.files.copyFile(pngUri, sticker.pngPath));
}

/** The sticker gets a file of its own, so it outlives its source. */
export function saveSticker(
  session: UserSession,
  { sourceType, sourceId, artwork }: StickerDraft,
  pngUri: string,
): Promise<void> {
  const aspectRatio = artwork.image.width / artwork.image.height;
  return storeSticker(session, { sourceType, sourceId, aspectRatio }, pngUri);
}

/** Stores the image at `uri` as a PNG without metadata. Rejects with 'unsupportedImage'. */
export async function saveReceivedSticker(session: UserSession, uri: string): Promise<void> {
  const image = await session.services.imageProcessor.resizeImage(uri, {
    maxSizePx: RECEIVED_SIZE_PX,
    format: 'png',
  });
  await storeSticker(
    session,
    { sourceType: 'received', sourceId: null, aspectRatio: image.width / image.height },
    image.uri,
  );
}

export async function shareSticker(session: UserSession, { pngPath }: Sticker): Promise<void> {
  const png = await session.services.fileStore.readBytes(session.files.getUri(pngPath));
  await shareImage(session, 'sticker', 'png', png);
}

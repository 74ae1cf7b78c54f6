import { RENDER_SCALE } from '../../common/aiJobs';
import { SPRITE_HEIGHT } from '../../common/sprite/schemas';
import type { Photo, SnapCapture } from '../../types/media';
import type { GeneratedOutfit, Snap, WornOutfit } from '../../types/records';
import { getMonth, getTodayDate } from '../../utils/calendarDates';
import { createWornOutfit } from '../../utils/diary/wornOutfits';
import { FILM_ASPECT_RATIO, getFileExtension, SPRITE_ASPECT_RATIO } from '../../utils/snapMedia';
import { normalizePhoto } from '../aiJobs/normalizePhoto';
import { createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { setCalendarMonth } from './calendarMonthStore';

const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const PHOTO_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 480;
// Pixel art is halved exactly, so each art pixel still covers whole pixels and its edges stay sharp.
const FILM_THUMBNAIL_SIZE_PX = 640;
const SPRITE_THUMBNAIL_SIZE_PX = (SPRITE_HEIGHT * RENDER_SCALE) / 2;

/** The fields of a new snap that do not depend on its media. */
export interface SnapDraft extends WornOutfit {
  id: string;
  date: string;
  caption?: string;
}

type MediaFields = Pick<
  Snap,
  'mode' | 'mediaType' | 'mediaPath' | 'thumbnailPath' | 'aspectRatio' | 'durationMs'
>;

/** A repeated `draft.id` updates the draft's fields only, so it keeps the snap's sharing state. */
async function storeSnap(
  session: UserSession,
  draft: SnapDraft,
  media: MediaFields,
  writeFiles: () => Promise<void>,
): Promise<void> {
  const snapStore = session.getStore(createSnapStore);
  await snapStore.readRecords();
  if (snapStore.findRecord(draft.id)) {
    await snapStore.updateRecord(draft.id, draft);
  } else {
    const sharing = { visibility: 'private', remoteKey: null, likeCount: 0 } as const;
    const snap = { ...draft, ...media, ...sharing, createdAt: Date.now() };
    await snapStore.saveRecord(snap, writeFiles);
  }
  setCalendarMonth(session, getMonth(draft.date));
}

async function encodeCapture(
  { services }: UserSession,
  capture: SnapCapture,
): Promise<{ file: { uri: string; mimeType: string }; thumbnail: Photo }> {
  if (capture.mediaType === 'video') {
    const thumbnail = await services.video.createThumbnail(capture.uri, THUMBNAIL_SIZE_PX);
    return { file: capture, thumbnail };
  }
  const { imageProcessor } = services;
  // Any other format can have transparency, which Android fills with black in a JPEG.
  const file = CAMERA_MIME_TYPES.includes(capture.mimeType)
    ? await imageProcessor.resizeImage(capture.uri, { maxSizePx: PHOTO_SIZE_PX, format: 'jpeg' })
    : await normalizePhoto(services, capture.uri);
  const thumbnail = await imageProcessor.resizeImage(file.uri, {
    maxSizePx: THUMBNAIL_SIZE_PX,
    format: file.mimeType === 'image/png' ? 'png' : 'jpeg',
  });
  return { file, thumbnail };
}

/** Saves a photo, upright and without its metadata, or a video as a private snap. */
export async function saveCaptureSnap(
  session: UserSession,
  draft: SnapDraft,
  capture: SnapCapture,
): Promise<void> {
  const { file, thumbnail } = await encodeCapture(session, capture);
  const media: MediaFields = {
    mode: 'normal',
    mediaType: capture.mediaType,
    mediaPath: `snaps/${draft.id}.${getFileExtension(file.mimeType)}`,
    thumbnailPath: `snaps/${draft.id}-thumbnail.${getFileExtension(thumbnail.mimeType)}`,
    aspectRatio: thumbnail.width / thumbnail.height,
    durationMs: capture.mediaType === 'video' ? capture.durationMs : null,
  };
  await storeSnap(session, draft, media, async () => {
    await session.files.copyFile(file.uri, media.mediaPath);
    await session.files.copyFile(thumbnail.uri, media.thumbnailPath);
  });
}

interface PixelArt extends Pick<Snap, 'mode' | 'aspectRatio'> {
  thumbnailSizePx: number;
  writePng: (path: string) => Promise<void>;
}

function savePixelArtSnap(
  session: UserSession,
  draft: SnapDraft,
  { mode, aspectRatio, thumbnailSizePx, writePng }: PixelArt,
): Promise<void> {
  const { files, services } = session;
  const media: MediaFields = {
    mode,
    mediaType: 'photo',
    mediaPath: `snaps/${draft.id}.png`,
    thumbnailPath: `snaps/${draft.id}-thumbnail.png`,
    aspectRatio,
    durationMs: null,
  };
  return storeSnap(session, draft, media, async () => {
    await writePng(media.mediaPath);
    const thumbnail = await services.imageProcessor.resizeImage(files.getUri(media.mediaPath), {
      maxSizePx: thumbnailSizePx,
      format: 'png',
    });
    await files.copyFile(thumbnail.uri, media.thumbnailPath);
  });
}

/** Saves the film that `encodePng` returns as a private snap. */
export function saveFilmSnap(
  session: UserSession,
  draft: SnapDraft,
  encodePng: () => Uint8Array,
): Promise<void> {
  return savePixelArtSnap(session, draft, {
    mode: 'aiFilm',
    aspectRatio: FILM_ASPECT_RATIO,
    thumbnailSizePx: FILM_THUMBNAIL_SIZE_PX,
    writePng: (path) => session.files.writeBytes(path, encodePng()),
  });
}

/** Saves a copy of the outfit's render as today's private snap, unless today has that outfit. */
export async function saveOutfitSnap(
  session: UserSession,
  outfit: GeneratedOutfit,
): Promise<{ snapId: string; isNew: boolean }> {
  const { files, services } = session;
  const date = getTodayDate();
  const snaps = await session.getStore(createSnapStore).readRecords();
  const existingSnap = snaps.find((snap) => snap.date === date && snap.outfitId === outfit.id);
  if (existingSnap) return { snapId: existingSnap.id, isNew: false };

  const draft = { id: services.createId(), date, ...createWornOutfit(outfit) };
  await savePixelArtSnap(session, draft, {
    mode: 'normal',
    aspectRatio: SPRITE_ASPECT_RATIO,
    thumbnailSizePx: SPRITE_THUMBNAIL_SIZE_PX,
    writePng: (path) => files.copyFile(files.getUri(outfit.renderPath), path),
  });
  return { snapId: draft.id, isNew: true };
}

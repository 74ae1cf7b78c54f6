import { SPRITE_HEIGHT, SPRITE_WIDTH } from '../common/sprite/schemas';
import type { Snap } from '../types/records';

export const MAX_VIDEO_DURATION_MS = 15_000;
export const FILM_ASPECT_RATIO = 3 / 4;
export const SPRITE_ASPECT_RATIO = SPRITE_WIDTH / SPRITE_HEIGHT;

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
  webm: 'video/webm',
};

export function getFileExtension(mimeType: string): string {
  const entry = Object.entries(MIME_TYPES_BY_EXTENSION).find(([, type]) => type === mimeType);
  if (!entry) throw new Error(`mimeType ${mimeType} has no known file extension`);
  return entry[0];
}

export function getSnapMimeType({ mediaPath }: Snap): string {
  return MIME_TYPES_BY_EXTENSION[mediaPath.slice(mediaPath.lastIndexOf('.') + 1)];
}

/** A Normal snap is stored as a PNG only if its image has transparency. */
export function isTransparentSnap(snap: Snap): boolean {
  return snap.mode === 'normal' && getSnapMimeType(snap) === 'image/png';
}

/** True for a snap from "Wear today", whose image is a sprite on a transparent background. */
export function isOutfitRender(snap: Snap): boolean {
  return (
    isTransparentSnap(snap) && snap.outfitId !== null && snap.aspectRatio === SPRITE_ASPECT_RATIO
  );
}

export function describeMediaKind(snap: Snap): string {
  if (snap.mode === 'aiFilm') return 'AI Film';
  if (snap.mediaType === 'video') return 'Video';
  return isOutfitRender(snap) ? 'Outfit' : 'Photo';
}

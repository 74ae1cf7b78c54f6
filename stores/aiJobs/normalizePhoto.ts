import { MAX_PHOTO_BYTES, UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import type { ImageFormat } from '../../services/ImageProcessor';
import type { Services } from '../../services/Services';
import type { Photo } from '../../types/media';
import { readFirstPixelAlpha } from '../../utils/aiJobs/readFirstPixelAlpha';

const JPEG_URI_PATTERN = /\.jpe?g$/i;
/** Resampling can round the alpha of an opaque image down by one. */
const MIN_OPAQUE_ALPHA = 254;
const PNG_SIZE_REDUCTION = 0.8;

export interface NormalizedPhoto extends Photo {
  /** 'png' if and only if the image has transparency. */
  format: ImageFormat;
  extension: 'jpg' | 'png';
}

/** Screenshots have an alpha channel too, so this measures the mean alpha, at a size of 1 px. */
async function hasTransparency(services: Services, uri: string): Promise<boolean> {
  if (JPEG_URI_PATTERN.test(uri)) return false;
  const pixel = await services.imageProcessor.resizeImage(uri, { maxSizePx: 1, format: 'png' });
  return readFirstPixelAlpha(await services.fileStore.readBytes(pixel.uri)) < MIN_OPAQUE_ALPHA;
}

async function encodePng(services: Services, uri: string, maxSizePx: number): Promise<Photo> {
  const photo = await services.imageProcessor.resizeImage(uri, { maxSizePx, format: 'png' });
  const byteCount = await services.fileStore.getByteCount(photo.uri);
  return byteCount <= MAX_PHOTO_BYTES
    ? photo
    : encodePng(services, photo.uri, Math.floor(maxSizePx * PNG_SIZE_REDUCTION));
}

export async function normalizeTransparentPhoto(
  services: Services,
  uri: string,
): Promise<NormalizedPhoto> {
  const photo = await encodePng(services, uri, UPLOAD_PHOTO_SIZE_PX);
  return { ...photo, format: 'png', extension: 'png' };
}

export async function normalizeOpaquePhoto(
  services: Services,
  uri: string,
): Promise<NormalizedPhoto> {
  const photo = await services.imageProcessor.resizeImage(uri, {
    maxSizePx: UPLOAD_PHOTO_SIZE_PX,
    format: 'jpeg',
  });
  return { ...photo, format: 'jpeg', extension: 'jpg' };
}

/**
 * Re-encodes any image upright, without metadata and within the server's limits. A transparent
 * image becomes a PNG, because Android fills the transparency of a JPEG with black.
 */
export async function normalizePhoto(services: Services, uri: string): Promise<NormalizedPhoto> {
  return (await hasTransparency(services, uri))
    ? normalizeTransparentPhoto(services, uri)
    : normalizeOpaquePhoto(services, uri);
}

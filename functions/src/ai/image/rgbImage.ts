import sharp, { type Sharp } from 'sharp';
import type { Size } from './geometry';

/** Row-major sRGB pixels, 3 bytes each. */
export interface RgbImage extends Size {
  data: Uint8Array;
}

export function openRgbImage({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Runs `pipeline`, with transparent pixels laid on white. */
export async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Shrinks the longest side of `pipeline` to at most `maxSize`. */
export function limitSize(pipeline: Sharp, maxSize: number): Sharp {
  return pipeline.resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true });
}

/** Opens `photo` upright. `validatePhoto` has already judged any warning of its decoder. */
export function openPhoto(photo: Buffer): Sharp {
  return sharp(photo, { autoOrient: true, failOn: 'error' });
}

/** Decodes `photo` upright, with a longest side of at most `maxSize`. */
export function decodePhoto(photo: Buffer, maxSize: number): Promise<RgbImage> {
  return readRgbImage(limitSize(openPhoto(photo), maxSize));
}

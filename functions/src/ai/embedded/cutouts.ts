import sharp from 'sharp';
import type { Box } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { convertToBox, expandRectangle, scaleRectangle, type Size } from '../image/geometry';
import {
  createMask,
  getBoundingRectangle,
  openMask,
  readMask,
  type Mask,
  type Region,
} from '../image/masks';
import { limitSize, openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';

const MAX_CUTOUT_SIZE_PX = 1024;
const CUTOUT_MARGIN = 0.01;
/** Removes the pixel steps of a binary mask, in pixels of that mask. */
const OUTLINE_BLUR_SIGMA = 1.5;
/** The blurred values between these become the anti-aliased edge. Above 128, it moves inwards. */
const EDGE_RANGE = { min: 130, max: 200 };

export interface Cutout {
  box: Box;
  /** Covers exactly `box`. */
  image: RgbaImage;
}

/** Turns the binary `mask` into an alpha channel of `size` with a smooth, narrow edge. */
export async function createAlpha(mask: Mask, { width, height }: Size): Promise<Mask> {
  const blurredMask = await readMask(openMask(mask).blur(OUTLINE_BLUR_SIGMA));
  const gain = 255 / (EDGE_RANGE.max - EDGE_RANGE.min);
  return readMask(
    openMask(blurredMask)
      .resize(width, height, { fit: 'fill' })
      .linear(gain, -gain * EDGE_RANGE.min),
  );
}

/** Transparent pixels become black, so that a cut-out holds nothing of the photo around it. */
export function joinAlpha(image: RgbImage, alpha: Mask): RgbaImage {
  const data = new Uint8Array(alpha.data.length * 4);
  for (let index = 0; index < alpha.data.length; index++) {
    if (alpha.data[index] === 0) continue;
    data[index * 4] = image.data[index * 3];
    data[index * 4 + 1] = image.data[index * 3 + 1];
    data[index * 4 + 2] = image.data[index * 3 + 2];
    data[index * 4 + 3] = alpha.data[index];
  }
  return { width: image.width, height: image.height, data };
}

/** A low compression level takes half the time of the default, for a file 6% larger. */
export function encodePng({ data, width, height }: RgbaImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ adaptiveFiltering: true, compressionLevel: 3 })
    .toBuffer();
}

/** Cuts `region`, whose indices refer to `photo` at `regionSize`, out of `photo`. */
export async function createCutout(
  photo: RgbImage,
  regionSize: Size,
  region: Region,
): Promise<Cutout> {
  const maskCrop = expandRectangle(
    getBoundingRectangle(regionSize, region),
    CUTOUT_MARGIN,
    regionSize,
  );
  const crop = scaleRectangle(maskCrop, regionSize, photo);
  const [pixels, mask] = await Promise.all([
    readRgbImage(limitSize(openRgbImage(photo).extract(crop), MAX_CUTOUT_SIZE_PX)),
    readMask(openMask(createMask(regionSize, region)).extract(maskCrop)),
  ]);
  return {
    box: convertToBox(crop, photo),
    image: joinAlpha(pixels, await createAlpha(mask, pixels)),
  };
}

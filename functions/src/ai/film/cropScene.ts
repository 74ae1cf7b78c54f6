import sharp, { type Sharp } from 'sharp';
import type { Box } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { PeopleSegmentation } from '../embedded/segmentPeople';
import type { Size } from '../image/geometry';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../InferenceBackend';
import { clampStandingPoint, DEFAULT_STANDING_POINT, type Point } from './standingPoint';

/** The filter works on an image this many times the scene's size. */
export const SUPERSAMPLING_FACTOR = 2;
export const WORKING_WIDTH = SCENE_WIDTH * SUPERSAMPLING_FACTOR;
export const WORKING_HEIGHT = SCENE_HEIGHT * SUPERSAMPLING_FACTOR;

/** The image and the masks are `WORKING_WIDTH` by `WORKING_HEIGHT`. */
export interface CroppedScene {
  image: RgbaImage;
  personMask: Uint8Array;
  faceMask: Uint8Array;
  standingPoint: Point;
}

/** Returns the centroid x and the bottom y of `personMask` as fractions, or null when it is empty. */
function findFeet({ width, height, personMask }: PeopleSegmentation): Point | null {
  let columnSum = 0;
  let pixelCount = 0;
  let lastIndex = 0;
  for (let index = 0; index < personMask.length; index++) {
    if (personMask[index] === 0) continue;
    columnSum += (index % width) + 0.5;
    pixelCount++;
    lastIndex = index;
  }
  if (pixelCount === 0) return null;
  return { x: columnSum / pixelCount / width, y: Math.floor(lastIndex / width) / height };
}

/** Returns the largest box of the scene's aspect ratio that has `feet` near the default point. */
function chooseCropBox(photoSize: Size, feet: Point | null): Box {
  const scale = Math.min(photoSize.width / SCENE_WIDTH, photoSize.height / SCENE_HEIGHT);
  const width = (SCENE_WIDTH * scale) / photoSize.width;
  const height = (SCENE_HEIGHT * scale) / photoSize.height;
  if (!feet) return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
  return {
    x: clampValue(feet.x - (width * DEFAULT_STANDING_POINT.x) / SCENE_WIDTH, 0, 1 - width),
    y: clampValue(feet.y - (height * DEFAULT_STANDING_POINT.y) / SCENE_HEIGHT, 0, 1 - height),
    width,
    height,
  };
}

/** The linear kernel keeps the reach of one source pixel below the mask's dilation radius. */
function resampleBox(image: Sharp, size: Size, box: Box): Sharp {
  const width = Math.max(1, Math.round(box.width * size.width));
  const height = Math.max(1, Math.round(box.height * size.height));
  const left = clampValue(Math.round(box.x * size.width), 0, size.width - width);
  const top = clampValue(Math.round(box.y * size.height), 0, size.height - height);
  return image
    .extract({ left, top, width, height })
    .resize(WORKING_WIDTH, WORKING_HEIGHT, { fit: 'fill', kernel: 'linear' });
}

function cropMask(mask: Uint8Array, { width, height }: Size, box: Box): Promise<Buffer> {
  const maskImage = sharp(mask, { raw: { width, height, channels: 1 } });
  return resampleBox(maskImage, { width, height }, box).extractChannel(0).raw().toBuffer();
}

/** Crops `photo` and its masks around the people, or around the centre when there are none. */
export async function cropScene(
  photo: Buffer,
  segmentation: PeopleSegmentation,
): Promise<CroppedScene> {
  const { autoOrient: photoSize } = await sharp(photo).metadata();
  const feet = findFeet(segmentation);
  const box = chooseCropBox(photoSize, feet);
  const [data, personMask, faceMask] = await Promise.all([
    resampleBox(sharp(photo).autoOrient(), photoSize, box)
      .flatten({ background: 'white' })
      .ensureAlpha()
      .raw()
      .toBuffer(),
    cropMask(segmentation.personMask, segmentation, box),
    cropMask(segmentation.faceMask, segmentation, box),
  ]);
  const standingPoint = feet
    ? clampStandingPoint({
        x: ((feet.x - box.x) / box.width) * SCENE_WIDTH,
        y: ((feet.y - box.y) / box.height) * SCENE_HEIGHT,
      })
    : DEFAULT_STANDING_POINT;
  const image = { width: WORKING_WIDTH, height: WORKING_HEIGHT, data };
  return { image, personMask, faceMask, standingPoint };
}

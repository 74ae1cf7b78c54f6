import { OWN_SCENE_HEIGHT, OWN_SCENE_WIDTH } from '../../../../common/film/filmPlace';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { Rectangle } from '../image/geometry';
import { openMask, readMask } from '../image/masks';
import { openRgbImage, readRgbImage } from '../image/rgbImage';
import { convertToLabImage, type LabImage } from './labImage';
import type { MaskedPhoto } from './maskPeople';

const ASPECT_RATIO = OWN_SCENE_WIDTH / OWN_SCENE_HEIGHT;
/** The avatar's feet, as a fraction of the height. */
const FEET_Y = 0.93;
/** The rows below this fraction of the height absorb a tall photo's excess. */
const SQUEEZE_START = 0.4;
const MAX_SQUEEZE = 1.35;

/** The photo's background in the frame of "Your scene". */
export interface Background {
  image: LabImage;
  /** 1 where `image` shows no background. */
  mask: Uint8Array;
  /** Where the person stood, as a fraction of the width. */
  feetX: number;
}

function findCrop({ image, feet }: MaskedPhoto): Rectangle {
  const width = Math.max(1, Math.min(image.width, Math.floor(image.height * ASPECT_RATIO)));
  const minHeight = Math.min(image.height, Math.round(width / ASPECT_RATIO));
  const maxHeight = Math.min(image.height, Math.floor(minHeight * MAX_SQUEEZE));
  const height = Math.round(clampValue((feet.y * image.height) / FEET_Y, minHeight, maxHeight));
  return {
    left: Math.round(clampValue(feet.x * image.width - width / 2, 0, image.width - width)),
    top: Math.round(clampValue(feet.y * image.height - height * FEET_Y, 0, image.height - height)),
    width,
    height,
  };
}

/** Averages the lower rows of `data` until `OWN_SCENE_HEIGHT` of its `rowCount` remain. */
function squeezeRows(data: Uint8Array, rowCount: number): Uint8Array {
  const rowLength = data.length / rowCount;
  const getSourceRow = (y: number): number => {
    const fraction = Math.max(y / OWN_SCENE_HEIGHT - SQUEEZE_START, 0) / (1 - SQUEEZE_START);
    return Math.round(y + (rowCount - OWN_SCENE_HEIGHT) * fraction ** 1.5);
  };
  const result = new Uint8Array(rowLength * OWN_SCENE_HEIGHT);
  for (let y = 0; y < OWN_SCENE_HEIGHT; y++) {
    const [startRow, endRow] = [getSourceRow(y), getSourceRow(y + 1)];
    for (let x = 0; x < rowLength; x++) {
      let sum = 0;
      for (let row = startRow; row < endRow; row++) sum += data[row * rowLength + x];
      result[y * rowLength + x] = Math.ceil(sum / (endRow - startRow));
    }
  }
  return result;
}

/** Frames `photo` around its people. A tall photo's ground is squeezed, so that its top stays. */
export async function cropBackground(photo: MaskedPhoto): Promise<Background> {
  const crop = findCrop(photo);
  const rowCount = Math.max(
    OWN_SCENE_HEIGHT,
    Math.round((OWN_SCENE_WIDTH * crop.height) / crop.width),
  );
  const size = { width: OWN_SCENE_WIDTH, height: rowCount, fit: 'fill', kernel: 'linear' } as const;
  const image = await readRgbImage(openRgbImage(photo.image).extract(crop).resize(size));
  const mask = await readMask(openMask(photo.mask).extract(crop).resize(size));
  return {
    image: convertToLabImage({
      width: OWN_SCENE_WIDTH,
      height: OWN_SCENE_HEIGHT,
      data: squeezeRows(image.data, rowCount),
    }),
    mask: squeezeRows(mask.data, rowCount).map(Math.sign),
    feetX: (photo.feet.x * photo.image.width - crop.left) / crop.width,
  };
}

import { AppError } from '../../common/errors';
import type { RgbaImage } from '../../common/rgbaImage';
import type { PixelRectangle } from '../../common/sprite/spriteCrops';

/** The lowest alpha of a pixel of the subject. A thin strap covers only part of a pixel. */
export const SOLID_ALPHA = 64;
const OPAQUE_ALPHA = 255;

/** Returns the bounding box of the subject. Throws 'unsupportedImage' if `image` has none. */
export function findSubjectBounds({ width, height, data }: RgbaImage): PixelRectangle {
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = 0; y < height; y++) {
    const alphaOffset = y * width * 4 + 3;
    let firstX = 0;
    while (firstX < width && data[alphaOffset + firstX * 4] < SOLID_ALPHA) firstX++;
    if (firstX === width) continue;
    let lastX = width - 1;
    while (data[alphaOffset + lastX * 4] < SOLID_ALPHA) lastX--;
    left = Math.min(left, firstX);
    right = Math.max(right, lastX);
    top = Math.min(top, y);
    bottom = y;
  }
  if (right < 0) throw new AppError('unsupportedImage', `image ${width}x${height} is transparent`);
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** Makes `mask` opaque wherever no path of non-opaque pixels leads to its first pixel. */
function fillHoles(mask: Uint8Array, width: number): void {
  const filledMask = new Uint8Array(mask.length).fill(OPAQUE_ALPHA);
  const stack = new Int32Array(mask.length);
  // A step past the end of a row is harmless, because the border pixels are all exterior.
  const neighborOffsets = [-1, 1, -width, width];
  filledMask[0] = mask[0];
  for (let stackSize = 1; stackSize > 0;) {
    const index = stack[--stackSize];
    for (let direction = 0; direction < 4; direction++) {
      const neighborIndex = index + neighborOffsets[direction];
      if (mask[neighborIndex] < OPAQUE_ALPHA && filledMask[neighborIndex] === OPAQUE_ALPHA) {
        filledMask[neighborIndex] = mask[neighborIndex];
        stack[stackSize++] = neighborIndex;
      }
    }
  }
  mask.set(filledMask);
}

function dilateMask(subjectMask: Uint8Array, width: number, radiusPx: number): Uint8Array {
  const maxSquaredDistance = (radiusPx + 0.5) ** 2;
  const mask = subjectMask.slice();
  for (let index = 0; index < mask.length; index++) {
    if (!subjectMask[index]) continue;
    // On a side with a neighbor in the subject, that neighbor is nearer to every pixel.
    const left = subjectMask[index - 1] ? 0 : -radiusPx;
    const right = subjectMask[index + 1] ? 0 : radiusPx;
    const top = subjectMask[index - width] ? 0 : -radiusPx;
    const bottom = subjectMask[index + width] ? 0 : radiusPx;
    if (left === right && top === bottom) continue;
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        if (x * x + y * y < maxSquaredDistance) mask[index + y * width + x] = OPAQUE_ALPHA;
      }
    }
  }
  return mask;
}

/**
 * Returns one alpha per pixel for the die-cut shape: the subject, dilated by `radiusPx`, without
 * holes. `image` needs a margin wider than `radiusPx` around its subject.
 */
export function createOutlineMask(image: RgbaImage, radiusPx: number): Uint8Array {
  const { width, height, data } = image;
  const subjectMask = new Uint8Array(width * height);
  for (let index = 0; index < subjectMask.length; index++) {
    if (data[index * 4 + 3] >= SOLID_ALPHA) subjectMask[index] = OPAQUE_ALPHA;
  }
  const mask = dilateMask(subjectMask, width, radiusPx);
  fillHoles(mask, width);
  return mask;
}

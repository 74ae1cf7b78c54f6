import { AppError } from '../../common/errors';
import type { RgbaImage } from '../../common/rgbaImage';
import type { PixelRectangle } from '../../common/sprite/spriteCrops';

/** The lowest alpha of a pixel that belongs to the subject. */
export const SOLID_ALPHA = 128;
const OPAQUE_ALPHA = 255;

export interface OutlineOptions {
  radiusPx: number;
  isAntialiased: boolean;
}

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

/** Returns the alphas of a disc's quadrant, indexed by vertical and then horizontal distance. */
function createQuadrantKernel({ radiusPx, isAntialiased }: OutlineOptions): Uint8Array[] {
  const length = radiusPx + 1;
  return Array.from({ length }, (_row, y) =>
    Uint8Array.from({ length }, (_column, x) => {
      const coverage = Math.min(1, radiusPx + 0.5 - Math.hypot(x, y));
      if (coverage <= 0) return 0;
      return isAntialiased ? Math.round(coverage * OPAQUE_ALPHA) : OPAQUE_ALPHA;
    }),
  );
}

function dilateMask(subjectMask: Uint8Array, width: number, options: OutlineOptions): Uint8Array {
  const { radiusPx } = options;
  const kernel = createQuadrantKernel(options);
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
      const alphas = kernel[Math.abs(y)];
      for (let x = left; x <= right; x++) {
        const targetIndex = index + y * width + x;
        const alpha = alphas[x < 0 ? -x : x];
        if (mask[targetIndex] < alpha) mask[targetIndex] = alpha;
      }
    }
  }
  return mask;
}

/**
 * Returns one alpha per pixel for the die-cut shape: the subject, dilated by `radiusPx`, without
 * holes. `image` needs a margin wider than `radiusPx` around its subject.
 */
export function createOutlineMask(image: RgbaImage, options: OutlineOptions): Uint8Array {
  const { width, height, data } = image;
  const subjectMask = new Uint8Array(width * height);
  for (let index = 0; index < subjectMask.length; index++) {
    if (data[index * 4 + 3] >= SOLID_ALPHA) subjectMask[index] = OPAQUE_ALPHA;
  }
  const mask = dilateMask(subjectMask, width, options);
  fillHoles(mask, width);
  return mask;
}

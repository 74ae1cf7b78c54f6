import { createMask, openMask, readMask, type Mask, type Region } from '../image/masks';

/** The model is certain of a pixel from this probability (0 to 255). */
const MIN_CERTAIN_PROBABILITY = 243;
/** Erodes away strips of less than about 7 px, which are the shadow along an outline. */
const EROSION = { sigma: 3, minValue: 190 };
/** Grows the remainder by up to 15 px, which reaches the model's outline. */
const DILATION = { sigma: 7, minValue: 4 };

/** Returns the pixels to the left and to the right of `mask`, in the rows that it covers. */
function findLateralPixels({ width, height, data }: Mask): Region {
  const pixels: Region = [];
  for (let rowStart = 0; rowStart < width * height; rowStart += width) {
    const row = data.subarray(rowStart, rowStart + width);
    const [firstColumn, lastColumn] = [row.indexOf(255), row.lastIndexOf(255)];
    if (firstColumn === -1) continue;
    for (let x = 0; x < width; x++) {
      if (x < firstColumn || x > lastColumn) pixels.push(rowStart + x);
    }
  }
  return pixels;
}

async function thresholdBlur(mask: Mask, { sigma, minValue }: typeof EROSION): Promise<Mask> {
  // Within one pipeline, sharp applies a threshold before a blur.
  const blurredMask = await readMask(openMask(mask).blur(sigma));
  return readMask(openMask(blurredMask).threshold(minValue));
}

/**
 * Adds to the binary `refinedMask` the wide areas at its sides of which `foreground` is certain.
 * They are fabric in the background's colour: the model's own errors lie between two legs, between
 * a sleeve and the body, or inside a hanger.
 */
export async function restoreSleeves(refinedMask: Mask, foreground: Mask): Promise<Mask> {
  const certainPixels = findLateralPixels(refinedMask).filter(
    (index) => foreground.data[index] >= MIN_CERTAIN_PROBABILITY,
  );
  const cores = await thresholdBlur(createMask(foreground, certainPixels), EROSION);
  if (!cores.data.includes(255)) return refinedMask;
  const sleeves = await thresholdBlur(cores, DILATION);
  const data = refinedMask.data.map((value, index) =>
    sleeves.data[index] > 0 && foreground.data[index] > 127 ? 255 : value,
  );
  return { ...refinedMask, data };
}

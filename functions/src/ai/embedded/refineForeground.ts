import { clampValue } from '../../../../common/sprite/interpolation';
import { createColorHistogram, getColorBin } from './colorHistogram';
import type { Rectangle, Size } from './geometry';
import {
  findComponents,
  getBoundingRectangle,
  openMask,
  readMask,
  type Mask,
  type Region,
} from './masks';
import type { RgbImage } from './rgbImage';

const BITS_PER_CHANNEL = 4;
/** Added to each bin's share, so that a rare colour is evidence for neither side. */
const HISTOGRAM_SMOOTHING = 0.0002;
/** Limits the model's certainty, so that a colour typical of the other side can overrule it. */
const FOREGROUND_ODDS = { min: 0.02, max: 15 };
/** The background's colours are sampled this far from the edges, as a fraction of each side. */
const BORDER_FRACTION = 0.1;
/** In pixels. Removes thin lines, such as tile joints and hanger hooks. */
const SMOOTHING_SIGMA = 2.5;
/** The height and the offset from the middle are fractions of the garment's size. */
const SLEEVE_GAP = { minAspectRatio: 2, minHeight: 0.1, minOffset: 0.22 };

function isNearBorder({ width, height }: Mask, index: number): boolean {
  const x = (index % width) / width;
  const y = Math.floor(index / width) / height;
  return Math.min(x, 1 - x, y, 1 - y) < BORDER_FRACTION;
}

interface PixelSamples {
  inside: Region;
  outside: Region;
}

function samplePixels(foreground: Mask): PixelSamples {
  const inside: Region = [];
  const outside: Region = [];
  foreground.data.forEach((value, index) => {
    if (value > 127) inside.push(index);
    else if (isNearBorder(foreground, index)) outside.push(index);
  });
  return { inside, outside };
}

/** Multiplies the odds of `foreground` by the likelihood ratio of each pixel's colour. */
function classifyPixels(
  image: RgbImage,
  foreground: Mask,
  { inside, outside }: PixelSamples,
): Mask {
  const outsideHistogram = createColorHistogram(image, outside, BITS_PER_CHANNEL);
  const likelihoodRatios = createColorHistogram(image, inside, BITS_PER_CHANNEL).map(
    (share, bin) => (share + HISTOGRAM_SMOOTHING) / (outsideHistogram[bin] + HISTOGRAM_SMOOTHING),
  );
  const data = foreground.data.map((value, index) => {
    const odds = clampValue(value / (256 - value), FOREGROUND_ODDS.min, FOREGROUND_ODDS.max);
    return odds * likelihoodRatios[getColorBin(image, index, BITS_PER_CHANNEL)] > 1 ? 255 : 0;
  });
  return { ...foreground, data };
}

/** A tall, narrow gap to one side of the garment's middle lies between a sleeve and the body. */
function isSleeveGap(size: Size, gap: Region, garment: Rectangle): boolean {
  const { left, width, height } = getBoundingRectangle(size, gap);
  const position = (left + width / 2 - garment.left) / garment.width;
  return (
    height > SLEEVE_GAP.minAspectRatio * width &&
    height > SLEEVE_GAP.minHeight * garment.height &&
    Math.abs(position - 0.5) > SLEEVE_GAP.minOffset
  );
}

/**
 * Corrects the probabilities of `foreground` with the colours of `image`, and returns a binary
 * mask. It drops the floor between legs and sleeves, and restores parts that the model doubted.
 */
export async function refineForeground(image: RgbImage, foreground: Mask): Promise<Mask> {
  const samples = samplePixels(foreground);
  const garment = getBoundingRectangle(image, samples.inside);
  const smoothMask = await readMask(
    openMask(classifyPixels(image, foreground, samples)).blur(SMOOTHING_SIGMA),
  );
  const data = new Uint8Array(smoothMask.data.length).fill(255);
  for (const gap of findComponents(image, (index) => smoothMask.data[index] <= 127)) {
    // A gap that lies wholly in the model's foreground is a print in the background's colour.
    const isEnclosed = gap.every((index) => foreground.data[index] > 127);
    if (isEnclosed && !isSleeveGap(image, gap, garment)) continue;
    for (const index of gap) data[index] = 0;
  }
  return { ...foreground, data };
}

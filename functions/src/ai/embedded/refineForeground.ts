import { clampValue } from '../../../../common/sprite/interpolation';
import type { Rectangle, Size } from '../image/geometry';
import {
  createMask,
  findComponents,
  getBoundingRectangle,
  openMask,
  readMask,
  type Mask,
  type Region,
} from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { createSmoother, type Smoother, type SmoothingOptions } from '../image/createSmoother';
import {
  computeColorEvidence,
  EVIDENCE_BITS_PER_CHANNEL,
  type ColorSamples,
} from './colorEvidence';
import { getColorBin } from './colorHistogram';
import { restoreSleeves } from './restoreSleeves';

/** Limits the model's certainty, so that a colour typical of the other side can overrule it. */
const FOREGROUND_ODDS = { min: 0.02, max: 15 };
/** Limits a pixel's log odds, so that it cannot outweigh its neighbours. */
const MAX_LOG_ODDS = 4;
const EDGE_AWARE_SMOOTHING: SmoothingOptions = { spatialScale: 20, colorScale: 100 };
/** Each iteration samples the colours from the previous one's result. */
const ITERATION_COUNT = 3;
const SAMPLE_STRIDE = 7;
/** The width of the photo's border, as a fraction of each side. */
const BORDER_FRACTION = 0.1;
/** In pixels. Removes thin lines, such as tile joints and hanger hooks. */
const SMOOTHING_SIGMA = 2.5;
/** The height and the offset from the middle are fractions of the garment's size. */
const SLEEVE_GAP = { minAspectRatio: 2, minHeight: 0.1, minOffset: 0.22 };
/** A gap below this share of the garment's bounding rectangle is a button or a label. */
const MIN_GAP_FRACTION = 0.0015;

const LOG_ODDS_BY_PROBABILITY = new Float32Array(256).map((_, value) =>
  Math.log(clampValue(value / (256 - value), FOREGROUND_ODDS.min, FOREGROUND_ODDS.max)),
);

function isNearBorder({ width, height }: Mask, index: number): boolean {
  const x = (index % width) / width;
  const y = Math.floor(index / width) / height;
  return Math.min(x, 1 - x, y, 1 - y) < BORDER_FRACTION;
}

/** A foreground sample is inside both `prior` and `estimate`, so that an error cannot spread. */
function sampleColors(prior: Mask, estimate: Mask): ColorSamples {
  const samples: ColorSamples = { foreground: [], border: [], interior: [] };
  for (let index = 0; index < prior.data.length; index += SAMPLE_STRIDE) {
    if (estimate.data[index] <= 127) {
      (isNearBorder(prior, index) ? samples.border : samples.interior).push(index);
    } else if (prior.data[index] > 127) {
      samples.foreground.push(index);
    }
  }
  return samples;
}

/** Adds each pixel's colour evidence to the log odds of `prior`, and pools them between edges. */
function classifyPixels(
  image: RgbImage,
  prior: Mask,
  samples: ColorSamples,
  smoothValues: Smoother,
): Mask {
  const evidenceByBin = computeColorEvidence(image, samples);
  const logOdds = new Float32Array(prior.data.length);
  for (let index = 0; index < logOdds.length; index++) {
    const evidence = evidenceByBin[getColorBin(image, index, EVIDENCE_BITS_PER_CHANNEL)];
    const sum = LOG_ODDS_BY_PROBABILITY[prior.data[index]] + evidence;
    logOdds[index] = clampValue(sum, -MAX_LOG_ODDS, MAX_LOG_ODDS);
  }
  smoothValues(logOdds);
  const data = new Uint8Array(logOdds.length);
  for (let index = 0; index < data.length; index++) data[index] = logOdds[index] > 0 ? 255 : 0;
  return { ...prior, data };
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

/** A gap that is tiny, or wholly in the model's foreground, is a print in the floor's colour. */
function isPrint(foreground: Mask, gap: Region, garment: Rectangle): boolean {
  if (isSleeveGap(foreground, gap, garment)) return false;
  const isTiny = gap.length < MIN_GAP_FRACTION * garment.width * garment.height;
  return isTiny || gap.every((index) => foreground.data[index] > 127);
}

/**
 * Corrects the probabilities of `foreground` with the colours of `image`, and returns a binary
 * mask. It drops the floor between legs and sleeves, and restores parts that the model doubted.
 */
export async function refineForeground(image: RgbImage, foreground: Mask): Promise<Mask> {
  const samples = sampleColors(foreground, foreground);
  if (samples.foreground.length === 0) return createMask(foreground, []);
  const garment = getBoundingRectangle(image, samples.foreground);
  const smoothValues = createSmoother(image, EDGE_AWARE_SMOOTHING);
  // The model's own interior background can hold parts of the garment that it missed.
  let estimate = classifyPixels(image, foreground, { ...samples, interior: [] }, smoothValues);
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    estimate = classifyPixels(image, foreground, sampleColors(foreground, estimate), smoothValues);
  }

  const smoothMask = await readMask(openMask(estimate).blur(SMOOTHING_SIGMA));
  const data = new Uint8Array(smoothMask.data.length).fill(255);
  for (const gap of findComponents(image, (index) => smoothMask.data[index] <= 127)) {
    if (isPrint(foreground, gap, garment)) continue;
    for (const index of gap) data[index] = 0;
  }
  return restoreSleeves({ ...foreground, data }, foreground);
}

import { mean, range } from 'd3-array';
import type { ColorGains } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { clampValue } from '../../../../common/sprite/interpolation';

/** The level that the lit side of white fabric receives, which leaves room for its highlights. */
const WHITE_LEVEL = 238;
const GAIN_RANGE = { min: 1, max: 1.7 };
/** The ranks, by brightness, of the pixels that are the lit side. */
const LIT_RANKS = { start: 0.6, end: 0.9 };
/** Darker or more colourful fabric is not white under any ordinary light. */
const MIN_LIT_LEVEL = 125;
const MAX_COLOR_CAST = 0.17;
const MAX_GREEN_CAST = 1.02;
const SAMPLE_STRIDE = 11;

/** Returns the gains that make the lit side of `image` white, unless it is too dark or colourful. */
export function measureWhiteGains({ data }: RgbaImage): ColorGains | undefined {
  const getBrightness = (offset: number): number =>
    data[offset] + data[offset + 1] + data[offset + 2];
  const offsets = range(0, data.length, 4 * SAMPLE_STRIDE)
    .filter((offset) => data[offset + 3] === 255)
    .sort((first, second) => getBrightness(first) - getBrightness(second));
  const litOffsets = offsets.slice(
    LIT_RANKS.start * offsets.length,
    LIT_RANKS.end * offsets.length,
  );
  const levels = range(3).map(
    (channel) => mean(litOffsets, (offset) => data[offset + channel]) ?? 0,
  );
  const maxLevel = Math.max(...levels);
  if (maxLevel < MIN_LIT_LEVEL || Math.min(...levels) < (1 - MAX_COLOR_CAST) * maxLevel)
    return undefined;
  // Light is warm or cool, but not green.
  if (levels[1] > MAX_GREEN_CAST * Math.max(levels[0], levels[2])) return undefined;
  const whiteLevel = clampValue(WHITE_LEVEL, GAIN_RANGE.min * maxLevel, GAIN_RANGE.max * maxLevel);
  const [red, green, blue] = levels.map((level) => whiteLevel / level);
  return [red, green, blue];
}

export function applyGains(image: RgbaImage, gains: ColorGains): RgbaImage {
  const data = new Uint8ClampedArray(image.data);
  for (let offset = 0; offset < data.length; offset += 4) {
    for (let channel = 0; channel < 3; channel++) data[offset + channel] *= gains[channel];
  }
  return { ...image, data: new Uint8Array(data.buffer) };
}

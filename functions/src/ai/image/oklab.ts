import { formatHex } from 'culori';
import { clampValue } from '../../../../common/sprite/interpolation';
import { getMean, normalizeValue } from './statistics';

export type Oklab = [lightness: number, a: number, b: number];

/** Differences of hue count this much more than lightness, which folds and shadows also change. */
export const CHROMA_WEIGHT = 2;

export const getChroma = ([, a, b]: Oklab): number => Math.sqrt(a * a + b * b);

export const getMeanColor = (colors: Oklab[]): Oklab => [
  getMean(colors.map((color) => color[0])),
  getMean(colors.map((color) => color[1])),
  getMean(colors.map((color) => color[2])),
];

/** Mean of the colours whose rank by `getScore` lies between the two fractions. */
export function getRankedMeanColor(
  colors: Oklab[],
  getScore: (color: Oklab) => number,
  startFraction: number,
  endFraction: number,
): Oklab {
  const sorted = [...colors].sort((first, second) => getScore(first) - getScore(second));
  const startIndex = Math.floor(sorted.length * startFraction);
  return getMeanColor(sorted.slice(startIndex, Math.ceil(sorted.length * endFraction)));
}

export function getColorDistance(
  first: Oklab,
  second: Oklab,
  chromaWeight = CHROMA_WEIGHT,
): number {
  const chromaSquared = (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2;
  return Math.sqrt((first[0] - second[0]) ** 2 + chromaWeight ** 2 * chromaSquared);
}

/**
 * A result below 1 means that `color` is `base` under other illumination. Shading multiplies all
 * three OKLab channels by one factor, so chroma is compared after scaling.
 */
export function getShadingDistance(base: Oklab, color: Oklab): number {
  const scale = clampValue(color[0] / Math.max(base[0], 0.01), 0.6, 1.15);
  const lightnessTolerance = color[0] < base[0] ? Math.max(0.19, base[0] * 0.29) : 0.2;
  const chromaTolerance = 0.034 + 0.2 * getChroma(base);
  const chromaSquared = (color[1] - base[1] * scale) ** 2 + (color[2] - base[2] * scale) ** 2;
  return Math.sqrt(
    ((color[0] - base[0]) / lightnessTolerance) ** 2 + chromaSquared / chromaTolerance ** 2,
  );
}

export const WHITE_LIGHTNESS = 0.96;
const EXPOSURE_GAIN = 0.025;

/** Returns the hex colour of the fabric itself: indoor photos show it darker. */
export function formatFabricColor(color: Oklab): string {
  const [lightness, a, b] = color;
  const chroma = getChroma(color);
  // A faint tint is a colour cast; a slightly stronger one is a fabric color that the camera has muted.
  const tintGain = 0.6 + 0.6 * normalizeValue(chroma, 0.006, 0.02);
  const chromaGain = tintGain - 0.16 * normalizeValue(chroma, 0.02, 0.08);
  return formatHex({
    mode: 'oklab',
    l: Math.min(lightness + EXPOSURE_GAIN, WHITE_LIGHTNESS),
    a: a * chromaGain,
    b: b * chromaGain,
  });
}

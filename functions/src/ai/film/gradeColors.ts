import { clampValue, interpolateLinear } from '../../../../common/sprite/interpolation';
import type { YiqImage } from '../image/yiqImage';

const OUTPUT_LUMA = { min: 80, max: 246 };
/** Limits of the input range, which keep a flat photo's noise from being stretched. */
const MAX_BLACK_LUMA = 60;
const MIN_LUMA_RANGE = 100;
const TARGET_MEDIAN_LEVEL = 0.62;
const WARM_CAST_CORRECTION = 0.5;
const MAX_CHROMA_GAIN = 2.6;
/** The chroma at which the gain is halved. */
const CHROMA_KNEE = 45;
const SHADOW_TINT = { i: -7, q: 13 };
const HIGHLIGHT_TINT = { i: 11.5, q: -1 };

/** Returns the chroma per unit of luma to subtract. Sky and foliage are not warm and get 0. */
function measureWarmCast({ data }: YiqImage, medianLuma: number): { i: number; q: number } {
  const sum = { luma: 1, i: 0, q: 0 };
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset] < medianLuma) continue;
    sum.luma += data[offset];
    sum.i += data[offset + 1];
    sum.q += data[offset + 2];
  }
  const isWarm = sum.i + 0.65 * sum.q > 0;
  const weight = isWarm ? WARM_CAST_CORRECTION / sum.luma : 0;
  return { i: sum.i * weight, q: sum.q * weight };
}

/** Stretches luma, lifts midtones, boosts chroma, and tints shadows violet and highlights cream. */
export function gradeColors(image: YiqImage): YiqImage {
  const sortedLumas = image.data.filter((_, offset) => offset % 21 === 0).sort();
  const getPercentile = (fraction: number): number =>
    sortedLumas[Math.floor(sortedLumas.length * fraction)];
  const blackLuma = Math.min(getPercentile(0.02), MAX_BLACK_LUMA);
  const lumaRange = Math.max(getPercentile(0.98) - blackLuma, MIN_LUMA_RANGE);
  const medianLevel = clampValue((getPercentile(0.5) - blackLuma) / lumaRange, 0.05, 0.95);
  const gamma = clampValue(Math.log(TARGET_MEDIAN_LEVEL) / Math.log(medianLevel), 0.5, 1);
  const cast = measureWarmCast(image, getPercentile(0.5));

  const data = new Float32Array(image.data.length);
  for (let offset = 0; offset < data.length; offset += 3) {
    const luma = image.data[offset];
    const i = image.data[offset + 1] - cast.i * luma;
    const q = image.data[offset + 2] - cast.q * luma;
    const level = clampValue((luma - blackLuma) / lumaRange, 0, 1) ** gamma;
    const chromaGain = MAX_CHROMA_GAIN / (1 + Math.sqrt(i * i + q * q) / CHROMA_KNEE);
    data[offset] = interpolateLinear(OUTPUT_LUMA.min, OUTPUT_LUMA.max, level);
    data[offset + 1] = i * chromaGain + interpolateLinear(SHADOW_TINT.i, HIGHLIGHT_TINT.i, level);
    data[offset + 2] = q * chromaGain + interpolateLinear(SHADOW_TINT.q, HIGHLIGHT_TINT.q, level);
  }
  return { ...image, data };
}

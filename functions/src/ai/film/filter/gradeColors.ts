import { clampValue, interpolateLinear } from '../../../../../common/sprite/interpolation';
import { blurPlane, copyLabImage, type LabImage } from '../labImage';

const MIN_LIGHTNESS = 0.31;
const MAX_LIGHTNESS = 0.975;
/** The position of the median between the two. */
const TARGET_MEDIAN_LEVEL = 0.66;
/** A flat photo is stretched no further than this range would be. */
const MIN_INPUT_RANGE = 0.68;
const MAX_BLACK_POINT = 0.2;
const SAMPLE_STRIDE = 7;
const LOCAL_CONTRAST = 0.7;
const MAX_CHROMA_GAIN = 2.8;
/** The chroma at which the gain has halved. */
const CHROMA_KNEE = 0.08;

/** Returns the function that maps a lightness of `plane` to a level from 0 to 1. */
function createToneCurve(plane: Float32Array): (lightness: number) => number {
  const samples = plane.filter((_, index) => index % SAMPLE_STRIDE === 0).sort();
  const getQuantile = (fraction: number): number => samples[Math.floor(samples.length * fraction)];
  const blackPoint = Math.min(getQuantile(0.01), MAX_BLACK_POINT);
  const range = Math.max(getQuantile(0.99) - blackPoint, MIN_INPUT_RANGE);
  const medianLevel = clampValue((getQuantile(0.5) - blackPoint) / range, 0.05, 0.95);
  const gamma = clampValue(Math.log(TARGET_MEDIAN_LEVEL) / Math.log(medianLevel), 0.55, 1);
  return (lightness) => clampValue((lightness - blackPoint) / range, 0, 1) ** gamma;
}

/** Stretches the lightness and raises the chroma at the photo's own hues. */
export function gradeColors(image: LabImage): LabImage {
  const result = copyLabImage(image);
  const [l, a, b] = result.planes;
  const getLevel = createToneCurve(l);
  const localMeans = blurPlane(l, image.width, image.width / 40);
  for (let index = 0; index < l.length; index++) {
    const detail = clampValue((l[index] - localMeans[index]) * LOCAL_CONTRAST, -0.06, 0.02);
    const level = getLevel(l[index] + detail);
    const depth = 1 - level;
    const chroma = Math.sqrt(a[index] * a[index] + b[index] * b[index]);
    const highlightDamping = Math.min(1, 0.35 + depth * 4);
    const gain = (highlightDamping * MAX_CHROMA_GAIN) / (1 + chroma / CHROMA_KNEE);
    // Rotating dark yellows towards orange keeps wood and stone from turning olive.
    const warmth = a[index] > -0.25 * b[index] ? Math.max(b[index], 0) * 0.3 * depth : 0;
    // Deep shadows gain violet, and highlights cream.
    l[index] = interpolateLinear(MIN_LIGHTNESS, MAX_LIGHTNESS, level);
    a[index] = (a[index] + warmth) * gain + 0.01 * depth * depth + 0.005 * level;
    b[index] = b[index] * gain - 0.035 * depth * depth + 0.02 * level * level * level;
  }
  return result;
}

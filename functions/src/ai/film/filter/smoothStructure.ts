// Relative total variation (Xu et al., 2012), solved separably as in Min et al., 2014.
import { blurPlane, copyLabImage, type LabImage } from '../labImage';

const STRENGTH = 0.00018;
/** The window within which gradients must agree to count as an edge, per iteration. */
const WINDOW_SIGMAS = [1, 0.6];
/** The shares of `STRENGTH` in the alternating row and column passes. */
const PASS_FRACTIONS = [0.76, 0.19, 0.05];

/** A row or a column of pixels. */
interface Line {
  start: number;
  stride: number;
  length: number;
}

/** Returns how strongly each pixel is tied to the one `stride` further: weakly across an edge. */
function computeWeights(
  { width, planes: [l, a, b] }: LabImage,
  blurredLightness: Float32Array,
  stride: number,
  sigma: number,
): Float32Array {
  const windowWeights = new Float32Array(l.length);
  const weights = new Float32Array(l.length);
  for (let index = 0, next = stride; next < l.length; index++, next++) {
    const chromaChange = Math.abs(a[next] - a[index]) + Math.abs(b[next] - b[index]);
    const windowChange = Math.abs(blurredLightness[next] - blurredLightness[index]);
    windowWeights[index] = 1 / (windowChange + chromaChange / 2 + 0.002);
    weights[index] = 1 / (Math.abs(l[next] - l[index]) + 2 * chromaChange + 0.004);
  }
  const blurredWeights = blurPlane(windowWeights, width, sigma);
  for (let index = 0; index < weights.length; index++) weights[index] *= blurredWeights[index];
  return weights;
}

/** Solves the tridiagonal least-squares system of `line` in place, by the Thomas algorithm. */
function smoothLine(image: LabImage, line: Line, weights: Float32Array, strength: number): void {
  const { start, stride, length } = line;
  const [l, a, b] = image.planes;
  const factors = new Array<number>(length);
  for (let step = 0, index = start, previous = start, lastWeight = 0; step < length; step++) {
    const weight = step < length - 1 ? weights[index] * strength : 0;
    const scale = 1 / (1 + weight + (step > 0 ? lastWeight * (1 - factors[step - 1]) : 0));
    factors[step] = weight * scale;
    l[index] = (l[index] + lastWeight * l[previous]) * scale;
    a[index] = (a[index] + lastWeight * a[previous]) * scale;
    b[index] = (b[index] + lastWeight * b[previous]) * scale;
    lastWeight = weight;
    previous = index;
    index += stride;
  }
  for (let step = length - 2, index = start + step * stride; step >= 0; step--, index -= stride) {
    l[index] += factors[step] * l[index + stride];
    a[index] += factors[step] * a[index + stride];
    b[index] += factors[step] * b[index + stride];
  }
}

/** Removes fine texture, and sharpens the edges that remain. */
export function smoothStructure(image: LabImage): LabImage {
  const { width, height } = image;
  let result = image;
  for (const sigma of WINDOW_SIGMAS) {
    const blurredLightness = blurPlane(result.planes[0], width, sigma);
    const rowWeights = computeWeights(result, blurredLightness, 1, sigma);
    const columnWeights = computeWeights(result, blurredLightness, width, sigma);
    result = copyLabImage(image);
    for (const fraction of PASS_FRACTIONS) {
      for (let y = 0; y < height; y++) {
        const row = { start: y * width, stride: 1, length: width };
        smoothLine(result, row, rowWeights, STRENGTH * fraction);
      }
      for (let x = 0; x < width; x++) {
        const column = { start: x, stride: width, length: height };
        smoothLine(result, column, columnWeights, STRENGTH * fraction);
      }
    }
  }
  return result;
}

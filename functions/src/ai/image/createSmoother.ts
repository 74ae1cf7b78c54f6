import type { RgbImage } from './rgbImage';

export interface SmoothingOptions {
  /** The distance in pixels over which a value's weight falls to 1/e in an area of one colour. */
  spatialScale: number;
  /** The sum of channel differences over which it falls to 1/e. */
  colorScale: number;
}

/** Blurs `values`, one per pixel, in place. */
export type Smoother = (values: Float32Array) => void;

const MAX_COLOR_DIFFERENCE = 3 * 255;

/** Returns the weight between each pixel of `guide` and the one `stride` pixels before it. */
function computeWeights(
  { data }: RgbImage,
  stride: number,
  weightsByDifference: Float32Array,
): Float32Array {
  const weights = new Float32Array(data.length / 3);
  for (let index = stride; index < weights.length; index++) {
    const offset = index * 3;
    const previous = offset - stride * 3;
    const difference =
      Math.abs(data[offset] - data[previous]) +
      Math.abs(data[offset + 1] - data[previous + 1]) +
      Math.abs(data[offset + 2] - data[previous + 2]);
    weights[index] = weightsByDifference[difference];
  }
  return weights;
}

/** Moves each of `values` towards the one `stride` before it, then towards the one after it. */
function filterValues(values: Float32Array, weights: Float32Array, stride: number): void {
  for (let index = stride; index < values.length; index++) {
    values[index] += weights[index] * (values[index - stride] - values[index]);
  }
  for (let index = values.length - stride - 1; index >= 0; index--) {
    values[index] += weights[index + stride] * (values[index + stride] - values[index]);
  }
}

/**
 * Returns a blur that does not cross the colour edges of `guide`. This is the recursive domain
 * transform filter of Gastal and Oliveira (2011).
 */
export function createSmoother(
  guide: RgbImage,
  { spatialScale, colorScale }: SmoothingOptions,
): Smoother {
  const weightsByDifference = new Float32Array(MAX_COLOR_DIFFERENCE + 1).map((_, difference) =>
    Math.exp(-1 / spatialScale - difference / colorScale),
  );
  const rowWeights = computeWeights(guide, 1, weightsByDifference);
  // The first pixel of a row does not continue the previous row.
  for (let index = 0; index < rowWeights.length; index += guide.width) rowWeights[index] = 0;
  const columnWeights = computeWeights(guide, guide.width, weightsByDifference);
  return (values) => {
    filterValues(values, rowWeights, 1);
    filterValues(values, columnWeights, guide.width);
  };
}

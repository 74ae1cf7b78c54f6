import type { RgbImage } from './rgbImage';

export interface SmoothingOptions {
  /** The distance in pixels over which a value's weight falls to 1/e in an area of one colour. */
  spatialScale: number;
  /** The sum of channel differences over which it falls to 1/e. */
  colorScale: number;
}

const MAX_COLOR_DIFFERENCE = 3 * 255;

/** Moves each of `count` values, `stride` pixels apart from `start`, towards its predecessor. */
function filterLine(
  values: Float32Array,
  { data }: RgbImage,
  weightsByDifference: Float32Array,
  { start, stride, count }: { start: number; stride: number; count: number },
): void {
  for (let step = 1; step < count; step++) {
    const index = start + step * stride;
    const previous = index - stride;
    const difference =
      Math.abs(data[index * 3] - data[previous * 3]) +
      Math.abs(data[index * 3 + 1] - data[previous * 3 + 1]) +
      Math.abs(data[index * 3 + 2] - data[previous * 3 + 2]);
    values[index] += weightsByDifference[difference] * (values[previous] - values[index]);
  }
}

/**
 * Blurs `values`, one per pixel of `guide`, in place without crossing the guide's colour edges.
 * This is the recursive domain transform filter of Gastal and Oliveira (2011).
 */
export function smoothWithinEdges(
  values: Float32Array,
  guide: RgbImage,
  { spatialScale, colorScale }: SmoothingOptions,
): void {
  const { width, height } = guide;
  const weights = new Float32Array(MAX_COLOR_DIFFERENCE + 1).map((_, difference) =>
    Math.exp(-1 / spatialScale - difference / colorScale),
  );
  for (let y = 0; y < height; y++) {
    filterLine(values, guide, weights, { start: y * width, stride: 1, count: width });
    filterLine(values, guide, weights, { start: (y + 1) * width - 1, stride: -1, count: width });
  }
  const lastRowStart = (height - 1) * width;
  for (let x = 0; x < width; x++) {
    filterLine(values, guide, weights, { start: x, stride: width, count: height });
    filterLine(values, guide, weights, { start: lastRowStart + x, stride: -width, count: height });
  }
}

import { blurPlane, type LabImage } from '../labImage';

/** Fills each masked run of a row, in place, with a gradient between the pixels at its ends. */
export function interpolateRows({ width, planes }: LabImage, mask: Uint8Array): void {
  for (let start = mask.indexOf(1); start !== -1;) {
    const rowStart = start - (start % width);
    let end = start;
    while (end < rowStart + width && mask[end]) end++;
    const ends = [start - 1, end].filter((index) => index >= rowStart && index < rowStart + width);
    // A row that is wholly masked repeats the one above.
    const leftIndex = ends.at(0) ?? Math.max(start - width, 0);
    const rightIndex = ends.at(-1) ?? leftIndex;
    for (const plane of planes) {
      const [left, right] = [plane[leftIndex], plane[rightIndex]];
      for (let index = start; index < end; index++) {
        plane[index] = left + ((right - left) * (index - start + 0.5)) / (end - start);
      }
    }
    start = mask.indexOf(1, end);
  }
}

/** Pull-push interpolation: returns `values` with a smooth estimate wherever `weights` is 0. */
export function interpolateSparse(
  values: Float32Array,
  weights: Float32Array,
  width: number,
): Float32Array {
  if (width < 3) return values;
  const height = values.length / width;
  const coarseWidth = Math.ceil(width / 2);
  const coarseWeights = new Float32Array(coarseWidth * Math.ceil(height / 2));
  const coarseValues = new Float32Array(coarseWeights.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const coarseIndex = (y >> 1) * coarseWidth + (x >> 1);
      coarseValues[coarseIndex] += values[index] * weights[index];
      coarseWeights[coarseIndex] += weights[index];
    }
  }
  for (let index = 0; index < coarseValues.length; index++) {
    coarseValues[index] /= coarseWeights[index] || 1;
  }
  const coarseEstimates = interpolateSparse(coarseValues, coarseWeights, coarseWidth);
  const estimates = blurPlane(coarseEstimates, coarseWidth, 0.5);
  const result = values.slice();
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (weights[index] === 0) result[index] = estimates[(y >> 1) * coarseWidth + (x >> 1)];
    }
  }
  return result;
}

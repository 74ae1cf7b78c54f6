import { clampValue } from '../../../../../common/sprite/interpolation';
import type { Background } from '../cropBackground';
import { dilateMask } from '../dilateMask';
import { copyLabImage, createLabImage, type LabImage } from '../labImage';
import { interpolateRows, interpolateSparse } from './interpolateMasked';
import { createPatchField, improveMatches, type PatchField } from './patchField';

type Level = Pick<Background, 'image' | 'mask'>;

/** From the coarsest level of the pyramid to the finest, which only enlarges the matches. */
const ITERATION_COUNTS = [3, 2, 0];
const COARSEST_PASS_COUNT = 4;
const REFINEMENT_SEARCH_RADIUS = 16;
const VOTE_RADIUS = 2;
const SEAM_WIDTH = 2;
const MAX_SEAM_CORRECTION = 0.12;

function halveLevel({ image, mask }: Level): Level {
  const result = createLabImage({ width: image.width / 2, height: image.height / 2 });
  const resultMask = new Uint8Array(mask.length / 4);
  for (let y = 0, index = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++, index++) {
      const target = (y >> 1) * result.width + (x >> 1);
      resultMask[target] |= mask[index];
      for (let channel = 0; channel < 3; channel++) {
        result.planes[channel][target] += image.planes[channel][index] / 4;
      }
    }
  }
  return { image: result, mask: resultMask };
}

/** Returns, per pixel, the sums of L, a, b and weight over the matched patches that cover it. */
function sumVotes({ image, targets, matches, costs }: PatchField): Float32Array {
  const { width, height } = image;
  const [l, a, b] = image.planes;
  const sums = new Float32Array(l.length * 4);
  for (const target of targets) {
    const x = target % width;
    const y = (target - x) / width;
    const weight = 1 / (0.01 + costs[target]) ** 2;
    const [firstX, lastX] = [Math.max(x - VOTE_RADIUS, 0), Math.min(x + VOTE_RADIUS, width - 1)];
    const lastY = Math.min(y + VOTE_RADIUS, height - 1);
    for (let row = Math.max(y - VOTE_RADIUS, 0); row <= lastY; row++) {
      for (let index = row * width + firstX; index <= row * width + lastX; index++) {
        const source = matches[target] + index - target;
        sums[index * 4] += l[source] * weight;
        sums[index * 4 + 1] += a[source] * weight;
        sums[index * 4 + 2] += b[source] * weight;
        sums[index * 4 + 3] += weight;
      }
    }
  }
  return sums;
}

/**
 * Repaints the masked pixels from their matches. The error on the known pixels of the seam is
 * spread inwards, because the person's silhouette would otherwise remain visible.
 */
function paintMatches(field: PatchField, seamWeights: Float32Array): void {
  const { image, mask, targets } = field;
  const sums = sumVotes(field);
  image.planes.forEach((plane, channel) => {
    const errors = new Float32Array(mask.length);
    for (const index of targets) {
      const value = sums[index * 4 + channel] / sums[index * 4 + 3];
      if (mask[index]) plane[index] = value;
      errors[index] = clampValue(plane[index] - value, -MAX_SEAM_CORRECTION, MAX_SEAM_CORRECTION);
    }
    const corrections = interpolateSparse(errors, seamWeights, image.width);
    for (const index of targets) if (mask[index]) plane[index] += corrections[index];
  });
}

/** Fills the level's image in place. */
function fillLevel(
  { image, mask }: Level,
  coarseField: PatchField | null,
  iterationCount: number,
): PatchField | null {
  const field = createPatchField(image, mask, coarseField);
  if (!field) return null;
  const seamWeights = new Float32Array(dilateMask(mask, image.width, SEAM_WIDTH));
  for (const index of field.targets) seamWeights[index] -= mask[index];
  if (coarseField) paintMatches(field, seamWeights);
  else interpolateRows(image, mask);

  for (let iteration = 0; iteration < iterationCount; iteration++) {
    if (coarseField) improveMatches(field, REFINEMENT_SEARCH_RADIUS);
    else for (let pass = 0; pass < COARSEST_PASS_COUNT; pass++) improveMatches(field, image.width);
    paintMatches(field, seamWeights);
  }
  return field;
}

/** Continues the background into its mask. Returns null when no whole patch lies outside it. */
export function fillBackground({ image, mask }: Level): LabImage | null {
  const levels: Level[] = [{ image: copyLabImage(image), mask }];
  while (levels.length < ITERATION_COUNTS.length) levels.unshift(halveLevel(levels[0]));
  let field: PatchField | null = null;
  for (const [index, level] of levels.entries()) {
    field = fillLevel(level, field, ITERATION_COUNTS[index]);
  }
  return field && field.image;
}

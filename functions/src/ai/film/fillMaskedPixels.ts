import type { RgbaImage } from '../../../../common/rgbaImage';
import { dilateMask } from './dilateMask';

const PATCH_RADIUS = 8;
const CANDIDATE_COLUMN_STEP = 3;
/** Cost per compared pixel and squared row of distance. Nearby rows continue horizons and steps. */
const ROW_DISTANCE_COST = 5;

/** Returns, per row, the centres of the patches that contain no masked pixel. */
function listCandidatesByRow(mask: Uint8Array, { width, height }: RgbaImage): number[][] {
  const excludedMask = dilateMask(mask, width, PATCH_RADIUS);
  const candidatesByRow = Array.from({ length: height }, (): number[] => []);
  for (let y = PATCH_RADIUS; y < height - PATCH_RADIUS; y++) {
    for (let x = PATCH_RADIUS; x < width - PATCH_RADIUS; x += CANDIDATE_COLUMN_STEP) {
      if (excludedMask[y * width + x] === 0) candidatesByRow[y].push(y * width + x);
    }
  }
  return candidatesByRow;
}

/** Returns the masked pixels, ordered by their distance to the background along their row. */
function listTargets(mask: Uint8Array, width: number): number[] {
  const targetsByDepth = Array.from({ length: width + 1 }, (): number[] => []);
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0) continue;
    const x = index % width;
    let depth = 1;
    while (
      depth < width &&
      (x - depth < 0 || mask[index - depth] !== 0) &&
      (x + depth >= width || mask[index + depth] !== 0)
    ) {
      depth++;
    }
    targetsByDepth[depth].push(index);
  }
  return targetsByDepth.flat();
}

/** Returns the index offsets of the pixels of the patch around `centerIndex`, inside the image. */
function listPatchOffsets(centerIndex: number, { width, height }: RgbaImage): number[] {
  const centerX = centerIndex % width;
  const centerY = Math.floor(centerIndex / width);
  const lastX = Math.min(centerX + PATCH_RADIUS, width - 1);
  const lastY = Math.min(centerY + PATCH_RADIUS, height - 1);
  const offsets: number[] = [];
  for (let y = Math.max(centerY - PATCH_RADIUS, 0); y <= lastY; y++) {
    for (let x = Math.max(centerX - PATCH_RADIUS, 0); x <= lastX; x++) {
      offsets.push(y * width + x - centerIndex);
    }
  }
  return offsets;
}

/** Sums the squared differences of two patches at `offsets`, and stops once it reaches `limit`. */
function comparePatches(
  data: Uint8Array,
  firstIndex: number,
  secondIndex: number,
  offsets: number[],
  limit: number,
): number {
  let cost = 0;
  for (let index = 0; index < offsets.length && cost < limit; index++) {
    const first = (firstIndex + offsets[index]) * 4;
    const second = (secondIndex + offsets[index]) * 4;
    const red = data[first] - data[second];
    const green = data[first + 1] - data[second + 1];
    const blue = data[first + 2] - data[second + 2];
    cost += red * red + green * green + blue * blue;
  }
  return cost;
}

/** Searches outwards from the target's row until the row distance alone costs more than the best. */
function findBestCandidate(
  { width, height, data }: RgbaImage,
  targetIndex: number,
  knownOffsets: number[],
  candidatesByRow: number[][],
): number {
  const targetRow = Math.floor(targetIndex / width);
  let bestCandidate = 0;
  let bestCost = Infinity;
  for (let distance = 0; distance < height; distance++) {
    const rowCost = ROW_DISTANCE_COST * (knownOffsets.length + 1) * distance ** 2;
    if (rowCost >= bestCost) break;
    for (const row of new Set([targetRow - distance, targetRow + distance])) {
      for (const candidate of candidatesByRow[row] ?? []) {
        const limit = bestCost - rowCost;
        const patchCost = comparePatches(data, targetIndex, candidate, knownOffsets, limit);
        if (patchCost < limit) {
          bestCandidate = candidate;
          bestCost = rowCost + patchCost;
        }
      }
    }
  }
  return bestCandidate;
}

/**
 * Replaces the pixels of `mask`, from its edge inwards, with the best-matching background patches.
 * No masked pixel is read. Returns null when the background contains no whole patch.
 */
export function fillMaskedPixels(image: RgbaImage, mask: Uint8Array): RgbaImage | null {
  const candidatesByRow = listCandidatesByRow(mask, image);
  if (candidatesByRow.every((candidates) => candidates.length === 0)) return null;

  const filledImage = { ...image, data: new Uint8Array(image.data) };
  const unfilledMask = new Uint8Array(mask);
  for (const targetIndex of listTargets(mask, image.width)) {
    if (unfilledMask[targetIndex] === 0) continue;
    const offsets = listPatchOffsets(targetIndex, image);
    // Every second pixel is enough to rank the candidates.
    const knownOffsets = offsets.filter(
      (offset, index) => index % 2 === 0 && unfilledMask[targetIndex + offset] === 0,
    );
    const sourceIndex = findBestCandidate(filledImage, targetIndex, knownOffsets, candidatesByRow);
    for (const offset of offsets) {
      if (unfilledMask[targetIndex + offset] === 0) continue;
      const sourceStart = (sourceIndex + offset) * 4;
      filledImage.data.copyWithin((targetIndex + offset) * 4, sourceStart, sourceStart + 4);
      unfilledMask[targetIndex + offset] = 0;
    }
  }
  return filledImage;
}

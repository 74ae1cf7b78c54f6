// PatchMatch (Barnes et al., 2009): for each patch at the mask, a similar one outside it.
import { dilateMask } from '../dilateMask';
import { getSquaredDistance, type LabImage } from '../labImage';

const PATCH_RADIUS = 3;
/** The cost of a source one image height away. Nearby rows continue horizons, shelves and steps. */
const ROW_DISTANCE_COST = 3;
const UNMATCHED_COST = 100;

/** One level of the image pyramid. `matches` and `costs` have an entry per pixel. */
export interface PatchField {
  image: LabImage;
  mask: Uint8Array;
  /** The centres of the patches that touch `mask`. */
  targets: number[];
  /** 1 at the centre of a patch that lies wholly in the known image. */
  sourceMask: Uint8Array;
  matches: Int32Array;
  costs: Float32Array;
  /** Returns the next number from 0 to 1 of a fixed sequence, so a photo has one result. */
  getRandom: () => number;
}

function createRandomSequence(): () => number {
  let state = 1;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/**
 * Starts from the matches of `coarseField`, which has half the size, or else from random ones.
 * Returns null when no whole patch lies outside `mask`.
 */
export function createPatchField(
  image: LabImage,
  mask: Uint8Array,
  coarseField: PatchField | null,
): PatchField | null {
  const { width, height } = image;
  const targetMask = dilateMask(mask, width, PATCH_RADIUS);
  const sourceMask = new Uint8Array(mask.length);
  const targets: number[] = [];
  const sources: number[] = [];
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (targetMask[index]) targets.push(index);
      else if (Math.min(x, y, width - 1 - x, height - 1 - y) >= PATCH_RADIUS) sources.push(index);
    }
  }
  if (sources.length === 0) return null;
  for (const source of sources) sourceMask[source] = 1;

  const getRandom = createRandomSequence();
  const matches = new Int32Array(mask.length);
  const costs = new Float32Array(mask.length);
  const coarseWidth = width / 2;
  for (const target of targets) {
    const [x, y] = [target % width, Math.floor(target / width)];
    const coarseMatch = coarseField?.matches[(y >> 1) * coarseWidth + (x >> 1)] ?? 0;
    const sourceY = Math.floor(coarseMatch / coarseWidth) * 2 + (y % 2);
    const source = sourceY * width + (coarseMatch % coarseWidth) * 2 + (x % 2);
    const isInherited = sourceMask[source] === 1;
    matches[target] = isInherited ? source : sources[Math.floor(getRandom() * sources.length)];
    costs[target] = isInherited ? 0 : UNMATCHED_COST;
  }
  return { image, mask, targets, sourceMask, matches, costs, getRandom };
}

/** Compares every second pixel of the two patches, and stops once the cost passes `limit`. */
function getPatchCost(image: LabImage, target: number, source: number, limit: number): number {
  const { width, height } = image;
  const x = target % width;
  const y = (target - x) / width;
  const [firstX, lastX] = [Math.max(-PATCH_RADIUS, -x), Math.min(PATCH_RADIUS, width - 1 - x)];
  const lastY = Math.min(PATCH_RADIUS, height - 1 - y);
  const rowDistance = (Math.floor(source / width) - y) / height;
  let cost = ROW_DISTANCE_COST * rowDistance * rowDistance;
  for (let offsetY = Math.max(-PATCH_RADIUS, -y); offsetY <= lastY && cost < limit; offsetY++) {
    for (let offsetX = firstX + (offsetY & 1); offsetX <= lastX; offsetX += 2) {
      const offset = offsetY * width + offsetX;
      cost += getSquaredDistance(image, target + offset, source + offset);
    }
  }
  return cost;
}

/** One pass: each target tries its neighbours' matches, then random ones within `searchRadius`. */
export function improveMatches(field: PatchField, searchRadius: number): void {
  const { image, targets, sourceMask, matches, costs, getRandom } = field;

  function trySource(target: number, source: number): void {
    if (source < 0 || source >= sourceMask.length) return;
    if (sourceMask[source] === 0 || source === matches[target]) return;
    const cost = getPatchCost(image, target, source, costs[target]);
    if (cost >= costs[target]) return;
    matches[target] = source;
    costs[target] = cost;
  }

  const step = targets[0] < targets[targets.length - 1] ? 1 : -1;
  const rowStep = step * image.width;
  for (const target of targets) {
    costs[target] = getPatchCost(image, target, matches[target], Infinity);
    trySource(target, (matches[target - step] ?? 0) + step);
    trySource(target, (matches[target - rowStep] ?? 0) + rowStep);
    for (let radius = searchRadius; radius >= 1; radius >>= 1) {
      const offsetY = Math.round((getRandom() - 0.5) * radius);
      const offsetX = Math.round((getRandom() * 2 - 1) * radius);
      trySource(target, matches[target] + offsetY * image.width + offsetX);
    }
  }
  // The next pass propagates in the other direction.
  targets.reverse();
}

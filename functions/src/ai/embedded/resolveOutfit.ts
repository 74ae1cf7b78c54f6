import type { ParserLabel } from '../models/modelClasses';

const MIN_OUTER_TO_TOP_RATIO = 0.6;
const MIN_PANTS_TO_DRESS_RATIO = 0.05;

/** For each label, the probability (0 to 255) at each pixel of a crop. */
export type PartScores = Record<ParserLabel, Uint8Array>;

function sumScores(scores: PartScores, labels: ParserLabel[]): number {
  let total = 0;
  for (const label of labels) {
    for (const score of scores[label]) total += score;
  }
  return total;
}

/** Adds each pixel's `source` score to the one of `targets` that scores highest there. */
function transferScores(scores: PartScores, source: ParserLabel, targets: ParserLabel[]): void {
  const sourcePlane = scores[source];
  const targetPlanes = targets.map((label) => scores[label]);
  for (let index = 0; index < sourcePlane.length; index++) {
    if (sourcePlane[index] === 0) continue;
    let bestPlane = targetPlanes[0];
    for (const plane of targetPlanes) {
      if (plane[index] > bestPlane[index]) bestPlane = plane;
    }
    bestPlane[index] = Math.min(255, bestPlane[index] + sourcePlane[index]);
    sourcePlane[index] = 0;
  }
}

/**
 * Changes `scores` to describe one possible outfit: a dress, at times over pants, or a top with
 * either pants or a skirt. An outer layer stays only when its total score is comparable to the top's.
 */
export function resolveOutfit(scores: PartScores): void {
  if (sumScores(scores, ['outer']) < MIN_OUTER_TO_TOP_RATIO * sumScores(scores, ['top'])) {
    transferScores(scores, 'outer', ['top', 'pants', 'skirt', 'dress']);
  }
  const separates: ParserLabel[] = ['top', 'pants', 'skirt'];
  if (sumScores(scores, ['dress']) > sumScores(scores, separates)) {
    const hasPants =
      sumScores(scores, ['pants']) > MIN_PANTS_TO_DRESS_RATIO * sumScores(scores, ['dress']);
    if (!hasPants) transferScores(scores, 'pants', ['dress']);
    transferScores(scores, 'top', ['dress']);
    transferScores(scores, 'skirt', ['dress']);
    return;
  }
  transferScores(scores, 'dress', [...separates, 'outer']);
  if (sumScores(scores, ['skirt']) > sumScores(scores, ['pants'])) {
    transferScores(scores, 'pants', ['skirt']);
  } else {
    transferScores(scores, 'skirt', ['pants']);
  }
}

import type { Candidate } from '../../common/aiJobs';
import type { Item } from '../../types/records';
import { findSimilarItems } from '../findSimilarItems';

/** Below the penalty for another silhouette or pattern, so only the shade may differ. */
const MAX_DUPLICATE_DISTANCE = 0.045;

export function findLikelyDuplicate(
  { category, appearance }: Candidate,
  items: Item[],
): Item | null {
  const closest = appearance && findSimilarItems({ category, appearance }, items).at(0);
  return closest && closest.distance <= MAX_DUPLICATE_DISTANCE ? closest.item : null;
}

import type { Candidate } from '../../common/aiJobs';
import type { GarmentAppearance } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { findSimilarItems, measureColorDistance } from '../findSimilarItems';

/** Below the penalty for another silhouette or pattern, so only the shade may differ. */
const MAX_DUPLICATE_DISTANCE = 0.045;
/** Thin stripes blend with their base, so a pattern's color varies more between photos. */
const MAX_PATTERN_COLOR_DISTANCE = 0.1;

function matchesPatternColor({ pattern }: GarmentAppearance, { appearance }: Item): boolean {
  if (!pattern || !appearance?.pattern) return true;
  return appearance.pattern.colors.some(
    (color) => measureColorDistance(color, pattern.colors[0]) <= MAX_PATTERN_COLOR_DISTANCE,
  );
}

export function findLikelyDuplicate(
  { category, appearance }: Candidate,
  items: Item[],
): Item | null {
  if (!appearance) return null;
  const duplicate = findSimilarItems({ category, appearance }, items).find(
    ({ item, distance }) =>
      distance <= MAX_DUPLICATE_DISTANCE && matchesPatternColor(appearance, item),
  );
  return duplicate?.item ?? null;
}

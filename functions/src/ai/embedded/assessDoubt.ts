import { max } from 'd3-array';
import type { Doubt } from '../../../../common/aiJobs';
import type { Category } from '../../../../common/category';
import { supportsPattern } from '../../../../common/sprite/appearanceOptions';
import type { Size } from '../image/geometry';
import { getBoundingRectangle, type Region } from '../image/masks';

/** Below this share of the outer garment's area, a worn garment is mostly under it. */
const MIN_VISIBLE_RATIO = 0.4;
/** Mean thickness over length. Trousers that are folded lengthwise have about 0.17. */
const MIN_THICKNESS_RATIO = 0.11;
/** As a share of the largest garment's area. */
const MIN_AREA_RATIO = 0.1;
/** Of its bounding rectangle. A worn outer garment that fills less is only its two sides. */
const MIN_OUTER_FILL_RATIO = 0.42;
/** The probability of the garment's category. */
const MIN_CONFIDENCE = 0.45;
/** The probability that the item is no clothing at all. */
const MAX_OTHER_PROBABILITY = 0.25;

interface AssessedGarment {
  category: Category;
  region: Region;
  /** Present when the photo shows the garment on a person. */
  worn?: unknown;
  confidence?: number;
  otherProbability?: number;
}

/** Returns why `garment`, one of a photo's `garments`, may not be worth its price. */
export function assessDoubt(
  imageSize: Size,
  { category, region, worn, confidence = 1, otherProbability = 0 }: AssessedGarment,
  garments: AssessedGarment[],
): Doubt | undefined {
  const largestArea = max(garments, (other) => other.region.length) ?? 0;
  const isSmall = region.length < MIN_AREA_RATIO * largestArea;
  if (worn && category === 'bag' && isSmall) return 'sliver';
  // Other bags, shoes and accessories are small or thin by nature.
  if (supportsPattern(category)) {
    const outerArea = garments.find((other) => other.category === 'outer')?.region.length ?? 0;
    if (worn && region.length < MIN_VISIBLE_RATIO * outerArea) return 'mostlyHidden';
    const { width, height } = getBoundingRectangle(imageSize, region);
    const isThin = region.length < MIN_THICKNESS_RATIO * Math.max(width, height) ** 2;
    const isSparse = region.length < MIN_OUTER_FILL_RATIO * width * height;
    if (isThin || isSmall || (worn && category === 'outer' && isSparse)) return 'sliver';
  }
  const isUncertain = confidence < MIN_CONFIDENCE || otherProbability > MAX_OTHER_PROBABILITY;
  return isUncertain ? 'uncertain' : undefined;
}

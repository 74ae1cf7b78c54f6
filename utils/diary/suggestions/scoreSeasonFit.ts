import type { Silhouette } from '../../../common/sprite/schemas';
import type { Season } from '../../../types/records';
import type { GarmentProfile } from './garmentProfile';

/**
 * A "jacket" may be a thin one or a misread cardigan, so winter prefers what is certainly warm, and
 * a warm top under it.
 */
const WINTER_SCORES: Partial<Record<Silhouette, number>> = {
  coat: 6,
  puffer: 6,
  boot: 6,
  kneeBoot: 6,
  knit: 1.5,
  turtleneck: 1.5,
  hoodie: 1.5,
  sweater: 1.5,
  vNeckSweater: 1.5,
  skirt: -2,
  straightSkirt: -2,
  maryJane: -4,
  heel: -4,
  loafer: -2,
};
const SANDAL_SUMMER_SCORE = 2;
const LONG_SLEEVE_SUMMER_SCORE = -1;

/** Hats are easily confused, so each is offered only in the season that calls for it. */
const HAT_SEASONS: Partial<Record<Silhouette, Season>> = {
  beanie: 'winter',
  cap: 'summer',
  bucketHat: 'summer',
  brimmedHat: 'summer',
};

/** Ranks the garments that are in `season`. */
export function scoreSeasonFit(garment: GarmentProfile, season: Season): number {
  if (season === 'winter') return WINTER_SCORES[garment.silhouette] ?? 0;
  if (season !== 'summer') return 0;
  if (garment.silhouette === 'sandal') return SANDAL_SUMMER_SCORE;
  return garment.sleeveLength === 'long' ? LONG_SLEEVE_SUMMER_SCORE : 0;
}

/** False for a hat whose owner chose its seasons. */
export function isUnseasonalHat({ item, silhouette }: GarmentProfile, season: Season): boolean {
  return !item.seasons && (HAT_SEASONS[silhouette] ?? season) !== season;
}

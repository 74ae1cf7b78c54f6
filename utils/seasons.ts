import { getDefaultLengths } from '../common/sprite/appearanceOptions';
import type { Silhouette } from '../common/sprite/schemas';
import type { Item, Season } from '../types/records';
import { identifyType } from './identifyType';

type SeasonalItem = Pick<Item, 'name' | 'category' | 'appearance' | 'seasons'>;

/** By quarter, from the one that starts in December. */
const NORTHERN_SEASONS: Season[] = ['winter', 'spring', 'summer', 'autumn'];
const SOUTHERN_REGION_CODES = 'AR AU BO BR BW CL FK LS MG MW MZ NA NZ PE PY SZ UY ZA ZM ZW';
/** Regions in which most people live without a cold season. */
const TROPICAL_REGION_CODES =
  'AO BB BN CD CI CM CU DO FJ GH HT ID JM KH LK MU MV MY NG NI PA PG PH PR SG SN TH TT TZ UG VE';

const HOT_SEASONS: Season[] = ['summer'];
const WARM_SEASONS: Season[] = ['spring', 'summer'];
const MILD_SEASONS: Season[] = ['spring', 'summer', 'autumn'];
const COOL_SEASONS: Season[] = ['spring', 'autumn', 'winter'];
const COLD_SEASONS: Season[] = ['autumn', 'winter'];

const SEASONS_BY_SILHOUETTE: Partial<Record<Silhouette, Season[]>> = {
  cropTop: WARM_SEASONS,
  sweater: COOL_SEASONS,
  vNeckSweater: COOL_SEASONS,
  turtleneck: COLD_SEASONS,
  gilet: ['spring', 'autumn'],
  kneeBoot: COLD_SEASONS,
  bucketHat: WARM_SEASONS,
  brimmedHat: MILD_SEASONS,
  knit: COLD_SEASONS,
  hoodie: COOL_SEASONS,
  shorts: HOT_SEASONS,
  puffer: COLD_SEASONS,
  coat: COLD_SEASONS,
  boot: COOL_SEASONS,
  sandal: HOT_SEASONS,
  beret: COOL_SEASONS,
  beanie: COLD_SEASONS,
  scarf: COLD_SEASONS,
  cap: MILD_SEASONS,
  sunglasses: WARM_SEASONS,
};

/** The meteorological season of `date` (yyyy-mm-dd). An unknown `regionCode` is northern. */
export function getSeason(date: string, regionCode: string | null): Season {
  const isInRegions = (codes: string): boolean => codes.split(' ').includes(regionCode ?? '');
  if (isInRegions(TROPICAL_REGION_CODES)) return 'summer';
  const quarterIndex = Math.floor(Number(date.slice(5, 7)) / 3);
  const hemisphereOffset = isInRegions(SOUTHERN_REGION_CODES) ? 2 : 0;
  return NORTHERN_SEASONS[(quarterIndex + hemisphereOffset) % NORTHERN_SEASONS.length];
}

/** The seasons that the item's type implies. An empty list means all year. */
export function suggestSeasons(item: Omit<SeasonalItem, 'seasons'>): Season[] {
  const silhouette = identifyType(item);
  if (!silhouette) return [];
  const silhouetteSeasons = SEASONS_BY_SILHOUETTE[silhouette];
  if (silhouetteSeasons) return silhouetteSeasons;
  if (item.category !== 'top' && item.category !== 'dress') return [];
  const sleeveLength = item.appearance?.sleeveLength ?? getDefaultLengths(silhouette).sleeveLength;
  if (sleeveLength === 'none') return WARM_SEASONS;
  return sleeveLength === 'short' ? MILD_SEASONS : [];
}

/** The owner's choice, or else the suggestion. An empty list means all year. */
export function getItemSeasons(item: SeasonalItem): Season[] {
  return item.seasons ?? suggestSeasons(item);
}

export function suitsSeason(item: SeasonalItem, season: Season): boolean {
  const seasons = getItemSeasons(item);
  return seasons.length === 0 || seasons.includes(season);
}

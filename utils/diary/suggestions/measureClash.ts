import { getHueDistance } from '../../../common/scenes/oklch';
import { supportsPattern } from '../../../common/sprite/appearanceOptions';
import type { Silhouette } from '../../../common/sprite/schemas';
import type { GarmentProfile } from './garmentProfile';

/** A pair of garments with this clash or more should not be worn together. */
export const SEVERE_CLASH = 6;
const MODERATE_CLASH = 3;
const SLIGHT_CLASH = 1;
/** For a pair that clashes only if one garment was misread. It ranks looks, and excludes no garment. */
const MISREADING_RISK = 0.7;

/** Two accents this close in hue, in degrees, read as shades of one color. */
const MAX_TONAL_HUE_DISTANCE = 25;
/** Below this Oklch lightness, black, navy and brown are hard to tell apart. */
const MAX_DARK_LIGHTNESS = 0.36;

/** A missed print has the mean of its colors, which seldom lies outside this Oklch lightness. */
const MID_TONE_LIGHTNESS_RANGE = { min: 0.3, max: 0.88 };

const BULKY_TOPS: Silhouette[] = ['hoodie', 'knit'];
const FITTED_OUTERS: Silhouette[] = ['cardigan', 'blazer', 'zipJacket'];
const SPORTSWEAR: Silhouette[] = ['hoodie', 'zipJacket', 'gilet', 'cap', 'bucketHat', 'backpack'];
const SKIRTS: Silhouette[] = ['skirt', 'straightSkirt'];
const TIES: Silhouette[] = ['tie', 'bowTie'];

type ClashRule = (first: GarmentProfile, second: GarmentProfile) => number;

const isDressOrSkirt = ({ item, silhouette }: GarmentProfile): boolean =>
  item.category === 'dress' || SKIRTS.includes(silhouette);

const measurePatternClash: ClashRule = (first, second) => {
  if (first.pattern === 'none' || second.pattern === 'none') return 0;
  if (first.pattern === 'bold' && second.pattern === 'bold') return 2 * SEVERE_CLASH;
  return first.pattern === second.pattern ? MODERATE_CLASH : SEVERE_CLASH;
};

const measureAccentClash: ClashRule = (first, second) => {
  const hueDistances = first.accentColors.flatMap((firstColor) =>
    second.accentColors.map((secondColor) => getHueDistance(firstColor, secondColor)),
  );
  if (hueDistances.length === 0) return 0;
  return Math.min(...hueDistances) > MAX_TONAL_HUE_DISTANCE ? SEVERE_CLASH : 0;
};

const isColorfulOrPatterned = ({ isColorful, pattern }: GarmentProfile): boolean =>
  isColorful || pattern === 'bold';

/** One vivid item among plain ones stays wearable even if its colors were measured wrongly. */
const measureSalienceClash: ClashRule = (first, second) => {
  if (!isColorfulOrPatterned(first)) return 0;
  if (isColorfulOrPatterned(second)) return MODERATE_CLASH;
  // A graphic's colors are not among the accents, and may be any.
  return second.pattern === 'subtle' ? SLIGHT_CLASH : 0;
};

/** Jeans, black and white are the partners of a pattern that are surest to be plain. */
const measureMissedPatternRisk: ClashRule = (first, second) => {
  const { min, max } = MID_TONE_LIGHTNESS_RANGE;
  const isMidTone = second.lightness > min && second.lightness < max;
  const mayHavePattern = supportsPattern(second.item.category) && second.silhouette !== 'jeans';
  return first.pattern === 'bold' && mayHavePattern && isMidTone ? MISREADING_RISK : 0;
};

/** Joggers are read as trousers, and a fleece or raincoat as a jacket. */
const measureMissedSportswearRisk: ClashRule = (first, second) => {
  const isSmartWithTrousers = first.style === 'smart' && second.silhouette === 'slimTrousers';
  const isDressWithJacket = isDressOrSkirt(first) && second.silhouette === 'jacket';
  return isSmartWithTrousers || isDressWithJacket ? MISREADING_RISK : 0;
};

/** A top and a bottom need some contrast, unless both are black. */
const measureFlatness: ClashRule = (first, second) => {
  if (first.item.category !== 'top' || second.item.category !== 'bottom') return 0;
  const { colour } = first.item;
  if (colour !== null && colour === second.item.colour) {
    return colour === 'Black' ? 0 : SLIGHT_CLASH;
  }
  return Math.max(first.lightness, second.lightness) < MAX_DARK_LIGHTNESS ? SLIGHT_CLASH : 0;
};

const measureStyleClash: ClashRule = (first, second) =>
  first.style === 'sporty' && second.style === 'smart' ? MODERATE_CLASH : 0;

const measureSportswearClash: ClashRule = (first, second) =>
  isDressOrSkirt(first) && SPORTSWEAR.includes(second.silhouette) ? SLIGHT_CLASH : 0;

/** Trousers in a vivid color or with a pattern are mostly leisure wear. */
const measureLeisureClash: ClashRule = (first, second) => {
  const isTrousers = first.item.category === 'bottom' && !SKIRTS.includes(first.silhouette);
  const isLeisureWear = isTrousers && (first.isColorful || first.pattern !== 'none');
  const isTailored = second.style === 'smart' || second.silhouette === 'coat';
  return isLeisureWear && isTailored ? MODERATE_CLASH : 0;
};

const measureWarmthClash: ClashRule = (first, second) =>
  first.warmth === 'light' && second.warmth === 'warm' ? SEVERE_CLASH : 0;

const measureLayerClash: ClashRule = (first, second) =>
  BULKY_TOPS.includes(first.silhouette) && FITTED_OUTERS.includes(second.silhouette)
    ? MODERATE_CLASH
    : 0;

/** A gilet is no outer layer for bare arms. */
const measureGiletClash: ClashRule = (first, second) => {
  const hasBareArms = first.item.category === 'top' && first.sleeveLength !== 'long';
  return hasBareArms && second.silhouette === 'gilet' ? SLIGHT_CLASH : 0;
};

const measureCollarClash: ClashRule = (first, second) =>
  TIES.includes(first.silhouette) &&
  ['top', 'dress'].includes(second.item.category) &&
  second.silhouette !== 'shirt'
    ? SEVERE_CLASH
    : 0;

const CLASH_RULES = [
  measurePatternClash,
  measureAccentClash,
  measureSalienceClash,
  measureFlatness,
  measureStyleClash,
  measureSportswearClash,
  measureLeisureClash,
  measureWarmthClash,
  measureLayerClash,
  measureGiletClash,
  measureCollarClash,
];
const RISK_RULES = [measureMissedPatternRisk, measureMissedSportswearRisk];

function sumRules(rules: ClashRule[], garment: GarmentProfile, others: GarmentProfile[]): number {
  let sum = 0;
  for (const other of others) {
    for (const rule of rules) sum += Math.max(rule(garment, other), rule(other, garment));
  }
  return sum;
}

/** Returns 0 when `garment` goes with all of `wornGarments`, and more the worse it does. */
export function measureClash(garment: GarmentProfile, wornGarments: GarmentProfile[]): number {
  return sumRules(CLASH_RULES, garment, wornGarments);
}

/** Returns 0 when `garment` would go with `wornGarments` even after a common misreading. */
export function measureMisreadingRisk(
  garment: GarmentProfile,
  wornGarments: GarmentProfile[],
): number {
  return sumRules(RISK_RULES, garment, wornGarments);
}

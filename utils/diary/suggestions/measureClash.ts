import { getHueDistance } from '../../../common/scenes/oklch';
import type { Silhouette } from '../../../common/sprite/schemas';
import type { GarmentProfile } from './garmentProfile';

/** A pair of garments with this clash or more should not be worn together. */
export const SEVERE_CLASH = 6;
const MODERATE_CLASH = 3;
const SLIGHT_CLASH = 1;

/** Two accents this close in hue, in degrees, read as shades of one color. */
const MAX_TONAL_HUE_DISTANCE = 25;
/** Below this Oklch lightness, black, navy and brown are hard to tell apart. */
const MAX_DARK_LIGHTNESS = 0.36;

const BULKY_TOPS: Silhouette[] = ['hoodie', 'knit'];
const FITTED_OUTERS: Silhouette[] = ['cardigan', 'blazer', 'zipJacket'];
const SPORTSWEAR: Silhouette[] = ['zipJacket', 'gilet', 'cap', 'bucketHat', 'backpack'];
const SKIRTS: Silhouette[] = ['skirt', 'straightSkirt'];
const TIES: Silhouette[] = ['tie', 'bowTie'];

type ClashRule = (first: GarmentProfile, second: GarmentProfile) => number;

const measurePatternClash: ClashRule = (first, second) => {
  if (first.pattern === 'none' || second.pattern === 'none') return 0;
  if (first.pattern === 'bold' && second.pattern === 'bold') return 2 * SEVERE_CLASH;
  return first.pattern === second.pattern ? MODERATE_CLASH : SEVERE_CLASH;
};

const measureAccentClash: ClashRule = (first, second) => {
  const hueDistances = first.accentColors.flatMap((firstColor) =>
    second.accentColors.map((secondColor) => getHueDistance(firstColor, secondColor)),
  );
  // The colors of a busy fabric are measured least reliably, so a neutral is the safer partner.
  if (hueDistances.length === 0)
    return first.pattern === 'bold' && second.isColorful ? SLIGHT_CLASH : 0;
  if (Math.min(...hueDistances) > MAX_TONAL_HUE_DISTANCE) return SEVERE_CLASH;
  // A pattern that repeats a color is a match, but two large areas of nearly one color compete.
  return first.isColorful && second.isColorful ? MODERATE_CLASH : 0;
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

const measureSportswearClash: ClashRule = (first, second) => {
  const isDressOrSkirt = first.item.category === 'dress' || SKIRTS.includes(first.silhouette);
  return isDressOrSkirt && SPORTSWEAR.includes(second.silhouette) ? SLIGHT_CLASH : 0;
};

/** Trousers in a vivid color or with a pattern are mostly leisure wear. */
const measureLeisureClash: ClashRule = (first, second) => {
  const isTrousers = first.item.category === 'bottom' && !SKIRTS.includes(first.silhouette);
  const isLeisureWear = isTrousers && (first.isColorful || first.pattern !== 'none');
  return isLeisureWear && second.style === 'smart' ? MODERATE_CLASH : 0;
};

const measureWarmthClash: ClashRule = (first, second) =>
  first.warmth === 'light' && second.warmth === 'warm' ? SEVERE_CLASH : 0;

const measureLayerClash: ClashRule = (first, second) =>
  BULKY_TOPS.includes(first.silhouette) && FITTED_OUTERS.includes(second.silhouette)
    ? MODERATE_CLASH
    : 0;

const measureCollarClash: ClashRule = (first, second) =>
  TIES.includes(first.silhouette) &&
  ['top', 'dress'].includes(second.item.category) &&
  second.silhouette !== 'shirt'
    ? SEVERE_CLASH
    : 0;

const CLASH_RULES = [
  measurePatternClash,
  measureAccentClash,
  measureFlatness,
  measureStyleClash,
  measureSportswearClash,
  measureLeisureClash,
  measureWarmthClash,
  measureLayerClash,
  measureCollarClash,
];

function measurePairClash(first: GarmentProfile, second: GarmentProfile): number {
  return CLASH_RULES.reduce(
    (sum, rule) => sum + Math.max(rule(first, second), rule(second, first)),
    0,
  );
}

/** Returns 0 when `garment` goes with all of `wornGarments`, and more the worse it does. */
export function measureClash(garment: GarmentProfile, wornGarments: GarmentProfile[]): number {
  return wornGarments.reduce((sum, wornGarment) => sum + measurePairClash(garment, wornGarment), 0);
}

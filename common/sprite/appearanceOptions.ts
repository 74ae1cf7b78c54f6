import type { Category } from '../category';
import { BOTTOM_PRESETS } from './presets/bottomPresets';
import { HEM_ROWS } from './presets/garmentLengths';
import { UPPER_PRESETS } from './presets/upperPresets';
import {
  hemLengthSchema,
  SILHOUETTES_BY_CATEGORY,
  type GarmentAppearance,
  type HemLength,
  type Silhouette,
  type SleeveLength,
} from './schemas';

interface GarmentLengths {
  sleeveLength?: SleeveLength;
  hemLength?: HemLength;
}

type HemRange = readonly [shortest: HemLength, longest: HemLength];

const HEM_RANGES_BY_CATEGORY: Partial<Record<Category, HemRange>> = {
  top: ['crop', 'thigh'],
  outer: ['crop', 'knee'],
  dress: ['mini', 'ankle'],
  bottom: ['mini', 'ankle'],
};
const HEM_RANGES_BY_SILHOUETTE: Partial<Record<Silhouette, HemRange>> = {
  coat: ['hip', 'ankle'],
  shorts: ['mini', 'knee'],
};
const PRESETS: Partial<Record<Silhouette, GarmentLengths>> = {
  ...UPPER_PRESETS,
  ...BOTTOM_PRESETS,
};

function resolveSilhouette(category: Category, silhouette: Silhouette): Silhouette {
  const silhouettes: readonly Silhouette[] = SILHOUETTES_BY_CATEGORY[category];
  return silhouettes.includes(silhouette) ? silhouette : silhouettes[0];
}

export function hasSleeves(category: Category): boolean {
  return category === 'top' || category === 'outer' || category === 'dress';
}

/** Shoes, bags and accessories are too small for a pattern and are drawn solid. */
export function supportsPattern(category: Category): boolean {
  return hasSleeves(category) || category === 'bottom';
}

/** Returns the drawable hem lengths from shortest to longest; none if `category` has no hem. */
export function getHemLengthOptions(category: Category, silhouette: Silhouette): HemLength[] {
  const range =
    HEM_RANGES_BY_SILHOUETTE[resolveSilhouette(category, silhouette)] ??
    HEM_RANGES_BY_CATEGORY[category];
  if (!range) return [];
  const hemLengths = hemLengthSchema.options;
  return hemLengths.slice(hemLengths.indexOf(range[0]), hemLengths.indexOf(range[1]) + 1);
}

/** Returns the lengths that are drawn when an appearance specifies none. */
export function getDefaultLengths(silhouette: Silhouette): GarmentLengths {
  const { sleeveLength, hemLength } = PRESETS[silhouette] ?? {};
  return { ...(sleeveLength && { sleeveLength }), ...(hemLength && { hemLength }) };
}

function clampHemLength(hemLength: HemLength, options: HemLength[]): HemLength | undefined {
  return options.find((option) => HEM_ROWS[option] >= HEM_ROWS[hemLength]) ?? options.at(-1);
}

/**
 * Returns `appearance` made drawable as `category`, without `undefined` values. A silhouette of
 * another category becomes the default one with its own hem; any other hem is clamped to the
 * options. The pattern is always retained, so that reverting a category change restores it.
 */
export function adaptAppearance(
  appearance: GarmentAppearance,
  category: Category,
): GarmentAppearance {
  const { baseColor, accentColor, pattern, sleeveLength, sleeveColor } = appearance;
  const silhouette = resolveSilhouette(category, appearance.silhouette);
  const hemLength =
    silhouette === appearance.silhouette && appearance.hemLength
      ? clampHemLength(appearance.hemLength, getHemLengthOptions(category, silhouette))
      : undefined;
  return {
    silhouette,
    baseColor,
    ...(accentColor && { accentColor }),
    ...(pattern && { pattern }),
    ...(hemLength && { hemLength }),
    ...(hasSleeves(category) && sleeveLength && { sleeveLength }),
    ...(hasSleeves(category) && sleeveColor && { sleeveColor }),
  };
}

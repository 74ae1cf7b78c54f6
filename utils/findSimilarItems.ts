import { ITEM_COLORS } from '../common/itemColors';
import { convertToOklab, parseRgb } from '../common/sprite/colorRamps';
import { memoize } from '../common/sprite/memoize';
import type { GarmentAppearance, WornGarment } from '../common/sprite/schemas';
import type { Item } from '../types/records';

/** Lighting changes a garment's lightness more than its hue, so lightness counts less. */
const LIGHTNESS_WEIGHT = 0.5;
/** Each penalty is in units of OKLab distance, where 0.1 is a clearly different color. */
const SILHOUETTE_PENALTY = 0.05;
const PATTERN_PENALTY = 0.06;
const UNKNOWN_COLOR_DISTANCE = 0.3;

export interface SimilarItem {
  item: Item;
  /** 0 for the same color, silhouette and kind of pattern. */
  distance: number;
}

const parseOklab = memoize((hexColor: string) => convertToOklab(parseRgb(hexColor)));

export function measureColorDistance(firstColor: string, secondColor: string): number {
  const first = parseOklab(firstColor);
  const second = parseOklab(secondColor);
  return Math.hypot(
    LIGHTNESS_WEIGHT * (first.l - second.l),
    first.a - second.a,
    first.b - second.b,
  );
}

function measureDistance(target: GarmentAppearance, { appearance, colour }: Item): number {
  const baseColor =
    appearance?.baseColor ?? Object.entries(ITEM_COLORS).find(([name]) => name === colour)?.[1];
  return (
    (baseColor ? measureColorDistance(target.baseColor, baseColor) : UNKNOWN_COLOR_DISTANCE) +
    (appearance?.silhouette === target.silhouette ? 0 : SILHOUETTE_PENALTY) +
    (appearance?.pattern?.kind === target.pattern?.kind ? 0 : PATTERN_PENALTY)
  );
}

/** Ranks the unarchived `items` of the category of `garment`, the most similar first. */
export function findSimilarItems(garment: WornGarment, items: Item[]): SimilarItem[] {
  return items
    .filter(({ category, isArchived }) => category === garment.category && !isArchived)
    .map((item) => ({ item, distance: measureDistance(garment.appearance, item) }))
    .sort((first, second) => first.distance - second.distance);
}

import { adaptAppearance, getDefaultLengths } from '../../../../common/sprite/appearanceOptions';
import type { GarmentAppearance, WornGarment } from '../../../../common/sprite/schemas';

/**
 * Returns the appearance of one item that was detected as `parts`, which are sorted largest first.
 * A top and a bottom are the two halves of a dress.
 */
export function mergeAppearances(parts: WornGarment[]): GarmentAppearance {
  const top = parts.find(({ category }) => category === 'top')?.appearance;
  const bottom = parts.find(({ category }) => category === 'bottom')?.appearance;
  if (!top || !bottom) return parts[0].appearance;
  const dress: GarmentAppearance = {
    ...top,
    silhouette: bottom.silhouette === 'skirt' ? 'dress' : 'straightDress',
    sleeveLength: top.sleeveLength ?? getDefaultLengths(top.silhouette).sleeveLength,
    hemLength: bottom.hemLength ?? getDefaultLengths(bottom.silhouette).hemLength,
  };
  return adaptAppearance(dress, 'dress');
}

import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import { arrangeLayers, listOccupiedLayers, type Layer } from '../../../../common/sprite/layers';
import type { WornGarment } from '../../../../common/sprite/schemas';

/**
 * The avatar wears most outer garments open, which would reveal its default clothes. When the photo
 * shows no top, the outer garment is closed, so its own fabric fills the opening.
 */
function listHiddenGarments(outfit: WornGarment[], occupiedLayers: Layer[]): WornGarment[] {
  const outer = outfit.find(({ category }) => category === 'outer');
  if (!outer || occupiedLayers.includes('top')) return [];
  const { silhouette, baseColor, pattern, hemLength } = outer.appearance;
  const hidesBottom = silhouette === 'coat' && !occupiedLayers.includes('bottom');
  const category = hidesBottom ? 'dress' : 'top';
  const shape = hidesBottom
    ? ({ silhouette: 'straightDress', sleeveLength: 'none', hemLength } as const)
    : ({ silhouette: 'sleevelessTop' } as const);
  return [{ category, appearance: adaptAppearance({ ...shape, baseColor, pattern }, category) }];
}

/** Keeps the first of `garments` on each layer. A dress takes the top and the bottom layer. */
export function selectOutfit(garments: WornGarment[]): WornGarment[] {
  const occupiedLayers: Layer[] = [];
  const outfit: WornGarment[] = [];
  for (const garment of arrangeLayers(garments)) {
    const layers = listOccupiedLayers(garment);
    if (layers.some((layer) => occupiedLayers.includes(layer))) continue;
    occupiedLayers.push(...layers);
    outfit.push(garment);
  }
  return [...outfit, ...listHiddenGarments(outfit, occupiedLayers)];
}

import type { Category } from '../../../../common/category';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import type { WornGarment } from '../../../../common/sprite/schemas';
import type { GarmentDetection } from '../InferenceBackend';

function listLayers(category: Category): Category[] {
  return category === 'dress' ? ['top', 'bottom'] : [category];
}

function getBoxArea({ box }: GarmentDetection): number {
  return box.width * box.height;
}

/**
 * The avatar wears every outer garment open, which would reveal its default clothes. When the photo
 * shows no top, the outer garment is closed, so its own fabric fills the opening.
 */
function listHiddenGarments(outfit: WornGarment[], occupiedLayers: Category[]): WornGarment[] {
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

/** Keeps the largest of `garments` on each layer. A dress takes the top and the bottom layer. */
export function selectOutfit(garments: GarmentDetection[]): WornGarment[] {
  const largestFirst = [...garments].sort(
    (first, second) => getBoxArea(second) - getBoxArea(first),
  );
  const occupiedLayers: Category[] = [];
  const outfit: WornGarment[] = [];
  for (const { category, appearance } of largestFirst) {
    const layers = listLayers(category);
    if (layers.some((layer) => occupiedLayers.includes(layer))) continue;
    occupiedLayers.push(...layers);
    outfit.push({ category, appearance });
  }
  return [...outfit, ...listHiddenGarments(outfit, occupiedLayers)];
}

import type { Category } from '../../../../common/category';
import type { WornGarment } from '../../../../common/sprite/schemas';
import type { ExtractedGarment } from '../AiProvider';

function listLayers(category: Category): Category[] {
  return category === 'dress' ? ['top', 'bottom'] : [category];
}

function getBoxArea({ box }: ExtractedGarment): number {
  return box.width * box.height;
}

/** Keeps the largest of `garments` on each layer. A dress takes the top and the bottom layer. */
export function selectOutfit(garments: ExtractedGarment[]): WornGarment[] {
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
  return outfit;
}

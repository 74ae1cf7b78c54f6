import type { Category } from '../category';
import { adaptAppearance } from './appearanceOptions';
import type { SILHOUETTES_BY_CATEGORY, WornGarment } from './schemas';

type AccessorySilhouette = (typeof SILHOUETTES_BY_CATEGORY)['accessory'][number];
export type AccessoryLayer = 'hat' | 'scarf' | 'glasses' | 'neckwear' | 'belt';

/** The avatar wears at most one garment on each layer. */
export type Layer = Exclude<Category, 'accessory'> | AccessoryLayer | 'undershirt' | 'tights';

const LAYERS_BY_ACCESSORY: Record<AccessorySilhouette, AccessoryLayer> = {
  cap: 'hat',
  beret: 'hat',
  beanie: 'hat',
  brimmedHat: 'hat',
  bucketHat: 'hat',
  scarf: 'scarf',
  roundGlasses: 'glasses',
  sunglasses: 'glasses',
  belt: 'belt',
  necklace: 'neckwear',
  beadNecklace: 'neckwear',
  tie: 'neckwear',
  bowTie: 'neckwear',
};

export function getLayer({ category, appearance, isUnderlayer }: WornGarment): Layer {
  if (category === 'top' && isUnderlayer) return 'undershirt';
  if (category === 'bottom' && isUnderlayer) return 'tights';
  if (category !== 'accessory') return category;
  const { silhouette } = adaptAppearance(appearance, category);
  return LAYERS_BY_ACCESSORY[silhouette as AccessorySilhouette];
}

/** A dress takes the top and the bottom layer. */
export function listOccupiedLayers(garment: WornGarment): Layer[] {
  return garment.category === 'dress' ? ['top', 'bottom'] : [getLayer(garment)];
}

/**
 * Returns `garments`, in order, so that each stays visible: the first of two tops goes under the
 * second, and an outer garment is open over a top or a dress.
 */
export function arrangeLayers(garments: readonly WornGarment[]): WornGarment[] {
  const tops = garments.filter((garment) => getLayer(garment) === 'top');
  const hasBodice = tops.length > 0 || garments.some(({ category }) => category === 'dress');
  return garments.map((garment) => {
    if (tops.length > 1 && garment === tops[0]) return { ...garment, isUnderlayer: true };
    if (hasBodice && garment.category === 'outer') return { ...garment, isOpen: true };
    return garment;
  });
}

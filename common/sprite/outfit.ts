import { adaptAppearance } from './appearanceOptions';
import { getLayer } from './layers';
import type { BottomSilhouette, UpperSilhouette } from './presets/presetTypes';
import type { GarmentAppearance, SILHOUETTES_BY_CATEGORY, WornGarment } from './schemas';

type SilhouettesByCategory = typeof SILHOUETTES_BY_CATEGORY;

export type AppearanceOf<SilhouetteName> = GarmentAppearance & { silhouette: SilhouetteName };

/** The appearance of each layer. A dress occupies `top` and leaves `bottom` empty. */
export interface Outfit {
  top: AppearanceOf<UpperSilhouette>;
  bottom?: AppearanceOf<BottomSilhouette>;
  outer?: AppearanceOf<UpperSilhouette> & Pick<WornGarment, 'isOpen'>;
  undershirt?: AppearanceOf<UpperSilhouette>;
  tights?: GarmentAppearance;
  shoes: AppearanceOf<SilhouettesByCategory['shoes'][number]>;
  bag?: AppearanceOf<SilhouettesByCategory['bag'][number]>;
  hat?: AppearanceOf<'cap' | 'beret' | 'beanie' | 'brimmedHat' | 'bucketHat'>;
  neckwear?: AppearanceOf<'necklace' | 'beadNecklace' | 'tie' | 'bowTie'>;
  belt?: AppearanceOf<'belt'>;
  scarf?: AppearanceOf<'scarf'>;
  glasses?: AppearanceOf<'roundGlasses' | 'sunglasses'>;
}

type GarmentsByLayer = Partial<Outfit> & { dress?: Outfit['top'] };

const BASE_OUTFIT: Outfit = {
  top: { silhouette: 'tee', baseColor: '#ffffff' },
  bottom: { silhouette: 'jeans', baseColor: '#5b8ac6' },
  shoes: { silhouette: 'sneaker', baseColor: '#ffffff' },
};

/** Assigns `garments` to layers over the base outfit. A later garment replaces an earlier one. */
export function resolveOutfit(garments: readonly WornGarment[]): Outfit {
  const entries = garments.map((garment) => {
    const { category, appearance, isOpen } = garment;
    const adapted = adaptAppearance(appearance, category);
    return [getLayer(garment), category === 'outer' ? { ...adapted, isOpen } : adapted];
  });
  // adaptAppearance guarantees that each silhouette belongs to its layer.
  const { dress, ...layers } = Object.fromEntries(entries) as GarmentsByLayer;
  return { ...BASE_OUTFIT, ...layers, ...(dress && { top: dress, bottom: undefined }) };
}

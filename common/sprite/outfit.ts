import { adaptAppearance } from './appearanceOptions';
import type { BottomSilhouette, UpperSilhouette } from './garmentPresets';
import type { GarmentAppearance, SILHOUETTES_BY_CATEGORY, WornGarment } from './schemas';

type SilhouettesByCategory = typeof SILHOUETTES_BY_CATEGORY;
type AccessorySilhouette = SilhouettesByCategory['accessory'][number];

export type AppearanceOf<SilhouetteName> = GarmentAppearance & { silhouette: SilhouetteName };

/** The appearance of each layer. A dress occupies `top` and leaves `bottom` empty. */
export interface Outfit {
  top: AppearanceOf<UpperSilhouette>;
  bottom?: AppearanceOf<BottomSilhouette>;
  outer?: AppearanceOf<UpperSilhouette>;
  shoes: AppearanceOf<SilhouettesByCategory['shoes'][number]>;
  bag?: AppearanceOf<SilhouettesByCategory['bag'][number]>;
  hat?: AppearanceOf<'cap' | 'beret' | 'beanie'>;
  scarf?: AppearanceOf<'scarf'>;
  glasses?: AppearanceOf<'roundGlasses' | 'sunglasses'>;
}

type GarmentsByLayer = Partial<Outfit> & { dress?: Outfit['top'] };

const BASE_OUTFIT: Outfit = {
  top: { silhouette: 'tee', baseColor: '#ffffff' },
  bottom: { silhouette: 'jeans', baseColor: '#5b8ac6' },
  shoes: { silhouette: 'sneaker', baseColor: '#ffffff' },
};

const LAYERS_BY_ACCESSORY: Record<AccessorySilhouette, keyof Outfit> = {
  cap: 'hat',
  beret: 'hat',
  beanie: 'hat',
  scarf: 'scarf',
  roundGlasses: 'glasses',
  sunglasses: 'glasses',
};

/** Assigns `garments` to layers over the base outfit. The last garment of a layer wins. */
export function resolveOutfit(garments: readonly WornGarment[]): Outfit {
  const entries = garments.map(({ category, appearance }) => {
    const adapted = adaptAppearance(appearance, category);
    const layer =
      category === 'accessory'
        ? LAYERS_BY_ACCESSORY[adapted.silhouette as AccessorySilhouette]
        : category;
    return [layer, adapted];
  });
  // adaptAppearance guarantees that each silhouette belongs to its layer.
  const { dress, ...layers } = Object.fromEntries(entries) as GarmentsByLayer;
  return { ...BASE_OUTFIT, ...layers, ...(dress && { top: dress, bottom: undefined }) };
}

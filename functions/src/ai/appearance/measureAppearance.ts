import type { Category } from '../../../../common/category';
import { ITEM_COLORS } from '../../../../common/itemColors';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import { SILHOUETTES_BY_CATEGORY, type GarmentAppearance } from '../../../../common/sprite/schemas';
import { isDenimColor } from '../../../../common/garments/denim';
import { measureFlatShape } from './flatShape';
import { createGarmentSample } from './garmentSample';
import { measureFabric } from './measureFabric';
import { restoreWhite } from './restoreWhite';
import type { WornMeasurements } from './wornMeasurements';
import { selectWornShape } from './wornShape';

export interface AppearanceRequest {
  /** The upright cut-out; its alpha channel is the garment's mask. */
  image: RgbaImage;
  category: Category;
  /** The classifier's or the person parser's label. It refines `category` and never overrides it. */
  typeLabel?: string;
  /** Present when the garment was cut out of a photo of its wearer. */
  worn?: WornMeasurements;
  /** OKLab lightness of the brightest parts of the photo that `image` was cut from. */
  highlightLightness?: number;
}

/** Reads how a garment is drawn on the avatar. The silhouette always belongs to `category`. */
export async function measureAppearance({
  image,
  category,
  typeLabel,
  worn,
  highlightLightness,
}: AppearanceRequest): Promise<GarmentAppearance> {
  const sample = await createGarmentSample(image);
  if (!sample) {
    return { silhouette: SILHOUETTES_BY_CATEGORY[category][0], baseColor: ITEM_COLORS.Grey };
  }
  const shape = worn
    ? selectWornShape(sample, worn, category, typeLabel)
    : measureFlatShape(sample, category, typeLabel);
  const { silhouette } = shape;
  const fabric = restoreWhite(
    measureFabric(sample, { ...shape, category, isWorn: worn !== undefined }),
    highlightLightness,
  );
  const isJeans =
    silhouette === 'slimTrousers' && !fabric.pattern && isDenimColor(fabric.baseColor);
  return adaptAppearance(
    { ...shape, ...fabric, silhouette: isJeans ? 'jeans' : silhouette },
    category,
  );
}

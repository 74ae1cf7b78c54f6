import type { Category } from '../../../../common/category';
import { ITEM_COLORS } from '../../../../common/itemColors';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import { SILHOUETTES_BY_CATEGORY, type GarmentAppearance } from '../../../../common/sprite/schemas';
import { isDenimColor } from '../../../../common/garments/denim';
import { hasPlainGround, type GarmentTraits } from '../models/garmentClasses';
import { selectFlatShape } from './flatShape';
import { createGarmentSample } from './garmentSample';
import { measureFabric } from './measureFabric';
import { restoreWhite } from './restoreWhite';
import type { WornMeasurements } from './wornMeasurements';
import { selectWornShape } from './wornShape';

export interface AppearanceRequest {
  /** The upright cut-out; its alpha channel is the garment's mask. */
  image: RgbaImage;
  category: Category;
  /** Present when the garment lies flat or hangs. */
  traits?: GarmentTraits;
  /** The person parser's label. It refines `category` and never overrides it. */
  typeLabel?: string;
  /** Present when the garment was cut out of a photo of its wearer. */
  worn?: WornMeasurements;
}

/** Reads how a garment is drawn on the avatar. The silhouette always belongs to `category`. */
export async function measureAppearance({
  image,
  category,
  traits,
  typeLabel,
  worn,
}: AppearanceRequest): Promise<GarmentAppearance> {
  const sample = await createGarmentSample(image);
  if (!sample) {
    return { silhouette: SILHOUETTES_BY_CATEGORY[category][0], baseColor: ITEM_COLORS.Grey };
  }
  const shape = worn
    ? selectWornShape(sample, worn, category, typeLabel)
    : traits
      ? selectFlatShape(sample, traits)
      : { silhouette: SILHOUETTES_BY_CATEGORY[category][0] };
  const fabric = measureFabric(sample, {
    ...shape,
    category,
    isWorn: worn !== undefined,
    patternKind: traits?.pattern,
  });
  const isLikelyGrey = traits?.shade === 'grey' && hasPlainGround(traits);
  const appearance = { ...shape, ...restoreWhite(fabric, isLikelyGrey) };
  if (
    worn &&
    shape.silhouette === 'slimTrousers' &&
    !fabric.pattern &&
    isDenimColor(appearance.baseColor)
  )
    appearance.silhouette = 'jeans';
  return adaptAppearance(appearance, category);
}

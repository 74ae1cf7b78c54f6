import type { Category } from '../../../../common/category';
import type { HemLength } from '../../../../common/sprite/schemas';
import type { GarmentShape } from './garmentShape';
import { classifyValue } from './statistics';
import type { WornMeasurements } from './wornMeasurements';

/** A hem below the edge of the photo is taken to end at the knee. */
function classifyLegHem({ hemPosition }: WornMeasurements): HemLength {
  if (hemPosition === null) return 'knee';
  return classifyValue(
    hemPosition,
    [
      ['mini', 0.65],
      ['knee', 0.75],
      ['midi', 0.85],
    ],
    'ankle',
  );
}

function selectTopShape({ sleeveLength, hemPosition }: WornMeasurements): GarmentShape {
  const hemLength = hemPosition !== null && hemPosition < 0.46 ? 'waist' : 'hip';
  if (sleeveLength === 'none') return { silhouette: 'sleevelessTop', hemLength };
  return { silhouette: 'tee', sleeveLength, hemLength };
}

function selectOuterShape(worn: WornMeasurements): GarmentShape {
  const { hemPosition } = worn;
  // Bare forearms below an outer garment are mostly pushed-up sleeves.
  const sleeveLength = worn.sleeveLength === 'elbow' ? 'long' : worn.sleeveLength;
  if (hemPosition !== null && hemPosition > 0.59) {
    return { silhouette: 'coat', sleeveLength, hemLength: classifyLegHem(worn) };
  }
  const isShort = hemPosition !== null && hemPosition < 0.49;
  return { silhouette: isShort ? 'jacket' : 'blazer', sleeveLength };
}

function selectTrouserShape(worn: WornMeasurements): GarmentShape {
  const { hemPosition, hemWidth, reachesShoes } = worn;
  if (hemPosition === null) return { silhouette: 'slimTrousers' };
  if (hemPosition < 0.72 && !reachesShoes) {
    return { silhouette: 'shorts', hemLength: classifyLegHem(worn) };
  }
  return {
    silhouette: hemWidth > 0.15 ? 'wideTrousers' : 'slimTrousers',
    hemLength: reachesShoes ? 'ankle' : classifyLegHem(worn),
  };
}

function selectShoeShape({ topPosition, skinRatio }: WornMeasurements): GarmentShape {
  if (skinRatio > 0.3) return { silhouette: 'heel' };
  return { silhouette: topPosition < 0.87 ? 'boot' : 'loafer' };
}

/** Selects the cut of a garment from how it sits on its wearer. */
export function selectWornShape(
  worn: WornMeasurements,
  category: Category,
  typeLabel?: string,
): GarmentShape {
  const isFlared = worn.hemWidth > 0.21;
  switch (category) {
    case 'top':
      return selectTopShape(worn);
    case 'outer':
      return selectOuterShape(worn);
    case 'bottom':
      if (typeLabel !== 'skirt' && typeLabel !== 'dress') return selectTrouserShape(worn);
      return { silhouette: isFlared ? 'skirt' : 'straightSkirt', hemLength: classifyLegHem(worn) };
    case 'dress':
      return {
        silhouette: isFlared ? 'dress' : 'straightDress',
        sleeveLength: worn.sleeveLength,
        hemLength: classifyLegHem(worn),
      };
    case 'shoes':
      return selectShoeShape(worn);
    case 'bag':
      return { silhouette: worn.area > 0.018 ? 'tote' : 'handbag' };
    case 'accessory':
      return { silhouette: 'beanie' };
  }
}

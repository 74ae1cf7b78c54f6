import type { Category } from '../../../../common/category';
import type { HemLength } from '../../../../common/sprite/schemas';
import { classifyValue } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import type { GarmentShape } from './garmentShape';
import { classifyLowShoes } from './smallItemShape';
import type { WornMeasurements } from './wornMeasurements';

/** A hem below the edge of the photo is taken to reach at least the knee. */
function classifyLegHem({ hemPosition, isCropped }: WornMeasurements): HemLength {
  if (isCropped && hemPosition < 0.75) return 'knee';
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
  const hemLength = hemPosition < 0.46 ? 'waist' : 'hip';
  if (sleeveLength === 'none') return { silhouette: 'sleevelessTop', hemLength };
  return { silhouette: 'tee', sleeveLength, hemLength };
}

function selectOuterShape(worn: WornMeasurements): GarmentShape {
  const { hemPosition, isCropped } = worn;
  // Bare forearms below an outer garment are mostly pushed-up sleeves.
  const sleeveLength = worn.sleeveLength === 'elbow' ? 'long' : worn.sleeveLength;
  if (hemPosition > (isCropped ? 0.54 : 0.59)) {
    return { silhouette: 'coat', sleeveLength, hemLength: classifyLegHem(worn) };
  }
  const isShort = !isCropped && hemPosition < 0.49;
  return { silhouette: isShort ? 'jacket' : 'blazer', sleeveLength };
}

function selectTrouserShape(worn: WornMeasurements): GarmentShape {
  const { hemPosition, hemWidth, isCropped, reachesShoes } = worn;
  if (isCropped) return { silhouette: 'slimTrousers' };
  if (hemPosition < 0.72 && !reachesShoes) {
    return { silhouette: 'shorts', hemLength: classifyLegHem(worn) };
  }
  return {
    silhouette: hemWidth > 0.155 ? 'wideTrousers' : 'slimTrousers',
    hemLength: reachesShoes ? 'ankle' : classifyLegHem(worn),
  };
}

function selectShoeShape(sample: GarmentSample, worn: WornMeasurements): GarmentShape {
  if (worn.skinRatio > 0.12) return { silhouette: 'heel' };
  return { silhouette: worn.topPosition < 0.875 ? 'boot' : classifyLowShoes(sample) };
}

/** Selects the cut of a garment from how it sits on its wearer. */
export function selectWornShape(
  sample: GarmentSample,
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
      return selectShoeShape(sample, worn);
    case 'bag':
      return { silhouette: worn.area > 0.018 ? 'tote' : 'handbag' };
    case 'accessory':
      return { silhouette: 'beanie' };
  }
}

import type { Category } from '../../../../common/category';
import type { HemLength, Silhouette } from '../../../../common/sprite/schemas';
import { getChroma } from '../image/oklab';
import { classifyValue, getMean } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import type { GarmentShape } from './garmentShape';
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

function selectLongSleeveTop({ type, neckline }: WornMeasurements): Silhouette {
  if (neckline === 'high') return type === 'sweater' ? 'knit' : 'turtleneck';
  if (type === 'tee' || type === 'blouse') return neckline === 'vNeck' ? 'vNeckTee' : 'tee';
  return neckline === 'vNeck' ? 'vNeckSweater' : 'sweater';
}

function selectTopShape(worn: WornMeasurements): GarmentShape {
  const { type, sleeveLength, hemPosition, neckline, isCropped } = worn;
  const hemLength = hemPosition < 0.46 ? 'waist' : 'hip';
  if (sleeveLength === 'none') return { silhouette: 'sleevelessTop', hemLength };
  if (type === 'shirt') return { silhouette: 'shirt', sleeveLength, hemLength };
  if (sleeveLength === 'long') {
    return { silhouette: selectLongSleeveTop(worn), sleeveLength, hemLength };
  }
  if (hemPosition < 0.37 && !isCropped) return { silhouette: 'cropTop', sleeveLength };
  if (hemPosition > 0.55) return { silhouette: 'looseTee', sleeveLength };
  return { silhouette: neckline === 'vNeck' ? 'vNeckTee' : 'tee', sleeveLength, hemLength };
}

function selectOuterShape(worn: WornMeasurements): GarmentShape {
  const { type, hemPosition, isCropped } = worn;
  if (worn.sleeveLength === 'none' && hemPosition < 0.59) return { silhouette: 'gilet' };
  // Bare forearms below an outer garment are mostly pushed-up sleeves.
  const sleeveLength = worn.sleeveLength === 'elbow' ? 'long' : worn.sleeveLength;
  if (type === 'cardigan') return { silhouette: 'cardigan', sleeveLength };
  if (hemPosition > (isCropped ? 0.54 : 0.61)) {
    return { silhouette: 'coat', sleeveLength, hemLength: classifyLegHem(worn) };
  }
  return { silhouette: type === 'blazer' ? 'blazer' : 'jacket', sleeveLength };
}

function selectTrouserShape(worn: WornMeasurements): GarmentShape {
  const { type, hemPosition, hemWidth, isCropped, reachesShoes } = worn;
  const endsAboveKnee = !isCropped && !reachesShoes && hemPosition < 0.72;
  if (endsAboveKnee || (type === 'shorts' && hemPosition < 0.8)) {
    return { silhouette: 'shorts', hemLength: classifyLegHem(worn) };
  }
  const narrowSilhouette = type === 'leggings' ? 'leggings' : 'slimTrousers';
  if (isCropped) return { silhouette: narrowSilhouette };
  return {
    silhouette: hemWidth > 0.155 ? 'wideTrousers' : narrowSilhouette,
    hemLength: reachesShoes ? 'ankle' : classifyLegHem(worn),
  };
}

/** Trainers nearly always have white soles, laces or uppers. */
function classifyLowShoes(sample: GarmentSample): Silhouette {
  const whiteFraction = getMean(
    sample.fabricPixels.map(({ color }) => Number(color[0] > 0.7 && getChroma(color) < 0.035)),
  );
  return whiteFraction > 0.04 ? 'sneaker' : 'loafer';
}

function selectShoeShape(sample: GarmentSample, worn: WornMeasurements): Silhouette {
  if (worn.topPosition < 0.82) return 'kneeBoot';
  const { type, topPosition, skinRatio } = worn;
  const isOpen = skinRatio > 0.25;
  // A sock in a slipper has the type of a boot, but not its height.
  if (topPosition < (type === 'boots' || !isOpen ? 0.905 : 0.875)) return 'boot';
  if (type === 'heels') return 'heel';
  if (type === 'sneakers') return 'sneaker';
  if (type === 'sandals' && isOpen) return 'sandal';
  return type === 'flats' && isOpen ? 'maryJane' : classifyLowShoes(sample);
}

/** A head is about a tenth of its body's height wide. */
function selectHatShape({ width, area }: WornMeasurements): Silhouette {
  if (width > 0.14) return 'brimmedHat';
  if (width > 0.125) return 'bucketHat';
  const isFlat = area / width ** 2 < 0.3;
  return isFlat ? 'beret' : 'beanie';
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
        silhouette: worn.type === 'romper' ? 'jumpsuit' : isFlared ? 'dress' : 'straightDress',
        sleeveLength: worn.sleeveLength,
        hemLength: classifyLegHem(worn),
      };
    case 'shoes':
      return { silhouette: selectShoeShape(sample, worn) };
    case 'bag':
      return { silhouette: worn.area > 0.018 ? 'tote' : 'handbag' };
    case 'accessory':
      return { silhouette: selectHatShape(worn) };
  }
}

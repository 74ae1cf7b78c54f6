import type { Category } from '../../../../common/category';
import type { HemLength, Silhouette } from '../../../../common/sprite/schemas';
import { getChroma } from '../image/oklab';
import { classifyValue, getMean } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import type { GarmentShape } from './garmentShape';
import { THRESHOLDS } from './thresholds';
import type { WornMeasurements } from './wornMeasurements';

const { legHem, top, outer, trousers, shoes, hat, minFlaredWidth, minToteArea } =
  THRESHOLDS.wornShape;

/** A hem below the edge of the photo is taken to reach at least the knee. */
function classifyLegHem({ hemPosition, isCropped }: WornMeasurements): HemLength {
  if (isCropped && hemPosition < legHem.knee) return 'knee';
  return classifyValue(
    hemPosition,
    [
      ['mini', legHem.mini],
      ['knee', legHem.knee],
      ['midi', legHem.midi],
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
  const hemLength = hemPosition < top.maxWaistHem ? 'waist' : 'hip';
  if (sleeveLength === 'none') return { silhouette: 'sleevelessTop', hemLength };
  if (type === 'shirt') return { silhouette: 'shirt', sleeveLength, hemLength };
  if (sleeveLength === 'long') {
    return { silhouette: selectLongSleeveTop(worn), sleeveLength, hemLength };
  }
  if (hemPosition < top.maxCropHem && !isCropped) return { silhouette: 'cropTop', sleeveLength };
  if (hemPosition > top.minLooseHem) return { silhouette: 'looseTee', sleeveLength };
  return { silhouette: neckline === 'vNeck' ? 'vNeckTee' : 'tee', sleeveLength, hemLength };
}

function selectOuterShape(worn: WornMeasurements): GarmentShape {
  const { type, hemPosition, isCropped } = worn;
  if (worn.sleeveLength === 'none' && hemPosition < outer.maxGiletHem)
    return { silhouette: 'gilet' };
  // Bare forearms below an outer garment are mostly pushed-up sleeves.
  const sleeveLength = worn.sleeveLength === 'elbow' ? 'long' : worn.sleeveLength;
  if (type === 'cardigan') return { silhouette: 'cardigan', sleeveLength };
  if (hemPosition > (isCropped ? outer.minCoatHem.cropped : outer.minCoatHem.whole)) {
    return { silhouette: 'coat', sleeveLength, hemLength: classifyLegHem(worn) };
  }
  return { silhouette: type === 'blazer' ? 'blazer' : 'jacket', sleeveLength };
}

function selectTrouserShape(worn: WornMeasurements): GarmentShape {
  const { type, hemPosition, hemWidth, isCropped, reachesShoes } = worn;
  const endsAboveKnee = !isCropped && !reachesShoes && hemPosition < trousers.maxShortHem.other;
  if (endsAboveKnee || (type === 'shorts' && hemPosition < trousers.maxShortHem.shorts)) {
    return { silhouette: 'shorts', hemLength: classifyLegHem(worn) };
  }
  const narrowSilhouette = type === 'leggings' ? 'leggings' : 'slimTrousers';
  if (isCropped) return { silhouette: narrowSilhouette };
  return {
    silhouette: hemWidth > trousers.minWideWidth ? 'wideTrousers' : narrowSilhouette,
    hemLength: reachesShoes ? 'ankle' : classifyLegHem(worn),
  };
}

/** Trainers nearly always have white soles, laces or uppers. */
function classifyLowShoes(sample: GarmentSample): Silhouette {
  const { minLightness, maxChroma, minFraction } = shoes.white;
  const whiteFraction = getMean(
    sample.fabricPixels.map(({ color }) =>
      Number(color[0] > minLightness && getChroma(color) < maxChroma),
    ),
  );
  return whiteFraction > minFraction ? 'sneaker' : 'loafer';
}

function selectShoeShape(sample: GarmentSample, worn: WornMeasurements): Silhouette {
  if (worn.topPosition < shoes.maxKneeBootTop) return 'kneeBoot';
  const { type, topPosition, skinRatio } = worn;
  const isOpen = skinRatio > shoes.minOpenSkinRatio;
  // A sock in a slipper has the type of a boot, but not its height.
  const maxBootTop = type === 'boots' || !isOpen ? shoes.maxBootTop.closed : shoes.maxBootTop.open;
  if (topPosition < maxBootTop) return 'boot';
  if (type === 'heels') return 'heel';
  if (type === 'sneakers') return 'sneaker';
  if (type === 'sandals' && isOpen) return 'sandal';
  return type === 'flats' && isOpen ? 'maryJane' : classifyLowShoes(sample);
}

function selectHatShape({ width, area }: WornMeasurements): Silhouette {
  if (width > hat.minBrimmedWidth) return 'brimmedHat';
  if (width > hat.minBucketWidth) return 'bucketHat';
  const isFlat = area / width ** 2 < hat.maxBeretFill;
  return isFlat ? 'beret' : 'beanie';
}

/** Selects the cut of a garment from how it sits on its wearer. */
export function selectWornShape(
  sample: GarmentSample,
  worn: WornMeasurements,
  category: Category,
  typeLabel?: string,
): GarmentShape {
  const isFlared = worn.hemWidth > minFlaredWidth;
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
      return { silhouette: worn.area > minToteArea ? 'tote' : 'handbag' };
    case 'accessory':
      return { silhouette: selectHatShape(worn) };
  }
}

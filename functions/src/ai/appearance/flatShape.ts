import type { Category } from '../../../../common/category';
import type { Silhouette, SleeveLength } from '../../../../common/sprite/schemas';
import { classifyValue } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import type { GarmentShape } from './garmentShape';
import { classifyBag, classifyHat, classifyShoes } from './smallItemShape';
import { createWidthProfile, type WidthProfile } from './widthProfile';

/** Sleeves are short when the waist spans less than `maxWaistRatio` of the chest. */
function measureTopSleeves({ height, getSpan }: WidthProfile, maxWaistRatio: number): SleeveLength {
  const isSpread = getSpan(0, 1, 0.95) > height * 1.3;
  // Short sleeves make the chest the widest part; long ones hang outwards past the waist.
  return isSpread || getSpan(0.55, 0.7) > getSpan(0.2, 0.42, 0.9) * maxWaistRatio
    ? 'long'
    : 'short';
}

/** A hood or a roll neck rises above the shoulders, narrower than the chest. */
function classifyLongSleeveTop({ height, getWidth }: WidthProfile): Silhouette {
  const neckWidth = getWidth(0.07, 0.11);
  if (neckWidth > Math.min(getWidth(0.3, 0.45) * 0.55, height * 0.45)) return 'sweater';
  const hasStraightSides = getWidth(0.02, 0.05) > neckWidth * 0.85;
  return hasStraightSides && neckWidth < height * 0.28 ? 'knit' : 'hoodie';
}

function measureTop(profile: WidthProfile, typeLabel?: string): GarmentShape {
  const { getWidth } = profile;
  if (typeLabel === 't-shirt') {
    const isSleeveless = getWidth(0.12, 0.4, 0.9) < getWidth(0.55, 0.75) * 0.98;
    return { silhouette: isSleeveless ? 'sleevelessTop' : 'tee', hemLength: 'hip' };
  }
  const sleeveLength = measureTopSleeves(profile, typeLabel === 'longsleeve' ? 0.8 : 0.96);
  if (typeLabel === 'shirt') return { silhouette: 'shirt', sleeveLength, hemLength: 'hip' };
  if (sleeveLength === 'long') return { silhouette: classifyLongSleeveTop(profile) };
  // Sleeves that the label calls long but that end above the waist reach the elbow.
  return {
    silhouette: 'tee',
    sleeveLength: typeLabel === 'longsleeve' ? 'elbow' : 'short',
    hemLength: 'hip',
  };
}

function measureOuter({ height, getWidth }: WidthProfile): GarmentShape {
  return { silhouette: height / getWidth(0.3, 0.7) > 1.6 ? 'coat' : 'zipJacket' };
}

function measureSkirt({ height, getWidth }: WidthProfile): GarmentShape {
  return {
    silhouette: getWidth(0.65, 0.85) > getWidth(0.15, 0.3) * 1.22 ? 'skirt' : 'straightSkirt',
    hemLength: classifyValue(
      height / getWidth(0.06, 0.16),
      [
        ['mini', 1.45],
        ['knee', 1.9],
        ['midi', 2.5],
      ],
      'ankle',
    ),
  };
}

function inferBottomLabel({ height, getWidth, getSpan }: WidthProfile): string {
  if (height / getWidth(0.15, 0.3) > 1.7) return 'pants';
  return getWidth(0.8, 0.92) < getSpan(0.8, 0.92) * 0.97 ? 'shorts' : 'skirt';
}

function measureBottom(profile: WidthProfile, typeLabel = ''): GarmentShape {
  const { height, getWidth } = profile;
  const isBottomLabel = ['pants', 'shorts', 'skirt'].includes(typeLabel);
  const label = isBottomLabel ? typeLabel : inferBottomLabel(profile);
  if (label === 'skirt') return measureSkirt(profile);
  const hipWidth = getWidth(0.15, 0.3);
  if (label === 'shorts') {
    return { silhouette: 'shorts', hemLength: height / hipWidth < 1.1 ? 'mini' : 'knee' };
  }
  return { silhouette: getWidth(0.75, 0.9) < hipWidth * 1.02 ? 'slimTrousers' : 'wideTrousers' };
}

/** Hanging sleeves widen a dress down to the row at which they end. */
function measureDressSleeves({ getWidth }: WidthProfile, waistWidth: number): SleeveLength {
  if (getWidth(0.35, 0.5) > getWidth(0.7, 0.85) * 1.08) return 'long';
  if (getWidth(0.3, 0.4, 0.9) > getWidth(0.4, 0.55, 0.1) * 1.18) return 'elbow';
  const hasWideShoulders =
    getWidth(0.06, 0.18, 0.9) > waistWidth * 1.3 || getWidth(0.1, 0.28, 0.9) > waistWidth * 1.5;
  return hasWideShoulders ? 'short' : 'none';
}

function measureDress(profile: WidthProfile): GarmentShape {
  const { height, getWidth } = profile;
  const waistWidth = getWidth(0.3, 0.55, 0.1);
  const sleeveLength = measureDressSleeves(profile, waistWidth);
  const isFlared = getWidth(0.75, 0.9) > waistWidth * 1.42;
  // Hanging sleeves are wider than the body, and the waist of a flared dress is narrower.
  const hasHangingSleeves = sleeveLength === 'long' || sleeveLength === 'elbow';
  const widthCorrection = hasHangingSleeves ? 0.75 : isFlared ? 1.15 : 1;
  const bodyWidth = Math.min(waistWidth, getWidth(0.15, 0.28)) * widthCorrection;
  return {
    silhouette: isFlared ? 'dress' : 'straightDress',
    sleeveLength,
    hemLength: classifyValue(
      height / bodyWidth,
      [
        ['mini', 1.8],
        ['knee', 2.9],
        ['midi', 3.9],
      ],
      'ankle',
    ),
  };
}

/** Reads the cut of a garment that lies flat or hangs, from its outline. */
export function measureFlatShape(
  sample: GarmentSample,
  category: Category,
  typeLabel?: string,
): GarmentShape {
  const profile = createWidthProfile(sample.pixels);
  switch (category) {
    case 'top':
      return measureTop(profile, typeLabel);
    case 'bottom':
      return measureBottom(profile, typeLabel);
    case 'outer':
      return measureOuter(profile);
    case 'dress':
      return measureDress(profile);
    case 'shoes':
      return { silhouette: classifyShoes(sample) };
    case 'bag':
      return { silhouette: classifyBag(sample) };
    case 'accessory':
      return { silhouette: classifyHat(sample) };
  }
}

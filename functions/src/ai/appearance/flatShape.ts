import type { Category } from '../../../../common/category';
import type { SleeveLength } from '../../../../common/sprite/schemas';
import type { GarmentShape } from './garmentShape';
import type { Point } from './geometry';
import { classifyValue } from './statistics';
import { createWidthProfile, type WidthProfile } from './widthProfile';

function measureTopSleeves({ getWidth }: WidthProfile): SleeveLength {
  const chestWidth = getWidth(0.2, 0.48, 0.9);
  const waistWidth = getWidth(0.58, 0.72);
  if (getWidth(0.12, 0.3, 0.9) < waistWidth * 0.8) return 'long';
  return waistWidth < chestWidth * 0.8 ? 'short' : 'long';
}

function measureTop(profile: WidthProfile, typeLabel?: string): GarmentShape {
  const { getWidth } = profile;
  if (typeLabel === 't-shirt') {
    const isSleeveless = getWidth(0.12, 0.4, 0.9) < getWidth(0.55, 0.75) * 0.98;
    return { silhouette: isSleeveless ? 'sleevelessTop' : 'tee', hemLength: 'hip' };
  }
  const sleeveLength = typeLabel === 'longsleeve' ? 'long' : measureTopSleeves(profile);
  if (typeLabel === 'shirt') return { silhouette: 'shirt', sleeveLength, hemLength: 'hip' };
  return sleeveLength === 'long'
    ? { silhouette: 'sweater' }
    : { silhouette: 'tee', hemLength: 'hip' };
}

function measureOuter({ height, getWidth }: WidthProfile): GarmentShape {
  return { silhouette: height / getWidth(0.3, 0.7) > 1.65 ? 'coat' : 'zipJacket' };
}

function measureSkirt({ height, getWidth }: WidthProfile): GarmentShape {
  return {
    silhouette: getWidth(0.65, 0.85) > getWidth(0.15, 0.3) * 1.22 ? 'skirt' : 'straightSkirt',
    hemLength: classifyValue(
      height / getWidth(0.06, 0.16),
      [
        ['mini', 1.3],
        ['knee', 1.8],
        ['midi', 2.3],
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
  return { silhouette: getWidth(0.75, 0.9) < hipWidth * 0.88 ? 'slimTrousers' : 'wideTrousers' };
}

function measureDress({ height, getWidth }: WidthProfile): GarmentShape {
  const waistWidth = getWidth(0.3, 0.55, 0.1);
  // Hanging long sleeves widen the middle of the dress beyond its skirt.
  const hasLongSleeves = getWidth(0.35, 0.5) > getWidth(0.7, 0.85) * 1.08;
  const hasSleeves = getWidth(0.1, 0.28, 0.9) > waistWidth * 1.2;
  const bodyWidth = Math.min(waistWidth, getWidth(0.15, 0.28)) / (hasLongSleeves ? 1.45 : 1);
  return {
    silhouette: getWidth(0.75, 0.9) > waistWidth * 1.42 ? 'dress' : 'straightDress',
    sleeveLength: hasLongSleeves ? 'long' : hasSleeves ? 'short' : 'none',
    hemLength: classifyValue(
      height / bodyWidth,
      [
        ['mini', 1.95],
        ['knee', 2.9],
        ['midi', 3.3],
      ],
      'ankle',
    ),
  };
}

/** Reads the cut of a garment that lies flat or hangs, from the `points` of its mask. */
export function measureFlatShape(
  points: Point[],
  category: Category,
  typeLabel?: string,
): GarmentShape {
  const profile = createWidthProfile(points);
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
      return { silhouette: 'sneaker' };
    case 'bag':
      return { silhouette: 'handbag' };
    case 'accessory':
      return { silhouette: 'cap' };
  }
}

import type { Silhouette } from '../../../../common/sprite/schemas';
import { getChroma } from '../image/oklab';
import { getMean } from '../image/statistics';
import type { GarmentSample } from './garmentSample';
import { createWidthProfile } from './widthProfile';

/** From the side, a boot is an L: a narrow shaft above one end of the foot. */
function isBoot({ pixels, width, height }: GarmentSample): boolean {
  const { getSpan } = createWidthProfile(pixels);
  const getCenterX = (start: number, end: number): number =>
    getMean(pixels.filter(({ y }) => y >= start * height && y < end * height).map(({ x }) => x));
  const shaftOffset = Math.abs(getCenterX(0, 0.35) - getCenterX(0.6, 1)) / width;
  const isNarrowShaft = getSpan(0.15, 0.4) < getSpan(0.6, 0.95, 0.8) * 0.76;
  return height > width * 0.75 && isNarrowShaft && shaftOffset > 0.07;
}

/** Trainers nearly always have white soles, laces or uppers. */
export function classifyLowShoes(sample: GarmentSample): Silhouette {
  const whiteFraction = getMean(
    sample.fabricPixels.map(({ color }) => Number(color[0] > 0.7 && getChroma(color) < 0.035)),
  );
  return whiteFraction > 0.04 ? 'sneaker' : 'loafer';
}

export function classifyShoes(sample: GarmentSample): Silhouette {
  return isBoot(sample) ? 'boot' : classifyLowShoes(sample);
}

export function classifyBag({ pixels }: GarmentSample): Silhouette {
  const { height, narrowTopHeight, getWidth } = createWidthProfile(pixels, 0.5);
  if (narrowTopHeight > height * 1.4) return 'crossbody';
  return height > getWidth(0, 1, 0.9) * 0.88 ? 'tote' : 'handbag';
}

export function classifyHat({ pixels }: GarmentSample): Silhouette {
  const { height, getWidth } = createWidthProfile(pixels);
  const width = getWidth(0, 1, 0.95);
  // A beanie is widest at its straight opening; a cap narrows towards its round peak.
  if (height < width * 1.15 && getWidth(0.82, 0.92) > width * 0.88) return 'beanie';
  return height < width * 0.62 ? 'beret' : 'cap';
}

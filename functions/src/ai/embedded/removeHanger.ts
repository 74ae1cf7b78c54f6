import { supportsPattern } from '../../../../common/sprite/appearanceOptions';
import { createMask, listMaskPixels, openMask, readMask, type Region } from '../image/masks';
import { openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import type { GarmentReading } from './classifyGarment';
import { removeClipHanger } from './removeClipHanger';
import { removeHangerHook } from './removeHangerHook';

/** Resolves to `region` without the hanger above it, whichever way the photo is turned. */
export async function removeHanger(
  image: RgbImage,
  region: Region,
  { category, rotationDegrees }: Pick<GarmentReading, 'category' | 'rotationDegrees'>,
): Promise<Region> {
  if (!supportsPattern(category)) return region;
  const uprightImage = await readRgbImage(openRgbImage(image).rotate(rotationDegrees));
  const uprightMask = await readMask(openMask(createMask(image, region)).rotate(rotationDegrees));
  const withoutHook = removeHangerHook(uprightImage, listMaskPixels(uprightMask));
  const garment = category === 'bottom' ? removeClipHanger(uprightImage, withoutHook) : withoutHook;
  if (garment.length === 0) return region;
  return listMaskPixels(
    await readMask(openMask(createMask(uprightImage, garment)).rotate(-rotationDegrees)),
  );
}

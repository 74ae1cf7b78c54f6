import sharp from 'sharp';
import type { GarmentAppearance } from '../../../../common/sprite/schemas';
import type { GarmentImage } from '../AiProvider';
import { listMaskPixels, readMask } from '../image/masks';
import { limitSize, openPhoto, readRgbImage } from '../image/rgbImage';
import type { VisionModels } from '../models/visionModels';
import { classifyGarment } from './classifyGarment';
import { joinAlpha } from './cutouts';
import { ANALYSIS_SIZE_PX } from './findSubjects';
import { finishFlatLayCutout } from './finishFlatLayCutout';
import { removeBackground } from './removeBackground';

/** Reads the appearance of a closet item from its cut-out, or from a photo with a background. */
export async function describeGarment(
  models: VisionModels,
  garment: GarmentImage,
): Promise<GarmentAppearance> {
  const png = await limitSize(openPhoto(garment.image), ANALYSIS_SIZE_PX).png().toBuffer();
  const { isOpaque } = await sharp(png).stats();
  const cutout = isOpaque ? await removeBackground(models, png) : png;
  const image = await readRgbImage(sharp(png));
  const alpha = await readMask(sharp(cutout).extractChannel('alpha'));
  const opaquePixels = listMaskPixels(alpha);
  const region = opaquePixels.length > 0 ? opaquePixels : [...alpha.data.keys()];
  const reading = await classifyGarment(models, image, region, {
    isOnlyGarment: true,
    category: garment.category,
  });
  return (await finishFlatLayCutout(joinAlpha(image, alpha), reading)).appearance;
}

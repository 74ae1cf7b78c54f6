import sharp from 'sharp';
import type { Category } from '../../../../common/category';
import type { RgbaImage } from '../../../../common/rgbaImage';
import type { GarmentAppearance } from '../../../../common/sprite/schemas';
import type { GarmentImage } from '../AiProvider';
import { measureAppearance } from '../appearance/measureAppearance';
import { limitSize, openPhoto, openRgbImage, readRgbImage } from '../image/rgbImage';
import { listClassifierLabels, selectBestLabel, type GarmentLabel } from '../models/modelClasses';
import { predictProbabilities } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { ANALYSIS_SIZE_PX } from './findSubjects';
import { removeBackground } from './removeBackground';

async function decodeRgbaImage(png: Buffer): Promise<RgbaImage> {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Picks among the classifier's labels of `category`, such as pants, shorts and skirt. */
async function classifyWithinCategory(
  models: VisionModels,
  png: Buffer,
  category: Category,
): Promise<GarmentLabel> {
  const labels = listClassifierLabels(category);
  if (labels.length === 1) return labels[0];
  const view = openRgbImage(await readRgbImage(sharp(png)));
  return selectBestLabel(await predictProbabilities(models, [view]), labels);
}

/** Reads the appearance of a closet item from its cut-out, or from a photo with a background. */
export async function describeGarment(
  models: VisionModels,
  { category, image }: GarmentImage,
): Promise<GarmentAppearance> {
  const png = await limitSize(openPhoto(image), ANALYSIS_SIZE_PX).png().toBuffer();
  const { isOpaque } = await sharp(png).stats();
  const cutout = isOpaque ? await removeBackground(models, png) : png;
  return measureAppearance({
    image: await decodeRgbaImage(cutout),
    category,
    // The classifier has no scarves, belts or glasses, and would call each of them a hat.
    typeLabel:
      category === 'accessory' ? undefined : await classifyWithinCategory(models, png, category),
  });
}

import { createMask, joinRegions } from '../image/masks';
import { decodePhoto, openPhoto, readRgbImage } from '../image/rgbImage';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { createAlpha, encodePng, joinAlpha } from './cutouts';
import { findForegroundRegions, ANALYSIS_SIZE_PX } from './findSubjects';
import { refineForeground } from './refineForeground';

/**
 * Resolves to the upright `image` as a PNG of the same size with a transparent background. An
 * image without a salient object stays opaque, since a close-up of fabric has no background.
 */
export async function removeBackground(models: VisionModels, image: Buffer): Promise<Buffer> {
  const fullImage = await readRgbImage(openPhoto(image));
  const smallImage = await decodePhoto(image, ANALYSIS_SIZE_PX);
  const foreground = await refineForeground(
    smallImage,
    await predictForeground(models, smallImage),
  );
  const mask = createMask(foreground, joinRegions(findForegroundRegions(foreground)));
  if (!mask.data.includes(255)) mask.data.fill(255);
  return encodePng(joinAlpha(fullImage, await createAlpha(mask, fullImage)));
}

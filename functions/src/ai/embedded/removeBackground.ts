import sharp from 'sharp';
import { findForegroundRegions, ANALYSIS_SIZE_PX } from './findSubjects';
import { createAlpha, encodePng, joinAlpha } from './cutouts';
import { createMask } from './masks';
import { refineForeground } from './refineForeground';
import { decodePhoto, readRgbImage } from './rgbImage';
import { predictForeground } from './runModels';
import type { VisionModels } from './visionModels';

/**
 * Resolves to the upright `image` as a PNG of the same size with a transparent background. An
 * image without a salient object stays opaque, since a close-up of fabric has no background.
 */
export async function removeBackground(models: VisionModels, image: Buffer): Promise<Buffer> {
  const fullImage = await readRgbImage(sharp(image).autoOrient());
  const smallImage = await decodePhoto(image, ANALYSIS_SIZE_PX);
  const foreground = await refineForeground(
    smallImage,
    await predictForeground(models, smallImage),
  );
  const mask = createMask(foreground, findForegroundRegions(foreground).flat());
  if (!mask.data.includes(255)) mask.data.fill(255);
  return encodePng(joinAlpha(fullImage, await createAlpha(mask, fullImage)));
}

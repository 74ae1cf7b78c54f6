import sharp from 'sharp';
import type { ColorGains } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import type { GarmentAppearance } from '../../../../common/sprite/schemas';
import { measureAppearance } from '../appearance/measureAppearance';
import { hasPlainGround } from '../models/garmentClasses';
import type { GarmentReading } from './classifyGarment';
import { applyGains, measureWhiteGains } from './whitenFabric';

interface FinishedCutout {
  /** As photographed, but for `colorGains`. */
  image: RgbaImage;
  colorGains?: ColorGains;
  appearance: GarmentAppearance;
}

async function rotateImage(
  { data, width, height }: RgbaImage,
  degrees: number,
): Promise<RgbaImage> {
  const { data: pixels, info } = await sharp(data, { raw: { width, height, channels: 4 } })
    .rotate(degrees)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: pixels, width: info.width, height: info.height };
}

/** Makes white fabric white, and reads the appearance of the upright garment. */
export async function finishFlatLayCutout(
  cutout: RgbaImage,
  { category, traits, rotationDegrees }: GarmentReading,
): Promise<FinishedCutout> {
  // The shade head has no labelled bags, and reads their canvas as white.
  const isWhite = category !== 'bag' && hasPlainGround(traits) && traits.shade === 'white';
  const colorGains = isWhite ? measureWhiteGains(cutout) : undefined;
  const image = colorGains ? applyGains(cutout, colorGains) : cutout;
  const uprightImage = await rotateImage(image, rotationDegrees);
  const appearance = await measureAppearance({ image: uprightImage, category, traits });
  return { image, colorGains, appearance };
}

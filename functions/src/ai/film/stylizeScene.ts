import type { RgbaImage } from '../../../../common/rgbaImage';
import type { PeopleSegmentation } from '../embedded/segmentPeople';
import { convertToYiqImage } from '../image/yiqImage';
import type { PixelScene } from '../InferenceBackend';
import { SUPERSAMPLING_FACTOR } from './cropScene';
import { downsampleImage } from './downsampleImage';
import { boostLocalContrast, flattenRegions, type FlattenOptions } from './flattenRegions';
import { gradeColors } from './gradeColors';
import { quantizeImage, resolvePalette } from './indexedImage';
import { blendWithPastels } from './pastelPalette';
import { ditherBands, drawOutlines, removeIsolatedPixels } from './refinePixels';
import { removePeople } from './removePeople';

const COLOR_COUNT = 24;
const TEXTURE_FLATTENING: FlattenOptions = { radius: 3, tolerance: 28 };
const SHADING_FLATTENING: FlattenOptions = { radius: 4, tolerance: 15 };

function convertToPixelArt(background: RgbaImage): RgbaImage {
  let image = gradeColors(convertToYiqImage(background));
  image = flattenRegions(boostLocalContrast(image), TEXTURE_FLATTENING);
  image = downsampleImage(image, SUPERSAMPLING_FACTOR);
  image = flattenRegions(flattenRegions(image, SHADING_FLATTENING), SHADING_FLATTENING);

  let indexedImage = blendWithPastels(quantizeImage(image, COLOR_COUNT));
  indexedImage = removeIsolatedPixels(removeIsolatedPixels(indexedImage));
  return resolvePalette(ditherBands(drawOutlines(indexedImage)));
}

/**
 * Turns `photo` into pixel art without its people. Pixels under the masks do not influence the
 * result. Resolves to null when people fill the frame or a recognisable face could remain.
 */
export async function stylizeScene(
  photo: Buffer,
  peopleSegmentation: PeopleSegmentation,
): Promise<PixelScene | null> {
  const background = await removePeople(photo, peopleSegmentation);
  return background && { ...background, image: convertToPixelArt(background.image) };
}

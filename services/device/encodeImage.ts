import type { SharedRef } from 'expo';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Box } from '../../common/aiJobs';
import { AppError } from '../../common/errors';
import type { Photo } from '../../types/media';
import { fitImageSize, type ImageSize } from '../../utils/fitImageSize';
import type { ImageFormat } from '../ImageProcessor';
import { runStorageOperation } from './runStorageOperation';

type ImageSource = string | InstanceType<typeof SharedRef<'image'>>;

const LOSSY_QUALITY = 0.88;
const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = {
  jpeg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
  webp: SaveFormat.WEBP,
};

/** The caller releases the result: the garbage collector is too late for bitmaps of 200 MB. */
async function renderImage(
  source: ImageSource,
  sizes: ImageSize[] = [],
  cropBox?: Box,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (cropBox) {
      const { x, y, width, height } = cropBox;
      context.crop({ originX: x, originY: y, width, height });
    }
    sizes.forEach((size) => context.resize(size));
    return await context.renderAsync();
  } catch (error) {
    throw new AppError('unsupportedImage', 'source could not be decoded', { cause: error });
  } finally {
    context.release();
  }
}

/** Android scales bilinearly, which turns stripes into moiré unless each step at most halves. */
function getResizeSteps(sourceSize: ImageSize, targetSize: ImageSize): ImageSize[] {
  if (sourceSize.width === targetSize.width && sourceSize.height === targetSize.height) return [];
  if (sourceSize.width <= targetSize.width * 2) return [targetSize];
  const halfSize = fitImageSize(sourceSize, Math.max(sourceSize.width, sourceSize.height) / 2);
  return [halfSize, ...getResizeSteps(halfSize, targetSize)];
}

/**
 * Decodes `source`, which applies its EXIF orientation, and writes it without metadata to a cache
 * file. `getTargetSize` receives the upright size, after cropping to `cropBox` in pixels.
 */
export async function encodeImage(
  source: ImageSource,
  format: ImageFormat,
  getTargetSize: (sourceSize: ImageSize) => ImageSize,
  cropBox?: Box,
): Promise<Photo> {
  const sourceImage = await renderImage(source, [], cropBox);
  let resizedImage: ImageRef | undefined;
  try {
    const sourceSize = { width: sourceImage.width, height: sourceImage.height };
    const resizeSteps = getResizeSteps(sourceSize, getTargetSize(sourceSize));
    if (resizeSteps.length > 0) resizedImage = await renderImage(sourceImage, resizeSteps);
    const { uri, width, height } = await runStorageOperation('encodeImage', () =>
      (resizedImage ?? sourceImage).saveAsync({
        format: SAVE_FORMATS[format],
        compress: LOSSY_QUALITY,
      }),
    );
    return { uri, width, height, mimeType: `image/${format}` };
  } finally {
    resizedImage?.release();
    sourceImage.release();
  }
}

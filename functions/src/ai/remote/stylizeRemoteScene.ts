import type { RgbaImage } from '../../../../common/rgbaImage';
import { segmentPeople } from '../embedded/segmentPeople';
import { SUPERSAMPLING_FACTOR } from '../film/cropScene';
import { downsampleImage } from '../film/downsampleImage';
import { hasUnsegmentablePerson } from '../film/hasUnsegmentablePerson';
import { quantizeImage, resolvePalette } from '../film/indexedImage';
import { removePeople, type SceneBackground } from '../film/removePeople';
import { convertToYiqImage } from '../image/yiqImage';
import type { PixelScene } from '../InferenceBackend';
import { bindAbortSignal, type VisionModels } from '../models/visionModels';
import { SCENE_PROMPT } from './prompts';
import type { RemoteBackendOptions } from './RemoteBackendOptions';
import { requestImageEdit } from './requestImageEdit';
import { encodePixelsUpload } from './uploadImages';

const COLOR_COUNT = 48;

async function extractBackground(
  models: VisionModels,
  image: Buffer,
): Promise<SceneBackground | null> {
  if (await hasUnsegmentablePerson(models, image)) return null;
  return removePeople(image, await segmentPeople(models, image));
}

function snapToGrid(image: RgbaImage): RgbaImage {
  const gridImage = downsampleImage(convertToYiqImage(image), SUPERSAMPLING_FACTOR);
  return resolvePalette(quantizeImage(gridImage, COLOR_COUNT));
}

/**
 * Removes people twice: from `photo`, so that the service has none of them to reproduce, and from
 * the service's picture, in which it may have drawn someone.
 */
export async function stylizeRemoteScene(
  { settings, models }: RemoteBackendOptions,
  photo: Buffer,
  signal: AbortSignal,
): Promise<PixelScene | null> {
  const abortableModels = bindAbortSignal(models, signal);
  const background = await extractBackground(abortableModels, photo);
  if (!background) return null;
  const { image } = await requestImageEdit(
    settings,
    {
      prompt: SCENE_PROMPT,
      jpegImage: await encodePixelsUpload(background.image),
      size: '1024x1536',
      prefersTransparency: false,
    },
    signal,
  );
  const redrawnBackground = await extractBackground(abortableModels, image);
  if (!redrawnBackground) return null;
  return { image: snapToGrid(redrawnBackground.image), standingPoint: background.standingPoint };
}

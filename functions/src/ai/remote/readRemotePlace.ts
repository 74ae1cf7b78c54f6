import { convertToPixelArt } from '../film/filter/convertToPixelArt';
import { convertToRgbaImage } from '../film/labImage';
import type { PlaceReading } from '../film/PlaceReading';
import { readPlace } from '../film/readPlace';
import { removePeople } from '../film/removePeople';
import { bindAbortSignal } from '../models/visionModels';
import { SCENE_PROMPT } from './prompts';
import type { RemoteBackendOptions } from './RemoteBackendOptions';
import { requestImageEdit } from './requestImageEdit';
import { encodePixelsUpload } from './uploadImages';

/**
 * The service redraws "Your scene". People are removed twice: from `photo`, so that the service has
 * none of them to reproduce, and from the service's picture, in which it may have drawn someone.
 */
export function readRemotePlace(
  { settings, models }: RemoteBackendOptions,
  photo: Buffer,
  signal: AbortSignal,
): Promise<PlaceReading> {
  const abortableModels = bindAbortSignal(models, signal);
  return readPlace(abortableModels, photo, async (background) => {
    const { image } = await requestImageEdit(
      settings,
      {
        prompt: SCENE_PROMPT,
        jpegImage: await encodePixelsUpload(convertToRgbaImage(background.image)),
        size: '1024x1536',
        prefersTransparency: false,
      },
      signal,
    );
    const { result } = await removePeople(abortableModels, image);
    return 'refusal' in result ? null : convertToPixelArt(result.image);
  });
}

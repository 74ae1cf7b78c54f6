import { AppError } from '../../../../common/errors';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import type { AvatarTraits, GarmentAppearance } from '../../../../common/sprite/schemas';
import type { GarmentImage } from '../AiProvider';
import type { InferenceBackend } from '../InferenceBackend';
import type { AiServiceSettings } from './aiServiceSettings';
import { detectRemoteOutfit } from './detectRemoteOutfit';
import { extractMarkedRemoteGarment, extractRemoteGarments } from './extractRemoteGarments';
import { createAppearancesPrompt, FACE_PROMPT } from './prompts';
import { readRemotePlace } from './readRemotePlace';
import type { RemoteBackendOptions } from './RemoteBackendOptions';
import { appearancesReplySchema, faceReplySchema } from './replySchemas';
import { requestCompletion } from './requestCompletion';
import { encodePhotoUpload } from './uploadImages';

async function describeRemoteGarments(
  settings: AiServiceSettings,
  garments: GarmentImage[],
  signal: AbortSignal,
): Promise<GarmentAppearance[]> {
  const categories = garments.map(({ category }) => category);
  const { appearances } = await requestCompletion(
    settings,
    {
      schemaName: 'garment_appearances',
      schema: appearancesReplySchema,
      prompt: createAppearancesPrompt(categories),
      jpegImages: await Promise.all(garments.map(({ image }) => encodePhotoUpload(image))),
    },
    signal,
  );
  if (appearances.length !== garments.length) {
    const message = `appearances has ${appearances.length} entries, expected ${garments.length}`;
    throw new AppError('aiFailed', message);
  }
  return appearances.map((appearance, index) => adaptAppearance(appearance, categories[index]));
}

async function describeRemoteFace(
  settings: AiServiceSettings,
  photo: Buffer,
  signal: AbortSignal,
): Promise<AvatarTraits[]> {
  const { traits } = await requestCompletion(
    settings,
    {
      schemaName: 'face_traits',
      schema: faceReplySchema,
      prompt: FACE_PROMPT,
      jpegImages: [await encodePhotoUpload(photo)],
    },
    signal,
  );
  return traits ? [traits] : [];
}

/** Reads photos through an OpenAI-compatible service at the operator's address. */
export function createRemoteBackend(options: RemoteBackendOptions): InferenceBackend {
  const { settings } = options;
  return {
    extractGarments: (photo, signal) => extractRemoteGarments(options, photo, signal),
    extractMarkedGarment: (photo, box, signal) =>
      extractMarkedRemoteGarment(options, photo, box, signal),
    detectOutfit: (photo, signal) => detectRemoteOutfit(settings, photo, signal),
    describeGarments: (garments, signal) => describeRemoteGarments(settings, garments, signal),
    describeFace: (photo, signal) => describeRemoteFace(settings, photo, signal),
    readPlace: (photo, signal) => readRemotePlace(options, photo, signal),
  };
}

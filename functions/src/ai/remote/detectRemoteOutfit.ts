import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import type { WornGarment } from '../../../../common/sprite/schemas';
import type { AiServiceSettings } from './aiServiceSettings';
import { OUTFIT_PROMPT } from './prompts';
import { outfitReplySchema } from './replySchemas';
import { requestCompletion } from './requestCompletion';
import { encodePhotoUpload } from './uploadImages';

export async function detectRemoteOutfit(
  settings: AiServiceSettings,
  photo: Buffer,
  signal: AbortSignal,
): Promise<WornGarment[] | null> {
  const { hasPerson, garments } = await requestCompletion(
    settings,
    {
      schemaName: 'worn_outfit',
      schema: outfitReplySchema,
      prompt: OUTFIT_PROMPT,
      jpegImages: [await encodePhotoUpload(photo)],
    },
    signal,
  );
  if (!hasPerson) return null;
  return garments.map(({ category, appearance }) => ({
    category,
    appearance: adaptAppearance(appearance, category),
  }));
}

import sharp from 'sharp';
import { MAX_CANDIDATE_COUNT, type Box } from '../../../../common/aiJobs';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import { wornGarmentSchema } from '../../../../common/sprite/schemas';
import type { ExtractedGarment } from '../AiProvider';
import { nameGarment } from '../../../../common/garments/nameGarment';
import { removeBackground } from '../embedded/removeBackground';
import type { Size } from '../image/geometry';
import type { GarmentDetection } from '../InferenceBackend';
import { bindAbortSignal } from '../models/visionModels';
import type { AiServiceSettings } from './aiServiceSettings';
import { createCutoutPrompt, DETECTION_PROMPT, MARKED_ITEM_PROMPT } from './prompts';
import type { RemoteBackendOptions } from './RemoteBackendOptions';
import { detectionsReplySchema } from './replySchemas';
import { requestCompletion } from './requestCompletion';
import { requestImageEdit } from './requestImageEdit';
import { encodeCropUpload, encodePhotoUpload } from './uploadImages';

const CUTOUT_SIZE_PX = 1024;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** The service redraws the garment at any position, so it is trimmed and centred in `box`. */
function fitCutoutToBox(cutout: Buffer, photoSize: Size, box: Box): Promise<Buffer> {
  const boxWidth = box.width * photoSize.width;
  const boxHeight = box.height * photoSize.height;
  const scale = CUTOUT_SIZE_PX / Math.max(boxWidth, boxHeight);
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return sharp(cutout)
    .trim({ background: TRANSPARENT })
    .resize(scaleSide(boxWidth), scaleSide(boxHeight), { fit: 'contain', background: TRANSPARENT })
    .png()
    .toBuffer();
}

async function cutOutGarment(
  { settings, models }: RemoteBackendOptions,
  photo: Buffer,
  { category, box, appearance }: GarmentDetection,
  signal: AbortSignal,
): Promise<ExtractedGarment> {
  const { autoOrient: photoSize } = await sharp(photo).metadata();
  const { image, isOpaque } = await requestImageEdit(
    settings,
    {
      prompt: createCutoutPrompt(category, appearance.silhouette),
      jpegImage: await encodeCropUpload(photo, box),
      size: '1024x1024',
      prefersTransparency: true,
    },
    signal,
  );
  const cutout = isOpaque ? await removeBackground(bindAbortSignal(models, signal), image) : image;
  return {
    ...nameGarment(category, appearance),
    category,
    box,
    appearance,
    rotationDegrees: 0,
    image: await fitCutoutToBox(cutout, photoSize, box),
  };
}

export async function detectRemoteGarments(
  settings: AiServiceSettings,
  photo: Buffer,
  signal: AbortSignal,
): Promise<GarmentDetection[]> {
  const { garments } = await requestCompletion(
    settings,
    {
      schemaName: 'garment_detections',
      schema: detectionsReplySchema,
      prompt: DETECTION_PROMPT,
      jpegImages: [await encodePhotoUpload(photo)],
    },
    signal,
  );
  return garments.slice(0, MAX_CANDIDATE_COUNT).map(({ category, box, appearance }) => ({
    category,
    box,
    appearance: adaptAppearance(appearance, category),
  }));
}

/** Names the item in `box` with one completion, which cannot decline, and cuts it out. */
export async function extractMarkedRemoteGarment(
  options: RemoteBackendOptions,
  photo: Buffer,
  box: Box,
  signal: AbortSignal,
): Promise<ExtractedGarment> {
  const { category, appearance } = await requestCompletion(
    options.settings,
    {
      schemaName: 'marked_garment',
      schema: wornGarmentSchema,
      prompt: MARKED_ITEM_PROMPT,
      jpegImages: [await encodeCropUpload(photo, box)],
    },
    signal,
  );
  const detection = { category, box, appearance: adaptAppearance(appearance, category) };
  return cutOutGarment(options, photo, detection, signal);
}

/** Detects the garments of `photo` with one completion, then cuts them out in parallel. */
export async function extractRemoteGarments(
  options: RemoteBackendOptions,
  photo: Buffer,
  signal: AbortSignal,
): Promise<ExtractedGarment[]> {
  const detections = await detectRemoteGarments(options.settings, photo, signal);
  const editsController = new AbortController();
  const editsSignal = AbortSignal.any([signal, editsController.signal]);
  try {
    return await Promise.all(
      detections.map((detection) => cutOutGarment(options, photo, detection, editsSignal)),
    );
  } finally {
    // One failed edit fails the job, which makes the edits still in flight useless.
    editsController.abort();
  }
}

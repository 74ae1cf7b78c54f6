import pMap from 'p-map';
import sharp from 'sharp';
import { MAX_CANDIDATE_COUNT, type Box } from '../../../../common/aiJobs';
import { getErrorCode } from '../../../../common/errors';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import { logError } from '../../logError';
import type { ExtractedGarment } from '../AiProvider';
import { nameGarment } from '../../../../common/garments/nameGarment';
import { createEmbeddedBackend } from '../createEmbeddedBackend';
import { removeBackground } from '../embedded/removeBackground';
import type { Size } from '../image/geometry';
import type { GarmentDetection } from '../InferenceBackend';
import { bindAbortSignal } from '../models/visionModels';
import type { AiServiceSettings } from './aiServiceSettings';
import { createCutoutPrompt, DETECTION_PROMPT, MARKED_ITEM_PROMPT } from './prompts';
import type { RemoteBackendOptions } from './RemoteBackendOptions';
import { detectionsReplySchema, garmentReplySchema } from './replySchemas';
import { requestCompletion } from './requestCompletion';
import { requestImageEdit } from './requestImageEdit';
import { sampleFabric } from './sampleFabric';
import { encodeCropUpload, encodePhotoUpload } from './uploadImages';

const CUTOUT_SIZE_PX = 1024;
/** No edit is paid for until the user keeps it, and image services limit the images per minute. */
const MAX_CONCURRENT_EDIT_COUNT = 3;
/** Leaves time for local cut-outs within the job's 90 s. */
const EDITS_TIMEOUT_MS = 50_000;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

type Cutout = Pick<ExtractedGarment, 'image' | 'box' | 'rotationDegrees'>;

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

async function requestCutout(
  { settings, models }: RemoteBackendOptions,
  photo: Buffer,
  { category, box, appearance }: GarmentDetection,
  signal: AbortSignal,
): Promise<Cutout> {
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
  return { box, rotationDegrees: 0, image: await fitCutoutToBox(cutout, photoSize, box) };
}

/** Uses the embedded models when the edit fails or `editTimeoutSignal` aborts. */
async function cutOutGarment(
  options: RemoteBackendOptions,
  photo: Buffer,
  detection: GarmentDetection,
  signal: AbortSignal,
  editTimeoutSignal = AbortSignal.timeout(EDITS_TIMEOUT_MS),
): Promise<ExtractedGarment> {
  const { category } = detection;
  const editSignal = AbortSignal.any([signal, editTimeoutSignal]);
  const { image, box, rotationDegrees } = await requestCutout(
    options,
    photo,
    detection,
    editSignal,
  ).catch((error: unknown) => {
    if (signal.aborted || getErrorCode(error) === 'moderationRefused') throw error;
    logError('An image edit failed; the embedded models cut out the garment', error);
    return createEmbeddedBackend(options.models).extractMarkedGarment(photo, detection.box, signal);
  });
  const appearance =
    rotationDegrees === 0 ? await sampleFabric(detection, image) : detection.appearance;
  return {
    ...nameGarment(category, appearance),
    category,
    appearance,
    image,
    box,
    rotationDegrees,
  };
}

async function detectRemoteGarments(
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
      schema: garmentReplySchema,
      prompt: MARKED_ITEM_PROMPT,
      jpegImages: [await encodeCropUpload(photo, box)],
    },
    signal,
  );
  const detection = { category, box, appearance: adaptAppearance(appearance, category) };
  return cutOutGarment(options, photo, detection, signal);
}

/** Detects the garments of `photo` with one completion, then cuts each one out. */
export async function extractRemoteGarments(
  options: RemoteBackendOptions,
  photo: Buffer,
  signal: AbortSignal,
): Promise<ExtractedGarment[]> {
  const detections = await detectRemoteGarments(options.settings, photo, signal);
  const editTimeoutSignal = AbortSignal.timeout(EDITS_TIMEOUT_MS);
  return pMap(
    detections,
    (detection) => cutOutGarment(options, photo, detection, signal, editTimeoutSignal),
    { concurrency: MAX_CONCURRENT_EDIT_COUNT },
  );
}

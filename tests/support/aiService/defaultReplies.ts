import path from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import { renderScene } from '../../../common/scenes/renderScene';
import { DEFAULT_AVATAR_TRAITS } from '../../../common/sprite/defaultAvatar';
import type { AiServiceRequest, ChatRequest, EditRequest } from './protocol';
import { createCompletionReply, createImageReply, type HttpReply } from './replies';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const GARMENT_PATH = path.join(ROOT_DIRECTORY, 'dev/demo/assets/garments/striped-tee.webp');

/** The item that the default replies describe and draw. The app names it "Navy striped tee". */
export const STRIPED_TEE_DETECTION = {
  category: 'top',
  appearance: {
    silhouette: 'tee',
    sleeveLength: 'short',
    hemLength: 'hip',
    baseColor: '#f7f7f5',
    accentColor: null,
    sleeveColor: null,
    pattern: {
      kind: 'stripes',
      colors: ['#26325c'],
      rows: null,
      texture: 'stripes',
      offsetX: null,
    },
  },
  box: { x: 0.125, y: 0.25, width: 0.75, height: 0.5 },
};

export const FACE_TRAITS = {
  ...DEFAULT_AVATAR_TRAITS,
  skinColor: '#a86b45',
  hairStyle: 'curls',
  hairColor: '#2b2024',
  glasses: 'round',
  eyebrowShape: 'thick',
  hasGrin: true,
  hasFreckles: true,
  hasSmileLines: false,
  hasForeheadLines: false,
};

function createAnswer({ schemaName, images }: ChatRequest): object {
  switch (schemaName) {
    case 'garment_detections':
      return { garments: [STRIPED_TEE_DETECTION] };
    case 'marked_garment':
      return { category: 'top', appearance: STRIPED_TEE_DETECTION.appearance };
    case 'worn_outfit': {
      const { category, appearance } = STRIPED_TEE_DETECTION;
      return { hasPerson: true, garments: [{ category, appearance }] };
    }
    case 'garment_appearances':
      return { appearances: images.map(() => STRIPED_TEE_DETECTION.appearance) };
    case 'face_traits':
      return { traits: { ...FACE_TRAITS, eyebrowColor: null, lipstickColor: null } };
    default:
      throw new Error(`schemaName ${schemaName} has no default answer`);
  }
}

/** The tee with a margin, on a transparent or a flat green background. */
export async function drawGarment(isTransparent: boolean): Promise<Buffer> {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const garment = await sharp(GARMENT_PATH)
    .resize(768, 768, { fit: 'contain', background })
    .extend({ top: 128, bottom: 128, left: 128, right: 128, background })
    .png()
    .toBuffer();
  return isTransparent ? garment : sharp(garment).flatten({ background: '#4f946a' }).toBuffer();
}

function drawImage({ size, background }: EditRequest): Promise<Buffer> {
  if (size === '1024x1024') return drawGarment(background === 'transparent');
  const { width, height, data } = renderScene({ name: 'crossing', timeOfDay: 'day' });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(1024, 1536, { kernel: 'nearest' })
    .png()
    .toBuffer();
}

/** Like a real service, it gives only answers that the request's JSON schema allows. */
export async function createDefaultReply(request: AiServiceRequest): Promise<HttpReply> {
  if (request.endpoint === 'images/edits') return createImageReply(await drawImage(request));
  const answer = createAnswer(request);
  z.fromJSONSchema(request.schema).parse(answer);
  return createCompletionReply(answer);
}

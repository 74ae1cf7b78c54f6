import sharp from 'sharp';
import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { validatePhoto } from '../validatePhoto';
import type { AiServiceSettings } from './aiServiceSettings';
import { parseReply } from './parseReply';
import { getSuccessText, postToService, type ServiceReply } from './postToService';

const PATH = 'images/edits';
/** An image is blank when each channel varies less, or when its mean alpha is lower. */
const MIN_STANDARD_DEVIATION = 2;
const MIN_MEAN_ALPHA = 0.005 * 255;

const imagesReplySchema = z.object({ data: z.array(z.object({ b64_json: z.string() })).min(1) });

interface ImageEditRequest {
  prompt: string;
  jpegImage: Buffer;
  size: '1024x1024' | '1024x1536';
  /** The result can be opaque nevertheless: not every server supports transparency. */
  prefersTransparency: boolean;
}

interface EditedImage {
  image: Buffer;
  isOpaque: boolean;
}

function createBody(settings: AiServiceSettings, request: ImageEditRequest): FormData {
  const body = new FormData();
  const file = new Blob([new Uint8Array(request.jpegImage)], { type: 'image/jpeg' });
  body.append('model', settings.imageModel);
  body.append('quality', settings.imageQuality);
  body.append('prompt', request.prompt);
  body.append('image[]', file, 'image.jpg');
  body.append('size', request.size);
  body.append('output_format', 'png');
  if (request.prefersTransparency) body.append('background', 'transparent');
  return body;
}

function isTransparencyRejected({ status, text }: ServiceReply): boolean {
  return (status === 400 || status === 422) && /background|transparen/i.test(text);
}

async function validateEditedImage(image: Buffer): Promise<EditedImage> {
  await validatePhoto(image).catch((cause: unknown) => {
    throw new AppError('aiFailed', 'b64_json is not a decodable image within the limits', {
      cause,
    });
  });
  const { channels, isOpaque } = await sharp(image).stats();
  const isUniform = channels.every(({ stdev }) => stdev < MIN_STANDARD_DEVIATION);
  const isInvisible = !isOpaque && channels[channels.length - 1].mean < MIN_MEAN_ALPHA;
  if (isUniform || isInvisible) throw new AppError('aiFailed', 'b64_json is a blank image');
  return { image, isOpaque };
}

/** Asks the image model to edit `request.jpegImage` and resolves to its validated result. */
export async function requestImageEdit(
  settings: AiServiceSettings,
  request: ImageEditRequest,
  signal: AbortSignal,
): Promise<EditedImage> {
  const body = createBody(settings, request);
  const reply = await postToService(settings, { path: PATH, body }, signal);
  if (request.prefersTransparency && isTransparencyRejected(reply)) {
    return requestImageEdit(settings, { ...request, prefersTransparency: false }, signal);
  }
  const { data } = parseReply(getSuccessText(reply, PATH), imagesReplySchema, PATH);
  return validateEditedImage(Buffer.from(data[0].b64_json, 'base64'));
}

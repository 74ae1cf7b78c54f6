import { setTimeout as waitForDelay } from 'node:timers/promises';
import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import type { AiServiceSettings } from './aiServiceSettings';
import { parseJson } from './parseReply';
import { getRetryDelayMs } from './retryPolicy';

/** Holds an image of `MAX_PHOTO_BYTES` in base64. */
export const MAX_REPLY_BYTES = 12 * 1024 * 1024;

const moderationReplySchema = z.object({
  error: z.object({
    code: z.enum(['moderation_blocked', 'content_policy_violation', 'content_filter']),
  }),
});

interface ServiceRequest {
  path: 'chat/completions' | 'images/edits';
  /** A string is sent as JSON. */
  body: string | FormData;
}

export interface ServiceReply {
  status: number;
  text: string;
}

async function readLimitedText({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new AppError('aiFailed', `reply body exceeds ${MAX_REPLY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function postWithRetries(
  settings: AiServiceSettings,
  { path, body }: ServiceRequest,
  signal: AbortSignal,
): Promise<ServiceReply> {
  const headers = {
    authorization: `Bearer ${settings.key}`,
    ...(typeof body === 'string' && { 'content-type': 'application/json' }),
  };
  // A redirect would send the photo to an address that the operator did not configure.
  const options = { method: 'POST', headers, body, signal, redirect: 'manual' } as const;
  for (let attemptCount = 1; ; attemptCount++) {
    const response = await fetch(settings.baseUrl + path, options);
    const text = await readLimitedText(response);
    const delayMs = getRetryDelayMs(response, attemptCount);
    if (delayMs === null) return { status: response.status, text };
    await waitForDelay(delayMs, undefined, { signal });
  }
}

/** Sends `request`, repeats it after transient errors, and resolves to the last reply. */
export async function postToService(
  settings: AiServiceSettings,
  request: ServiceRequest,
  signal: AbortSignal,
): Promise<ServiceReply> {
  try {
    return await postWithRetries(settings, request, signal);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    if (signal.aborted) throw new AppError('aiTimeout', `POST ${request.path} was aborted`);
    throw new AppError('aiFailed', `POST ${request.path} to AI_SERVICE_URL got no reply`, {
      cause,
    });
  }
}

/** Returns the text of a successful `reply`. Errors omit the text, which can echo the request. */
export function getSuccessText(
  { status, text }: ServiceReply,
  path: ServiceRequest['path'],
): string {
  if (status === 200) return text;
  const isRefused = moderationReplySchema.safeParse(parseJson(text)).success;
  const code = isRefused ? 'moderationRefused' : 'aiFailed';
  throw new AppError(code, `POST ${path} returned status ${status}`);
}

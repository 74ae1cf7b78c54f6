import type { Response } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { AppError, getErrorCode, type ErrorCode } from '../../../../common/errors';
import { documentIdSchema } from '../../../../common/social';
import { logError } from '../../logError';
import type { ServerContext } from '../../ServerContext';
import { authorizeDownload, discardUpload, storeUpload } from './uploads';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  accountNotFound: 403,
  accountSuspended: 403,
  notFound: 404,
  mediaTooLarge: 413,
  unsupportedMedia: 415,
  uploadLimitReached: 429,
  unknown: 500,
};

async function authenticateRequest({ auth }: ServerContext, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) throw new AppError('unauthenticated', 'Authorization has no bearer token');
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError)) throw error;
    throw new AppError('unauthenticated', `idToken was refused with code ${error.code}`);
  }
}

async function sendMedia(
  context: ServerContext,
  uid: string,
  mediaKey: string,
  request: Request,
  response: Response,
): Promise<void> {
  const { size, contentType } = await authorizeDownload(context, uid, mediaKey);
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${size}`).end();
    return;
  }
  // A malformed Range header, or one with several ranges, gets the whole file.
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const bytes = await context.blobStore.readBlob(mediaKey, range);
  if (!bytes) throw new AppError('notFound', `mediaKey ${mediaKey} was deleted during the read`);
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  response.set({ 'Content-Type': contentType, 'Accept-Ranges': 'bytes' }).send(bytes);
}

async function routeRequest(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const uid = await authenticateRequest(context, request);
  if (request.method === 'POST') {
    // A request without a body has no rawBody.
    const mediaKey = await storeUpload(context, uid, request.rawBody ?? Buffer.alloc(0));
    response.status(201).json({ mediaKey });
    return;
  }
  const mediaKey = documentIdSchema.safeParse(request.path.slice(1)).data;
  if (!mediaKey) throw new AppError('notFound', 'request.path is not a media key');
  if (request.method === 'GET' || request.method === 'HEAD') {
    await sendMedia(context, uid, mediaKey, request, response);
  } else if (request.method === 'DELETE') {
    await discardUpload(context, uid, mediaKey);
    response.status(204).end();
  } else {
    throw new AppError('invalidRequest', `method ${request.method} is not supported`);
  }
}

/** Serves `POST /`, `GET /{mediaKey}` and `DELETE /{mediaKey}`. A failure's body is `{ errorCode }`. */
export async function handleMediaRequest(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  // A cached response would outlive the friendship that allowed it.
  response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await routeRequest(context, request, response);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'unknown') logError(`${request.method} of snapMedia failed`, error);
    response.status(STATUS_BY_ERROR_CODE[errorCode] ?? 400).json({ errorCode });
  }
}

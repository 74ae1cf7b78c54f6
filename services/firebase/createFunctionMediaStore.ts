import { z } from 'zod';
import { SNAP_MEDIA_FUNCTION_NAME } from '../../common/callables/snaps';
import { AppError, errorCodeSchema } from '../../common/errors';
import { MAX_MEDIA_BYTES } from '../../common/social';
import type { FileStore } from '../FileStore';
import type { MediaStore, UploadOptions } from '../SocialServices';
import { awaitFirebase } from './convertFirebaseError';
import type { FirebaseClients } from './FirebaseClients';
import { runWithDeadline } from './runWithDeadline';

export interface UploadRequest extends UploadOptions {
  url: string;
  headers: Record<string, string>;
}

/** Posts a file as the request body. Resolves for every HTTP status, and rejects without a reply. */
export type FileUploader = (
  fileUri: string,
  request: UploadRequest,
) => Promise<{ status: number; body: string }>;

const uploadResponseSchema = z.object({ mediaKey: z.string() });
const failureResponseSchema = z.object({ errorCode: errorCodeSchema });

function throwUnreachable(cause: unknown): never {
  throw new AppError('serverUnreachable', 'snapMedia sent no reply', { cause });
}

/** A `body` without an error code comes from a proxy or gateway, not from the function. */
function createResponseError(status: number, body: string): AppError {
  const message = `snapMedia returned status ${status}`;
  try {
    return new AppError(failureResponseSchema.parse(JSON.parse(body)).errorCode, message);
  } catch {
    return new AppError('serverUnreachable', message);
  }
}

/** The client of the HTTP function `snapMedia`. */
export function createFunctionMediaStore(
  { auth, functionsBaseUrl }: Pick<FirebaseClients, 'auth' | 'functionsBaseUrl'>,
  fileStore: Pick<FileStore, 'getByteCount'>,
  uploadFile: FileUploader,
): MediaStore {
  const endpointUrl = `${functionsBaseUrl}/${SNAP_MEDIA_FUNCTION_NAME}`;

  async function getAuthHeaders(): Promise<Record<string, string>> {
    // A session opens from the last known user, before Auth has restored it.
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null');
    return { Authorization: `Bearer ${await awaitFirebase(auth.currentUser.getIdToken())}` };
  }

  /** A slow upload may take any time, as long as bytes keep leaving. */
  const uploadUntilStalled: FileUploader = (fileUri, request) =>
    runWithDeadline(({ signal, extendDeadline }) => {
      const controller = new AbortController();
      for (const source of [signal, request.signal]) {
        if (source.aborted) controller.abort();
        source.addEventListener('abort', () => controller.abort());
      }
      const onProgress = (progress: number): void => {
        extendDeadline();
        request.onProgress(progress);
      };
      return uploadFile(fileUri, { ...request, signal: controller.signal, onProgress }).catch(
        throwUnreachable,
      );
    });

  return {
    async put(fileUri, options) {
      const headers = { ...(await getAuthHeaders()), 'Content-Type': 'application/octet-stream' };
      const byteCount = await fileStore.getByteCount(fileUri);
      if (byteCount > MAX_MEDIA_BYTES) {
        throw new AppError('mediaTooLarge', `byteCount ${byteCount} exceeds ${MAX_MEDIA_BYTES}`);
      }
      const { status, body } = await uploadUntilStalled(fileUri, {
        ...options,
        url: endpointUrl,
        headers,
      });
      if (status !== 201) throw createResponseError(status, body);
      return uploadResponseSchema.parse(JSON.parse(body)).mediaKey;
    },
    getUrl: async (mediaKey) => ({
      uri: `${endpointUrl}/${mediaKey}`,
      headers: await getAuthHeaders(),
    }),
    async delete(mediaKey) {
      const request = { method: 'DELETE', headers: await getAuthHeaders() };
      await runWithDeadline(async ({ signal }) => {
        const response = await fetch(`${endpointUrl}/${mediaKey}`, { ...request, signal }).catch(
          throwUnreachable,
        );
        if (!response.ok) throw createResponseError(response.status, await response.text());
      });
    },
  };
}

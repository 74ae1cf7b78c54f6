import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { CallableDefinition } from '../../common/callables/defineCallable';
import { getErrorCode, type ErrorCode } from '../../common/errors';
import type { FunctionMap } from './FunctionMap';
import { logError } from './logError';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unknown: 'internal',
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
};

/** The client receives `errorCode` alone, because an `AppError`'s message can describe other users. */
export function createHttpsError(errorCode: ErrorCode): HttpsError {
  const status = STATUS_BY_ERROR_CODE[errorCode] ?? 'failed-precondition';
  return new HttpsError(status, errorCode, { errorCode });
}

/**
 * Creates the callable of `definition`, as a map from `definition.name` that a factory spreads.
 * `handler` receives the caller's uid and the parsed request.
 * An ID token outlives its account, so `handler` must read the account with
 * `runAccountTransaction` or `readAccount`, which reject with 'accountNotFound'.
 */
export function createCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  definition: CallableDefinition<RequestSchema, ResponseSchema>,
  handler: (
    uid: string,
    request: z.output<RequestSchema>,
    idToken: DecodedIdToken,
  ) => Promise<z.input<ResponseSchema> | void>,
  options: CallableOptions = {},
): FunctionMap {
  const callable = onCall(options, async ({ auth, data }): Promise<unknown> => {
    if (!auth) throw createHttpsError('unauthenticated');
    const request = definition.requestSchema.safeParse(data);
    if (!request.success) throw createHttpsError('invalidRequest');
    try {
      const response = (await handler(auth.uid, request.data, auth.token)) ?? {};
      // The callable protocol encodes undefined as null, which optional fields reject; JSON omits it.
      return JSON.parse(JSON.stringify(response));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unknown') logError(`Callable ${definition.name} failed`, error);
      throw createHttpsError(errorCode);
    }
  });
  return { [definition.name]: callable };
}

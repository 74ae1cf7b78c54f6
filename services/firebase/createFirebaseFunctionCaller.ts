import { httpsCallable, type Functions } from 'firebase/functions';
import { AppError } from '../../common/errors';
import type { FunctionCaller } from '../FunctionCaller';
import { awaitFirebase } from './convertFirebaseError';

const DEFAULT_TIMEOUT_MS = 70_000;

export function createFirebaseFunctionCaller(functions: Functions): FunctionCaller {
  return {
    async callFunction(definition, request, options) {
      const sendRequest = httpsCallable(functions, definition.name, {
        timeout: options?.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      // The SDK encodes an undefined property as null, which an optional field rejects.
      const jsonRequest: unknown = JSON.parse(JSON.stringify(request));
      const response = await awaitFirebase(sendRequest(jsonRequest));
      const parseResult = definition.responseSchema.safeParse(response.data);
      if (parseResult.success) return parseResult.data;
      // The function ran, so the code must be one that `isOutcomeUnknown` accepts.
      throw new AppError(
        'unknown',
        `Response of ${definition.name} does not match responseSchema`,
        {
          cause: parseResult.error,
        },
      );
    },
  };
}

import { httpsCallable, type Functions } from 'firebase/functions';
import { AppError } from '../../common/errors';
import type { FunctionCaller } from '../FunctionCaller';
import { awaitFirebase } from './convertFirebaseError';
import { REQUEST_TIMEOUT_MS } from './runWithDeadline';

export function createFirebaseFunctionCaller(functions: Functions): FunctionCaller {
  return {
    async callFunction(definition, request, options) {
      const timeout = options?.timeoutMs ?? REQUEST_TIMEOUT_MS;
      const sendRequest = httpsCallable(functions, definition.name, { timeout });
      // The SDK encodes an undefined property as null, which an optional field rejects.
      const jsonRequest: unknown = JSON.parse(JSON.stringify(request));
      // The SDK's own timer starts only once it has an ID token.
      const response = await awaitFirebase(sendRequest(jsonRequest), timeout);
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

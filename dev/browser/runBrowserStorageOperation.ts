import { AppError } from '../../common/errors';

/** Runs `operation` and converts its failure to the `AppError` 'diskFull' or 'storageFailed'. */
export async function runBrowserStorageOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const isQuotaExceeded = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw new AppError(isQuotaExceeded ? 'diskFull' : 'storageFailed', String(error), {
      cause: error,
    });
  }
}

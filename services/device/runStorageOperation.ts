import { Paths } from 'expo-file-system';
import { AppError } from '../../common/errors';

/** Android's file and SQLite errors, and iOS's errors in English. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|SQLITE_FULL|disk is full/i;
/** iOS localises its error messages, so a failure with less free space than this also counts. */
const MIN_FREE_BYTE_COUNT = 20 * 1024 * 1024;

/** Runs `operation` and converts its failure to the `AppError` 'diskFull' or 'storageFailed'. */
export async function runStorageOperation<Result>(
  operationName: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const isDiskFull =
      DISK_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT;
    throw new AppError(isDiskFull ? 'diskFull' : 'storageFailed', `${operationName} failed`, {
      cause: error,
    });
  }
}

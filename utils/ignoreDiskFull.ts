import { getErrorCode } from '../common/errors';

/** Rethrows any other `error`. For a write that a deletion can do without. */
export function ignoreDiskFull(error: unknown): void {
  if (getErrorCode(error) !== 'diskFull') throw error;
}

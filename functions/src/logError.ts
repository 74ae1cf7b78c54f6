import { error as writeErrorLog } from 'firebase-functions/logger';

/** Logs the stack trace of `error` only: its other properties can hold request data. */
export function logError(message: string, error: unknown): void {
  writeErrorLog(message, { stack: error instanceof Error ? error.stack : typeof error });
}

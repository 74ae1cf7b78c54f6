import { AppError, getErrorCode, type ErrorCode } from '../common/errors';
import type { Services } from '../services/Services';
import type { UserSession } from './UserSession';

/** After these errors the server may or may not have run the request. */
const UNKNOWN_OUTCOME_CODES: ErrorCode[] = [
  'offline',
  'serverUnreachable',
  'unauthenticated',
  'unknown',
];

export function isOutcomeUnknown(error: unknown): boolean {
  return UNKNOWN_OUTCOME_CODES.includes(getErrorCode(error));
}

export function assertOnline(services: Services): void {
  if (!services.connectivity.isOnline()) throw new AppError('offline', 'The device is offline');
}

/** Runs `task` now if the device is online, and again on each reconnection during `session`. */
export function runWhenOnline(session: UserSession, task: () => Promise<void>): void {
  const { connectivity, reportError } = session.services;
  const runTask = (): void => {
    if (connectivity.isOnline()) task().catch(reportError);
  };
  session.onEnd(connectivity.subscribe(runTask));
  runTask();
}

/** Resolves after `delayMs`, or sooner when the connection changes or the session ends. */
export function waitBeforeRetry(session: UserSession, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const stopWaiting = (): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(stopWaiting, delayMs);
    const unsubscribe = session.services.connectivity.subscribe(stopWaiting);
    session.onEnd(stopWaiting);
  });
}

/** Settles like `request`, or rejects with 'offline' as soon as the device loses its connection. */
export function rejectWhenOffline<Result>(
  { connectivity }: Services,
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = connectivity.subscribe(() => {
      if (!connectivity.isOnline()) reject(new AppError('offline', 'The connection was lost'));
    });
    void request.then(resolve, reject).finally(unsubscribe);
  });
}

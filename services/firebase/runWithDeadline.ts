import { AppError } from '../../common/errors';

export const REQUEST_TIMEOUT_MS = 70_000;

interface Deadline {
  /** Aborts when the deadline passes. */
  signal: AbortSignal;
  /** Restarts the timer, for a request that has made progress. */
  extendDeadline: () => void;
}

/** Settles like `sendRequest`, or rejects with 'serverUnreachable' after `timeoutMs`. */
export function runWithDeadline<Result>(
  sendRequest: (deadline: Deadline) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    const extendDeadline = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new AppError('serverUnreachable', `No reply within timeoutMs ${timeoutMs}`));
        controller.abort();
      }, timeoutMs);
    };
    extendDeadline();
    sendRequest({ signal: controller.signal, extendDeadline }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getNowMs(): number;
  /** Returns a signal that aborts after `timeoutMs`. */
  createTimeoutSignal(timeoutMs: number): AbortSignal;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  createTimeoutSignal: (timeoutMs) => AbortSignal.timeout(timeoutMs),
};

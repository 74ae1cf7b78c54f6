import type { Clock } from '../../../functions/src/Clock';

const START_TIME_MS = Date.UTC(2030, 0, 1);

export interface FakeClock extends Clock {
  /** Moves the time forward and aborts the timeout signals that become due. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let nowMs = START_TIME_MS;
  const timeouts: { abortAt: number; controller: AbortController }[] = [];
  return {
    getNowMs: () => nowMs,
    createTimeoutSignal(timeoutMs) {
      const controller = new AbortController();
      timeouts.push({ abortAt: nowMs + timeoutMs, controller });
      return controller.signal;
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const { abortAt, controller } of timeouts) {
        if (abortAt <= nowMs) controller.abort();
      }
    },
  };
}

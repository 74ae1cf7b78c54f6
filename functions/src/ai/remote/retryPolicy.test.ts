import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getRetryDelayMs } from './retryPolicy';

function createResponse(status: number, retryAfter?: string) {
  return { status, headers: new Headers(retryAfter ? { 'retry-after': retryAfter } : {}) };
}

describe('getRetryDelayMs', () => {
  it.each([408, 429, 500, 503])('retries status %i', (status) => {
    expect(getRetryDelayMs(createResponse(status), 1)).toBe(500);
  });

  it.each([200, 307, 400, 401, 404, 409])('does not retry status %i', (status) => {
    expect(getRetryDelayMs(createResponse(status, '1'), 1)).toBeNull();
  });

  it('doubles the delay and stops after four attempts', () => {
    const delays = [1, 2, 3, 4].map((count) => getRetryDelayMs(createResponse(503), count));

    expect(delays).toEqual([500, 1000, 2000, null]);
  });

  it('honours Retry-After in seconds', () => {
    expect(getRetryDelayMs(createResponse(429, '7'), 1)).toBe(7000);
  });

  it('honours Retry-After as a date', () => {
    vi.setSystemTime('2027-01-10T12:00:00Z');
    onTestFinished(() => void vi.useRealTimers());

    expect(getRetryDelayMs(createResponse(429, 'Sun, 10 Jan 2027 12:00:20 GMT'), 1)).toBe(20_000);
  });

  it('ignores an invalid Retry-After', () => {
    expect(getRetryDelayMs(createResponse(429, 'soon'), 1)).toBe(500);
  });

  it("does not retry when Retry-After exceeds the job's deadline", () => {
    expect(getRetryDelayMs(createResponse(429, '120'), 1)).toBeNull();
  });
});

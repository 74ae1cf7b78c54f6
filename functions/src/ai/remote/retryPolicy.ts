import { AI_PROVIDER_TIMEOUT_MS } from '../../../../common/aiJobs';

const MAX_ATTEMPT_COUNT = 4;
const FIRST_BACKOFF_MS = 500;

function isTransientStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}

/** `Retry-After` holds seconds or an HTTP date. Returns NaN when it is absent or invalid. */
function parseRetryAfterMs(header: string | null): number {
  if (!header) return NaN;
  const seconds = Number(header);
  return Math.max(0, Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * 1000);
}

/** Returns the delay before the next attempt, or null when the request must not be repeated. */
export function getRetryDelayMs(
  { status, headers }: Pick<Response, 'status' | 'headers'>,
  attemptCount: number,
): number | null {
  if (!isTransientStatus(status) || attemptCount >= MAX_ATTEMPT_COUNT) return null;
  const retryAfterMs = parseRetryAfterMs(headers.get('retry-after'));
  if (Number.isNaN(retryAfterMs)) return FIRST_BACKOFF_MS * 2 ** (attemptCount - 1);
  return retryAfterMs < AI_PROVIDER_TIMEOUT_MS ? retryAfterMs : null;
}

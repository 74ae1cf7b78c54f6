import { AppError } from '../../../common/errors';
import { runAccountTransaction } from '../accounts/lockAccount';
import type { ServerContext } from '../ServerContext';
import { getUserCollection } from './socialDocuments';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** Per user. A window starts with its first request. */
export const RATE_LIMITS = {
  /** Every `sendFriendRequest` is one look-up, whatever its outcome. */
  friendRequest: { maxRequestCount: 100, windowMs: HOUR_MS },
  upload: { maxRequestCount: 200, windowMs: DAY_MS },
  report: { maxRequestCount: 50, windowMs: DAY_MS },
};

/** Counts one `action` of `uid`. Rejects with 'rateLimited' or 'accountNotFound'. */
export function enforceRateLimit(
  context: ServerContext,
  uid: string,
  action: keyof typeof RATE_LIMITS,
): Promise<void> {
  const { maxRequestCount, windowMs } = RATE_LIMITS[action];
  const reference = getUserCollection(context.firestore, uid, 'rateLimits').doc(action);
  return runAccountTransaction(context, uid, async ({ transaction, nowMs }) => {
    const storedUsage = (await transaction.get(reference)).data();
    const usage =
      storedUsage && storedUsage.windowEndsAt > nowMs
        ? storedUsage
        : { windowEndsAt: nowMs + windowMs, requestCount: 0 };
    if (usage.requestCount >= maxRequestCount) {
      throw new AppError('rateLimited', `${action} count reached ${maxRequestCount}`);
    }
    transaction.set(reference, { ...usage, requestCount: usage.requestCount + 1 });
  });
}

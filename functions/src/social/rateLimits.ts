import type { Transaction } from 'firebase-admin/firestore';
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
  handleCheck: { maxRequestCount: 200, windowMs: HOUR_MS },
  upload: { maxRequestCount: 200, windowMs: DAY_MS },
  report: { maxRequestCount: 50, windowMs: DAY_MS },
};

type LimitedAction = keyof typeof RATE_LIMITS;

/** Counts one `action` of `uid`, who needs no account. Rejects with 'rateLimited'. */
export async function countRequest(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  uid: string,
  action: LimitedAction,
): Promise<void> {
  const { maxRequestCount, windowMs } = RATE_LIMITS[action];
  const reference = getUserCollection(firestore, uid, 'rateLimits').doc(action);
  const storedUsage = (await transaction.get(reference)).data();
  const nowMs = clock.getNowMs();
  const usage =
    storedUsage && storedUsage.windowEndsAt > nowMs
      ? storedUsage
      : { windowEndsAt: nowMs + windowMs, requestCount: 0 };
  if (usage.requestCount >= maxRequestCount) {
    throw new AppError('rateLimited', `${action} count reached ${maxRequestCount}`);
  }
  transaction.set(reference, { ...usage, requestCount: usage.requestCount + 1 });
}

/** Counts one `action` in a transaction of its own. Rejects with 'rateLimited' or 'accountNotFound'. */
export function enforceRateLimit(
  context: ServerContext,
  uid: string,
  action: LimitedAction,
): Promise<void> {
  return runAccountTransaction(context, uid, ({ transaction }) =>
    countRequest(context, transaction, uid, action),
  );
}

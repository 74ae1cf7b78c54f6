import type { Transaction } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../accounts/lockAccount';
import { consumeQuota, DAY_MS, HOUR_MS, type RateLimit } from '../consumeQuota';
import type { ServerContext } from '../ServerContext';
import { getUserCollection } from './socialDocuments';

/** Per user. */
export const RATE_LIMITS = {
  /** Every `sendFriendRequest` is one look-up, whatever its outcome. */
  friendRequest: { maxRequestCount: 100, windowMs: HOUR_MS },
  handleCheck: { maxRequestCount: 200, windowMs: HOUR_MS },
  upload: { maxRequestCount: 200, windowMs: DAY_MS, errorCode: 'uploadLimitReached' },
  storedUpload: {
    maxRequestCount: Infinity,
    maxByteCount: 250 * 1024 * 1024,
    windowMs: DAY_MS,
    errorCode: 'uploadLimitReached',
  },
  report: { maxRequestCount: 50, windowMs: DAY_MS },
  /** Withdrawals of snaps that are not shared. A shared snap can always be withdrawn. */
  unsharedWithdrawal: { maxRequestCount: 1000, windowMs: DAY_MS },
  /** Calls of `resumeAiJob` for a job that the server does not know. */
  unknownJob: { maxRequestCount: 200, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;

type LimitedAction = keyof typeof RATE_LIMITS;

/** Counts one `action` of `uid`, who needs no account. Rejects past its limit. */
export function countRequest(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  uid: string,
  action: LimitedAction,
  byteCount?: number,
): Promise<void> {
  const reference = getUserCollection(firestore, uid, 'rateLimits').doc(action);
  const limit = RATE_LIMITS[action];
  return consumeQuota(transaction, { reference, limit, nowMs: clock.getNowMs(), byteCount });
}

/** Counts one `action` in a transaction of its own. Also rejects with 'accountNotFound'. */
export function enforceRateLimit(
  context: ServerContext,
  uid: string,
  action: LimitedAction,
): Promise<void> {
  return runAccountTransaction(context, uid, ({ transaction }) =>
    countRequest(context, transaction, uid, action),
  );
}

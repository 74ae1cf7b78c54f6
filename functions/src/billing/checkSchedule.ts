import { hasActivePlan, type Account } from '../../../common/account';
import { DAY_MS, HOUR_MS } from '../consumeQuota';
import type { GrantRecord } from './billingDocuments';

const MINUTE_MS = 60 * 1000;

const MIN_RENEWAL_RETRY_MS = 5 * MINUTE_MS;
const MAX_RENEWAL_RETRY_MS = 6 * HOUR_MS;
const DAILY_REFUND_CHECK_DURATION_MS = 35 * DAY_MS;
const PACK_REFUND_WINDOW_MS = 180 * DAY_MS;

/** A subscription is polled daily and at its period's end, then with exponential backoff. */
export function getPlanCheckTime(
  account: Account,
  hasOpenSubscription: boolean,
  nowMs: number,
): number | null {
  if (!hasOpenSubscription) return account.planRenewsAt;
  const periodEndMs = account.planRenewsAt ?? 0;
  if (hasActivePlan(account, nowMs)) return Math.min(periodEndMs, nowMs + DAY_MS);
  const overdueMs = nowMs - periodEndMs;
  return nowMs + Math.min(Math.max(overdueMs, MIN_RENEWAL_RETRY_MS), MAX_RENEWAL_RETRY_MS);
}

/** Daily at first, then weekly. Null once no refund or reversal is expected, or it would change nothing. */
export function getRefundCheckTime(
  { grantedAt, revokedAt, period }: Pick<GrantRecord, 'grantedAt' | 'revokedAt' | 'period'>,
  nowMs: number,
): number | null {
  const changedAt = revokedAt ?? grantedAt;
  if (nowMs >= (period?.endsAt ?? changedAt + PACK_REFUND_WINDOW_MS)) return null;
  return nowMs + (nowMs - changedAt < DAILY_REFUND_CHECK_DURATION_MS ? DAY_MS : 7 * DAY_MS);
}

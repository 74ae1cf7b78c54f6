import type { DocumentReference } from 'firebase-admin/firestore';
import { hasActivePlan } from '../../../common/account';
import { runAccountTransaction } from '../accounts/lockAccount';
import { DAY_MS } from '../consumeQuota';
import type { ServerContext } from '../ServerContext';
import type { SubscriptionRecord } from './billingDocuments';

/** A wrong server setting also causes rejections, so polling continues for this long. */
export const MAX_REJECTION_DURATION_MS = 30 * DAY_MS;

/**
 * Records that the storefront rejected a poll of the subscription `reference`. Once the paid period
 * has ended, no renewal is expected any more. The next successful poll replaces the record.
 */
export function recordRejection(
  context: ServerContext,
  uid: string,
  reference: DocumentReference<SubscriptionRecord>,
): Promise<void> {
  return runAccountTransaction(context, uid, async ({ transaction, data: account, nowMs }) => {
    const subscription = (await transaction.get(reference)).data();
    if (subscription?.status !== 'open') return;
    const { firstRejectedAt = nowMs, renewalTier } = subscription;
    transaction.update(reference, {
      firstRejectedAt,
      renewalTier: hasActivePlan(account, nowMs) ? renewalTier : null,
      status: nowMs - firstRejectedAt < MAX_REJECTION_DURATION_MS ? 'open' : 'closed',
    });
  });
}

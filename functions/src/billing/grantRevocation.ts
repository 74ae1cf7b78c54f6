import type { DocumentReference } from 'firebase-admin/firestore';
import { hasActivePlan } from '../../../common/account';
import { runAccountTransaction, updateAccount, type LockedAccount } from '../accounts/lockAccount';
import { cancelFundedJobs } from '../ai/jobs/cancelFundedJobs';
import type { ServerContext } from '../ServerContext';
import { appendLedgerEntries } from '../tokens/ledger';
import { startPlanPeriod } from '../tokens/planPeriods';
import { revokePack, revokePlanPeriod } from '../tokens/revocation';
import { getSubscriptions, type GrantRecord } from './billingDocuments';
import { getRefundCheckTime } from './checkSchedule';

/** Takes back what remains of the refunded grant `reference`, held tokens included. */
export function revokeGrant(
  context: ServerContext,
  uid: string,
  reference: DocumentReference<GrantRecord>,
): Promise<void> {
  return runAccountTransaction(context, uid, async (account) => {
    const { transaction, nowMs } = account;
    const grant = (await transaction.get(reference)).data();
    if (!grant || grant.revokedAt) return;
    const { period, tokenCount } = grant;
    const { planTier, planRenewsAt } = account.data;
    let revokedTokenCount = 0;
    if (!period) {
      await cancelFundedJobs(context.firestore, account, tokenCount);
      revokedTokenCount = revokePack(account, tokenCount, reference.id);
    } else if (period.planTier === planTier && period.endsAt === planRenewsAt) {
      revokedTokenCount = revokePlanPeriod(account, reference.id);
      // A refund does not always cancel the subscription, which may still renew.
      updateAccount(account, { planCheckAt: nowMs });
    }
    const refundCheckAt = getRefundCheckTime({ ...grant, revokedAt: nowMs }, nowMs);
    transaction.update(reference, { revokedAt: nowMs, revokedTokenCount, refundCheckAt });
  });
}

/** Returns the revoked tokens of `grant`, with its plan unless another one has started. */
function restoreTokens(account: LockedAccount, grant: GrantRecord, refId: string): void {
  const { period, revokedTokenCount: tokenCount = 0 } = grant;
  if (!period) {
    appendLedgerEntries(account, [{ kind: 'permanent', delta: tokenCount, reason: 'pack', refId }]);
    return;
  }
  if (period.endsAt <= account.nowMs) return;
  if (hasActivePlan(account.data, account.nowMs)) {
    appendLedgerEntries(account, [{ kind: 'plan', delta: tokenCount, reason: 'planGrant', refId }]);
  } else {
    startPlanPeriod(account, { ...period, renewalTier: null, tokenCount, refId });
  }
}

/** Undoes `revokeGrant`, after the storefront has reversed its refund. */
export function reinstateGrant(
  context: ServerContext,
  uid: string,
  reference: DocumentReference<GrantRecord>,
): Promise<void> {
  const closedSubscriptions = getSubscriptions(context.firestore)
    .where('uid', '==', uid)
    .where('status', '==', 'closed');
  return runAccountTransaction(context, uid, async (account) => {
    const { transaction, nowMs } = account;
    const grant = (await transaction.get(reference)).data();
    if (!grant?.revokedAt) return;
    const subscriptions = grant.period ? (await transaction.get(closedSubscriptions)).docs : [];
    restoreTokens(account, grant, reference.id);
    // The next poll learns whether each subscription renews, and closes it again if not.
    for (const { ref } of subscriptions) transaction.update(ref, { status: 'open' });
    if (grant.period) updateAccount(account, { planCheckAt: nowMs });
    const refundCheckAt = getRefundCheckTime({ ...grant, revokedAt: null }, nowMs);
    transaction.update(reference, { revokedAt: null, revokedTokenCount: 0, refundCheckAt });
  });
}

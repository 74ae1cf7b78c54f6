import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runAccountTransaction, updateAccount } from '../accounts/lockAccount';
import { processDueDocuments } from '../processDueDocuments';
import type { ServerContext } from '../ServerContext';
import { revokePack, revokePlanPeriod } from '../tokens/revocation';
import { getGrants, type GrantRecord } from './billingDocuments';
import { DAY_MS, getRefundCheckTime } from './checkSchedule';
import type { ReceiptVerifierLoader } from './ReceiptVerifier';
import { acknowledgePurchase } from './verifyReceipt';

/** Google Play refunds a purchase that is not acknowledged within this time. */
const ACKNOWLEDGEMENT_WINDOW_MS = 3 * DAY_MS;
const FAILURE_RETRY_MS = 60 * 60 * 1000;

function revokeGrant(
  context: ServerContext,
  uid: string,
  reference: DocumentReference<GrantRecord>,
): Promise<void> {
  return runAccountTransaction(context, uid, async (account) => {
    const grant = (await account.transaction.get(reference)).data();
    if (!grant || grant.revokedAt) return;
    const { period } = grant;
    const { planTier, planRenewsAt } = account.data;
    account.transaction.update(reference, { revokedAt: account.nowMs, refundCheckAt: null });
    if (!period) {
      revokePack(account, grant.tokenCount, reference.id);
    } else if (period.planTier === planTier && period.endsAt === planRenewsAt) {
      revokePlanPeriod(account, reference.id);
      // A refund does not always cancel the subscription, which may still renew.
      updateAccount(account, { planCheckAt: account.nowMs });
    }
  });
}

/** Takes back the grant `document` if its store has refunded it, and otherwise schedules the next check. */
export async function checkRefund(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
  document: QueryDocumentSnapshot<GrantRecord>,
): Promise<void> {
  const grant = document.data();
  const nowMs = context.clock.getNowMs();
  if (!grant.uid || grant.revokedAt) {
    await document.ref.update({ refundCheckAt: null });
    return;
  }
  // Written first, so that a grant whose check keeps failing does not precede the others in every run.
  await document.ref.update({ refundCheckAt: nowMs + FAILURE_RETRY_MS });
  const verifier = await loadReceiptVerifier(grant.store);
  if (await verifier.isRefunded(grant)) return revokeGrant(context, grant.uid, document.ref);
  if (!grant.period && nowMs - grant.grantedAt < ACKNOWLEDGEMENT_WINDOW_MS) {
    await acknowledgePurchase(verifier, await verifier.fetchPurchase(grant));
  }
  await document.ref.update({ refundCheckAt: getRefundCheckTime(grant, nowMs) });
}

/** Checks every grant whose `refundCheckAt` has passed. Runs may overlap. */
export function revokeRefundedPurchases(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const dueGrants = getGrants(context.firestore).where('refundCheckAt', '<=', nowMs);
  return processDueDocuments(dueGrants, (grant) =>
    checkRefund(context, loadReceiptVerifier, grant),
  );
}

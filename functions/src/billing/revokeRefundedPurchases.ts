import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS } from '../consumeQuota';
import { processDueDocuments } from '../processDueDocuments';
import type { ServerContext } from '../ServerContext';
import { getGrants, type GrantRecord } from './billingDocuments';
import { getRefundCheckTime } from './checkSchedule';
import { reinstateGrant, revokeGrant } from './grantRevocation';
import type { ReceiptVerifierLoader } from './ReceiptVerifier';
import { acknowledgePurchase } from './verifyReceipt';

/** Google Play refunds a purchase that is not acknowledged within this time. */
const ACKNOWLEDGEMENT_WINDOW_MS = 3 * DAY_MS;
const FAILURE_RETRY_MS = HOUR_MS;

/**
 * Follows the storefront's refund of the grant `document`, or its reversal, and schedules the next
 * check.
 */
export async function checkRefund(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
  document: QueryDocumentSnapshot<GrantRecord>,
): Promise<void> {
  const grant = document.data();
  const nowMs = context.clock.getNowMs();
  if (!grant.uid) {
    await document.ref.update({ refundCheckAt: null });
    return;
  }
  // Written first, so that a grant whose check keeps failing does not precede the others in every run.
  await document.ref.update({ refundCheckAt: nowMs + FAILURE_RETRY_MS });
  const verifier = await loadReceiptVerifier(grant.store);
  if (grant.revokedAt) {
    if (await verifier.isRefundReversed(grant))
      return reinstateGrant(context, grant.uid, document.ref);
  } else if (await verifier.isRefunded(grant)) {
    return revokeGrant(context, grant.uid, document.ref);
  } else if (!grant.period && nowMs - grant.grantedAt < ACKNOWLEDGEMENT_WINDOW_MS) {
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

import { getErrorCode } from '../../../common/errors';
import { ACCOUNTS_PATH } from '../../../common/firestorePaths';
import { runAccountTransaction } from '../accounts/lockAccount';
import { logError } from '../logError';
import { processDueDocuments } from '../processDueDocuments';
import type { ServerContext } from '../ServerContext';
import { findBuyerUid } from './accountTokens';
import type { SubscriptionRecord } from './billingDocuments';
import type { ReceiptVerifierLoader } from './ReceiptVerifier';
import { recordRejection } from './recordRejection';
import { queryOpenSubscriptions, updateRenewalState } from './renewalState';
import { applyPurchase } from './verifyReceipt';

async function pollSubscription(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
  uid: string,
  subscription: SubscriptionRecord,
): Promise<void> {
  const verifier = await loadReceiptVerifier(subscription.store);
  const purchase = await verifier.fetchPurchase(subscription);
  // One storefront account can resubscribe from another app account, which then owns the
  // subscription.
  const buyerUid = await findBuyerUid(context, purchase.accountToken);
  await applyPurchase(context, verifier, purchase, { uid: buyerUid ?? uid, buyerUid });
}

/**
 * Renews, changes or ends the plan of `uid` as the storefront reports. A subscription whose
 * storefront does not answer keeps its last known state and is polled again.
 */
export async function checkPlan(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
  uid: string,
): Promise<void> {
  const openSubscriptions = queryOpenSubscriptions(context.firestore, uid);
  for (const subscription of (await openSubscriptions.get()).docs) {
    try {
      await pollSubscription(context, loadReceiptVerifier, uid, subscription.data());
    } catch (error) {
      logError(`Poll of subscription ${subscription.id} failed`, error);
      if (getErrorCode(error) === 'invalidReceipt') {
        await recordRejection(context, uid, subscription.ref);
      }
    }
  }
  await runAccountTransaction(context, uid, async (account) => {
    const { docs } = await account.transaction.get(openSubscriptions);
    updateRenewalState(
      account,
      docs.map((document) => document.data()),
    );
  });
}

/** Checks every account whose `planCheckAt` has passed. Runs may overlap. */
export function checkDuePlans(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
): Promise<void> {
  const dueAccounts = context.firestore
    .collection(ACCOUNTS_PATH)
    .where('planCheckAt', '<=', context.clock.getNowMs());
  return processDueDocuments(dueAccounts, ({ id }) => checkPlan(context, loadReceiptVerifier, id));
}

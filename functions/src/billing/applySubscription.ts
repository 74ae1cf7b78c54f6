import type { Firestore } from 'firebase-admin/firestore';
import type { ReceiptOutcome } from '../../../common/callables/billing';
import { PLAN_TIERS, type PaidTier } from '../../../common/products';
import type { LockedAccount } from '../accounts/lockAccount';
import { createDocumentId, getSubscriptions, type SubscriptionRecord } from './billingDocuments';
import { grantPlanPeriod } from './grantPlanPeriod';
import { assertOwner, lockGrant } from './grants';
import type { PlanPurchase } from './ReceiptVerifier';
import { queryOpenSubscriptions, updateRenewalState } from './renewalState';

function getRenewalTier(
  account: LockedAccount,
  purchase: PlanPurchase,
  outcome: ReceiptOutcome,
): PaidTier | null {
  const isNextPeriodPaid =
    outcome === 'deferred' && purchase.expiresAt > (account.data.planRenewsAt ?? 0);
  const productId = isNextPeriodPaid ? purchase.productId : purchase.renewalProductId;
  return productId && PLAN_TIERS[productId];
}

/**
 * Applies the storefront's state of a subscription to `account`. `buyerUid` is the owner of the
 * purchase's account token; it takes precedence over the subscription's previous owner.
 */
export async function applySubscription(
  firestore: Firestore,
  account: LockedAccount,
  purchase: PlanPurchase,
  buyerUid: string | null,
): Promise<ReceiptOutcome> {
  const { transaction } = account;
  const uid = account.reference.id;
  const { store, productId, lookupKey, subscriptionKey, replacedSubscriptionKey } = purchase;
  const subscriptions = getSubscriptions(firestore);
  const reference = subscriptions.doc(createDocumentId(store, subscriptionKey));
  const replacedId = replacedSubscriptionKey && createDocumentId(store, replacedSubscriptionKey);

  const previousRecord = (await transaction.get(reference)).data();
  if (previousRecord?.status === 'replaced') return 'ended';
  assertOwner(uid, buyerUid ?? previousRecord?.uid);
  const otherRecords = (await transaction.get(queryOpenSubscriptions(firestore, uid))).docs
    .filter(({ id }) => id !== reference.id && id !== replacedId)
    .map((document) => document.data());

  const outcome = grantPlanPeriod(account, await lockGrant(firestore, account, purchase), purchase);
  const renewalTier = getRenewalTier(account, purchase, outcome);
  const isOpen = outcome !== 'ended' || renewalTier !== null;
  const status = isOpen ? 'open' : 'closed';
  const record: SubscriptionRecord = { uid, store, productId, lookupKey, renewalTier, status };
  transaction.set(reference, record);
  if (replacedId) {
    transaction.set(subscriptions.doc(replacedId), { status: 'replaced' }, { merge: true });
  }
  updateRenewalState(account, isOpen ? [record, ...otherRecords] : otherRecords);
  return outcome;
}

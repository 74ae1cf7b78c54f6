import { iterateDocuments } from '../iterateDocuments';
import type { ServerContext } from '../ServerContext';
import { getBillingAccounts, getGrants, getSubscriptions } from './billingDocuments';

/**
 * Removes `uid` from every billing document, after `users/{uid}` was deleted. Grants remain, so that
 * their receipts stay used, and a running subscription can be restored to another account.
 */
export async function deleteBillingData({ firestore }: ServerContext, uid: string): Promise<void> {
  const billingAccounts = getBillingAccounts(firestore);
  for await (const grant of iterateDocuments(getGrants(firestore).where('uid', '==', uid))) {
    await grant.ref.update({ uid: null, refundCheckAt: null });
  }
  const subscriptions = getSubscriptions(firestore).where('uid', '==', uid);
  for await (const subscription of iterateDocuments(subscriptions)) {
    await subscription.ref.update({ uid: null });
  }
  for await (const invitee of iterateDocuments(billingAccounts.where('inviterUid', '==', uid))) {
    await invitee.ref.update({ inviterUid: null });
  }
  await billingAccounts.doc(uid).delete();
}

import type { ServerContext } from '../ServerContext';
import {
  getBillingAccounts,
  getGrants,
  getSubscriptions,
  type GrantRecord,
  type SubscriptionRecord,
} from './billingDocuments';

type BillingExport = {
  inviteRewardCount: number;
  purchases: Pick<GrantRecord, 'store' | 'productId' | 'tokenCount' | 'grantedAt' | 'revokedAt'>[];
  subscriptions: Pick<SubscriptionRecord, 'store' | 'productId' | 'renewalTier' | 'status'>[];
};

/** Returns the billing data of `uid` as JSON, without purchase tokens or other users' IDs. */
export async function exportBillingData(
  { firestore }: ServerContext,
  uid: string,
): Promise<BillingExport> {
  const [billingAccount, grants, subscriptions] = await Promise.all([
    getBillingAccounts(firestore).doc(uid).get(),
    getGrants(firestore)
      .where('uid', '==', uid)
      .select('store', 'productId', 'tokenCount', 'grantedAt', 'revokedAt')
      .get(),
    getSubscriptions(firestore)
      .where('uid', '==', uid)
      .select('store', 'productId', 'renewalTier', 'status')
      .get(),
  ]);
  return {
    inviteRewardCount: billingAccount.data()?.inviteRewardCount ?? 0,
    purchases: grants.docs.map((grant) => grant.data()) as BillingExport['purchases'],
    subscriptions: subscriptions.docs.map((subscription) =>
      subscription.data(),
    ) as BillingExport['subscriptions'],
  };
}

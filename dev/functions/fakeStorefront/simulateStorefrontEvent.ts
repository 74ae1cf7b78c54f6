import type { Receipt } from '../../../common/callables/billing';
import {
  readAccount,
  runAccountTransaction,
  updateAccount,
} from '../../../functions/src/accounts/lockAccount';
import { getGrants } from '../../../functions/src/billing/billingDocuments';
import { checkPlan } from '../../../functions/src/billing/checkDuePlans';
import type { ReceiptVerifierLoader } from '../../../functions/src/billing/ReceiptVerifier';
import { checkRefund } from '../../../functions/src/billing/revokeRefundedPurchases';
import { verifyReceipt } from '../../../functions/src/billing/verifyReceipt';
import type { ServerContext } from '../../../functions/src/ServerContext';
import type { StorefrontEvent } from '../../billing/fakeStorefrontCallable';
import {
  createFakePurchase,
  createPaidPeriod,
  findFakeSubscription,
  getFakePurchases,
  listFakePurchases,
  saveFakePurchase,
  type FakeSubscription,
} from './fakePurchases';

interface Simulation {
  context: ServerContext;
  loadVerifier: ReceiptVerifierLoader;
  uid: string;
}

/** Creates the subscription behind a paid plan that `updateDevAccount` set without the store. */
async function ensureSubscription(simulation: Simulation): Promise<FakeSubscription | undefined> {
  const { context, loadVerifier, uid } = simulation;
  const { planTier, planRenewsAt } = await readAccount(context, uid);
  const subscription = await findFakeSubscription(context, uid);
  if (subscription || planTier === 'none' || planTier === 'trial') return subscription;

  const productId = planTier === 'pro' ? 'pro_monthly' : 'pro_plus_monthly';
  const receipt = await createFakePurchase(context, uid, { productId });
  await getFakePurchases(context)
    .doc(receipt.token)
    .update({ expiresAt: planRenewsAt ?? 0 });
  await verifyReceipt(context, loadVerifier, uid, receipt);
  return findFakeSubscription(context, uid);
}

async function changeSubscription(
  simulation: Simulation,
  event: 'renew' | 'cancel' | 'lapse',
): Promise<void> {
  const { context, loadVerifier, uid } = simulation;
  const subscription = await ensureSubscription(simulation);
  const nowMs = context.clock.getNowMs();
  if (subscription) {
    const changes = {
      renew: createPaidPeriod(subscription.renewalProductId ?? subscription.productId, nowMs),
      cancel: { renewalProductId: null },
      lapse: { renewalProductId: null, expiresAt: nowMs },
    };
    await saveFakePurchase(context, { ...subscription, ...changes[event] });
  }
  if (event !== 'cancel') {
    await runAccountTransaction(context, uid, (account) => {
      if (account.data.planTier !== 'none') updateAccount(account, { planRenewsAt: nowMs });
    });
  }
  await checkPlan(context, loadVerifier, uid);
}

async function refundLatestPurchase({ context, loadVerifier, uid }: Simulation): Promise<void> {
  const purchases = await listFakePurchases(context, uid);
  const purchase = purchases.find(({ status }) => status === 'purchased');
  if (!purchase) return;
  await saveFakePurchase(context, {
    ...purchase,
    ...(purchase.kind === 'plan' && { renewalProductId: null }),
    status: 'revoked',
  });
  const grants = await getGrants(context.firestore).where('uid', '==', uid).get();
  for (const grant of grants.docs) await checkRefund(context, loadVerifier, grant);
}

async function approvePendingPurchases({ context, uid }: Simulation): Promise<Receipt[]> {
  const purchases = await listFakePurchases(context, uid);
  return Promise.all(
    purchases
      .filter(({ status }) => status === 'pending')
      .map((purchase) => saveFakePurchase(context, { ...purchase, status: 'purchased' })),
  );
}

/**
 * Changes the fake store, then runs the scheduled job's check for one account, because the emulator
 * fires no schedule. Resolves to the receipts that the store would deliver to the app.
 */
export async function simulateStorefrontEvent(
  simulation: Simulation,
  event: StorefrontEvent,
): Promise<Receipt[]> {
  if (event === 'approve') return approvePendingPurchases(simulation);
  if (event === 'refund') await refundLatestPurchase(simulation);
  else await changeSubscription(simulation, event);
  return [];
}

import { beforeEach, expect, it } from 'vitest';
import { FAKE_PERIOD_MS } from '../../dev/functions/fakeStorefront/fakePurchases';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { deleteBillingData } from '../../functions/src/billing/deleteBillingData';
import { exportBillingData } from '../../functions/src/billing/exportBillingData';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { createTestAccount, readLedgerRows } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

let storefront: ReturnType<typeof createTestStorefront>;
let uid: string;
let otherUid: string;

beforeEach(async () => {
  storefront = createTestStorefront();
  uid = await createTestAccount(storefront.context);
  otherUid = await createTestAccount(storefront.context);
});

async function deleteAccount() {
  await storefront.context.firestore.doc(`users/${uid}`).delete();
  await deleteBillingData(storefront.context, uid);
}

it('leaves the uid in no billing document, also when repeated', async () => {
  const { context } = storefront;
  await storefront.buyProduct(uid, 'tokens_100');
  await storefront.buyProduct(uid, 'pro_monthly');
  await redeemInvite(context, otherUid, (await readAccount(context, uid)).inviteCode);

  await deleteAccount();
  await deleteAccount();

  for (const path of [
    'purchases',
    'subscriptions',
    'billingAccounts',
    `users/${otherUid}/ledger`,
  ]) {
    const { docs } = await context.firestore.collection(path).get();
    expect(docs).not.toEqual([]);
    expect(JSON.stringify(docs.map((document) => [document.id, document.data()]))).not.toContain(
      uid,
    );
  }
});

it("keeps a deleted account's pack used", async () => {
  const receipt = await storefront.buyProduct(uid, 'tokens_100');
  await deleteAccount();

  await storefront.verifyReceipt(otherUid, receipt);

  expect(await readLedgerRows(storefront.context, otherUid)).toEqual([]);
});

it("restores a deleted account's subscription, with tokens from the next period", async () => {
  const accountToken = await issueAccountToken(storefront.context, uid);
  const receipt = await storefront.buyProduct(uid, 'pro_monthly', { accountToken });
  await deleteAccount();

  await storefront.verifyReceipt(otherUid, receipt);
  expect(await readAccount(storefront.context, otherUid)).toMatchObject({
    planTier: 'pro',
    planTokens: 0,
  });

  storefront.context.clock.advanceTime(FAKE_PERIOD_MS);
  await storefront.renewSubscription(receipt);
  await storefront.checkPlans();
  expect(await readLedgerRows(storefront.context, otherUid)).toEqual([['planGrant', 'plan', 300]]);
});

it('exports purchases without their store tokens', async () => {
  await storefront.buyProduct(uid, 'pro_monthly');
  const product = { store: 'appStore', productId: 'pro_monthly' };
  const grantedAt = storefront.context.clock.getNowMs();

  expect(await exportBillingData(storefront.context, uid)).toEqual({
    inviteRewardCount: 0,
    purchases: [{ ...product, tokenCount: 300, grantedAt, revokedAt: null }],
    subscriptions: [{ ...product, renewalTier: 'pro', status: 'open' }],
  });
});

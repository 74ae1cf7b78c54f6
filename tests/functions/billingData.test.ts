import { beforeEach, expect, it } from 'vitest';
import { FAKE_PERIOD_MS } from '../../dev/functions/fakeStore/fakePurchases';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { deleteBillingData } from '../../functions/src/billing/deleteBillingData';
import { exportBillingData } from '../../functions/src/billing/exportBillingData';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { createTestAccount, readLedgerRows } from '../support/server/testContext';
import { createTestStore } from '../support/stores/createTestStore';

let store: ReturnType<typeof createTestStore>;
let uid: string;
let otherUid: string;

beforeEach(async () => {
  store = createTestStore();
  uid = await createTestAccount(store.context);
  otherUid = await createTestAccount(store.context);
});

async function deleteAccount() {
  await store.context.firestore.doc(`users/${uid}`).delete();
  await deleteBillingData(store.context, uid);
}

it('leaves the uid in no billing document, also when repeated', async () => {
  const { context } = store;
  await store.buy(uid, 'tokens_100');
  await store.buy(uid, 'pro_monthly');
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
  const receipt = await store.buy(uid, 'tokens_100');
  await deleteAccount();

  await store.verify(otherUid, receipt);

  expect(await readLedgerRows(store.context, otherUid)).toEqual([]);
});

it("restores a deleted account's subscription, with tokens from the next period", async () => {
  const accountToken = await issueAccountToken(store.context, uid);
  const receipt = await store.buy(uid, 'pro_monthly', { accountToken });
  await deleteAccount();

  await store.verify(otherUid, receipt);
  expect(await readAccount(store.context, otherUid)).toMatchObject({
    planTier: 'pro',
    planTokens: 0,
  });

  store.context.clock.advance(FAKE_PERIOD_MS);
  await store.renew(receipt);
  await store.checkPlans();
  expect(await readLedgerRows(store.context, otherUid)).toEqual([['planGrant', 'plan', 300]]);
});

it('exports purchases without their store tokens', async () => {
  await store.buy(uid, 'pro_monthly');
  const product = { store: 'appStore', productId: 'pro_monthly' };
  const grantedAt = store.context.clock.getNowMs();

  expect(await exportBillingData(store.context, uid)).toEqual({
    inviteRewardCount: 0,
    purchases: [{ ...product, tokenCount: 300, grantedAt, revokedAt: null }],
    subscriptions: [{ ...product, renewalTier: 'pro', status: 'open' }],
  });
});

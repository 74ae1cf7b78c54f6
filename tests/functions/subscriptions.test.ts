import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AppError } from '../../common/errors';
import { TRIAL_DURATION_MS } from '../../common/tokens';
import { FAKE_PERIOD_MS } from '../../dev/functions/fakeStorefront/fakePurchases';
import { updateDevAccount } from '../../dev/functions/updateDevAccount';
import { readAccount, runAccountTransaction } from '../../functions/src/accounts/lockAccount';
import { startTrial } from '../../functions/src/accounts/startTrial';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { DAY_MS } from '../../functions/src/consumeQuota';
import { MAX_REJECTION_DURATION_MS } from '../../functions/src/billing/recordRejection';
import { spendTokens } from '../../functions/src/tokens/spending';
import { createTestAccount, readLedgerRows } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

const OUTAGE = new AppError('storeUnavailable', 'Outage');
const REJECTION = new AppError('invalidReceipt', 'Status 410');

let storefront: ReturnType<typeof createTestStorefront>;
let uid: string;

beforeEach(async () => {
  storefront = createTestStorefront();
  uid = await createTestAccount(storefront.context);
});

async function expectAccount(fields: object, accountUid = uid) {
  expect(await readAccount(storefront.context, accountUid)).toMatchObject(fields);
}

async function checkPlansAfter(durationMs: number) {
  storefront.context.clock.advanceTime(durationMs);
  await storefront.checkPlans();
}

/** Subscribes, lets the period end and has the store charge for the next one. */
async function prepareRenewal(accountUid = uid) {
  const receipt = await storefront.buyProduct(accountUid, 'pro_monthly');
  await updateDevAccount(storefront.context, accountUid, { planTokens: 120, permanentTokens: 50 });
  storefront.context.clock.advanceTime(FAKE_PERIOD_MS);
  await storefront.renewSubscription(receipt);
  return receipt;
}

describe('the trial', () => {
  it('expires to no plan', async () => {
    await startTrial(storefront.context, uid);

    await checkPlansAfter(TRIAL_DURATION_MS);

    await expectAccount({ planTier: 'none', planTokens: 0, planCheckAt: null, trialUsed: true });
  });

  it("starts from a first subscription's receipt", async () => {
    await storefront.buyProduct(uid, 'pro_plus_monthly', { hasFreeTrial: true });

    await expectAccount({
      planTier: 'trial',
      planTokens: 100,
      renewalTier: 'proPlus',
      trialUsed: true,
    });
  });

  it('grants no second 100 tokens from a receipt after startTrial', async () => {
    await startTrial(storefront.context, uid);
    storefront.context.clock.advanceTime(DAY_MS);

    await storefront.buyProduct(uid, 'pro_monthly', { hasFreeTrial: true });

    expect(await readLedgerRows(storefront.context, uid)).toEqual([['trialGrant', 'plan', 100]]);
    await expectAccount({ planTier: 'trial', renewalTier: 'pro' });
  });

  it('converts on the first paid period', async () => {
    const receipt = await storefront.buyProduct(uid, 'pro_monthly', { hasFreeTrial: true });
    storefront.context.clock.advanceTime(TRIAL_DURATION_MS);
    await storefront.renewSubscription(receipt);

    await storefront.checkPlans();

    await expectAccount({ planTier: 'pro', planTokens: 300 });
  });

  it('is not available after a paid plan', async () => {
    await storefront.buyProduct(uid, 'pro_monthly');
    storefront.context.clock.advanceTime(FAKE_PERIOD_MS);

    await expect(startTrial(storefront.context, uid)).rejects.toMatchObject({
      code: 'trialAlreadyUsed',
    });
  });
});

describe('a renewal', () => {
  it('replaces the plan tokens and leaves the permanent ones', async () => {
    await prepareRenewal();

    await storefront.checkPlans();

    await expectAccount({ planTier: 'pro', planTokens: 300, permanentTokens: 50 });
  });

  it('is granted once by overlapping and repeated runs', async () => {
    await prepareRenewal();

    await Promise.all([storefront.checkPlans(), storefront.checkPlans()]);
    await checkPlansAfter(DAY_MS);

    const rows = await readLedgerRows(storefront.context, uid);
    expect(rows.filter(([reason]) => reason === 'planGrant')).toHaveLength(2);
  });

  it('that the store charges early waits for the end of the period', async () => {
    const receipt = await storefront.buyProduct(uid, 'pro_monthly');
    storefront.context.clock.advanceTime(FAKE_PERIOD_MS - DAY_MS);
    await storefront.renewSubscription(receipt);

    expect(await storefront.verifyReceipt(uid, receipt)).toBe('deferred');
    await checkPlansAfter(DAY_MS);

    expect(await storefront.verifyReceipt(uid, receipt)).toBe('alreadyGranted');
  });

  it('is neither granted nor cancelled during a store outage, and is retried', async () => {
    await prepareRenewal();
    vi.spyOn(storefront.verifier, 'fetchPurchase').mockRejectedValueOnce(OUTAGE);

    await storefront.checkPlans();
    await expectAccount({ planTier: 'pro', renewalTier: 'pro', planTokens: 0 });

    await checkPlansAfter(5 * 60 * 1000);
    await expectAccount({ planTier: 'pro', planTokens: 300 });
  });

  it('is not granted by elapsed time while the store retries the payment', async () => {
    await storefront.buyProduct(uid, 'pro_monthly');

    await checkPlansAfter(FAKE_PERIOD_MS);

    await expectAccount({ renewalTier: 'pro', planTokens: 0 });
  });

  it('after a reverted cancellation is granted although a spend ended the plan first', async () => {
    await storefront.buyProduct(uid, 'tokens_100');
    const receipt = await storefront.buyProduct(uid, 'pro_monthly');
    await storefront.updatePurchase(receipt, { renewalProductId: null });
    await checkPlansAfter(FAKE_PERIOD_MS - 1);
    storefront.context.clock.advanceTime(1);
    await storefront.renewSubscription(receipt);
    await runAccountTransaction(storefront.context, uid, (account) =>
      spendTokens(account, 10, 'job'),
    );

    await storefront.checkPlans();

    await expectAccount({ planTier: 'pro', planTokens: 300 });
  });

  it('is not stopped by another account that fails', async () => {
    const failingUid = await createTestAccount(storefront.context, { planTier: 'trial' });
    await storefront.context.firestore.doc(`users/${failingUid}`).update({ planTokens: 0.5 });
    await prepareRenewal();

    await storefront.checkPlans();

    await expectAccount({ planTier: 'trial' }, failingUid);
    await expectAccount({ planTokens: 300 });
  });

  it('goes to the account that resubscribed with the same store account', async () => {
    const receipt = await prepareRenewal();
    const otherUid = await createTestAccount(storefront.context);
    const accountToken = await issueAccountToken(storefront.context, otherUid);
    await storefront.updatePurchase(receipt, { accountToken });

    await storefront.checkPlans();

    await expectAccount({ planTier: 'pro', planTokens: 300 }, otherUid);
    await expectAccount({ planTier: 'none' });
  });
});

describe('a subscription that the store rejects', () => {
  beforeEach(() => {
    vi.spyOn(storefront.verifier, 'fetchPurchase').mockRejectedValue(REJECTION);
  });

  it('keeps its paid period', async () => {
    await storefront.buyProduct(uid, 'pro_monthly');

    await checkPlansAfter(DAY_MS);

    await expectAccount({ planTier: 'pro', renewalTier: 'pro', planTokens: 300 });
  });

  it('ends the plan after the paid period', async () => {
    await storefront.buyProduct(uid, 'pro_monthly');

    await checkPlansAfter(FAKE_PERIOD_MS);

    await expectAccount({ planTier: 'none', renewalTier: null, planTokens: 0 });
  });

  it('renews when the store accepts it again', async () => {
    await prepareRenewal();
    await storefront.checkPlans();
    vi.mocked(storefront.verifier.fetchPurchase).mockRestore();

    await checkPlansAfter(DAY_MS);

    await expectAccount({ planTier: 'pro', planTokens: 300 });
  });

  it('is no longer polled after MAX_REJECTION_DURATION_MS', async () => {
    await storefront.buyProduct(uid, 'pro_monthly');
    await checkPlansAfter(FAKE_PERIOD_MS);

    await checkPlansAfter(MAX_REJECTION_DURATION_MS);

    await expectAccount({ planCheckAt: null });
  });
});

it('does not ask the store about an account that is not due', async () => {
  await storefront.buyProduct(uid, 'pro_monthly');
  const fetchPurchase = vi.spyOn(storefront.verifier, 'fetchPurchase');

  await checkPlansAfter(DAY_MS - 1);

  expect(fetchPurchase).not.toHaveBeenCalled();
});

describe('a plan change', () => {
  it('upgrades at once and ends the replaced subscription', async () => {
    const replacedReceipt = await storefront.buyProduct(uid, 'pro_monthly');

    await storefront.buyProduct(uid, 'pro_plus_monthly');

    await expectAccount({ planTier: 'proPlus', planTokens: 3000, renewalTier: 'proPlus' });
    expect(await storefront.verifyReceipt(uid, replacedReceipt)).toBe('ended');
  });

  it('downgrades at the end of the period', async () => {
    await storefront.buyProduct(uid, 'pro_plus_monthly');

    const receipt = await storefront.buyProduct(uid, 'pro_monthly');
    await expectAccount({ planTier: 'proPlus', planTokens: 3000, renewalTier: 'pro' });

    storefront.context.clock.advanceTime(FAKE_PERIOD_MS);
    await storefront.renewSubscription(receipt, 'pro_monthly');
    await storefront.checkPlans();
    await expectAccount({ planTier: 'pro', planTokens: 300 });
  });

  it('cancels at the end of the period', async () => {
    await storefront.updatePurchase(await storefront.buyProduct(uid, 'pro_monthly'), {
      renewalProductId: null,
    });

    await checkPlansAfter(DAY_MS);
    await expectAccount({ planTier: 'pro', planTokens: 300, renewalTier: null });

    await checkPlansAfter(FAKE_PERIOD_MS);
    await expectAccount({ planTier: 'none', planTokens: 0, planCheckAt: null });
  });
});

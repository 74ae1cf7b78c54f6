import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Receipt } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { FAKE_PERIOD_MS } from '../../dev/functions/fakeStorefront/fakePurchases';
import { readAccount, runAccountTransaction } from '../../functions/src/accounts/lockAccount';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { DAY_MS } from '../../functions/src/consumeQuota';
import { spendTokens } from '../../functions/src/tokens/spending';
import { createTestAccount, readBalance, readLedgerRows } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

let storefront: ReturnType<typeof createTestStorefront>;
let uid: string;

beforeEach(async () => {
  storefront = createTestStorefront();
  uid = await createTestAccount(storefront.context);
});

const readLedger = (accountUid = uid) => readLedgerRows(storefront.context, accountUid);
const spendUserTokens = (tokenCost: number) =>
  runAccountTransaction(storefront.context, uid, (account) =>
    spendTokens(account, tokenCost, 'job'),
  );

describe.each([
  ['tokens_300', ['pack', 'permanent', 300]],
  ['pro_monthly', ['planGrant', 'plan', 300]],
] as const)('a receipt for %s', (productId, grantRow) => {
  it('grants once when it is repeated or restored', async () => {
    const receipt = await storefront.buyProduct(uid, productId);

    expect(await storefront.verifyReceipt(uid, receipt)).toBe('alreadyGranted');
    expect(await readLedger()).toEqual([grantRow]);
  });

  it('grants once in parallel', async () => {
    const receipt = await storefront.createPurchase(uid, productId);

    await Promise.all([
      storefront.verifyReceipt(uid, receipt),
      storefront.verifyReceipt(uid, receipt),
    ]);

    expect(await readLedger()).toEqual([grantRow]);
  });

  it('is refused to a second account', async () => {
    const receipt = await storefront.buyProduct(uid, productId);
    const otherUid = await createTestAccount(storefront.context);

    await expect(storefront.verifyReceipt(otherUid, receipt)).rejects.toMatchObject({
      code: 'receiptOwnedByOtherAccount',
    });
    expect(await readLedger(otherUid)).toEqual([]);
  });

  it('goes to its buyer although another account presents it first', async () => {
    const accountToken = await issueAccountToken(storefront.context, uid);
    const receipt = await storefront.createPurchase(uid, productId, { accountToken });

    await expect(
      storefront.verifyReceipt(await createTestAccount(storefront.context), receipt),
    ).rejects.toMatchObject({ code: 'receiptOwnedByOtherAccount' });
    expect(await storefront.verifyReceipt(uid, receipt)).toBe('granted');
  });

  it.each([
    ['pending', 'pending'],
    ['revoked', 'ended'],
  ])('grants and acknowledges nothing while %s', async (status, outcome) => {
    const acknowledgePurchase = vi.spyOn(storefront.verifier, 'acknowledgePurchase');
    const receipt = await storefront.createPurchase(uid, productId);
    await storefront.updatePurchase(receipt, { status });

    expect(await storefront.verifyReceipt(uid, receipt)).toBe(outcome);
    expect(await readLedger()).toEqual([]);
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is acknowledged by the scheduled job after a failed acknowledgement', async () => {
    vi.spyOn(storefront.verifier, 'acknowledgePurchase').mockRejectedValueOnce(new Error('Outage'));
    const receipt = await storefront.buyProduct(uid, productId);

    storefront.context.clock.advanceTime(DAY_MS);
    await storefront.checkPlans();
    await storefront.checkRefunds();

    expect(await storefront.verifier.verifyReceipt(receipt)).toMatchObject({
      isAcknowledged: true,
    });
    expect(await readLedger()).toEqual([grantRow]);
  });
});

it('grants nothing for a forged receipt', async () => {
  const receipt = { store: 'appStore', productId: 'tokens_1200', token: 'forged' } as const;

  await expect(storefront.verifyReceipt(uid, receipt)).rejects.toMatchObject({
    code: 'invalidReceipt',
  });
  expect(await readLedger()).toEqual([]);
});

it('grants nothing for an expired subscription', async () => {
  const receipt = await storefront.createPurchase(uid, 'pro_monthly');
  storefront.context.clock.advanceTime(FAKE_PERIOD_MS);

  expect(await storefront.verifyReceipt(uid, receipt)).toBe('ended');
  expect(await readAccount(storefront.context, uid)).toMatchObject({
    planTier: 'none',
    planTokens: 0,
  });
});

it("does not reset a newer balance for an older period's state", async () => {
  const receipt = await storefront.createPurchase(uid, 'pro_monthly');
  const olderPeriod = await storefront.verifier.verifyReceipt(receipt);
  storefront.context.clock.advanceTime(DAY_MS);
  await storefront.renewSubscription(receipt);
  await storefront.verifyReceipt(uid, receipt);
  await spendUserTokens(100);
  vi.spyOn(storefront.verifier, 'verifyReceipt').mockResolvedValue(olderPeriod);

  await storefront.verifyReceipt(uid, receipt);

  expect(await readBalance(storefront.context, uid)).toMatchObject({ planTokens: 200 });
});

describe('a refund by the store', () => {
  async function refundPurchase(receipt: Receipt) {
    await storefront.updatePurchase(receipt, { status: 'revoked' });
    storefront.context.clock.advanceTime(DAY_MS);
    await storefront.checkRefunds();
  }

  it('takes a pack back once', async () => {
    await storefront.buyProduct(uid, 'tokens_300');
    await refundPurchase(await storefront.buyProduct(uid, 'tokens_100'));

    storefront.context.clock.advanceTime(DAY_MS);
    await storefront.checkRefunds();

    expect(await readBalance(storefront.context, uid)).toMatchObject({ permanentTokens: 300 });
  });

  it('takes a partly spent pack back down to zero', async () => {
    const receipt = await storefront.buyProduct(uid, 'tokens_100');
    await spendUserTokens(70);

    await refundPurchase(receipt);

    expect((await readLedger()).at(-1)).toEqual(['purchaseRevoked', 'permanent', -30]);
  });

  it('ends the plan and leaves permanent tokens', async () => {
    await storefront.buyProduct(uid, 'tokens_100');

    await refundPurchase(await storefront.buyProduct(uid, 'pro_monthly'));

    expect(await readAccount(storefront.context, uid)).toMatchObject({
      planTier: 'none',
      planTokens: 0,
      permanentTokens: 100,
    });
  });

  it('of a period before an upgrade leaves the upgraded plan', async () => {
    const receipt = await storefront.buyProduct(uid, 'pro_monthly');
    await storefront.buyProduct(uid, 'pro_plus_monthly');

    await refundPurchase(receipt);

    expect(await readBalance(storefront.context, uid)).toMatchObject({ planTokens: 3000 });
  });

  it('is found after a store outage', async () => {
    const outage = new AppError('storeUnavailable', 'Outage');
    vi.spyOn(storefront.verifier, 'isRefunded').mockRejectedValueOnce(outage);
    await refundPurchase(await storefront.buyProduct(uid, 'tokens_100'));

    storefront.context.clock.advanceTime(DAY_MS);
    await storefront.checkRefunds();

    expect(await readBalance(storefront.context, uid)).toMatchObject({ permanentTokens: 0 });
  });
});

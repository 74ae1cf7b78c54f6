import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Receipt } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { FAKE_PERIOD_MS } from '../../dev/functions/fakeStore/fakePurchases';
import { readAccount, runAccountTransaction } from '../../functions/src/accounts/lockAccount';
import { issueAccountToken } from '../../functions/src/billing/accountTokens';
import { DAY_MS } from '../../functions/src/billing/checkSchedule';
import { spendTokens } from '../../functions/src/tokens/spending';
import { createTestAccount, readBalance, readLedgerRows } from '../support/server/testContext';
import { createTestStore } from '../support/stores/createTestStore';

let store: ReturnType<typeof createTestStore>;
let uid: string;

beforeEach(async () => {
  store = createTestStore();
  uid = await createTestAccount(store.context);
});

const readLedger = (accountUid = uid) => readLedgerRows(store.context, accountUid);
const spend = (tokenCost: number) =>
  runAccountTransaction(store.context, uid, (account) => spendTokens(account, tokenCost, 'job'));

describe.each([
  ['tokens_300', ['pack', 'permanent', 300]],
  ['pro_monthly', ['planGrant', 'plan', 300]],
] as const)('a receipt for %s', (productId, grantRow) => {
  it('grants once when it is repeated or restored', async () => {
    const receipt = await store.buy(uid, productId);

    expect(await store.verify(uid, receipt)).toBe('alreadyGranted');
    expect(await readLedger()).toEqual([grantRow]);
  });

  it('grants once in parallel', async () => {
    const receipt = await store.pay(uid, productId);

    await Promise.all([store.verify(uid, receipt), store.verify(uid, receipt)]);

    expect(await readLedger()).toEqual([grantRow]);
  });

  it('is refused to a second account', async () => {
    const receipt = await store.buy(uid, productId);
    const otherUid = await createTestAccount(store.context);

    await expect(store.verify(otherUid, receipt)).rejects.toMatchObject({
      code: 'receiptOwnedByOtherAccount',
    });
    expect(await readLedger(otherUid)).toEqual([]);
  });

  it('goes to its buyer although another account presents it first', async () => {
    const accountToken = await issueAccountToken(store.context, uid);
    const receipt = await store.pay(uid, productId, { accountToken });

    await expect(
      store.verify(await createTestAccount(store.context), receipt),
    ).rejects.toMatchObject({ code: 'receiptOwnedByOtherAccount' });
    expect(await store.verify(uid, receipt)).toBe('granted');
  });

  it.each([
    ['pending', 'pending'],
    ['revoked', 'ended'],
  ])('grants and acknowledges nothing while %s', async (status, outcome) => {
    const acknowledgePurchase = vi.spyOn(store.verifier, 'acknowledgePurchase');
    const receipt = await store.pay(uid, productId);
    await store.updatePurchase(receipt, { status });

    expect(await store.verify(uid, receipt)).toBe(outcome);
    expect(await readLedger()).toEqual([]);
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is acknowledged by the scheduled job after a failed acknowledgement', async () => {
    vi.spyOn(store.verifier, 'acknowledgePurchase').mockRejectedValueOnce(new Error('Outage'));
    const receipt = await store.buy(uid, productId);

    store.context.clock.advance(DAY_MS);
    await store.checkPlans();
    await store.checkRefunds();

    expect(await store.verifier.verifyReceipt(receipt)).toMatchObject({ isAcknowledged: true });
    expect(await readLedger()).toEqual([grantRow]);
  });
});

it('grants nothing for a forged receipt', async () => {
  const receipt = { store: 'appStore', productId: 'tokens_1200', token: 'forged' } as const;

  await expect(store.verify(uid, receipt)).rejects.toMatchObject({ code: 'invalidReceipt' });
  expect(await readLedger()).toEqual([]);
});

it('grants nothing for an expired subscription', async () => {
  const receipt = await store.pay(uid, 'pro_monthly');
  store.context.clock.advance(FAKE_PERIOD_MS);

  expect(await store.verify(uid, receipt)).toBe('ended');
  expect(await readAccount(store.context, uid)).toMatchObject({ planTier: 'none', planTokens: 0 });
});

it("does not reset a newer balance for an older period's state", async () => {
  const receipt = await store.pay(uid, 'pro_monthly');
  const olderPeriod = await store.verifier.verifyReceipt(receipt);
  store.context.clock.advance(DAY_MS);
  await store.renew(receipt);
  await store.verify(uid, receipt);
  await spend(100);
  vi.spyOn(store.verifier, 'verifyReceipt').mockResolvedValue(olderPeriod);

  await store.verify(uid, receipt);

  expect(await readBalance(store.context, uid)).toMatchObject({ planTokens: 200 });
});

describe('a refund by the store', () => {
  async function refund(receipt: Receipt) {
    await store.updatePurchase(receipt, { status: 'revoked' });
    store.context.clock.advance(DAY_MS);
    await store.checkRefunds();
  }

  it('takes a pack back once', async () => {
    await store.buy(uid, 'tokens_300');
    await refund(await store.buy(uid, 'tokens_100'));

    store.context.clock.advance(DAY_MS);
    await store.checkRefunds();

    expect(await readBalance(store.context, uid)).toMatchObject({ permanentTokens: 300 });
  });

  it('takes a partly spent pack back down to zero', async () => {
    const receipt = await store.buy(uid, 'tokens_100');
    await spend(70);

    await refund(receipt);

    expect((await readLedger()).at(-1)).toEqual(['purchaseRevoked', 'permanent', -30]);
  });

  it('ends the plan and leaves permanent tokens', async () => {
    await store.buy(uid, 'tokens_100');

    await refund(await store.buy(uid, 'pro_monthly'));

    expect(await readAccount(store.context, uid)).toMatchObject({
      planTier: 'none',
      planTokens: 0,
      permanentTokens: 100,
    });
  });

  it('of a period before an upgrade leaves the upgraded plan', async () => {
    const receipt = await store.buy(uid, 'pro_monthly');
    await store.buy(uid, 'pro_plus_monthly');

    await refund(receipt);

    expect(await readBalance(store.context, uid)).toMatchObject({ planTokens: 3000 });
  });

  it('is found after a store outage', async () => {
    const outage = new AppError('storeUnavailable', 'Outage');
    vi.spyOn(store.verifier, 'isRefunded').mockRejectedValueOnce(outage);
    await refund(await store.buy(uid, 'tokens_100'));

    store.context.clock.advance(DAY_MS);
    await store.checkRefunds();

    expect(await readBalance(store.context, uid)).toMatchObject({ permanentTokens: 0 });
  });
});

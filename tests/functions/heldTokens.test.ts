import { beforeEach, describe, expect, it } from 'vitest';
import type { Receipt } from '../../common/callables/billing';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { startTrial } from '../../functions/src/accounts/startTrial';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import { DAY_MS } from '../../functions/src/consumeQuota';
import { createJobId, CUTOUT_INPUT } from '../support/server/aiFixtures';
import { runJob } from '../support/server/aiJobs';
import { createTestAccount, readBalance, type TestContext } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

let storefront: ReturnType<typeof createTestStorefront>;
let context: TestContext;
let uid: string;

beforeEach(async () => {
  storefront = createTestStorefront();
  context = storefront.context;
  uid = await createTestAccount(context);
});

async function holdTokens() {
  const id = createJobId(uid);
  await runJob(context, id, CUTOUT_INPUT);
  return id;
}

async function setPurchaseStatus(receipt: Receipt, status: 'revoked' | 'purchased') {
  await storefront.updatePurchase(receipt, { status });
  context.clock.advanceTime(DAY_MS);
  await storefront.checkRefunds();
  await storefront.checkPlans();
}

describe('an undecided cut-out', () => {
  async function holdRefundedTokens() {
    const receipt = await storefront.buyProduct(uid, 'tokens_100');
    context.clock.advanceTime(DAY_MS - 1);
    const id = await holdTokens();
    await storefront.updatePurchase(receipt, { status: 'revoked' });
    context.clock.advanceTime(1);
    await storefront.checkRefunds();
    return id;
  }

  it('returns no tokens of a refunded pack', async () => {
    const snapshot = await settleCutoutJob(context, await holdRefundedTokens(), []);

    expect(snapshot).toMatchObject({ errorCode: 'purchaseRefunded', refundedTokens: 0 });
    expect((await readBalance(context, uid)).permanentTokens).toBe(0);
  });

  it('survives a refund that the balance covers', async () => {
    await storefront.buyProduct(uid, 'tokens_300');

    await settleCutoutJob(context, await holdRefundedTokens(), []);

    expect((await readBalance(context, uid)).permanentTokens).toBe(300);
  });

  it('returns its tokens after the store’s trial extended the free week', async () => {
    await startTrial(context, uid);
    const id = await holdTokens();
    context.clock.advanceTime(1000);
    await storefront.buyProduct(uid, 'pro_monthly', { hasFreeTrial: true });

    await settleCutoutJob(context, id, []);

    expect((await readBalance(context, uid)).planTokens).toBe(100);
  });

  it('reports no refund of tokens that ended with their period', async () => {
    await startTrial(context, uid);
    const id = await holdTokens();
    await storefront.buyProduct(uid, 'pro_monthly');

    expect((await settleCutoutJob(context, id, [])).refundedTokens).toBe(0);
  });
});

describe('a refund that the store reverses', () => {
  it('returns what was taken of a pack, once', async () => {
    const receipt = await storefront.buyProduct(uid, 'tokens_100');
    await runJob(context, createJobId(uid));
    await setPurchaseStatus(receipt, 'revoked');

    await setPurchaseStatus(receipt, 'purchased');
    await setPurchaseStatus(receipt, 'purchased');

    expect((await readBalance(context, uid)).permanentTokens).toBe(90);
  });

  it('returns the plan, its tokens and its renewal', async () => {
    const receipt = await storefront.buyProduct(uid, 'pro_monthly');
    await storefront.updatePurchase(receipt, { renewalProductId: null });
    await setPurchaseStatus(receipt, 'revoked');
    await storefront.updatePurchase(receipt, { renewalProductId: 'pro_monthly' });

    await setPurchaseStatus(receipt, 'purchased');

    expect(await readAccount(context, uid)).toMatchObject({
      planTier: 'pro',
      planTokens: 300,
      renewalTier: 'pro',
    });
  });
});

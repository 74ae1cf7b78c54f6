import { beforeEach, expect, it } from 'vitest';
import type { StorefrontEvent } from '../../dev/billing/fakeStorefrontCallable';
import { simulateStorefrontEvent } from '../../dev/functions/fakeStorefront/simulateStorefrontEvent';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { createTestAccount } from '../support/server/testContext';
import { createTestStorefront } from '../support/storefronts/createTestStorefront';

let storefront: ReturnType<typeof createTestStorefront>;
let uid: string;

beforeEach(async () => {
  storefront = createTestStorefront();
  uid = await createTestAccount(storefront.context);
});

function simulateEvent(event: StorefrontEvent) {
  const loadVerifier = async () => storefront.verifier;
  return simulateStorefrontEvent({ context: storefront.context, loadVerifier, uid }, event);
}

async function buyProductsSerially(...productIds: Parameters<typeof storefront.buyProduct>[1][]) {
  for (const productId of productIds) {
    await storefront.buyProduct(uid, productId);
    storefront.context.clock.advanceTime(1000);
  }
}

it.each([
  ['tokens_100', { planTier: 'none', permanentTokens: 300 }],
  ['pro_monthly', { planTier: 'none', planTokens: 0, permanentTokens: 300 }],
] as const)('refunds only the latest purchase, %s', async (productId, expectedFields) => {
  await buyProductsSerially('tokens_300', productId);

  await simulateEvent('refund');

  expect(await readAccount(storefront.context, uid)).toMatchObject(expectedFields);
});

it.each(['tokens_100', 'pro_monthly'] as const)('approves a pending %s', async (productId) => {
  await storefront.buyProduct(uid, productId, { isPending: true });

  const [receipt] = await simulateEvent('approve');

  expect(await storefront.verifyReceipt(uid, receipt)).toBe('granted');
});

it.each(['lapse', 'refund'] as const)(
  'sells Pro again after the %s of an upgrade',
  async (event) => {
    await buyProductsSerially('pro_monthly', 'pro_plus_monthly');
    await simulateEvent(event);

    await storefront.buyProduct(uid, 'pro_monthly');

    expect(await readAccount(storefront.context, uid)).toMatchObject({
      planTier: 'pro',
      planTokens: 300,
    });
  },
);

import { beforeEach, expect, it } from 'vitest';
import type { StoreEvent } from '../../dev/billing/fakeStoreCallable';
import { simulateStoreEvent } from '../../dev/functions/fakeStore/simulateStoreEvent';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { createTestAccount } from '../support/server/testContext';
import { createTestStore } from '../support/stores/createTestStore';

let store: ReturnType<typeof createTestStore>;
let uid: string;

beforeEach(async () => {
  store = createTestStore();
  uid = await createTestAccount(store.context);
});

function simulateEvent(event: StoreEvent) {
  const loadVerifier = async () => store.verifier;
  return simulateStoreEvent({ context: store.context, loadVerifier, uid }, event);
}

async function buyInOrder(...productIds: Parameters<typeof store.buy>[1][]) {
  for (const productId of productIds) {
    await store.buy(uid, productId);
    store.context.clock.advance(1000);
  }
}

it.each([
  ['tokens_100', { planTier: 'none', permanentTokens: 300 }],
  ['pro_monthly', { planTier: 'none', planTokens: 0, permanentTokens: 300 }],
] as const)('refunds only the latest purchase, %s', async (productId, expectedFields) => {
  await buyInOrder('tokens_300', productId);

  await simulateEvent('refund');

  expect(await readAccount(store.context, uid)).toMatchObject(expectedFields);
});

it.each(['tokens_100', 'pro_monthly'] as const)('approves a pending %s', async (productId) => {
  await store.buy(uid, productId, { isPending: true });

  const [receipt] = await simulateEvent('approve');

  expect(await store.verify(uid, receipt)).toBe('granted');
});

it.each(['lapse', 'refund'] as const)(
  'sells Pro again after the %s of an upgrade',
  async (event) => {
    await buyInOrder('pro_monthly', 'pro_plus_monthly');
    await simulateEvent(event);

    await store.buy(uid, 'pro_monthly');

    expect(await readAccount(store.context, uid)).toMatchObject({
      planTier: 'pro',
      planTokens: 300,
    });
  },
);

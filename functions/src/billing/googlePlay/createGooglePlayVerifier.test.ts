import { describe, expect, it } from 'vitest';
import type { ProductId } from '../../../../common/products';
import { createFakeClock } from '../../../../tests/support/server/fakeClock';
import { startStorefrontServer } from '../../../../tests/support/storefronts/startStorefrontServer';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';

const PREFIX = '/androidpublisher/v3/applications/app.pixdrobe/purchases';
const PACK_PATH = `${PREFIX}/products/tokens_100/tokens/abc`;
const EXPIRY_MS = Date.UTC(2030, 1, 1);
const LINE_ITEM = {
  productId: 'pro_monthly',
  expiryTime: '2030-02-01T00:00:00Z',
  latestSuccessfulOrderId: 'GPA.1..0',
  autoRenewingPlan: { autoRenewEnabled: true },
};

async function startGooglePlay(packFields = {}, subscriptionFields = {}) {
  const server = await startStorefrontServer();
  server.replies.set(`GET ${PACK_PATH}`, { purchaseState: 0, consumptionState: 0, ...packFields });
  server.replies.set(`GET ${PREFIX}/subscriptionsv2/tokens/abc`, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [LINE_ITEM],
    ...subscriptionFields,
  });
  const verifier = createGooglePlayVerifier({
    baseUrl: server.url,
    packageName: 'app.pixdrobe',
    acceptsTestPurchases: false,
    getBearerToken: async () => 'access-token',
    clock: createFakeClock(),
  });
  const verifyToken = (productId: ProductId, token = 'abc') =>
    verifier.verifyReceipt({ store: 'googlePlay', productId, token });
  return { server, verifier, verifyToken };
}

async function verifySubscription(fields: object) {
  return (await startGooglePlay({}, fields)).verifyToken('pro_monthly');
}

describe('a pack', () => {
  it.each([
    [0, 'purchased'],
    [1, 'revoked'],
    [2, 'pending'],
  ])('with purchaseState %i is %s', async (purchaseState, status) => {
    const { verifyToken } = await startGooglePlay({ purchaseState });

    expect(await verifyToken('tokens_100')).toMatchObject({ status, quantity: 1, grantKey: 'abc' });
  });

  it('is consumed on acknowledgement', async () => {
    const { server, verifier, verifyToken } = await startGooglePlay();
    server.replies.set(`POST ${PACK_PATH}:consume`, 204);

    await verifier.acknowledgePurchase(await verifyToken('tokens_100'));

    expect(server.requests.at(-1)).toEqual({
      line: `POST ${PACK_PATH}:consume`,
      bearerToken: 'access-token',
    });
  });

  it.each(['unknown', '..', '../../tokens_100/tokens/abc'])('refuses token %s', async (token) => {
    const { verifyToken } = await startGooglePlay();

    await expect(verifyToken('tokens_1200', token)).rejects.toMatchObject({
      code: 'invalidReceipt',
    });
  });

  it('is refused if the store names another product', async () => {
    const { verifyToken } = await startGooglePlay({ productId: 'tokens_300' });

    await expect(verifyToken('tokens_100')).rejects.toMatchObject({ code: 'invalidReceipt' });
  });

  it("refuses a tester's free purchase", async () => {
    const { verifyToken } = await startGooglePlay({ purchaseType: 0 });

    await expect(verifyToken('tokens_100')).rejects.toMatchObject({ code: 'invalidReceipt' });
  });

  it('treats a reply in an unknown format as an outage', async () => {
    const { verifyToken } = await startGooglePlay({ purchaseState: 'paid' });

    await expect(verifyToken('tokens_100')).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('a subscription', () => {
  it('is keyed on its latest order', async () => {
    expect(await verifySubscription({ linkedPurchaseToken: 'old' })).toMatchObject({
      grantKey: 'GPA.1..0',
      expiresAt: EXPIRY_MS,
      isAcknowledged: false,
      replacedSubscriptionKey: 'old',
    });
  });

  it('is acknowledged, not consumed', async () => {
    const { server, verifier, verifyToken } = await startGooglePlay();
    const line = `POST ${PREFIX}/subscriptions/pro_monthly/tokens/abc:acknowledge`;
    server.replies.set(line, 204);

    await verifier.acknowledgePurchase(await verifyToken('pro_monthly'));

    expect(server.requests.at(-1)?.line).toBe(line);
  });

  it.each([
    ['CANCELED', { expiresAt: EXPIRY_MS, renewalProductId: null }],
    ['EXPIRED', { expiresAt: 0, renewalProductId: null }],
    ['IN_GRACE_PERIOD', { expiresAt: 0, renewalProductId: 'pro_monthly' }],
    ['ON_HOLD', { expiresAt: 0, renewalProductId: 'pro_monthly' }],
    ['PENDING', { status: 'pending' }],
  ])('in state %s has %o', async (state, expected) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;

    expect(await verifySubscription({ subscriptionState })).toMatchObject(expected);
  });

  it.each([{ freeTrial: {} }, { prorationPeriod: { originalOfferPhaseType: 'FREE_TRIAL' } }])(
    'reports a free trial in offerPhase %j',
    async (offerPhase) => {
      const lineItems = [{ ...LINE_ITEM, offerPhase }];

      expect(await verifySubscription({ lineItems })).toMatchObject({ isTrial: true });
    },
  );

  it.each([
    ['pro_monthly', 'WITH_TIME_PRORATION', 'prorationPeriod', 0],
    ['pro_monthly', 'WITHOUT_PRORATION', 'prorationPeriod', 0],
    ['pro_monthly', 'WITHOUT_PRORATION', 'basePrice', EXPIRY_MS],
    ['pro_monthly', 'CHARGE_FULL_PRICE', 'prorationPeriod', EXPIRY_MS],
    ['pro_plus_monthly', 'WITHOUT_PRORATION', 'prorationPeriod', EXPIRY_MS],
  ])(
    'to Pro Plus that replaced %s in mode %s has, in phase %s, expiresAt %i',
    async (productId, replacementMode, phase, expiresAt) => {
      const item = {
        ...LINE_ITEM,
        productId: 'pro_plus_monthly',
        itemReplacement: { productId, replacementMode },
        offerPhase: { [phase]: {} },
      };

      expect(await verifySubscription({ lineItems: [item] })).toMatchObject({ expiresAt });
    },
  );

  it('keeps the running product during a deferred downgrade', async () => {
    const deferredItemReplacement = { productId: 'pro_monthly' };
    const runningItem = { ...LINE_ITEM, productId: 'pro_plus_monthly', deferredItemReplacement };

    expect(
      await verifySubscription({ lineItems: [{ productId: 'pro_monthly' }, runningItem] }),
    ).toMatchObject({ productId: 'pro_plus_monthly', renewalProductId: 'pro_monthly' });
  });
});

it('matches refunds by order against one download of every page of voided purchases', async () => {
  const { server, verifier, verifyToken } = await startGooglePlay();
  const purchase = await verifyToken('pro_monthly');
  const listRequest = `GET ${PREFIX}/voidedpurchases?type=1`;
  server.replies.set(listRequest, { tokenPagination: { nextPageToken: 'next' } });
  server.replies.set(`${listRequest}&token=next`, {
    voidedPurchases: [{ purchaseToken: 'abc', orderId: 'GPA.1..0' }],
  });

  expect(await verifier.isRefunded(purchase)).toBe(true);
  expect(await verifier.isRefunded({ ...purchase, grantKey: 'GPA.1..1' })).toBe(false);
  expect(server.requests.filter(({ line }) => line === listRequest)).toHaveLength(1);
});

import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { createCertificateAuthority } from '../../../../tests/support/storefronts/certificateAuthority';
import { startStorefrontServer } from '../../../../tests/support/storefronts/startStorefrontServer';
import { createAppStoreVerifier } from './createAppStoreVerifier';

const { signPayload, rootFingerprint } = await createCertificateAuthority();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const TRANSACTION_REQUEST = 'GET /inApps/v1/transactions/11';
const PACK = {
  bundleId: 'app.pixdrobe',
  environment: 'Production',
  productId: 'tokens_300',
  transactionId: '11',
  originalTransactionId: '10',
};
const PLAN = { ...PACK, productId: 'pro_monthly', webOrderLineItemId: '70', expiresDate: 1000 };

/**
 * Starts a storefront that holds `transaction`, changed by `currentFields` since its receipt was
 * signed.
 */
async function startAppStore(transaction: object, currentFields = {}) {
  const server = await startStorefrontServer();
  const signedTransactionInfo = await signPayload({ ...transaction, ...currentFields });
  server.replies.set(TRANSACTION_REQUEST, { signedTransactionInfo });
  const verifier = createAppStoreVerifier({
    bundleId: 'app.pixdrobe',
    rootFingerprint,
    baseUrls: { Production: server.url },
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: apiKeys.privateKey,
  });
  const token = await signPayload(transaction);
  const verifyToken = () =>
    verifier.verifyReceipt({ store: 'appStore', productId: 'tokens_1200', token });
  return { server, verifier, verifyToken };
}

async function verifySubscription(latestFields: object, renewalFields = {}, status = 1) {
  const { server, verifyToken } = await startAppStore(PLAN);
  const entry = {
    originalTransactionId: '10',
    status,
    signedTransactionInfo: await signPayload({ ...PLAN, ...latestFields }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewalFields }),
  };
  server.replies.set('GET /inApps/v1/subscriptions/10', { data: [{ lastTransactions: [entry] }] });
  return verifyToken();
}

describe('a pack', () => {
  it("has the signed product, not the request's", async () => {
    const { verifyToken } = await startAppStore({ ...PACK, quantity: 2, appAccountToken: 'uuid' });

    expect(await verifyToken()).toMatchObject({
      productId: 'tokens_300',
      quantity: 2,
      status: 'purchased',
      grantKey: 'Production:11',
      accountToken: 'uuid',
    });
  });

  it('is requested with a JWT of the API key', async () => {
    const { server, verifyToken } = await startAppStore(PACK);

    await verifyToken();

    expect(await jwtVerify(server.requests[0].bearerToken!, apiKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key', typ: 'JWT' },
      payload: { iss: 'issuer', bid: 'app.pixdrobe', aud: 'appstoreconnect-v1' },
    });
  });

  it.each([
    { bundleId: 'com.example.other' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { productId: 'gems' },
  ])('with %o is refused without a request', async (fields) => {
    const { server, verifyToken } = await startAppStore({ ...PACK, ...fields });

    await expect(verifyToken()).rejects.toMatchObject({ code: 'invalidReceipt' });
    expect(server.requests).toEqual([]);
  });

  it('is revoked when the store refunded it after signing the receipt', async () => {
    const { verifier, verifyToken } = await startAppStore(PACK, { revocationDate: 5 });

    const purchase = await verifyToken();

    expect(purchase.status).toBe('revoked');
    expect(await verifier.isRefunded(purchase)).toBe(true);
  });

  it.each([
    [404, 'invalidReceipt'],
    [401, 'storeUnavailable'],
    [429, 'storeUnavailable'],
    [503, 'storeUnavailable'],
  ])('fails on status %i with %s', async (status, code) => {
    const { server, verifyToken } = await startAppStore(PACK);
    server.replies.set(TRANSACTION_REQUEST, status);

    await expect(verifyToken()).rejects.toMatchObject({ code });
  });
});

describe('a subscription', () => {
  it("resolves an old period's receipt to the latest period", async () => {
    const latestFields = { transactionId: '12', webOrderLineItemId: '71', expiresDate: 2000 };

    expect(await verifySubscription(latestFields)).toMatchObject({
      grantKey: 'Production:period:71',
      expiresAt: 2000,
      isTrial: false,
      renewalProductId: 'pro_monthly',
    });
  });

  it('keeps its grantKey when a restore changes the transactionId', async () => {
    const original = await verifySubscription({});
    const restored = await verifySubscription({ transactionId: '99' });

    expect(restored.grantKey).toBe(original.grantKey);
  });

  it('reports a free trial', async () => {
    const purchase = await verifySubscription({ offerType: 1, offerDiscountType: 'FREE_TRIAL' });

    expect(purchase).toMatchObject({ isTrial: true });
  });

  it.each([
    ['cancelled', { autoRenewStatus: 0 }, 1, null],
    ['changing', { autoRenewProductId: 'pro_plus_monthly' }, 1, 'pro_plus_monthly'],
    ['expired', {}, 2, null],
    ['in billing retry', {}, 3, 'pro_monthly'],
  ])('reports its renewal when %s', async (_name, renewalFields, status, renewalProductId) => {
    expect(await verifySubscription({}, renewalFields, status)).toMatchObject({ renewalProductId });
  });
});

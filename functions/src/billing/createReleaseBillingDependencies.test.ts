import { generateKeyPairSync } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createCertificateAuthority } from '../../../tests/support/storefronts/certificateAuthority';
import { createReleaseBillingDependencies } from './createReleaseBillingDependencies';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APP_STORE_SETTINGS = {
  APP_STORE_BUNDLE_ID: 'app.pixdrobe',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

// The release verifiers hold the storefronts' real addresses, so no request may leave the process.
beforeEach(() => void vi.stubGlobal('fetch', vi.fn()));
afterEach(() => void vi.unstubAllGlobals());

it.each(['appStore', 'googlePlay'] as const)(
  'refuses %s without its settings',
  async (storefront) => {
    await expect(
      createReleaseBillingDependencies({}).loadReceiptVerifier(storefront),
    ).rejects.toMatchObject({ code: 'storeUnavailable' });
  },
);

it('binds the API key secret only when the App Store is configured', () => {
  expect(createReleaseBillingDependencies({}).storefrontSecretNames).toEqual([]);
  expect(createReleaseBillingDependencies(APP_STORE_SETTINGS).storefrontSecretNames).toEqual([
    'APP_STORE_PRIVATE_KEY',
  ]);
});

it("refuses a receipt that is not signed under Apple's root", async () => {
  const { loadReceiptVerifier } = createReleaseBillingDependencies(APP_STORE_SETTINGS);
  const token = await (await createCertificateAuthority()).signPayload({});
  const verifier = await loadReceiptVerifier('appStore');

  await expect(
    verifier.verifyReceipt({ store: 'appStore', productId: 'tokens_100', token }),
  ).rejects.toMatchObject({ code: 'invalidReceipt', message: expect.stringContaining('pinned') });
});

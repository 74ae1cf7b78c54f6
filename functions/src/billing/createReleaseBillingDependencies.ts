import { createPrivateKey } from 'node:crypto';
import type { StorefrontName } from '../../../common/callables/billing';
import { AppError } from '../../../common/errors';
import type { Environment } from '../ai/remote/aiServiceSettings';
import { systemClock } from '../Clock';
import type { BillingDependencies } from './createBillingFunctions';
import type { ReceiptVerifier } from './ReceiptVerifier';

/** The SHA-256 of "Apple Root CA - G3", which expires on 2039-04-30. */
const APPLE_ROOT_FINGERPRINT = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const APP_STORE_URL = 'https://api.storekit.apple.com';
const APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';
const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function readSetting(settings: Environment, name: string): string {
  const value = settings[name]?.trim();
  if (!value) throw new AppError('storeUnavailable', `Setting ${name} is unset`);
  return value;
}

function acceptsTestPurchases(settings: Environment): boolean {
  return settings.STORE_ACCEPTS_TEST_PURCHASES?.trim() === 'true';
}

async function loadAppStoreVerifier(settings: Environment): Promise<ReceiptVerifier> {
  const credentials = {
    bundleId: readSetting(settings, 'APP_STORE_BUNDLE_ID'),
    issuerId: readSetting(settings, 'APP_STORE_ISSUER_ID'),
    keyId: readSetting(settings, 'APP_STORE_KEY_ID'),
    privateKey: createPrivateKey(readSetting(settings, 'APP_STORE_PRIVATE_KEY')),
  };
  const { createAppStoreVerifier } = await import('./appStore/createAppStoreVerifier');
  return createAppStoreVerifier({
    ...credentials,
    rootFingerprint: APPLE_ROOT_FINGERPRINT,
    baseUrls: {
      Production: APP_STORE_URL,
      Sandbox: acceptsTestPurchases(settings) ? APP_STORE_SANDBOX_URL : undefined,
    },
  });
}

async function loadGooglePlayVerifier(settings: Environment): Promise<ReceiptVerifier> {
  const packageName = readSetting(settings, 'GOOGLE_PLAY_PACKAGE_NAME');
  const { GoogleAuth } = await import('google-auth-library');
  const { createGooglePlayVerifier } = await import('./googlePlay/createGooglePlayVerifier');
  const googleAuth = new GoogleAuth({ scopes: GOOGLE_PLAY_SCOPE });
  return createGooglePlayVerifier({
    baseUrl: GOOGLE_PLAY_URL,
    packageName,
    acceptsTestPurchases: acceptsTestPurchases(settings),
    getBearerToken: async () => (await googleAuth.getAccessToken()) ?? '',
    clock: systemClock,
  });
}

const VERIFIER_LOADERS = { appStore: loadAppStoreVerifier, googlePlay: loadGooglePlayVerifier };

/** Each verifier and its libraries load on first use. */
export function createReleaseBillingDependencies(settings: Environment): BillingDependencies {
  const verifiers: Partial<Record<StorefrontName, Promise<ReceiptVerifier>>> = {};
  return {
    loadReceiptVerifier: (storefront) =>
      (verifiers[storefront] ??= VERIFIER_LOADERS[storefront](settings)),
    storefrontSecretNames: settings.APP_STORE_BUNDLE_ID?.trim() ? ['APP_STORE_PRIVATE_KEY'] : [],
  };
}

import type { AccountDataDependencies } from '../../functions/src/accounts/createAccountDataFunctions';

/** The dev entry's ID tokens come from the app's fake source, so no provider is ever contacted. */
export function createDevAccountDataDependencies(): AccountDataDependencies {
  return {
    accountSecretNames: { identity: [], apple: [], google: [] },
    getIdentityHashKey: () => 'dev-identity-hash-key',
    exchangeGoogleCode: () => Promise.reject(new Error('The dev entry has no Google client')),
    revokeAppleTokens: () => Promise.resolve(),
  };
}

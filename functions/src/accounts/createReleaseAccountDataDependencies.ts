import type { Environment } from '../ai/remote/aiServiceSettings';
import type { AccountDataDependencies } from './createAccountDataFunctions';
import { exchangeGoogleCode, revokeAppleTokens } from './oauthRequests';

const APPLE_AUTH_URL = 'https://appleid.apple.com/auth';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

/** Settings are read on use, because secrets are absent while the CLI discovers the functions. */
export function createReleaseAccountDataDependencies(
  settings: Environment,
): AccountDataDependencies {
  const getSetting = (name: string): string => {
    const value = settings[name]?.trim();
    if (!value) throw new Error(`Setting ${name} is missing; see functions/.env.example`);
    return value;
  };
  return {
    accountSecretNames: {
      identity: ['IDENTITY_HASH_KEY'],
      apple: settings.APPLE_SERVICES_ID?.trim() ? ['APPLE_SIGN_IN_PRIVATE_KEY'] : [],
      google: settings.GOOGLE_CLIENT_ID?.trim() ? ['GOOGLE_CLIENT_SECRET'] : [],
    },
    getIdentityHashKey: () => getSetting('IDENTITY_HASH_KEY'),
    async exchangeGoogleCode(exchange) {
      const client = {
        tokenUrl: GOOGLE_TOKEN_URL,
        clientId: getSetting('GOOGLE_CLIENT_ID'),
        clientSecret: getSetting('GOOGLE_CLIENT_SECRET'),
      };
      return exchangeGoogleCode(client, exchange);
    },
    async revokeAppleTokens(authorization) {
      const client = {
        baseUrl: APPLE_AUTH_URL,
        servicesId: getSetting('APPLE_SERVICES_ID'),
        teamId: getSetting('APPLE_TEAM_ID'),
        keyId: getSetting('APPLE_SIGN_IN_KEY_ID'),
        privateKey: getSetting('APPLE_SIGN_IN_PRIVATE_KEY'),
      };
      await revokeAppleTokens(client, authorization);
    },
  };
}

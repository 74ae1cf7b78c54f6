import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { exchangeGoogleCodeCallable, SIGN_IN_RETURN_URL } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import type { DeviceSignIn } from '../AccountServices';
import type { FunctionCaller } from '../FunctionCaller';
import { AppleSignInButton } from './AppleSignInButton';

const APPLE_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
/** The values of `error` when the user declines on Apple's or Google's page. */
const CANCELLATION_ERRORS = ['user_cancelled_authorize', 'access_denied'];

interface OAuthClient {
  clientId: string;
  /** The HTTPS URL of the relay function. */
  redirectUri: string;
}

/** Resolves to the parameters of the redirect, or to null when the user cancels. */
async function requestAuthorization(
  request: AuthRequest,
  authorizationEndpoint: string,
  requiredNames: string[],
): Promise<Record<string, string> | null> {
  // promptAsync would wait for `redirectUri`, but the relay returns through the app's own scheme.
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  // Apple accepts only %20 for a space. The query encodes a literal plus sign as %2B.
  const browserResult = await openAuthSessionAsync(url.replaceAll('+', '%20'), SIGN_IN_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  // parseReturnUrl reports a `state` that differs from the request's as the error 'state_mismatch'.
  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.error?.code ?? ''))
    return null;
  if (result.type !== 'success' || !requiredNames.every((name) => result.params[name])) {
    throw new AppError('signInRefused', `${authorizationEndpoint} granted no authorization`);
  }
  return result.params;
}

/** The ID token is bound to a nonce: Firebase accepts it only with `rawNonce`, which no URL holds. */
export function createAppleSignIn(client: OAuthClient): DeviceSignIn {
  return {
    provider: 'apple.com',
    Button: AppleSignInButton,
    async requestCredential() {
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        ...client,
        responseType: 'code id_token',
        scopes: ['email'],
        state: randomUUID(),
        usePKCE: false,
        extraParams: { nonce, response_mode: 'form_post' },
      });
      const params = await requestAuthorization(request, APPLE_ENDPOINT, ['code', 'id_token']);
      if (!params) return null;
      const appleAuthorization = { code: params.code, redirectUri: client.redirectUri };
      return { provider: 'apple.com', idToken: params.id_token, rawNonce, appleAuthorization };
    },
  };
}

/** Firebase's Google credential takes no nonce, so the redirect carries only a PKCE-bound code. */
export function createGoogleSignIn(client: OAuthClient, functions: FunctionCaller): DeviceSignIn {
  return {
    provider: 'google.com',
    async requestCredential() {
      const request = new AuthRequest({
        ...client,
        responseType: ResponseType.Code,
        scopes: ['openid', 'email'],
        state: randomUUID(),
        usePKCE: true,
        prompt: Prompt.SelectAccount,
      });
      const params = await requestAuthorization(request, GOOGLE_ENDPOINT, ['code']);
      if (!params) return null;
      const { idToken } = await functions.callFunction(exchangeGoogleCodeCallable, {
        code: params.code,
        codeVerifier: request.codeVerifier ?? '',
        redirectUri: client.redirectUri,
      });
      return { provider: 'google.com', idToken };
    },
  };
}

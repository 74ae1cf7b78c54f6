import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { exchangeGoogleCodeCallable } from '../../common/callables/accountData';
import { createFakeFunctions } from '../../tests/support/app/fakeServer';
import { createAppleSignIn, createGoogleSignIn } from './createDeviceSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: string }) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

const CLIENT = { clientId: 'client', redirectUri: 'https://functions.test/relaySignIn' };
const openBrowser = jest.mocked(openAuthSessionAsync);

/** Makes the browser return `reply`, with the request's `state` unless `reply` has its own. */
function stubAuthResponse(reply: Record<string, string>) {
  openBrowser.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state')!;
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...reply })}` };
  });
}

function getRequestParameters() {
  return Object.fromEntries(new URL(openBrowser.mock.lastCall![0]).searchParams);
}

function createGoogle() {
  const functions = createFakeFunctions(() => true);
  functions.setHandler(exchangeGoogleCodeCallable, () => ({ idToken: 'google-token' }));
  return { functions, signIn: createGoogleSignIn(CLIENT, functions) };
}

it('binds Apple’s ID token to a nonce of which only the hash is sent', async () => {
  stubAuthResponse({ code: 'code', id_token: 'apple-token' });

  const credential = await createAppleSignIn(CLIENT).requestCredential();

  expect(credential).toMatchObject({
    idToken: 'apple-token',
    appleAuthorization: { code: 'code' },
  });
  expect(getRequestParameters()).toMatchObject({
    nonce: createHash('sha256').update(credential!.rawNonce!).digest('hex'),
    response_type: 'code id_token',
    response_mode: 'form_post',
    redirect_uri: 'https://functions.test/relaySignIn',
  });
});

it('encodes a space in Apple’s URL as %20', async () => {
  stubAuthResponse({ code: 'code', id_token: 'apple-token' });

  await createAppleSignIn(CLIENT).requestCredential();

  expect(openBrowser.mock.lastCall![0]).toContain('response_type=code%20id_token');
});

it('exchanges Google’s code with the verifier of its PKCE challenge', async () => {
  stubAuthResponse({ code: 'code' });
  const { functions, signIn } = createGoogle();

  const credential = await signIn.requestCredential();

  const [{ codeVerifier }] = functions.listRequests(exchangeGoogleCodeCallable);
  expect(credential).toEqual({ provider: 'google.com', idToken: 'google-token' });
  expect(getRequestParameters()).toMatchObject({
    response_type: 'code',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

describe.each([
  ['Apple', () => createAppleSignIn(CLIENT), 'user_cancelled_authorize'],
  ['Google', () => createGoogle().signIn, 'access_denied'],
])('%s', (_name, createSignIn, cancellationError) => {
  it.each<Record<string, string>>([
    { state: 'other', code: 'code', id_token: 'token' },
    { error: 'invalid_client' },
    {},
  ])('refuses the reply %p', async (reply) => {
    stubAuthResponse(reply);

    await expect(createSignIn().requestCredential()).rejects.toMatchObject({
      code: 'signInRefused',
    });
  });

  it('resolves to null when the user declines', async () => {
    stubAuthResponse({ error: cancellationError });

    expect(await createSignIn().requestCredential()).toBeNull();
  });

  it('resolves to null when the browser is closed', async () => {
    openBrowser.mockResolvedValue({ type: 'cancel' } as never);

    expect(await createSignIn().requestCredential()).toBeNull();
  });
});

import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterEach, expect, it, vi } from 'vitest';
import { createReleaseAccountDataDependencies } from './createReleaseAccountDataDependencies';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const AUTHORIZATION = { code: 'code', redirectUri: 'https://functions.test/relaySignIn' };
const EXCHANGE = { ...AUTHORIZATION, codeVerifier: 'verifier' };
const dependencies = createReleaseAccountDataDependencies({
  APPLE_SERVICES_ID: 'app.pixdrobe.signin',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
  GOOGLE_CLIENT_ID: 'client',
  GOOGLE_CLIENT_SECRET: 'secret',
});

/** Replaces fetch with a stub that answers `reply`, and returns the requests that it receives. */
function stubFetch(reply: object, status = 200) {
  const requests: Record<string, string>[] = [];
  vi.stubGlobal('fetch', async (url: string, { body }: { body: URLSearchParams }) => {
    requests.push({ url, ...Object.fromEntries(body) });
    return Response.json(reply, { status });
  });
  return requests;
}

afterEach(() => void vi.unstubAllGlobals());

it('exchanges Google’s code with its verifier', async () => {
  const requests = stubFetch({ id_token: 'token', access_token: 'unused' });

  expect(await dependencies.exchangeGoogleCode(EXCHANGE)).toBe('token');
  expect(requests).toMatchObject([
    { code: 'code', code_verifier: 'verifier', client_secret: 'secret' },
  ]);
});

it('rejects a code that Google refuses', async () => {
  stubFetch({ error: 'invalid_grant' }, 400);

  await expect(dependencies.exchangeGoogleCode(EXCHANGE)).rejects.toThrow('status 400');
});

it('revokes the refresh token that Apple issues for the code', async () => {
  const requests = stubFetch({ refresh_token: 'refresh' });

  await dependencies.revokeAppleTokens(AUTHORIZATION);

  expect(requests).toMatchObject([
    { url: 'https://appleid.apple.com/auth/token', code: 'code' },
    { url: 'https://appleid.apple.com/auth/revoke', token: 'refresh' },
  ]);
});

it('signs Apple’s client secret with the team’s key', async () => {
  const requests = stubFetch({ refresh_token: 'refresh' });

  await dependencies.revokeAppleTokens(AUTHORIZATION);

  expect(await jwtVerify(requests[0].client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.pixdrobe.signin', aud: 'https://appleid.apple.com' },
  });
});

it('names a missing setting', () => {
  const { getIdentityHashKey } = createReleaseAccountDataDependencies({});

  expect(getIdentityHashKey).toThrow('IDENTITY_HASH_KEY is missing');
});

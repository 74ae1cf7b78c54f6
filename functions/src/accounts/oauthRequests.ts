import { z } from 'zod';
import type { AppleAuthorization, GoogleCodeExchange } from '../../../common/callables/accountData';

const REQUEST_TIMEOUT_MS = 15_000;
const APPLE_AUDIENCE = 'https://appleid.apple.com';

interface GoogleClient {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

interface AppleClient {
  /** The URL that `/token` and `/revoke` are appended to. */
  baseUrl: string;
  servicesId: string;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  return response;
}

/** Resolves to the ID token for an authorization code and its PKCE verifier. */
export async function exchangeGoogleCode(
  client: GoogleClient,
  { code, codeVerifier, redirectUri }: GoogleCodeExchange,
): Promise<string> {
  const response = await postForm(client.tokenUrl, {
    grant_type: 'authorization_code',
    client_id: client.clientId,
    client_secret: client.clientSecret,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  return z.object({ id_token: z.string() }).parse(await response.json()).id_token;
}

async function createAppleClientSecret(client: AppleClient): Promise<string> {
  const { importPKCS8, SignJWT } = await import('jose');
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
    .setIssuer(client.teamId)
    .setSubject(client.servicesId)
    .setAudience(APPLE_AUDIENCE)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(client.privateKey, 'ES256'));
}

/** Exchanges a fresh authorization code for a refresh token, whose revocation unlinks the app. */
export async function revokeAppleTokens(
  client: AppleClient,
  { code, redirectUri }: AppleAuthorization,
): Promise<void> {
  const credentials = {
    client_id: client.servicesId,
    client_secret: await createAppleClientSecret(client),
  };
  const response = await postForm(`${client.baseUrl}/token`, {
    ...credentials,
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
  });
  const tokens = z.object({ refresh_token: z.string() }).parse(await response.json());
  await postForm(`${client.baseUrl}/revoke`, {
    ...credentials,
    token: tokens.refresh_token,
    token_type_hint: 'refresh_token',
  });
}

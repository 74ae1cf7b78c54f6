import { SIGN_IN_RETURN_URL } from '../../../common/callables/accountData';

const RELAYED_PARAMETER_NAMES = ['state', 'code', 'id_token', 'error'];
const ANDROID_PACKAGE_NAME = 'app.pixdrobe';
/** An iPad's browser calls itself Macintosh. */
const APPLE_USER_AGENT_PATTERN = /iPhone|iPad|Macintosh/;

/**
 * Copies a provider's reply, Apple's form or Google's query, onto the app's fixed return URL.
 * On Android any app can register the scheme, so an `intent:` URL names the package. Android's
 * desktop mode calls itself Linux, so every browser but Apple's gets that form.
 */
export function getSignInReturnUrl(reply: unknown, userAgent = ''): string {
  const parameters = Object.entries(reply ?? {}).filter(
    (entry): entry is [string, string] =>
      RELAYED_PARAMETER_NAMES.includes(entry[0]) && typeof entry[1] === 'string',
  );
  const query = new URLSearchParams(parameters).toString();
  if (APPLE_USER_AGENT_PATTERN.test(userAgent)) return `${SIGN_IN_RETURN_URL}?${query}`;
  const [scheme, host] = SIGN_IN_RETURN_URL.split('://');
  return `intent://${host}?${query}#Intent;scheme=${scheme};package=${ANDROID_PACKAGE_NAME};end`;
}

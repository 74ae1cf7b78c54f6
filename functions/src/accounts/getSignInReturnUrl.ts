import { SIGN_IN_RETURN_URL } from '../../../common/callables/accountData';

const RELAYED_PARAMETER_NAMES = ['state', 'code', 'id_token', 'error'];

/** Copies a provider's reply, Apple's form or Google's query, onto the app's fixed return URL. */
export function getSignInReturnUrl(reply: unknown): string {
  const parameters = Object.entries(reply ?? {}).filter(
    (entry): entry is [string, string] =>
      RELAYED_PARAMETER_NAMES.includes(entry[0]) && typeof entry[1] === 'string',
  );
  return `${SIGN_IN_RETURN_URL}?${new URLSearchParams(parameters).toString()}`;
}

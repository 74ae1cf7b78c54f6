import { expect, it } from 'vitest';
import { getSignInReturnUrl } from './getSignInReturnUrl';

it('passes on only the OAuth parameters', () => {
  const reply = { state: 's', code: 'c', user: '{"email":"a"}', redirect_uri: 'other://app' };

  expect(getSignInReturnUrl(reply)).toBe('pixdrobe://sign-in?state=s&code=c');
});

it('escapes the values', () => {
  expect(getSignInReturnUrl({ error: 'a&code=b#\n' })).toBe(
    'pixdrobe://sign-in?error=a%26code%3Db%23%0A',
  );
});

it.each([undefined, { state: ['a', 'b'] }])('drops the malformed reply %j', (reply) => {
  expect(getSignInReturnUrl(reply)).toBe('pixdrobe://sign-in?');
});

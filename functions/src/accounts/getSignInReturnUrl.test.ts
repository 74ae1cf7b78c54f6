import { expect, it } from 'vitest';
import appConfig from '../../../app.json';
import { getSignInReturnUrl } from './getSignInReturnUrl';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)';

it('passes on only the OAuth parameters', () => {
  const reply = { state: 's', code: 'c', user: '{"email":"a"}', redirect_uri: 'other://app' };

  expect(getSignInReturnUrl(reply, IPHONE)).toBe('pixdrobe://sign-in?state=s&code=c');
});

it('escapes the values', () => {
  expect(getSignInReturnUrl({ error: 'a&code=b#\n' }, IPHONE)).toBe(
    'pixdrobe://sign-in?error=a%26code%3Db%23%0A',
  );
});

it.each([undefined, { state: ['a', 'b'] }])('drops the malformed reply %j', (reply) => {
  expect(getSignInReturnUrl(reply, IPHONE)).toBe('pixdrobe://sign-in?');
});

it.each(['Mozilla/5.0 (Linux; Android 10; K)', 'Mozilla/5.0 (X11; Linux x86_64)', undefined])(
  'names the app’s package for the user agent %s',
  (userAgent) => {
    expect(getSignInReturnUrl({ code: '#Intent;package=other' }, userAgent)).toBe(
      `intent://sign-in?code=%23Intent%3Bpackage%3Dother#Intent;scheme=pixdrobe;package=${appConfig.expo.android.package};end`,
    );
  },
);

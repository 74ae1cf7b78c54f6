import { readFileSync } from 'node:fs';
import { parseReleaseConfig } from './releaseConfig';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' project ',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'app.pixdrobe.signin',
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: 'google-client',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.test/1',
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@pixdrobe.test',
};

it('returns the trimmed Firebase options', () => {
  const { firebaseOptions } = parseReleaseConfig(SETTINGS);

  expect(firebaseOptions).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

it.each([undefined, '', ' '])('names a setting whose value is %p', (value) => {
  const settings = { ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: value };

  expect(() => parseReleaseConfig(settings)).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID is missing');
});

it('names every invalid setting at once', () => {
  const settings = { ...SETTINGS, EXPO_PUBLIC_SENTRY_DSN: '', EXPO_PUBLIC_CONTACT_EMAIL: 'help' };

  expect(() => parseReleaseConfig(settings)).toThrow(
    'EXPO_PUBLIC_SENTRY_DSN is missing; EXPO_PUBLIC_CONTACT_EMAIL is no email address',
  );
});

it('lists every setting in .env.example', () => {
  const names = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);

  expect(names).toEqual(Object.keys(SETTINGS));
});

import { parseReleaseConfig } from './releaseConfig';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' project ',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

it('returns the trimmed Firebase options', () => {
  const { firebaseOptions } = parseReleaseConfig(SETTINGS);

  expect(firebaseOptions).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

it.each([undefined, '', ' '])('names a setting whose value is %p', (value) => {
  const settings = { ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: value };

  expect(() => parseReleaseConfig(settings)).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID is missing');
});

import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: jest.fn() }));
// jest-expo lacks the native classes that these packages extend at import.
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({ cancelAllScheduledNotificationsAsync: jest.fn() }));
jest.mock('expo-video', () => ({}));

const SENTRY_DSN = 'https://key@sentry.test/1';

const sendRequest = jest.fn(() => {
  throw new Error('The release entry sent a network request');
});
globalThis.fetch = sendRequest;
globalThis.XMLHttpRequest = class {
  open() {}
  send = sendRequest;
} as never;

Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-pixdrobe',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'services-id',
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: 'client-id',
  EXPO_PUBLIC_SENTRY_DSN: SENTRY_DSN,
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@pixdrobe.test',
});
const cachedPhoto = new File(Paths.cache, 'Camera', 'photo.jpg');
cachedPhoto.create({ intermediates: true });
// The entry reads process.env when it loads, so an import statement would run it too early.
jest.requireActual('./index');

it('shows the Welcome screen without a network request', async () => {
  const [ReleaseRoot] = jest.mocked(registerRootComponent).mock.calls[0];

  render(<ReleaseRoot />);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('deletes the camera files of the previous launch', () => {
  expect(cachedPhoto.exists).toBe(false);
});

it('starts Sentry with the configured DSN and an event filter', () => {
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: SENTRY_DSN, beforeSend: expect.any(Function) }),
  );
});

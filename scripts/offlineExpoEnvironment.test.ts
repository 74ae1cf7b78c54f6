import { afterEach, expect, it, vi } from 'vitest';
import { getMetroEnvironment } from './offlineExpoEnvironment';

afterEach(() => vi.unstubAllEnvs());

it('keeps the Expo CLI offline for the browser', () => {
  expect(getMetroEnvironment(false)).toMatchObject({ EXPO_OFFLINE: '1', EXPO_LOCAL: '1' });
});

it.each(['EXPO_OFFLINE', 'EXPO_LOCAL'])('unsets %s for Expo Go, even if inherited', (name) => {
  vi.stubEnv(name, '1');

  expect(getMetroEnvironment(true)[name]).toBeUndefined();
});

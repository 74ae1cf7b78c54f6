import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitConnection(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);
}

it('disables the reachability probe', () => {
  createDeviceConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it('treats an unknown connection as online', () => {
  const connectivity = createDeviceConnectivity();

  emitConnection(null);

  expect(connectivity.isOnline()).toBe(true);
});

it('reads the connection again when the app returns to the foreground', () => {
  createDeviceConnectivity();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('notifies once when the connection is lost', () => {
  const connectivity = createDeviceConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  emitConnection(false);
  emitConnection(false);

  expect(connectivity.isOnline()).toBe(false);
  expect(listener).toHaveBeenCalledTimes(1);
});

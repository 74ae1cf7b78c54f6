import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { followConnectivity } from './followConnectivity';

jest.mock('firebase/firestore', () => ({
  disableNetwork: (calls: string[]) => calls.push('disable'),
  enableNetwork: (calls: string[]) => calls.push('enable'),
}));

function startFollowing(isOnline: boolean) {
  const calls: string[] = [];
  const onlineStore = createStore(() => isOnline);
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  followConnectivity(calls as never, {
    isOnline: onlineStore.getState,
    subscribe: onlineStore.subscribe,
  });
  const [, listener] = addEventListener.mock.lastCall!;
  const setAppStates = (...states: AppStateStatus[]) => states.forEach((state) => listener(state));
  return { calls, setOnline: onlineStore.setState, setAppStates };
}

it('closes the connection when the device goes offline', () => {
  const { calls, setOnline } = startFollowing(true);

  setOnline(false);

  expect(calls).toEqual(['disable']);
});

it('restarts the connection on reconnection', () => {
  const { calls, setOnline } = startFollowing(false);

  setOnline(true);

  expect(calls).toEqual(['disable', 'enable']);
});

it('restarts the connection on return from the background', () => {
  const { calls, setAppStates } = startFollowing(true);

  setAppStates('inactive', 'background', 'inactive', 'active');

  expect(calls).toEqual(['disable', 'enable']);
});

it('keeps the connection under a system prompt', () => {
  const { calls, setAppStates } = startFollowing(true);

  setAppStates('inactive', 'active');

  expect(calls).toEqual([]);
});

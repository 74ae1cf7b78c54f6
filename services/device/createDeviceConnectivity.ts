import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../Connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a third-party host to compute isInternetReachable, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const onlineStore = createStore(() => true);
  // isConnected is null while the connection type is unknown.
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}

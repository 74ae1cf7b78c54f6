import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../Connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a third-party host to compute isInternetReachable, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const onlineStore = createStore(() => true);
  // isConnected is null while the connection type is unknown.
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}

import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { Connectivity } from '../Connectivity';

/**
 * Restarts Firestore's connection on reconnection and on return from the background. The SDK has
 * no connectivity monitor on React Native, so its listeners would wait out a back-off of up to 90 s.
 */
export function followConnectivity(firestore: Firestore, connectivity: Connectivity): void {
  // The SDK runs both calls in its own queue, in call order.
  const restartConnection = (): void => {
    void disableNetwork(firestore);
    if (connectivity.isOnline()) void enableNetwork(firestore);
  };
  connectivity.subscribe(restartConnection);

  // iOS is also 'inactive' under a permission prompt or Control Center, with its sockets intact.
  let wasInBackground = false;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && wasInBackground) restartConnection();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
}

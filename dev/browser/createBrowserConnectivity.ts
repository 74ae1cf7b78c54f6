import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../services/Connectivity';

/**
 * Follows the window's events only. `navigator.onLine` is false on a host whose only interface is
 * loopback, although the emulators are reachable there.
 */
export function createBrowserConnectivity(): Connectivity {
  const onlineStore = createStore(() => true);
  window.addEventListener('online', () => onlineStore.setState(true));
  window.addEventListener('offline', () => onlineStore.setState(false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}

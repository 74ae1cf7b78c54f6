import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppError } from '../../common/errors';
import type { Connectivity } from '../../services/Connectivity';
import type { Database } from '../../services/Database';
import type { AppAddress } from '../connectEmulators';
import { getEmulatorPorts } from '../ports';
import type { DevSettingsStore } from './devSettings';

/** While the switch is on, Auth and Functions requests fail as they do without a connection. */
export function blockFetchWhileOffline(address: AppAddress, settings: DevSettingsStore): void {
  const ports = getEmulatorPorts(address.appPort);
  const blockedPrefixes = [ports.auth, ports.functions].map(
    (port) => `http://${address.host}:${port}/`,
  );
  const networkFetch = globalThis.fetch;
  globalThis.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : input.toString();
    const isBlocked =
      settings.getState().isOffline && blockedPrefixes.some((prefix) => url.startsWith(prefix));
    return isBlocked
      ? Promise.reject(new TypeError(`Request to ${url} failed: isOffline is true`))
      : networkFetch(input, init);
  };
}

export function disableFirestoreWhileOffline(
  firestore: Firestore,
  settings: DevSettingsStore,
): void {
  if (settings.getState().isOffline) void disableNetwork(firestore);
  settings.subscribe(({ isOffline }, previousSettings) => {
    if (isOffline === previousSettings.isOffline) return;
    void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
  });
}

/** `updateDocument` runs a transaction, which `disableNetwork` does not stop. */
export function rejectWritesWhileOffline(database: Database, settings: DevSettingsStore): Database {
  return {
    ...database,
    updateDocument: (path, fields) =>
      settings.getState().isOffline
        ? Promise.reject(new AppError('serverUnreachable', `Cannot write ${path} while offline`))
        : database.updateDocument(path, fields),
  };
}

export function applyOfflineSwitch(
  connectivity: Connectivity,
  settings: DevSettingsStore,
): Connectivity {
  return {
    isOnline: () => !settings.getState().isOffline && connectivity.isOnline(),
    subscribe(listener) {
      const unsubscribeFromDevice = connectivity.subscribe(listener);
      const unsubscribeFromSettings = settings.subscribe(({ isOffline }, previousSettings) => {
        if (isOffline !== previousSettings.isOffline) listener();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSettings();
      };
    },
  };
}

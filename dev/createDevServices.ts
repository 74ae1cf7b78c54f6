import { Platform } from 'react-native';
import { createServerServices } from '../services/firebase/createServerServices';
import type { DeviceServices, Services } from '../services/Services';
import { markSignIns } from '../services/storage/signInMarkers';
import { createDevAccountServices } from './account/createDevAccountServices';
import { createDevBillingServices } from './billing/createDevBillingServices';
import { createBrowserConnectivity } from './browser/createBrowserConnectivity';
import { connectEmulators, getAppAddress } from './connectEmulators';
import type { DevSettingsStore } from './settings/devSettings';
import {
  applyOfflineSwitch,
  blockFetchWhileOffline,
  disableFirestoreWhileOffline,
  rejectWritesWhileOffline,
} from './settings/offlineSwitch';
import { applyPermissionSwitches, GRANTED_PERMISSIONS } from './settings/permissionSwitches';
import { createDevSocialServices } from './social/createDevSocialServices';

/** Each platform's adapters import libraries that throw on the other, so both load on demand. */
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return {
      ...(await createBrowserServices()),
      connectivity: createBrowserConnectivity(),
      permissions: GRANTED_PERMISSIONS,
    };
  }
  const { createDeviceServices } = await import('../services/device/createDeviceServices');
  return createDeviceServices();
}

/** Composes the services of the dev entry: the emulators, the device and the panel's switches. */
export async function createDevServices(settings: DevSettingsStore): Promise<Services> {
  const address = getAppAddress();
  blockFetchWhileOffline(address, settings);
  const firebaseClients = connectEmulators(address);
  disableFirestoreWhileOffline(firebaseClients.firestore, settings);

  const serverServices = createServerServices(firebaseClients);
  const deviceServices = await loadDeviceServices();
  const baseServices = {
    ...deviceServices,
    ...serverServices,
    connectivity: applyOfflineSwitch(deviceServices.connectivity, settings),
    database: rejectWritesWhileOffline(serverServices.database, settings),
    permissions: applyPermissionSwitches(deviceServices.permissions, settings),
  };
  const featureContext = { firebaseClients, baseServices, settings };
  return {
    ...baseServices,
    ...createDevAccountServices(featureContext),
    ...createDevBillingServices(featureContext),
    ...createDevSocialServices(featureContext),
    auth: markSignIns(baseServices.auth, baseServices.keyValueStore),
    reportError: (error) => console.error(error),
  };
}

import { Platform } from 'react-native';
import { createServerServices } from '../services/firebase/createServerServices';
import { followConnectivity } from '../services/firebase/followConnectivity';
import type { DeviceServices, Services } from '../services/Services';
import { markSignIns } from '../services/storage/signInMarkers';
import { createDevAccountServices } from './account/createDevAccountServices';
import { createDevBillingServices } from './billing/createDevBillingServices';
import { createBrowserConnectivity } from './browser/createBrowserConnectivity';
import { connectEmulators, getAppAddress } from './connectEmulators';
import type { DevSettingsStore } from './settings/devSettings';
import { applyNetworkSwitch, interceptRequests } from './settings/networkSwitch';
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
  interceptRequests(address, settings);
  const firebaseClients = connectEmulators(address);

  const serverServices = createServerServices(firebaseClients);
  const deviceServices = await loadDeviceServices();
  const baseServices = {
    ...deviceServices,
    ...serverServices,
    connectivity: applyNetworkSwitch(deviceServices.connectivity, settings),
    permissions: applyPermissionSwitches(deviceServices.permissions, settings),
  };
  followConnectivity(firebaseClients.firestore, baseServices.connectivity);
  const featureContext = { firebaseClients, baseServices, settings };
  return {
    ...baseServices,
    ...createDevAccountServices(featureContext),
    ...createDevBillingServices(featureContext),
    ...createDevSocialServices(featureContext),
    auth: markSignIns(baseServices),
    reportError: (error) => console.error(error),
  };
}

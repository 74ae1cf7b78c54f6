import type { PermissionName, Permissions, PermissionStatus } from '../../services/Permissions';
import type { DevSettingsStore } from './devSettings';

/** Stands in for the system's permissions in a browser, where only the switches decide. */
export const GRANTED_PERMISSIONS: Permissions = {
  getStatus: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  openSettings: () => Promise.resolve(),
};

export function setPermissionSwitch(
  settings: DevSettingsStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  settings.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

/** Puts the switches in front of `systemPermissions`. A request grants an 'undetermined' switch. */
export function applyPermissionSwitches(
  systemPermissions: Permissions,
  settings: DevSettingsStore,
): Permissions {
  return {
    async getStatus(name) {
      const switchStatus = settings.getState().permissions[name];
      return switchStatus === 'granted' ? systemPermissions.getStatus(name) : switchStatus;
    },
    async requestPermission(name) {
      if (settings.getState().permissions[name] === 'denied') return 'denied';
      setPermissionSwitch(settings, name, 'granted');
      return systemPermissions.requestPermission(name);
    },
    openSettings: () => systemPermissions.openSettings(),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName, PermissionStatus } from '../../services/Permissions';
import type { AiMode } from '../functions/devCallables';

export type NetworkMode = 'online' | 'slow' | 'stalled' | 'offline';

export interface DevSettings {
  networkMode: NetworkMode;
  /** On a phone, 'granted' leaves the decision to the system. */
  permissions: Record<PermissionName, PermissionStatus>;
  /** The last choice in the panel. The server holds the value that takes effect. */
  aiModesByUid: Record<string, AiMode | undefined>;
}

export type DevSettingsStore = StoreApi<DevSettings>;

const DEFAULT_SETTINGS: DevSettings = {
  networkMode: 'online',
  permissions: {
    camera: 'granted',
    microphone: 'granted',
    galleryWrite: 'granted',
    notifications: 'granted',
  },
  aiModesByUid: {},
};

/** Resolves to the dev panel's switches, which persist across launches. */
export async function loadDevSettings(): Promise<DevSettingsStore> {
  const settings = createStore<DevSettings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'pixdrobe-dev/settings',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  await settings.persist.rehydrate();
  return settings;
}

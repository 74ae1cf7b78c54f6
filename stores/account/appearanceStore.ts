import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';

const STORAGE_KEY = 'pixdrobe/appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceState {
  /** Null until the stored choice is loaded. */
  appearance: Appearance | null;
}

export interface AppearanceStore extends StoreApi<AppearanceState> {
  loadAppearance(): Promise<void>;
  saveAppearance(appearance: Appearance): Promise<void>;
}

/** The choice belongs to the phone, so it also applies while nobody is signed in. */
export function createAppearanceStore(services: Services): AppearanceStore {
  const { keyValueStore, reportError, setNativeColorScheme } = services;
  const store = createStore<AppearanceState>(() => ({ appearance: null }));

  function applyAppearance(appearance: Appearance): void {
    setNativeColorScheme(appearance === 'system' ? null : appearance);
    store.setState({ appearance });
  }

  return {
    ...store,
    async loadAppearance() {
      const values = await keyValueStore.readValues([STORAGE_KEY]).catch(reportError);
      applyAppearance(appearanceSchema.parse(values?.[0]));
    },
    async saveAppearance(appearance) {
      await keyValueStore.writeValue(STORAGE_KEY, appearance);
      applyAppearance(appearance);
    },
  };
}

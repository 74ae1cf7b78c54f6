import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getUserKeyPrefix } from '../services/storage/RecordRepository';
import type { UserSession } from './UserSession';

export const preferencesSchema = z.object({
  isClosetDense: z.boolean().default(false),
  isGettingStartedDismissed: z.boolean().default(false),
  /** When the last part of a backup last reached the share sheet. */
  lastBackupAt: z.number().nullable().default(null),
  backupPostponedAt: z.number().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferenceState extends Preferences {
  isLoaded: boolean;
}

interface PreferenceStore extends StoreApi<PreferenceState> {
  updatePreferences(changes: Partial<Preferences>): void;
}

export function getPreferencesKey(uid: string): string {
  return `${getUserKeyPrefix(uid)}cache/preferences`;
}

/** The user's settings on this phone. They are not backed up, and a failed write is only reported. */
export function createPreferenceStore(session: UserSession): PreferenceStore {
  const { keyValueStore, reportError } = session.services;
  const key = getPreferencesKey(session.user.uid);
  const store = createStore<PreferenceState>(() => ({
    ...preferencesSchema.parse({}),
    isLoaded: false,
  }));

  async function loadPreferences(): Promise<void> {
    const [json] = await keyValueStore.readValues([key]);
    if (json) store.setState(preferencesSchema.parse(JSON.parse(json)));
  }

  const loading = loadPreferences()
    .catch(reportError)
    .then(() => store.setState({ isLoaded: true }));

  async function savePreferences(changes: Partial<Preferences>): Promise<void> {
    await loading;
    store.setState(changes);
    await keyValueStore.writeValue(key, JSON.stringify(preferencesSchema.parse(store.getState())));
  }

  return {
    ...store,
    updatePreferences: (changes) => void savePreferences(changes).catch(reportError),
  };
}

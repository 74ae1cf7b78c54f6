import { createPreferenceStore, type Preferences } from '../stores/preferenceStore';
import { useSession, useSessionState } from './useSession';

interface PreferenceControls extends Preferences {
  isLoaded: boolean;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferenceControls {
  const store = useSession().getStore(createPreferenceStore);
  return {
    ...useSessionState(createPreferenceStore),
    updatePreferences: (changes) => store.updatePreferences(changes),
  };
}

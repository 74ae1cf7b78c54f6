import { createContext, useContext, useEffect, useMemo } from 'react';
import type { Services } from '../../services/Services';
import { createAppearanceStore, type AppearanceStore } from '../../stores/account/appearanceStore';
import { createDeletionStore, type DeletionStore } from '../../stores/account/deletionStore';

/** The stores that outlive a user's session. */
interface AppStores {
  appearance: AppearanceStore;
  deletion: DeletionStore;
}

export const AppStoresContext = createContext<AppStores | null>(null);

/** Creates and starts the stores, for the root component to provide. */
export function useCreatedAppStores(services: Services): AppStores {
  const stores = useMemo(
    () => ({
      appearance: createAppearanceStore(services),
      deletion: createDeletionStore(services),
    }),
    [services],
  );
  useEffect(() => {
    void stores.appearance.loadAppearance();
    return stores.deletion.watchDeletions();
  }, [stores]);
  return stores;
}

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores needs an AppStoresContext provider');
  return stores;
}

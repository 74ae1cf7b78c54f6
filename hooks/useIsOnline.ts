import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}

import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** A longer delay overflows `setTimeout`. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Renders the component again once `timeMs` has passed, also if the app was suspended then. */
export function useRenderAt(timeMs: number | null): void {
  const subscribe = useCallback(
    (listener: () => void) => {
      if (timeMs === null) return () => undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const checkTime = (): void => {
        clearTimeout(timer);
        const delayMs = timeMs - Date.now();
        if (delayMs > 0) timer = setTimeout(checkTime, Math.min(delayMs, MAX_DELAY_MS));
        else listener();
      };
      const subscription = AppState.addEventListener('change', checkTime);
      checkTime();
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [timeMs],
  );
  useSyncExternalStore(subscribe, () => timeMs !== null && timeMs <= Date.now());
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Stays true in iOS's 'inactive' state, which includes the time under a permission prompt. */
export function useIsAppInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

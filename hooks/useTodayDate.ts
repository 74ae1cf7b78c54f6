import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getTodayDate } from '../utils/calendarDates';

const POLL_INTERVAL_MS = 60_000;

export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Follows midnight and changes of the time zone. */
export function useTodayDate(): string {
  return useSyncExternalStore(subscribeToClock, getTodayDate);
}

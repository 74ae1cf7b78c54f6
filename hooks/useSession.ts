import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { StoreFactory, UserSession } from '../stores/UserSession';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in user');
  return session;
}

/** Subscribes to the whole state of the session's instance of a store. */
export function useSessionState<State>(createStore: StoreFactory<StoreApi<State>>): State {
  return useStore(useSession().getStore(createStore));
}

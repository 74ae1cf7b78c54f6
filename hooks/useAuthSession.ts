import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import { startBackgroundWork } from '../stores/startBackgroundWork';
import { createUserSession, type UserSession } from '../stores/UserSession';
import { watchSessionUser } from '../stores/watchSessionUser';

interface AuthSessionState {
  isRestored: boolean;
  session: UserSession | null;
}

/** Starts a session for each signed-in user, and ends it when the user changes. */
export function useAuthSession(services: Services): AuthSessionState {
  const [state, setState] = useState<AuthSessionState>({ isRestored: false, session: null });

  useEffect(() => {
    let session: UserSession | null = null;
    const unsubscribe = watchSessionUser(services, (user) => {
      session?.endSession();
      session = user && createUserSession(services, user);
      if (session) startBackgroundWork(session);
      else services.reminders.replaceReminders([]).catch(services.reportError);
      setState({ isRestored: true, session });
    });
    return () => {
      unsubscribe();
      session?.endSession();
    };
  }, [services]);

  return state;
}

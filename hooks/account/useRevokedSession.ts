import { useEffect, useState } from 'react';
import { findRevokedUser } from '../../services/storage/signInMarkers';
import { createUserSession, type UserSession } from '../../stores/UserSession';
import { useServices } from '../useServices';

/** Opens, without background work, this phone's data of a user whom the server signed out. */
export function useRevokedSession(): { session: UserSession | null; dismiss: () => void } {
  const services = useServices();
  const [session, setSession] = useState<UserSession | null>(null);

  useEffect(() => {
    findRevokedUser(services.keyValueStore).then(
      (user) => setSession(user && createUserSession(services, user)),
      services.reportError,
    );
  }, [services]);
  useEffect(() => () => session?.end(), [session]);

  return { session, dismiss: () => setSession(null) };
}

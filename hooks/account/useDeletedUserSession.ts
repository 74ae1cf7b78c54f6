import { useEffect, useState } from 'react';
import { getErrorCode } from '../../common/errors';
import { findDeletedUser } from '../../services/storage/signInMarkers';
import { createUserSession, type UserSession } from '../../stores/UserSession';
import { useServices } from '../useServices';

/** Opens, without background work, this phone's data of a user who was deleted elsewhere. */
export function useDeletedUserSession(): {
  session: UserSession | null;
  dismissSession: () => void;
} {
  const services = useServices();
  const [session, setSession] = useState<UserSession | null>(null);

  useEffect(() => {
    findDeletedUser(services).then(
      (user) => setSession(user && createUserSession(services, user)),
      (error: unknown) => {
        // The marker stays, so the next launch asks again.
        if (getErrorCode(error) !== 'serverUnreachable') services.reportError(error);
      },
    );
  }, [services]);
  useEffect(() => () => session?.endSession(), [session]);

  return { session, dismissSession: () => setSession(null) };
}

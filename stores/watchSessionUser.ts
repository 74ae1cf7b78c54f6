import { z } from 'zod';
import type { AuthUser } from '../services/AuthService';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/subscription';

const LAST_USER_KEY = 'pixdrobe/v1/lastUser';

export const lastUserSchema = z.object({ uid: z.string(), email: z.string().nullable() });

async function readLastUser({ keyValueStore }: Services): Promise<AuthUser | null> {
  const [json] = await keyValueStore.readValues([LAST_USER_KEY]);
  return json ? lastUserSchema.parse(JSON.parse(json)) : null;
}

function writeLastUser({ keyValueStore }: Services, user: AuthUser | null): Promise<void> {
  return user
    ? keyValueStore.writeValue(LAST_USER_KEY, JSON.stringify(user))
    : keyValueStore.deleteKeys([LAST_USER_KEY]);
}

/**
 * Calls `listener` with the last known user at once, and again whenever Auth reports another.
 * Firebase Auth reloads the user over the network before its first event, which takes 60 s on a
 * stalled connection.
 */
export function watchSessionUser(
  services: Services,
  listener: (user: AuthUser | null) => void,
): Unsubscribe {
  let reportedUid: string | null | undefined;
  let isStopped = false;

  function reportUser(user: AuthUser | null): void {
    const uid = user?.uid ?? null;
    if (isStopped || uid === reportedUid) return;
    reportedUid = uid;
    listener(user);
  }

  readLastUser(services).then((lastUser) => {
    if (lastUser && reportedUid === undefined) reportUser(lastUser);
  }, services.reportError);

  const unsubscribe = services.auth.watchUser((user) => {
    // Without the stored user, the next launch only waits for Auth.
    writeLastUser(services, user).catch(services.reportError);
    reportUser(user);
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

// A marker lasts from a sign-in until the user signs out. One that outlives its sign-in shows that
// the server ended it, after a deletion or a new password on another phone.
import { z } from 'zod';
import type { AuthService, AuthUser } from '../AuthService';
import type { KeyValueStore } from '../KeyValueStore';
import { getUserKeyPrefix, USERS_KEY_PREFIX } from './RecordRepository';

const MARKER_NAME = 'cache/signIn';
const markerSchema = z.object({ uid: z.string(), email: z.string().nullable() });

/** Returns `auth` with a marker kept for each of its sign-ins. */
export function markSignIns(auth: AuthService, keyValueStore: KeyValueStore): AuthService {
  let markerKey: string | null = null;
  // A full disk must stop neither a sign-in nor a sign-out.
  const ignoreError = (): void => undefined;
  const deleteMarker = (): Promise<void> =>
    keyValueStore.deleteKeys(markerKey ? [markerKey] : []).catch(ignoreError);

  const firstEvent = new Promise<void>((resolve) =>
    auth.watchUser((user) => {
      const newKey = user && getUserKeyPrefix(user.uid) + MARKER_NAME;
      if (newKey && newKey !== markerKey) {
        void deleteMarker();
        keyValueStore.writeValue(newKey, JSON.stringify(user)).catch(ignoreError);
      }
      markerKey = newKey;
      resolve();
    }),
  );
  return {
    ...auth,
    async signOut() {
      await firstEvent;
      await deleteMarker();
      await auth.signOut();
    },
  };
}

/** While nobody is signed in, resolves to a user whose sign-in the server ended, or to null. */
export async function findRevokedUser(keyValueStore: KeyValueStore): Promise<AuthUser | null> {
  const keys = await keyValueStore.listKeys(USERS_KEY_PREFIX);
  const markerKeys = keys.filter((key) => key.endsWith(`/${MARKER_NAME}`));
  const json = (await keyValueStore.readValues(markerKeys)).at(0);
  return json ? markerSchema.parse(JSON.parse(json)) : null;
}

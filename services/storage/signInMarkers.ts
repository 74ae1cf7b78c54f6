// A marker lasts from a sign-in until the user signs out. One that outlives its sign-in shows that
// the server ended it, after a deletion or a change of password or address.
import { z } from 'zod';
import type { AuthService, AuthUser } from '../AuthService';
import type { Services } from '../Services';
import { getUserKeyPrefix, USERS_KEY_PREFIX } from './RecordRepository';

/** Relative to the user's key prefix. Its value holds a credential. */
export const SIGN_IN_MARKER_KEY = 'cache/signIn';
export const signInMarkerSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  refreshToken: z.string().nullish(),
});

type MarkerServices = Pick<Services, 'auth' | 'keyValueStore' | 'refreshTokens'>;

/** Returns `auth` with a marker kept for each of its sign-ins. */
export function markSignIns({ auth, keyValueStore, refreshTokens }: MarkerServices): AuthService {
  let markerKey: string | null = null;
  // A full disk must stop neither a sign-in nor a sign-out.
  const ignoreError = (): void => undefined;
  const deleteMarker = (): Promise<void> =>
    keyValueStore.deleteKeys(markerKey ? [markerKey] : []).catch(ignoreError);

  const firstEvent = new Promise<void>((resolve) =>
    auth.watchUser((user) => {
      const newKey = user && getUserKeyPrefix(user.uid) + SIGN_IN_MARKER_KEY;
      if (newKey && newKey !== markerKey) {
        void deleteMarker();
        const marker = { ...user, refreshToken: refreshTokens.getCurrentToken() };
        keyValueStore.writeValue(newKey, JSON.stringify(marker)).catch(ignoreError);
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

/**
 * While nobody is signed in, resolves to a marked user whom the server has deleted, or to null.
 * It removes the marker of a user who still exists, whose data then opens only with a sign-in.
 */
export async function findDeletedUser({
  keyValueStore,
  refreshTokens,
}: MarkerServices): Promise<AuthUser | null> {
  const keys = await keyValueStore.listKeys(USERS_KEY_PREFIX);
  for (const key of keys.filter((candidate) => candidate.endsWith(`/${SIGN_IN_MARKER_KEY}`))) {
    const [json] = await keyValueStore.readValues([key]);
    if (!json) continue;
    const { refreshToken, ...user } = signInMarkerSchema.parse(JSON.parse(json));
    if (refreshToken && (await refreshTokens.isUserDeleted(refreshToken))) return user;
    // A sign-in during the request has written a new marker.
    if (!refreshTokens.getCurrentToken()) await keyValueStore.deleteKeys([key]);
  }
  return null;
}

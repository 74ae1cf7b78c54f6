import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { AppError } from '../../../common/errors';
import type { ServerContext } from '../ServerContext';

function ignoreMissingUser(error: unknown): undefined {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

export function findAuthUser(
  { auth }: ServerContext,
  uid: string,
): Promise<UserRecord | undefined> {
  return auth.getUser(uid).catch(ignoreMissingUser);
}

/** Refuses the ID token of a deleted user in the calls that precede `users/{uid}`. */
export async function requireAuthUser(context: ServerContext, uid: string): Promise<UserRecord> {
  const user = await findAuthUser(context, uid);
  if (!user) throw new AppError('accountNotFound', `uid ${uid} has no Auth user`);
  return user;
}

/** An absent user is not an error. */
export function deleteAuthUser({ auth }: ServerContext, uid: string): Promise<void> {
  return auth.deleteUser(uid).catch(ignoreMissingUser);
}

import { FirebaseAuthError } from 'firebase-admin/auth';
import { AppError } from '../../../common/errors';
import type { ServerContext } from '../ServerContext';
import { getHandleReference } from './accountDocuments';
import { createAccount } from './createAccount';

/** Refuses the ID token of a deleted user in the calls that precede `users/{uid}`. */
async function requireAuthUser({ auth }: ServerContext, uid: string): Promise<void> {
  try {
    await auth.getUser(uid);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      throw new AppError('accountNotFound', `uid ${uid} has no Auth user`);
    }
    throw error;
  }
}

/** The caller's own handle counts as available, since claiming it succeeds. */
export async function checkHandle(
  context: ServerContext,
  uid: string,
  handle: string,
): Promise<{ isAvailable: boolean }> {
  const [owner] = await Promise.all([
    getHandleReference(context.firestore, handle).get(),
    requireAuthUser(context, uid),
  ]);
  return { isAvailable: !owner.exists || owner.data()?.uid === uid };
}

export async function claimHandle(
  context: ServerContext,
  uid: string,
  handle: string,
): Promise<{ handle: string }> {
  await requireAuthUser(context, uid);
  const account = await createAccount(context, uid, handle);
  return { handle: account.handle };
}

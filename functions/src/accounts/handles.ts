import type { ServerContext } from '../ServerContext';
import { getHandleReference } from './accountDocuments';
import { requireAuthUser } from './authUsers';
import { createAccount, type AccountHistory } from './createAccount';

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
  history?: AccountHistory,
): Promise<{ handle: string }> {
  await requireAuthUser(context, uid);
  const account = await createAccount(context, uid, handle, history);
  return { handle: account.handle };
}

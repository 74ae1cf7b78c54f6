import { AppError } from '../../../common/errors';
import type { ServerContext } from '../ServerContext';
import { countRequest } from '../social/rateLimits';
import { getUserCollection } from '../social/socialDocuments';
import { getAccountReference, getHandleReference } from './accountDocuments';
import { requireAuthUser } from './authUsers';
import { createAccount, type AccountHistory } from './createAccount';

/** Refuses a caller with an account, who could otherwise find the handle of a user who blocked them. */
export async function checkHandle(
  context: ServerContext,
  uid: string,
  handle: string,
): Promise<{ isAvailable: boolean }> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getAccountReference(firestore, uid))).exists) {
      throw new AppError('invalidRequest', `uid ${uid} already has an account`);
    }
    await countRequest(context, transaction, uid, 'handleCheck');
  });
  // Account deletion removes the Auth user before the counters, so this order leaves no counter.
  try {
    await requireAuthUser(context, uid);
  } catch (error) {
    await getUserCollection(firestore, uid, 'rateLimits').doc('handleCheck').delete();
    throw error;
  }
  return { isAvailable: !(await getHandleReference(firestore, handle).get()).exists };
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

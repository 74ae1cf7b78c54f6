import { AppError } from '../../../../common/errors';
import { getHandleReference } from '../../accounts/accountDocuments';
import { runAccountTransaction } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { assertNotSuspended, runUnlessSuspended } from '../moderation/suspension';
import { enforceRateLimit } from '../rateLimits';
import { getFriendshipReference, getUserCollection } from '../socialDocuments';

/** Sends a request to the owner of `handle`, or accepts that user's pending request to `uid`. */
export async function sendFriendRequest(
  context: ServerContext,
  uid: string,
  handle: string,
): Promise<{ addresseeId: string; status: 'pending' | 'accepted' }> {
  const { firestore } = context;
  await enforceRateLimit(context, uid, 'friendRequest');
  return runUnlessSuspended(context, uid, async ({ transaction, nowMs }) => {
    const isBlocking = async (blockerId: string, blockedId: string): Promise<boolean> => {
      const blockedUsers = getUserCollection(firestore, blockerId, 'blockedUsers');
      return (await transaction.get(blockedUsers.doc(blockedId))).exists;
    };

    const addresseeId = (await transaction.get(getHandleReference(firestore, handle))).data()?.uid;
    if (addresseeId === uid) throw new AppError('ownHandle', `handle "${handle}" is the caller's`);
    if (!addresseeId || (await isBlocking(addresseeId, uid))) {
      throw new AppError('unknownHandle', `handle "${handle}" is not visible to uid ${uid}`);
    }
    if (await isBlocking(uid, addresseeId)) {
      throw new AppError('userBlocked', `uid ${uid} has blocked handle "${handle}"`);
    }

    const reference = getFriendshipReference(firestore, uid, addresseeId);
    const friendship = (await transaction.get(reference)).data();
    if (friendship?.status === 'accepted') {
      throw new AppError('alreadyFriends', `friendship ${reference.id} is accepted`);
    }
    if (friendship?.status === 'pending') {
      if (friendship.requesterId === uid) {
        throw new AppError('duplicateFriendRequest', `friendship ${reference.id} is pending`);
      }
      transaction.update(reference, { status: 'accepted' });
      return { addresseeId, status: 'accepted' };
    }
    transaction.set(reference, {
      memberIds: [uid, addresseeId].sort(),
      requesterId: uid,
      addresseeId,
      addresseeHandle: handle,
      status: 'pending',
      createdAt: nowMs,
    });
    return { addresseeId, status: 'pending' };
  });
}

/** Answers the request of `requesterId` to `uid`. Resolves to false for a repeated answer. */
export function respondToFriendRequest(
  context: ServerContext,
  uid: string,
  requesterId: string,
  isAccepted: boolean,
): Promise<boolean> {
  const reference = getFriendshipReference(context.firestore, uid, requesterId);
  const status = isAccepted ? 'accepted' : 'declined';
  return runAccountTransaction(context, uid, async (account) => {
    const { transaction } = account;
    if (isAccepted) assertNotSuspended(account);
    const friendship = (await transaction.get(reference)).data();
    if (friendship?.status === status) return false;
    if (friendship?.status !== 'pending' || friendship.addresseeId !== uid) {
      throw new AppError('notFound', `uid ${uid} has no request from uid ${requesterId}`);
    }
    transaction.update(reference, { status });
    return true;
  });
}

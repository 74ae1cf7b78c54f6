import { AppError } from '../../../../common/errors';
import { getProfileReference } from '../../accounts/accountDocuments';
import { runAccountTransaction } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { deleteLikes } from '../snaps/likes';
import { getFriendshipReference, getUserCollection, queryLikesBy } from '../socialDocuments';

async function deleteMutualLikes(
  { firestore }: ServerContext,
  uid: string,
  otherId: string,
): Promise<void> {
  await deleteLikes(firestore, queryLikesBy(firestore, uid).where('ownerId', '==', otherId));
  await deleteLikes(firestore, queryLikesBy(firestore, otherId).where('ownerId', '==', uid));
}

/** Deletes the friendship or request between the two users, and their likes of each other's snaps. */
export async function removeFriend(
  context: ServerContext,
  uid: string,
  otherId: string,
): Promise<void> {
  await runAccountTransaction(context, uid, ({ transaction }) => {
    transaction.delete(getFriendshipReference(context.firestore, uid, otherId));
  });
  await deleteMutualLikes(context, uid, otherId);
}

/** Has the effect of `removeFriend`, and hides the handle of `uid` from `userId`. */
export async function blockUser(
  context: ServerContext,
  uid: string,
  userId: string,
): Promise<void> {
  const { firestore } = context;
  if (userId === uid) throw new AppError('ownHandle', `userId ${userId} is the caller's`);
  await runAccountTransaction(context, uid, async ({ transaction, nowMs }) => {
    const profile = (await transaction.get(getProfileReference(firestore, userId))).data();
    if (!profile) throw new AppError('notFound', `userId ${userId} has no profile`);
    const blockedUser = { userId, handle: profile.handle, createdAt: nowMs };
    transaction
      .set(getUserCollection(firestore, uid, 'blockedUsers').doc(userId), blockedUser)
      .delete(getFriendshipReference(firestore, uid, userId));
  });
  await deleteMutualLikes(context, uid, userId);
}

export function unblockUser(context: ServerContext, uid: string, userId: string): Promise<void> {
  return runAccountTransaction(context, uid, ({ transaction }) => {
    transaction.delete(getUserCollection(context.firestore, uid, 'blockedUsers').doc(userId));
  });
}

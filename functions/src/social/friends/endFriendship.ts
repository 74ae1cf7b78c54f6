import { AppError } from '../../../../common/errors';
import { getProfileReference } from '../../accounts/accountDocuments';
import { runAccountTransaction } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { getUserCollection } from '../socialDocuments';
import { deleteFriendship, finishCleanup } from './friendshipCleanup';

/** Deletes the friendship or request between the two users, and their likes of each other's snaps. */
export async function removeFriend(
  context: ServerContext,
  uid: string,
  otherId: string,
): Promise<void> {
  const { firestore } = context;
  const marker = await runAccountTransaction(context, uid, ({ transaction }) =>
    deleteFriendship(firestore, transaction, uid, otherId),
  );
  await finishCleanup(firestore, marker);
}

/** Has the effect of `removeFriend`, and hides the handle of `uid` from `userId`. */
export async function blockUser(
  context: ServerContext,
  uid: string,
  userId: string,
): Promise<void> {
  const { firestore } = context;
  if (userId === uid) throw new AppError('ownHandle', `userId ${userId} is the caller's`);
  const marker = await runAccountTransaction(context, uid, async ({ transaction, nowMs }) => {
    const profile = (await transaction.get(getProfileReference(firestore, userId))).data();
    if (!profile) throw new AppError('notFound', `userId ${userId} has no profile`);
    const blockedUser = { userId, handle: profile.handle, createdAt: nowMs };
    transaction.set(getUserCollection(firestore, uid, 'blockedUsers').doc(userId), blockedUser);
    return deleteFriendship(firestore, transaction, uid, userId);
  });
  await finishCleanup(firestore, marker);
}

export function unblockUser(context: ServerContext, uid: string, userId: string): Promise<void> {
  return runAccountTransaction(context, uid, ({ transaction }) => {
    transaction.delete(getUserCollection(context.firestore, uid, 'blockedUsers').doc(userId));
  });
}

import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import { AppError } from '../../../../common/errors';
import type { Like } from '../../../../common/social';
import { runAccountTransaction } from '../../accounts/lockAccount';
import { iterateDocuments } from '../../iterateDocuments';
import type { ServerContext } from '../../ServerContext';
import { getFriendshipReference, getLikeCollection, getUserCollection } from '../socialDocuments';

interface LikeRequest {
  ownerId: string;
  snapId: string;
  isLiked: boolean;
}

/** Writes the like of `uid` and `likeCount` together. Resolves to whether the like changed. */
export async function setLike(
  context: ServerContext,
  uid: string,
  { ownerId, snapId, isLiked }: LikeRequest,
): Promise<boolean> {
  const { firestore } = context;
  if (ownerId === uid) throw new AppError('ownSnap', `ownerId ${ownerId} is the caller's`);
  const snapReference = getUserCollection(firestore, ownerId, 'snaps').doc(snapId);
  const likeReference = getLikeCollection(snapReference).doc(uid);

  return runAccountTransaction(context, uid, async ({ transaction, nowMs }) => {
    const friendship = await transaction.get(getFriendshipReference(firestore, uid, ownerId));
    if (friendship.data()?.status !== 'accepted') {
      throw new AppError('notFriends', `friendship ${friendship.id} is not accepted`);
    }
    if (!(await transaction.get(snapReference)).exists) {
      throw new AppError('notFound', `snapId ${snapId} is not shared`);
    }
    if ((await transaction.get(likeReference)).exists === isLiked) return false;

    const like: Like = { ownerId, snapId, userId: uid, createdAt: nowMs };
    if (isLiked) transaction.create(likeReference, like);
    else transaction.delete(likeReference);
    transaction.update(snapReference, { likeCount: FieldValue.increment(isLiked ? 1 : -1) });
    return true;
  });
}

/** Deletes each like of `query` together with its share of its snap's `likeCount`. */
export async function deleteLikes(firestore: Firestore, query: Query<Like>): Promise<void> {
  for await (const like of iterateDocuments(query)) {
    const { ownerId, snapId } = like.data();
    const snapReference = getUserCollection(firestore, ownerId, 'snaps').doc(snapId);
    await firestore.runTransaction(async (transaction) => {
      // The snap is absent while its owner's account is being deleted.
      const isCounted =
        (await transaction.get(snapReference)).exists && (await transaction.get(like.ref)).exists;
      transaction.delete(like.ref);
      if (isCounted) transaction.update(snapReference, { likeCount: FieldValue.increment(-1) });
    });
  }
}

import { FieldValue, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../../common/errors';
import type { Like } from '../../../../common/social';
import type { ServerContext } from '../../ServerContext';
import { runUnlessSuspended } from '../moderation/suspension';
import { getFriendshipReference, getLikeCollection, getUserCollection } from '../socialDocuments';

const DELETION_PAGE_SIZE = 200;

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

  return runUnlessSuspended(context, uid, async ({ transaction, nowMs }) => {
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

/**
 * Deletes one page of each of `queries`, with each like's share of its snap's `likeCount`. Resolves
 * to false when no like was left. It must precede the other writes of `transaction`.
 */
export async function deleteLikePage(
  firestore: Firestore,
  transaction: Transaction,
  queries: Query<Like>[],
): Promise<boolean> {
  const pages = await Promise.all(
    queries.map((query) => transaction.get(query.limit(DELETION_PAGE_SIZE))),
  );
  const likes = pages.flatMap(({ docs }) => docs);
  if (likes.length === 0) return false;
  const snaps = await transaction.getAll(
    ...likes.map((like) => {
      const { ownerId, snapId } = like.data();
      return getUserCollection(firestore, ownerId, 'snaps').doc(snapId);
    }),
  );
  for (const like of likes) transaction.delete(like.ref);
  // A snap is absent while its owner's account is being deleted.
  for (const snap of snaps.filter(({ exists }) => exists)) {
    transaction.update(snap.ref, { likeCount: FieldValue.increment(-1) });
  }
  return true;
}

export async function deleteLikes(firestore: Firestore, query: Query<Like>): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await firestore.runTransaction((transaction) =>
      deleteLikePage(firestore, transaction, [query]),
    );
  }
}

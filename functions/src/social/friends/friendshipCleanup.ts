import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { processDueDocuments } from '../../processDueDocuments';
import type { ServerContext } from '../../ServerContext';
import { deleteLikePage } from '../snaps/likes';
import {
  getCleanupCollection,
  getFriendshipReference,
  queryLikesBy,
  type FriendshipCleanup,
} from '../socialDocuments';

type CleanupReference = DocumentReference<FriendshipCleanup>;

/** Deletes the friendship and returns the marker, written with it, for `finishCleanup`. */
export function deleteFriendship(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  otherId: string,
): CleanupReference {
  const friendship = getFriendshipReference(firestore, uid, otherId);
  const marker = getCleanupCollection(firestore).doc(friendship.id);
  transaction.delete(friendship).set(marker, { memberIds: [uid, otherId] });
  return marker;
}

/** Deletes a page of likes, or else the marker. Resolves to true if another step is needed. */
async function runCleanupStep(
  firestore: Firestore,
  transaction: Transaction,
  marker: CleanupReference,
): Promise<boolean> {
  const cleanup = (await transaction.get(marker)).data();
  if (!cleanup) return false;
  const [firstId, secondId] = cleanup.memberIds;
  const friendship = await transaction.get(getFriendshipReference(firestore, firstId, secondId));
  // Users who are friends again may have added likes since.
  const hasDeletedLikes =
    friendship.data()?.status !== 'accepted' &&
    (await deleteLikePage(firestore, transaction, [
      queryLikesBy(firestore, firstId).where('ownerId', '==', secondId),
      queryLikesBy(firestore, secondId).where('ownerId', '==', firstId),
    ]));
  if (!hasDeletedLikes) transaction.delete(marker);
  return hasDeletedLikes;
}

/** Deletes the former friends' likes of each other's snaps, and `marker` last. Runs may overlap. */
export async function finishCleanup(firestore: Firestore, marker: CleanupReference): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await firestore.runTransaction((transaction) =>
      runCleanupStep(firestore, transaction, marker),
    );
  }
}

export function resumeFriendshipCleanups({ firestore }: ServerContext): Promise<void> {
  return processDueDocuments(getCleanupCollection(firestore), ({ ref }) =>
    finishCleanup(firestore, ref),
  );
}

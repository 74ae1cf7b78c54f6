import type { Query } from 'firebase-admin/firestore';
import { iterateDocuments } from '../iterateDocuments';
import type { ServerContext } from '../ServerContext';
import { deleteLikes } from './snaps/likes';
import {
  getCleanupCollection,
  getReportCollection,
  getUserCollection,
  queryFriendships,
  queryLikesBy,
} from './socialDocuments';

const USER_COLLECTION_NAMES = [
  'snaps',
  'uploads',
  'snapRevisions',
  'blockedUsers',
  'rateLimits',
] as const;

async function deleteMatches<Data>(query: Query<Data>): Promise<void> {
  for await (const document of iterateDocuments(query)) await document.ref.delete();
}

/** Deletes the blobs of `uid` and every social document that names it. It is idempotent and needs no account. */
export async function deleteSocialData(context: ServerContext, uid: string): Promise<void> {
  const { firestore, blobStore } = context;
  // Without friendships, nobody can read the user's snaps and no like can be added.
  await deleteMatches(queryFriendships(firestore, uid));
  await deleteLikes(firestore, queryLikesBy(firestore, uid));
  await deleteMatches(getCleanupCollection(firestore).where('memberIds', 'array-contains', uid));
  await deleteMatches(firestore.collectionGroup('blockedUsers').where('userId', '==', uid));
  await deleteMatches(getReportCollection(firestore).where('reporterId', '==', uid));
  await deleteMatches(getReportCollection(firestore).where('reportedId', '==', uid));
  await blobStore.deleteByOwner(uid);
  for (const name of USER_COLLECTION_NAMES) {
    await firestore.recursiveDelete(getUserCollection(firestore, uid, name));
  }
}

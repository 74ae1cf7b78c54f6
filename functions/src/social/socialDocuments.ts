import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import {
  FRIENDSHIPS_PATH,
  getUserCollectionPath,
  LIKE_COLLECTION_ID,
  REPORTS_PATH,
} from '../../../common/firestorePaths';
import type { BlockedUser, Friendship, Like, Report, SharedSnap } from '../../../common/social';
import type { QuotaUsage } from '../consumeQuota';

/** The document `users/{uid}/uploads/{mediaKey}`. Its blob is deleted before it. */
interface UploadRecord {
  ownerId: string;
  mediaType: SharedSnap['mediaType'];
  /** The time from which the upload counts as abandoned; null while a shared snap shows it. */
  expiresAt: number | null;
}

/** The document `reports/{id}`. */
export interface ReportRecord extends Report {
  /** True once the operator has dealt with it. */
  isClosed?: boolean;
}

/** The document `friendshipCleanups/{friendshipId}`, which exists until an ended friendship has no likes. */
export interface FriendshipCleanup {
  memberIds: string[];
}

/** The documents of each subcollection of `users/{uid}`. */
export interface UserCollections {
  blockedUsers: BlockedUser;
  rateLimits: QuotaUsage;
  /**
   * Outlives the snap, so that a publish from before a deletion is still refused. Only the revision
   * of a snap that was never shared has `expiresAt`.
   */
  snapRevisions: { revision: number; expiresAt?: number };
  snaps: SharedSnap;
  uploads: UploadRecord;
}

/** Types a collection without changing its documents. */
function createConverter<Data>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: unknown) => data as DocumentData,
    fromFirestore: (snapshot) => snapshot.data() as Data,
  };
}

export function getUserCollection<Name extends keyof UserCollections>(
  firestore: Firestore,
  uid: string,
  name: Name,
): CollectionReference<UserCollections[Name]> {
  return firestore
    .collection(getUserCollectionPath(uid, name))
    .withConverter(createConverter<UserCollections[Name]>());
}

export function getLikeCollection(snap: DocumentReference<SharedSnap>): CollectionReference<Like> {
  return snap.collection(LIKE_COLLECTION_ID).withConverter(createConverter<Like>());
}

export function queryLikesBy(firestore: Firestore, userId: string): Query<Like> {
  return firestore
    .collectionGroup(LIKE_COLLECTION_ID)
    .withConverter(createConverter<Like>())
    .where('userId', '==', userId);
}

export function queryExpiredUploads(firestore: Firestore, nowMs: number): Query<UploadRecord> {
  return firestore
    .collectionGroup('uploads')
    .withConverter(createConverter<UploadRecord>())
    .where('expiresAt', '<=', nowMs);
}

function getFriendshipCollection(firestore: Firestore): CollectionReference<Friendship> {
  return firestore.collection(FRIENDSHIPS_PATH).withConverter(createConverter<Friendship>());
}

export function getFriendshipReference(
  firestore: Firestore,
  firstUid: string,
  secondUid: string,
): DocumentReference<Friendship> {
  const friendshipId = [firstUid, secondUid].sort().join('_');
  return getFriendshipCollection(firestore).doc(friendshipId);
}

export function queryFriendships(firestore: Firestore, uid: string): Query<Friendship> {
  return getFriendshipCollection(firestore).where('memberIds', 'array-contains', uid);
}

export function getCleanupCollection(firestore: Firestore): CollectionReference<FriendshipCleanup> {
  return firestore
    .collection('friendshipCleanups')
    .withConverter(createConverter<FriendshipCleanup>());
}

export function getReportCollection(firestore: Firestore): CollectionReference<ReportRecord> {
  return firestore.collection(REPORTS_PATH).withConverter(createConverter<ReportRecord>());
}

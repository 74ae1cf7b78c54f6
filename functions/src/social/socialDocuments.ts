import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type {
  BlockedUser,
  Friendship,
  Like,
  ReportReason,
  SharedSnap,
} from '../../../common/social';
import { getAccountReference } from '../accounts/accountDocuments';

/** The document `users/{uid}/uploads/{mediaKey}`. Its blob is deleted before it. */
export interface UploadRecord {
  ownerId: string;
  mediaType: SharedSnap['mediaType'];
  /** The time from which the upload counts as abandoned; null while a shared snap shows it. */
  expiresAt: number | null;
}

/** The document `reports/{id}`. */
export interface ReportRecord {
  reporterId: string;
  reportedId: string;
  snapId: string | null;
  reason: ReportReason;
  createdAt: number;
}

/** The documents of each subcollection of `users/{uid}`. */
interface UserCollections {
  blockedUsers: BlockedUser;
  rateLimits: { windowEndsAt: number; requestCount: number };
  /** Outlives the snap, so that a publish from before a deletion is still refused. */
  snapRevisions: { revision: number };
  snaps: SharedSnap;
  uploads: UploadRecord;
}

export function getUserCollection<Name extends keyof UserCollections>(
  firestore: Firestore,
  uid: string,
  name: Name,
): CollectionReference<UserCollections[Name]> {
  const collection = getAccountReference(firestore, uid).collection(name);
  return collection as CollectionReference<UserCollections[Name]>;
}

export function getLikeCollection(snap: DocumentReference<SharedSnap>): CollectionReference<Like> {
  return snap.collection('likes') as CollectionReference<Like>;
}

export function queryLikesBy(firestore: Firestore, userId: string): Query<Like> {
  return firestore.collectionGroup('likes').where('userId', '==', userId) as Query<Like>;
}

export function getFriendshipReference(
  firestore: Firestore,
  firstUid: string,
  secondUid: string,
): DocumentReference<Friendship> {
  const friendshipId = [firstUid, secondUid].sort().join('_');
  return firestore.collection('friendships').doc(friendshipId) as DocumentReference<Friendship>;
}

export function queryFriendships(firestore: Firestore, uid: string): Query<Friendship> {
  const friendships = firestore.collection('friendships') as CollectionReference<Friendship>;
  return friendships.where('memberIds', 'array-contains', uid);
}

export function getReportCollection(firestore: Firestore): CollectionReference<ReportRecord> {
  return firestore.collection('reports') as CollectionReference<ReportRecord>;
}

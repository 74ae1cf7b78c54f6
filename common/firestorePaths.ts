/** The paths that the app and the server share. `firestore.rules` decides who can read each. */

export const ACCOUNTS_PATH = 'users';
export const FRIENDSHIPS_PATH = 'friendships';
export const REPORTS_PATH = 'reports';
export const LIKE_COLLECTION_ID = 'likes';

/** The subcollections of `users/{uid}`. */
export type UserCollectionId =
  'aiJobs' | 'blockedUsers' | 'ledger' | 'rateLimits' | 'snapRevisions' | 'snaps' | 'uploads';

export function getAccountPath(uid: string): string {
  return `${ACCOUNTS_PATH}/${uid}`;
}

export function getProfilePath(uid: string): string {
  return `profiles/${uid}`;
}

export function getUserCollectionPath(uid: string, collectionId: UserCollectionId): string {
  return `${getAccountPath(uid)}/${collectionId}`;
}

export function getAiJobPath(uid: string, jobId: string): string {
  return `${getUserCollectionPath(uid, 'aiJobs')}/${jobId}`;
}

export function getSharedSnapPath(ownerId: string, snapId: string): string {
  return `${getUserCollectionPath(ownerId, 'snaps')}/${snapId}`;
}

export function getLikesPath(ownerId: string, snapId: string): string {
  return `${getSharedSnapPath(ownerId, snapId)}/${LIKE_COLLECTION_ID}`;
}

export function getLikePath(ownerId: string, snapId: string, userId: string): string {
  return `${getLikesPath(ownerId, snapId)}/${userId}`;
}

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Account } from '../../../common/account';
import { getAccountPath, getProfilePath } from '../../../common/firestorePaths';
import type { Profile } from '../../../common/profile';

/** The document `users/{uid}`, with the fields that only the server reads. */
export interface AccountRecord extends Account {
  /** The time at which the scheduled plan job must next examine the account. */
  planCheckAt: number | null;
  /** Numbers the ledger's documents, so that their IDs sort in the order of appending. */
  ledgerEntryCount: number;
  /** The first `planRenewsAt` of a period that was extended without new tokens. */
  extendedPeriodId?: number | null;
  /** The `identityHashes` of the sign-up, which a later change of address does not shed. */
  signUpHashes?: string[];
  /** Set by the operator. It hides the user's snaps, and stops sharing, likes and requests. */
  isSuspended?: boolean;
}

/** The documents `handles/{handle}` and `inviteCodes/{inviteCode}`. */
interface OwnerRecord {
  uid: string;
}

/** The document `accountDeletions/{uid}`, which exists from the closing of an account until nothing of it is left. */
interface DeletionRecord {
  /** An AI job that was running can store its result until this time. */
  keepUntil: number;
}

export function getDeletionCollection(firestore: Firestore): CollectionReference<DeletionRecord> {
  return firestore.collection('accountDeletions') as CollectionReference<DeletionRecord>;
}

export function getAccountReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<AccountRecord> {
  return firestore.doc(getAccountPath(uid)) as DocumentReference<AccountRecord>;
}

export function getProfileReference(firestore: Firestore, uid: string): DocumentReference<Profile> {
  return firestore.doc(getProfilePath(uid)) as DocumentReference<Profile>;
}

export function getHandleReference(
  firestore: Firestore,
  handle: string,
): DocumentReference<OwnerRecord> {
  // Firestore reserves document IDs such as "__mia__", which are valid handles.
  const documentId = /^__.*__$/.test(handle) ? `@${handle}` : handle;
  return firestore.collection('handles').doc(documentId) as DocumentReference<OwnerRecord>;
}

export function getInviteCodeReference(
  firestore: Firestore,
  inviteCode: string,
): DocumentReference<OwnerRecord> {
  return firestore.collection('inviteCodes').doc(inviteCode) as DocumentReference<OwnerRecord>;
}

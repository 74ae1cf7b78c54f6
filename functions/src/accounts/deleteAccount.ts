import { createHash } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import { AI_FUNCTION_TIMEOUT_MS } from '../../../common/aiJobs';
import type { AppleAuthorization } from '../../../common/callables/accountData';
import { AppError } from '../../../common/errors';
import { getJobCollection } from '../ai/jobs/jobDocuments';
import { deleteBillingData } from '../billing/deleteBillingData';
import { DAY_MS } from '../consumeQuota';
import { deleteExpiredDocuments } from '../deleteExpiredDocuments';
import { iterateDocuments } from '../iterateDocuments';
import { logError } from '../logError';
import type { ServerContext } from '../ServerContext';
import { deleteSocialData } from '../social/deleteSocialData';
import {
  getAccountReference,
  getDeletionCollection,
  getHandleReference,
  getInviteCodeReference,
  getProfileReference,
} from './accountDocuments';
import { deleteAuthUser, findAuthUser } from './authUsers';
import { writeIdentityHistory } from './identityHistory';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;
const RECEIPT_COLLECTION_ID = 'deletionReceipts';
export const RECEIPT_LIFETIME_MS = 365 * DAY_MS;

export interface DeletionDependencies {
  getIdentityHashKey: () => string;
  revokeAppleTokens: (authorization: AppleAuthorization) => Promise<void>;
}

interface DeletionRequest {
  uid: string;
  requestId: string;
  /** The time at which the caller last proved their identity. */
  signedInAt: number;
  appleAuthorization?: AppleAuthorization;
}

/** The receipt of an accepted deletion. It names no user, and only `requestId` finds it. */
function getReceiptReference({ firestore }: ServerContext, requestId: string): DocumentReference {
  const hash = createHash('sha256').update(requestId).digest('hex');
  return firestore.collection(RECEIPT_COLLECTION_ID).doc(hash);
}

/** Replaces the account with a deletion marker. From this commit on, every callable refuses the uid. */
function closeAccount(
  context: ServerContext,
  hashKey: string,
  user: UserRecord,
  requestId: string,
): Promise<void> {
  const { firestore, clock } = context;
  const { uid } = user;
  const accountReference = getAccountReference(firestore, uid);
  const markerReference = getDeletionCollection(firestore).doc(uid);
  const runningJobQuery = getJobCollection(firestore, uid).where('status', '==', 'running');
  return firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountReference)).data();
    if ((await transaction.get(markerReference)).exists) return;
    const hasRunningJob = !(await transaction.get(runningJobQuery)).empty;
    const keepUntil = clock.getNowMs() + (hasRunningJob ? AI_FUNCTION_TIMEOUT_MS : 0);
    transaction
      .create(markerReference, { keepUntil })
      .set(getReceiptReference(context, requestId), {
        expiresAt: clock.getNowMs() + RECEIPT_LIFETIME_MS,
      });
    if (!account) return;
    writeIdentityHistory(firestore, transaction, hashKey, user, account);
    transaction
      .delete(accountReference)
      .delete(getProfileReference(firestore, uid))
      .delete(getHandleReference(firestore, account.handle))
      .delete(getInviteCodeReference(firestore, account.inviteCode));
  });
}

/** Deletes what a closed account leaves behind, and its marker last. Every step can be repeated. */
async function finishDeletion(context: ServerContext, uid: string): Promise<void> {
  const { firestore, blobStore, clock } = context;
  const markerReference = getDeletionCollection(firestore).doc(uid);
  const marker = (await markerReference.get()).data();
  if (!marker) return;
  const startedAt = clock.getNowMs();
  await deleteAuthUser(context, uid);
  await deleteSocialData(context, uid);
  await deleteBillingData(context, uid);
  await blobStore.deleteByOwner(uid);
  await firestore.recursiveDelete(getAccountReference(firestore, uid));
  if (startedAt >= marker.keepUntil) await markerReference.delete();
}

/** Resolves to true once the deletion that `requestId` asked for can no longer fail to complete. */
export async function checkAccountDeletion(
  context: ServerContext,
  requestId: string,
): Promise<boolean> {
  return (await getReceiptReference(context, requestId).get()).exists;
}

/** Deletes the account of `uid`, or continues its deletion. Rejects with 'recentSignInRequired'. */
export async function deleteAccount(
  context: ServerContext,
  { getIdentityHashKey, revokeAppleTokens }: DeletionDependencies,
  { uid, requestId, signedInAt, appleAuthorization }: DeletionRequest,
): Promise<void> {
  const user = await findAuthUser(context, uid);
  if (user && !(await getDeletionCollection(context.firestore).doc(uid).get()).exists) {
    const signInAgeMs = context.clock.getNowMs() - signedInAt;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new AppError('recentSignInRequired', `signInAgeMs is ${signInAgeMs}`);
    }
    await closeAccount(context, getIdentityHashKey(), user, requestId);
    if (appleAuthorization) {
      // An outage at Apple must not keep a user from erasing their data.
      await revokeAppleTokens(appleAuthorization).catch((error: unknown) =>
        logError('Revoking Apple tokens failed', error),
      );
    }
  }
  await finishDeletion(context, uid);
}

/** Finishes every interrupted deletion. One that fails does not hold up the others. */
export async function resumeAccountDeletions(context: ServerContext): Promise<void> {
  for await (const marker of iterateDocuments(getDeletionCollection(context.firestore))) {
    await finishDeletion(context, marker.id).catch((error: unknown) =>
      logError('Resuming an account deletion failed', error),
    );
  }
  await deleteExpiredDocuments(context, RECEIPT_COLLECTION_ID);
}

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { AI_FUNCTION_TIMEOUT_MS } from '../../../../common/aiJobs';
import { getErrorCode, type ErrorCode } from '../../../../common/errors';
import { getAccountReference, type AccountRecord } from '../../accounts/accountDocuments';
import { createLockedAccount, type LockedAccount } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { refundTokens } from '../../tokens/spending';
import {
  getJobCollection,
  getResultKey,
  isOverdue,
  JOB_LIFETIME_MS,
  type JobId,
  type JobRecord,
} from './jobDocuments';
import { deleteJobOutput } from './jobOutput';

/** A batch of photos makes many jobs contend for one account; the default is 5 attempts. */
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/** Returns the job's next state, or `job` itself to leave it unchanged. */
type JobTransition = (
  account: LockedAccount,
  job: JobRecord | undefined,
) => JobRecord | Promise<JobRecord>;

/** A refunded job's output is due once no function can still be writing it. */
export function scheduleCleanup(job: JobRecord, nowMs: number): JobRecord {
  if (job.deadlineAt !== null) return job;
  const delayMs = job.refundedAt === null ? JOB_LIFETIME_MS : AI_FUNCTION_TIMEOUT_MS;
  return { ...job, cleanupAt: nowMs + delayMs };
}

/**
 * Applies `transition` in one transaction with the job's account, so that of two competing
 * transitions the second sees the first one's outcome. Deletes a result that nobody will fetch.
 */
export async function transitionJob(
  context: ServerContext,
  id: JobId,
  transition: JobTransition,
): Promise<JobRecord> {
  const { firestore, blobStore } = context;
  const accountReference = getAccountReference(firestore, id.uid);
  const jobReference = getJobCollection(firestore, id.uid).doc(id.jobId);
  try {
    const job = await firestore.runTransaction(async (transaction) => {
      const [accountSnapshot, jobSnapshot] = (await transaction.getAll<object, object>(
        accountReference,
        jobReference,
      )) as [DocumentSnapshot<AccountRecord>, DocumentSnapshot<JobRecord>];
      const account = createLockedAccount(context, transaction, accountSnapshot);
      const currentJob = jobSnapshot.data();
      const nextJob = await transition(account, currentJob);
      if (nextJob !== currentJob)
        transaction.set(jobReference, scheduleCleanup(nextJob, account.nowMs));
      return nextJob;
    }, TRANSACTION_OPTIONS);
    if (job.refundedAt !== null) await deleteJobOutput(blobStore, id, job);
    return job;
  } catch (error) {
    if (getErrorCode(error) === 'accountNotFound') {
      await Promise.all([blobStore.deleteBlob(getResultKey(id)), jobReference.delete()]);
    }
    throw error;
  }
}

/** Refunds the hold of the unfinished `job`, which fails unless `errorCode` is null. */
export function refundJob(
  account: LockedAccount,
  jobId: string,
  job: JobRecord,
  errorCode: ErrorCode | null,
): JobRecord {
  const refundedTokens = refundTokens(account, job.hold, jobId);
  const status = errorCode ? 'failed' : 'done';
  return { ...job, status, errorCode, deadlineAt: null, refundedAt: account.nowMs, refundedTokens };
}

export function refundIfOverdue(account: LockedAccount, jobId: string, job: JobRecord): JobRecord {
  if (!isOverdue(job, account.nowMs)) return job;
  const errorCode = job.status === 'awaitingSelection' ? 'selectionExpired' : 'aiTimeout';
  return refundJob(account, jobId, job, errorCode);
}

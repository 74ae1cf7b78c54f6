import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { AiJobKind, AiJobStatus, Box } from '../../../../common/aiJobs';
import { AppError, type ErrorCode } from '../../../../common/errors';
import { getUserCollectionPath, type UserCollectionId } from '../../../../common/firestorePaths';
import { DAY_MS } from '../../consumeQuota';
import type { TokenSpend } from '../../tokens/spending';

export const JOB_COLLECTION_ID: UserCollectionId = 'aiJobs';

/** A finished job, and a result that the app has not confirmed, are kept for this long. */
export const JOB_LIFETIME_MS = 90 * DAY_MS;

export interface JobId {
  uid: string;
  jobId: string;
}

export interface Selection {
  candidateIndexes: number[];
}

/** A candidate that the user added to a cut-out job. Its output is a blob of its own. */
export interface Addition {
  attemptIndex: number;
  box: Box;
}

/** The document `users/{uid}/aiJobs/{jobId}`. It holds no photo and no body data. */
export interface JobRecord {
  /** Null when the job's request never arrived. */
  kind: AiJobKind | null;
  status: AiJobStatus;
  errorCode: ErrorCode | null;
  createdAt: number;
  tokensHeld: number;
  hold: TokenSpend;
  /** The time at which an unfinished job is refunded; null once it is 'done' or 'failed'. */
  deadlineAt: number | null;
  refundedAt: number | null;
  /** The share of a refunded hold that reached the balance. Absent means all of it. */
  refundedTokens?: number;
  /** The time at which `cleanUpAiJobs` next examines the job. Set once it is 'done' or 'failed'. */
  cleanupAt?: number;
  /** Set when a cut-out job starts to await its selection. */
  candidateCount?: number;
  /** Counts the calls of `addCandidate` that reached the provider, failed ones included. */
  additionAttemptCount?: number;
  additions?: Addition[];
  /** Set when a cut-out job is settled. */
  selections?: Selection[];
}

export function getJobCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference<JobRecord> {
  const path = getUserCollectionPath(uid, JOB_COLLECTION_ID);
  return firestore.collection(path) as CollectionReference<JobRecord>;
}

/** Returns the key of the job's own output, or of the output of an attempt to add a candidate. */
export function getResultKey({ uid, jobId }: JobId, attemptIndex?: number): string {
  return attemptIndex === undefined ? `${uid}_${jobId}` : `${uid}_${jobId}_${attemptIndex}`;
}

export function requireCutoutJob(jobId: string, job: JobRecord | undefined): JobRecord {
  if (job?.kind !== 'cutout') throw new AppError('notFound', `jobId ${jobId} is not a cut-out job`);
  return job;
}

export function isOverdue(job: JobRecord, nowMs: number): boolean {
  return job.deadlineAt !== null && job.deadlineAt <= nowMs;
}

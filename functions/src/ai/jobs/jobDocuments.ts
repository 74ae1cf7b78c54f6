import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { AiJobKind, AiJobStatus } from '../../../../common/aiJobs';
import type { ErrorCode } from '../../../../common/errors';
import { getUserCollectionPath, type UserCollectionId } from '../../../../common/firestorePaths';
import type { TokenSpend } from '../../tokens/spending';

export const JOB_COLLECTION_ID: UserCollectionId = 'aiJobs';

export interface JobId {
  uid: string;
  jobId: string;
}

export interface Selection {
  candidateIndexes: number[];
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
  /** Set when a cut-out job starts to await its selection. */
  candidateCount?: number;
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

export function getResultKey({ uid, jobId }: JobId): string {
  return `${uid}_${jobId}`;
}

export function isOverdue(job: JobRecord, nowMs: number): boolean {
  return job.deadlineAt !== null && job.deadlineAt <= nowMs;
}

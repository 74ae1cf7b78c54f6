import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AiJobResult } from '../../common/aiJobs';
import type { ErrorCode } from '../../common/errors';
import type { CollectionDefinition } from '../../services/storage/RecordRepository';
import { aiJobRecordSchema, type AiJobRecord, type CandidateDraft } from '../../types/aiJobRecords';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

export const AI_JOB_COLLECTION: CollectionDefinition<AiJobRecord> = {
  name: 'aiJobs',
  schema: aiJobRecordSchema,
  getFilePaths: (job) => [job.photoPath, job.resultPath],
};

export function createAiJobStore(session: UserSession): RecordStore<AiJobRecord> {
  return createRecordStore(session, AI_JOB_COLLECTION);
}

/** What is known about a job beyond its stored record. */
export interface AiJobProgress {
  /** True once the server has received the job and holds its tokens. */
  isReceived?: boolean;
  /** Why the job's current step is being retried, such as 'offline' or 'diskFull'. */
  interruptionCode?: ErrorCode;
  /** The contents of the record's `resultPath`. */
  result?: AiJobResult;
  /** The latest edits, which the record's `drafts` follows. */
  drafts?: CandidateDraft[];
}

type AiJobProgressById = Record<string, AiJobProgress | undefined>;

export function createAiJobProgressStore(): StoreApi<AiJobProgressById> {
  return createStore<AiJobProgressById>(() => ({}));
}

export function setJobProgress(session: UserSession, jobId: string, changes: AiJobProgress): void {
  session
    .getStore(createAiJobProgressStore)
    .setState((progressById) => ({ [jobId]: { ...progressById[jobId], ...changes } }));
}

/** Deletes the job with its photo and result. Save or copy what the user keeps first. */
export async function deleteAiJob(session: UserSession, jobId: string): Promise<void> {
  await session.getStore(createAiJobStore).deleteRecord(jobId);
  session.getStore(createAiJobProgressStore).setState({ [jobId]: undefined });
}

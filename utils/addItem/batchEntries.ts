import type { Account } from '../../common/account';
import type { AiJobResult, Candidate } from '../../common/aiJobs';
import type { ErrorCode } from '../../common/errors';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { PHOTO_FAILURE_TITLES } from '../../constants/aiJobTexts';
import type { AiJobRecord, BatchPhoto, CandidateDraft } from '../../types/aiJobRecords';
import { findAiBlocker, type AiBlocker } from '../aiJobs/findAiBlocker';
import { isAwaitingRequeue, isBeingDiscarded } from '../aiJobs/jobStates';
import { createDrafts } from './candidateDrafts';

export type BatchEntryStatus = 'queued' | 'running' | 'ready' | 'settling' | 'failed';

/** One photo of the batch, with or without a job. */
export interface BatchEntry {
  /** The ID of the `BatchPhoto` or of the job. */
  id: string;
  index: number;
  status: BatchEntryStatus;
  photoPath: string | null;
  errorCode: ErrorCode | null;
  candidates: Candidate[];
  drafts: CandidateDraft[];
}

interface LoadedJobState {
  result?: AiJobResult;
  drafts?: CandidateDraft[];
}

function getJobStatus(job: AiJobRecord, hasCandidates: boolean): BatchEntryStatus {
  if (job.phase === 'failed') return isAwaitingRequeue(job) ? 'queued' : 'failed';
  if (job.phase === 'running' || !hasCandidates) return 'running';
  return job.phase === 'settling' ? 'settling' : 'ready';
}

function createJobEntry(job: AiJobRecord, index: number, state: LoadedJobState = {}): BatchEntry {
  const candidates = state.result?.kind === 'candidates' ? state.result.candidates : [];
  const status = getJobStatus(job, candidates.length > 0);
  const hasDrafts = status === 'ready' || status === 'settling';
  const drafts = hasDrafts ? createDrafts(candidates, state.drafts ?? job.drafts) : [];
  const { id, photoPath, errorCode } = job;
  return { id, index, status, photoPath, errorCode, candidates, drafts };
}

function createPhotoEntry({ id, index, photoPath, errorCode }: BatchPhoto): BatchEntry {
  const status = errorCode ? 'failed' : 'queued';
  return { id, index, status, photoPath, errorCode, candidates: [], drafts: [] };
}

/** Lists the batch in the order of picking. While a photo has both records, its job counts. */
export function listBatchEntries(
  photos: BatchPhoto[],
  jobs: AiJobRecord[],
  statesByJobId: Record<string, LoadedJobState | undefined>,
): BatchEntry[] {
  const entriesByIndex = new Map(
    photos
      .filter(({ isUnsent }) => !isUnsent)
      .map((photo) => [photo.index, createPhotoEntry(photo)]),
  );
  for (const job of jobs) {
    if (!job.batch || isBeingDiscarded(job)) continue;
    const { index } = job.batch;
    entriesByIndex.set(index, createJobEntry(job, index, statesByJobId[job.id]));
  }
  return [...entriesByIndex.values()].sort((first, second) => first.index - second.index);
}

/** Lists the photos that wait on Add Item, in the order of picking. */
export function listUnsentPhotos(photos: BatchPhoto[]): BatchPhoto[] {
  return photos
    .filter(({ isUnsent }) => isUnsent)
    .sort((first, second) => first.index - second.index);
}

export function countEntries(entries: BatchEntry[], ...statuses: BatchEntryStatus[]): number {
  return entries.filter(({ status }) => statuses.includes(status)).length;
}

/** True for a failed entry whose photo was not the cause. */
export function isEntryRetryable({ status, errorCode }: BatchEntry): boolean {
  return status === 'failed' && !PHOTO_FAILURE_TITLES[errorCode ?? 'unknown'];
}

/** Returns why the batch's next photo cannot be sent, or null. */
export function findBatchBlocker(account: Account, isOnline: boolean): AiBlocker | null {
  const nowMs = Date.now();
  return findAiBlocker({ kind: 'cutout', tokenCost: TOKENS_PER_IMAGE, account, isOnline, nowMs });
}

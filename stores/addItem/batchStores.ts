import { createStore, type StoreApi } from 'zustand/vanilla';
import { batchPhotoSchema, type AiJobRecord, type BatchPhoto } from '../../types/aiJobRecords';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

export type BatchJob = AiJobRecord & Required<Pick<AiJobRecord, 'batch'>>;

export function createBatchPhotoStore(session: UserSession): RecordStore<BatchPhoto> {
  return createRecordStore(session, {
    name: 'batchPhotos',
    schema: batchPhotoSchema,
    getFilePaths: (photo) => [photo.photoPath],
  });
}

export function createBatchKeepStore(): StoreApi<{ isKeeping: boolean }> {
  return createStore<{ isKeeping: boolean }>(() => ({ isKeeping: false }));
}

/** Changes to the batch run one at a time, so that no job starts in the middle of one. */
export function enqueueBatchTask<Result>(
  session: UserSession,
  task: () => Promise<Result>,
): Promise<Result> {
  return session.enqueueTask('batch', task);
}

export async function readBatchJobs(session: UserSession): Promise<BatchJob[]> {
  const jobs = await session.getStore(createAiJobStore).readRecords();
  return jobs.filter((job): job is BatchJob => job.batch !== undefined);
}

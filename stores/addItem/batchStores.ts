import type { CollectionDefinition } from '../../services/storage/RecordRepository';
import {
  batchDecisionSchema,
  batchPhotoSchema,
  type AiJobRecord,
  type BatchDecision,
  type BatchPhoto,
} from '../../types/aiJobRecords';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

export type BatchJob = AiJobRecord & Required<Pick<AiJobRecord, 'batch'>>;

export const BATCH_PHOTO_COLLECTION: CollectionDefinition<BatchPhoto> = {
  name: 'batchPhotos',
  schema: batchPhotoSchema,
  getFilePaths: (photo) => [photo.photoPath],
};

export function createBatchPhotoStore(session: UserSession): RecordStore<BatchPhoto> {
  return createRecordStore(session, BATCH_PHOTO_COLLECTION);
}

export function createBatchDecisionStore(session: UserSession): RecordStore<BatchDecision> {
  return createRecordStore(session, {
    name: 'batchDecisions',
    schema: batchDecisionSchema,
    getFilePaths: () => [],
  });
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

export async function deleteUnreadablePhotos(session: UserSession): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  const photos = await photoStore.readRecords();
  await photoStore.deleteRecords(
    photos.filter(({ errorCode }) => errorCode === 'unsupportedImage').map(({ id }) => id),
  );
}

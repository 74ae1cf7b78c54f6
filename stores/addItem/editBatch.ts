import { createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { runInBackground } from '../aiJobs/followAiJob';
import type { UserSession } from '../UserSession';
import {
  createBatchPhotoStore,
  deleteUnreadablePhotos,
  enqueueBatchTask,
  readBatchJobs,
  type BatchJob,
} from './batchStores';
import { requeueJob } from './runBatch';

/** `runBatch` requests the refund of each marked job once it has an outcome and the phone is online. */
async function markJobsDiscarded(session: UserSession, jobs: BatchJob[]): Promise<void> {
  const jobStore = session.getStore(createAiJobStore);
  for (const { id, phase, batch } of jobs) {
    // A failed job holds no tokens.
    if (phase === 'failed') await deleteAiJob(session, id);
    else await jobStore.updateRecord(id, { batch: { ...batch, isDiscarded: true } });
  }
}

/** Keeps none of the candidates of `jobIds`. Unlike `keepBatchItems`, it also resolves offline. */
export function discardBatchCandidates(session: UserSession, jobIds: string[]): Promise<void> {
  return enqueueBatchTask(session, async () => {
    const jobs = (await readBatchJobs(session)).filter(({ id }) => jobIds.includes(id));
    await markJobsDiscarded(session, jobs);
    await deleteUnreadablePhotos(session);
  });
}

export function retryFailedEntries(session: UserSession, entryIds: string[]): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  return enqueueBatchTask(session, async () => {
    const jobs = await readBatchJobs(session);
    for (const entryId of entryIds) {
      const job = jobs.find(({ id }) => id === entryId);
      if (job?.phase === 'failed') await requeueJob(session, job, 0);
      else await photoStore.updateRecord(entryId, { errorCode: null });
    }
  });
}

/** Removes a photo that is unsent, queued or failed. If its job began meanwhile, it is refunded. */
export async function removePendingPhoto(session: UserSession, id: string): Promise<void> {
  await session.getStore(createBatchPhotoStore).deleteRecord(id);
  if (session.getStore(createAiJobStore).findRecord(id)?.phase === 'failed') {
    return deleteAiJob(session, id);
  }
  // The queue can be busy for as long as the phone is offline, so this does not wait for it.
  const discardStartedJob = async (): Promise<void> =>
    markJobsDiscarded(
      session,
      (await readBatchJobs(session)).filter((job) => job.id === id),
    );
  runInBackground(session, enqueueBatchTask(session, discardStartedJob));
}

/** Deletes the queued photos and discards every job. */
export function discardBatch(session: UserSession): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  return enqueueBatchTask(session, async () => {
    const queuedPhotos = (await photoStore.readRecords()).filter(({ isUnsent }) => !isUnsent);
    await photoStore.deleteRecords(queuedPhotos.map(({ id }) => id));
    await markJobsDiscarded(session, await readBatchJobs(session));
  });
}

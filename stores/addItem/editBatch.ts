import { getErrorCode } from '../../common/errors';
import type { CutoutSelection } from '../../types/aiJobRecords';
import type { Photo } from '../../types/media';
import { createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { settleCutoutJob } from '../aiJobs/settleCutoutJob';
import type { UserSession } from '../UserSession';
import {
  createBatchKeepStore,
  createBatchPhotoStore,
  enqueueBatchTask,
  readBatchJobs,
  type BatchJob,
} from './batchStores';
import { requeueJob } from './runBatch';

interface JobSelections {
  jobId: string;
  selections: CutoutSelection[];
}

function getPhotoExtension({ mimeType }: Photo): string {
  const subtype = /^image\/([a-z]+)$/.exec(mimeType)?.[1] ?? 'jpeg';
  return subtype === 'jpeg' ? 'jpg' : subtype;
}

/** An unreadable file becomes a failed entry. Only a full disk rejects. */
async function queuePhoto(session: UserSession, photo: Photo, index: number): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  const id = session.services.createId();
  const photoPath = `batch/${id}.${getPhotoExtension(photo)}`;
  const record = { id, index, attemptCount: 0, photoPath, errorCode: null };
  try {
    await photoStore.saveRecord(record, () => session.files.copyFile(photo.uri, photoPath));
  } catch (error) {
    if (getErrorCode(error) === 'diskFull') throw error;
    await photoStore.saveRecord({ ...record, photoPath: null, errorCode: 'unsupportedImage' });
  }
}

/** Copies all of `photos` into the app's storage and appends them to the batch, or none of them. */
export function addBatchPhotos(session: UserSession, photos: Photo[]): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  return enqueueBatchTask(session, async () => {
    const jobs = await readBatchJobs(session);
    const members = [...(await photoStore.readRecords()), ...jobs.map(({ batch }) => batch)];
    const firstIndex = Math.max(-1, ...members.map(({ index }) => index)) + 1;
    try {
      for (const [offset, photo] of photos.entries()) {
        await queuePhoto(session, photo, firstIndex + offset);
      }
    } catch (error) {
      for (const { id, index } of await photoStore.readRecords()) {
        if (index >= firstIndex) await photoStore.deleteRecord(id);
      }
      throw error;
    }
  });
}

async function deleteUnreadablePhotos(session: UserSession): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  for (const { id, errorCode } of await photoStore.readRecords()) {
    if (errorCode === 'unsupportedImage') await photoStore.deleteRecord(id);
  }
}

/** `runBatch` requests the refund of each marked job once it has an outcome and the phone is online. */
async function markJobsDiscarded(session: UserSession, jobs: BatchJob[]): Promise<void> {
  const jobStore = session.getStore(createAiJobStore);
  for (const { id, batch } of jobs) {
    await jobStore.updateRecord(id, { batch: { ...batch, isDiscarded: true } });
  }
}

/** Settles each job, then removes the photos that could not be opened. */
export async function keepBatchItems(session: UserSession, jobs: JobSelections[]): Promise<void> {
  const keepStore = session.getStore(createBatchKeepStore);
  // Refunds come first, because the later settlements may need those tokens.
  const sortedJobs = [...jobs].sort(
    (first, second) => first.selections.length - second.selections.length,
  );
  keepStore.setState({ isKeeping: true });
  try {
    await enqueueBatchTask(session, async () => {
      for (const { jobId, selections } of sortedJobs) {
        await settleCutoutJob(session, jobId, selections);
      }
      await deleteUnreadablePhotos(session);
    });
  } finally {
    keepStore.setState({ isKeeping: false });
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

/** A failed entry holds no tokens, so it can be deleted at any time. */
export async function deleteFailedEntry(session: UserSession, entryId: string): Promise<void> {
  await session.getStore(createBatchPhotoStore).deleteRecord(entryId);
  await deleteAiJob(session, entryId);
}

/** Deletes the unsent photos and discards every job. */
export function discardBatch(session: UserSession): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  return enqueueBatchTask(session, async () => {
    for (const { id } of await photoStore.readRecords()) await photoStore.deleteRecord(id);
    await markJobsDiscarded(session, await readBatchJobs(session));
  });
}

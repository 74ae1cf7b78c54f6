import { AppError, getErrorCode } from '../../common/errors';
import type { BatchPhoto } from '../../types/aiJobRecords';
import type { Photo } from '../../types/media';
import { listUnsentPhotos } from '../../utils/addItem/batchEntries';
import { isAwaitingRequeue, isBeingDiscarded } from '../../utils/aiJobs/jobStates';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { startAiJob } from '../aiJobs/startAiJob';
import type { UserSession } from '../UserSession';
import {
  createBatchPhotoStore,
  deleteUnreadablePhotos,
  enqueueBatchTask,
  readBatchJobs,
  type BatchJob,
} from './batchStores';

function getPhotoExtension({ mimeType }: Photo): string {
  const subtype = /^image\/([a-z]+)$/.exec(mimeType)?.[1] ?? 'jpeg';
  return subtype === 'jpeg' ? 'jpg' : subtype;
}

function getNextIndex(members: { index: number }[]): number {
  return Math.max(-1, ...members.map(({ index }) => index)) + 1;
}

/** An unreadable file is stored without a path. Only a full disk rejects. */
async function storePhoto(session: UserSession, photo: Photo, index: number): Promise<string> {
  const photoStore = session.getStore(createBatchPhotoStore);
  const id = session.services.createId();
  const photoPath = `batch/${id}.${getPhotoExtension(photo)}`;
  const record = { id, index, attemptCount: 0, photoPath, errorCode: null, isUnsent: true };
  try {
    await photoStore.saveRecord(record, () => session.files.copyFile(photo.uri, photoPath));
  } catch (error) {
    if (getErrorCode(error) === 'diskFull') throw error;
    await photoStore.saveRecord({ ...record, photoPath: null });
  }
  return id;
}

export async function readUnsentPhotos(session: UserSession): Promise<BatchPhoto[]> {
  return listUnsentPhotos(await session.getStore(createBatchPhotoStore).readRecords());
}

/** Copies all of `photos` into the app's storage, or none of them. Resolves to their IDs. */
export async function storeUnsentPhotos(session: UserSession, photos: Photo[]): Promise<string[]> {
  const firstIndex = getNextIndex(await readUnsentPhotos(session));
  const ids: string[] = [];
  try {
    for (const photo of photos) ids.push(await storePhoto(session, photo, firstIndex + ids.length));
  } catch (error) {
    await session.getStore(createBatchPhotoStore).deleteRecords(ids);
    throw error;
  }
  return ids;
}

export async function discardUnsentPhotos(session: UserSession): Promise<void> {
  const photos = await readUnsentPhotos(session);
  await session.getStore(createBatchPhotoStore).deleteRecords(photos.map(({ id }) => id));
}

/** Starts a cut-out job with the photo's ID. A photo that cannot be opened is deleted. */
export async function sendUnsentPhoto(
  session: UserSession,
  { id, photoPath }: BatchPhoto,
): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  try {
    if (!photoPath) throw new AppError('unsupportedImage', `photoPath of ${id} is null`);
    const photoUri = session.files.getUri(photoPath);
    await startAiJob(session, { context: { kind: 'cutout' }, photoUri }, { id });
  } catch (error) {
    if (getErrorCode(error) === 'unsupportedImage') await photoStore.deleteRecord(id);
    throw error;
  }
  await photoStore.deleteRecord(id);
}

async function readBatchMembers(
  session: UserSession,
): Promise<{ photos: BatchPhoto[]; jobs: BatchJob[] }> {
  const photos = await session.getStore(createBatchPhotoStore).readRecords();
  const jobs = await readBatchJobs(session);
  return {
    photos: photos.filter(({ isUnsent }) => !isUnsent),
    jobs: jobs.filter((job) => !isBeingDiscarded(job)),
  };
}

/** A batch of which only failures are left is over: each failed job then stands alone. */
async function closeFailedBatch(session: UserSession): Promise<void> {
  const { photos, jobs } = await readBatchMembers(session);
  const hasOnlyFailures =
    photos.every(({ errorCode }) => errorCode === 'unsupportedImage') &&
    jobs.every((job) => job.phase === 'failed' && !isAwaitingRequeue(job));
  if (!hasOnlyFailures) return;
  await deleteUnreadablePhotos(session);
  await session.getStore(createAiJobStore).updateRecords(
    jobs.map(({ id }) => id),
    { batch: undefined },
  );
}

/** Appends every unsent photo to the batch, which `runBatch` then sends. */
export function queueUnsentPhotos(session: UserSession): Promise<void> {
  const photoStore = session.getStore(createBatchPhotoStore);
  return enqueueBatchTask(session, async () => {
    await closeFailedBatch(session);
    const { photos, jobs } = await readBatchMembers(session);
    const firstIndex = getNextIndex([...photos, ...jobs.map(({ batch }) => batch)]);
    for (const [offset, { id, photoPath }] of (await readUnsentPhotos(session)).entries()) {
      const errorCode = photoPath ? null : 'unsupportedImage';
      await photoStore.updateRecord(id, { index: firstIndex + offset, isUnsent: false, errorCode });
    }
  });
}

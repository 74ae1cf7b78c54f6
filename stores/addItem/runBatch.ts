import { MAX_RUNNING_JOB_COUNT } from '../../common/aiJobs';
import { getErrorCode } from '../../common/errors';
import type { BatchPhoto } from '../../types/aiJobRecords';
import { findBatchBlocker } from '../../utils/addItem/batchEntries';
import { isAwaitingRequeue } from '../../utils/aiJobs/jobStates';
import { createAccountStore } from '../accountStore';
import { createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { runInBackground } from '../aiJobs/followAiJob';
import { JOB_RETRY_DELAY_MS } from '../aiJobs/retryJobStep';
import { settleCutoutJob } from '../aiJobs/settleCutoutJob';
import { startAiJob } from '../aiJobs/startAiJob';
import { waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import {
  createBatchPhotoStore,
  enqueueBatchTask,
  readBatchJobs,
  type BatchJob,
} from './batchStores';
import { applyBatchDecision } from './keepBatchItems';

/** Leaves one of the server's slots for whatever the user does in the meantime. */
const MAX_CONCURRENT_JOB_COUNT = MAX_RUNNING_JOB_COUNT - 1;

/** Turns a failed job back into a queued photo. It needs a new ID: the server never reuses one. */
export async function requeueJob(
  session: UserSession,
  { id: jobId, batch, photoPath: jobPhotoPath }: BatchJob,
  attemptCount: number,
): Promise<void> {
  const { files, services } = session;
  const photoStore = session.getStore(createBatchPhotoStore);
  const photos = await photoStore.readRecords();
  if (jobPhotoPath && !photos.some(({ index, isUnsent }) => !isUnsent && index === batch.index)) {
    const id = services.createId();
    const photoPath = `batch/${id}${jobPhotoPath.slice(jobPhotoPath.lastIndexOf('.'))}`;
    await photoStore.saveRecord(
      { id, index: batch.index, attemptCount, photoPath, errorCode: null },
      () => files.copyFile(files.getUri(jobPhotoPath), photoPath),
    );
  }
  await deleteAiJob(session, jobId);
}

async function advanceJob(session: UserSession, job: BatchJob): Promise<void> {
  if (job.batch.isDiscarded) {
    if (job.phase === 'failed') await deleteAiJob(session, job.id);
    if (job.phase === 'awaitingSelection') {
      runInBackground(session, settleCutoutJob(session, job.id, []));
    }
  } else if (isAwaitingRequeue(job)) {
    // The delay lets the account listener deliver the balance or consent that the server saw.
    await waitBeforeRetry(session, JOB_RETRY_DELAY_MS);
    if (!session.hasEnded()) await requeueJob(session, job, job.batch.attemptCount);
  }
}

async function startPhotoJob(session: UserSession, photo: BatchPhoto): Promise<void> {
  const { id, index, attemptCount, photoPath } = photo;
  const photoStore = session.getStore(createBatchPhotoStore);
  try {
    await startAiJob(
      session,
      { context: { kind: 'cutout' }, photoUri: photoPath && session.files.getUri(photoPath) },
      { id, batch: { index, attemptCount: attemptCount + 1, isDiscarded: false } },
    );
  } catch (error) {
    return photoStore.updateRecord(id, { errorCode: getErrorCode(error) });
  }
  await photoStore.deleteRecord(id);
}

function isSendingAllowed(session: UserSession): boolean {
  const { account } = session.getStore(createAccountStore).getState();
  if (!account || session.hasEnded()) return false;
  return !findBatchBlocker(account, session.services.connectivity.isOnline());
}

/** Starts at most one job. The resulting change of the stores schedules the next step. */
async function advanceBatch(session: UserSession): Promise<void> {
  const jobStore = session.getStore(createAiJobStore);
  const photoStore = session.getStore(createBatchPhotoStore);
  // A kill just after a job was stored leaves its photo behind.
  await photoStore.deleteRecords((await jobStore.readRecords()).map(({ id }) => id));
  await applyBatchDecision(session);
  for (const job of await readBatchJobs(session)) await advanceJob(session, job);

  const jobs = await jobStore.readRecords();
  const nextPhoto = (await photoStore.readRecords())
    .filter(({ errorCode, isUnsent }) => !errorCode && !isUnsent)
    .sort((first, second) => first.index - second.index)
    .at(0);
  const hasFreeSlot =
    jobs.filter(({ phase }) => phase === 'running').length < MAX_CONCURRENT_JOB_COUNT;
  if (nextPhoto && hasFreeSlot && isSendingAllowed(session)) {
    await startPhotoJob(session, nextPhoto);
  }
}

/** Sends the batch's photos whenever the AI gate allows it. Call it once a session. */
export function runBatch(session: UserSession): void {
  const stores = [session.getStore(createBatchPhotoStore), session.getStore(createAiJobStore)];
  let isScheduled = false;

  const scheduleStep = (): void => {
    // Reading a store that failed to load retries the load, which would notify this listener again.
    if (isScheduled || stores.some((store) => store.getState().status !== 'ready')) return;
    isScheduled = true;
    const runStep = async (): Promise<void> => {
      isScheduled = false;
      if (!session.hasEnded()) await advanceBatch(session);
    };
    runInBackground(session, enqueueBatchTask(session, runStep));
  };

  const sources = [...stores, session.getStore(createAccountStore), session.services.connectivity];
  for (const source of sources) session.onEnd(source.subscribe(scheduleStep));
  scheduleStep();
}

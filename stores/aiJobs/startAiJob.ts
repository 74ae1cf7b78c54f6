import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import type { AiJobContext, AiJobRecord } from '../../types/aiJobRecords';
import type { UserSession } from '../UserSession';
import { createAiJobStore } from './aiJobStores';
import { buildJobInput } from './buildJobInput';
import { followAiJob, runInBackground } from './followAiJob';

export interface AiJobRequest {
  context: AiJobContext;
  /** Any image that the phone can decode; null for a Dress-Up from items. */
  photoUri: string | null;
}

function createStartedJobIndex(): Map<string, string> {
  return new Map();
}

/** Returns the ID of a job with the same request that is still running or awaits the user. */
export function findStartedJobId(session: UserSession, request: AiJobRequest): string | null {
  const jobId = session.getStore(createStartedJobIndex).get(JSON.stringify(request));
  const job = jobId ? session.getStore(createAiJobStore).findRecord(jobId) : undefined;
  return job && job.phase !== 'failed' ? job.id : null;
}

/** Stores the job, sends it in the background and resolves to its ID. */
export async function startAiJob(session: UserSession, request: AiJobRequest): Promise<string> {
  const { createId, fileStore, imageProcessor } = session.services;
  const { context, photoUri } = request;
  const photo = photoUri
    ? await imageProcessor.resizeImage(photoUri, {
        maxSizePx: UPLOAD_PHOTO_SIZE_PX,
        format: 'jpeg',
      })
    : null;
  const input = await buildJobInput(
    session,
    context,
    photo && (await fileStore.readBase64(photo.uri)),
  );

  const id = createId();
  const photoPath = `jobs/${id}-photo.jpg`;
  const job: AiJobRecord = {
    id,
    context,
    phase: 'running',
    photoPath: photo && photoPath,
    resultPath: null,
    selections: [],
    errorCode: null,
    refundedTokens: 0,
    createdAt: Date.now(),
  };
  await session.getStore(createAiJobStore).saveRecord(job, async () => {
    if (photo) await session.files.copyFile(photo.uri, photoPath);
  });
  session.getStore(createStartedJobIndex).set(JSON.stringify(request), id);
  runInBackground(session, followAiJob(session, job, input));
  return id;
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AiJobContext, AiJobRecord } from '../../types/aiJobRecords';
import { isBeingDiscarded } from '../../utils/aiJobs/jobStates';
import type { UserSession } from '../UserSession';
import { createAiJobStore } from './aiJobStores';
import { buildJobInput } from './buildJobInput';
import { followAiJob, runInBackground } from './followAiJob';
import { normalizePhoto } from './normalizePhoto';

export interface AiJobRequest {
  context: AiJobContext;
  /** Any image that the phone can decode; null for a Dress-Up from items. */
  photoUri: string | null;
}

/** The IDs of the jobs that this session started, by the JSON of their request. */
function createStartedJobStore(): StoreApi<Record<string, string | undefined>> {
  return createStore<Record<string, string | undefined>>(() => ({}));
}

/** Returns the ID of a job with the same request that is still running or awaits the user. */
export function findStartedJobId(session: UserSession, request: AiJobRequest): string | null {
  const jobId = session.getStore(createStartedJobStore).getState()[JSON.stringify(request)];
  const job = jobId ? session.getStore(createAiJobStore).findRecord(jobId) : undefined;
  return job && job.phase !== 'failed' && !isBeingDiscarded(job) ? job.id : null;
}

/** Stores the job, sends it in the background and resolves to its ID. */
export async function startAiJob(
  session: UserSession,
  request: AiJobRequest,
  { id = session.services.createId(), batch }: Partial<Pick<AiJobRecord, 'id' | 'batch'>> = {},
): Promise<string> {
  const { fileStore } = session.services;
  const { context, photoUri } = request;
  const photo = photoUri ? await normalizePhoto(session.services, photoUri) : null;
  const input = await buildJobInput(
    session,
    context,
    photo && (await fileStore.readBase64(photo.uri)),
  );

  const photoPath = photo && `jobs/${id}-photo.${photo.extension}`;
  const job: AiJobRecord = {
    id,
    context,
    phase: 'running',
    photoPath,
    photoAspectRatio: photo ? photo.width / photo.height : undefined,
    resultPath: null,
    selections: [],
    batch,
    errorCode: null,
    refundedTokens: 0,
    createdAt: Date.now(),
  };
  await session.getStore(createAiJobStore).saveRecord(job, async () => {
    if (photo && photoPath) await session.files.copyFile(photo.uri, photoPath);
  });
  session.getStore(createStartedJobStore).setState({ [JSON.stringify(request)]: id });
  runInBackground(session, followAiJob(session, job, input));
  return id;
}

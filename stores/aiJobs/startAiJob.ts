import type { AiJobRecord } from '../../types/aiJobRecords';
import type { UserSession } from '../UserSession';
import { createAiJobStore } from './aiJobStores';
import { buildJobInput } from './buildJobInput';
import { followAiJob, runInBackground } from './followAiJob';
import { normalizePhoto } from './normalizePhoto';
import { recordStartedJob, type AiJobRequest } from './startedJobs';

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
  recordStartedJob(session, request, id, input);
  runInBackground(session, followAiJob(session, job, { input, attemptCount: 0 }));
  return id;
}

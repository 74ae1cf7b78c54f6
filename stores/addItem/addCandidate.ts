import { AI_CLIENT_TIMEOUT_MS, type Box } from '../../common/aiJobs';
import { addCandidateCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { storeJobOutcome } from '../aiJobs/storeJobOutcome';
import type { UserSession } from '../UserSession';

/** Adds what `box` marks to the job's candidates. It is free until kept, and safe to repeat. */
export async function addCandidate(session: UserSession, jobId: string, box: Box): Promise<void> {
  const jobStore = session.getStore(createAiJobStore);
  const photoPath = jobStore.findRecord(jobId)?.photoPath;
  if (!photoPath) throw new AppError('notFound', `Job ${jobId} has no photo`);
  const snapshot = await session.services.functions.callFunction(
    addCandidateCallable,
    { jobId, box, photo: await session.files.readBase64(photoPath) },
    { timeoutMs: AI_CLIENT_TIMEOUT_MS },
  );
  // The user can have gone back and settled the job in the meantime.
  const job = jobStore.findRecord(jobId);
  if (job?.phase === 'awaitingSelection') await storeJobOutcome(session, job, snapshot);
}

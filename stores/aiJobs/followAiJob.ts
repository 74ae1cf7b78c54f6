import { z } from 'zod';
import { AI_CLIENT_TIMEOUT_MS, type AiJobInput, type AiJobSnapshot } from '../../common/aiJobs';
import { resumeAiJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { getErrorCode } from '../../common/errors';
import { getAiJobPath } from '../../common/firestorePaths';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Unsubscribe } from '../../types/subscription';
import { assertOnline, isOutcomeUnknown, waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { setJobProgress } from './aiJobStores';
import { JOB_RETRY_DELAY_MS, retryJobStep } from './retryJobStep';
import { storeJobOutcome } from './storeJobOutcome';

function isRunning({ status }: AiJobSnapshot): boolean {
  return status === 'queued' || status === 'running';
}

function watchJobReceived(session: UserSession, jobId: string): Unsubscribe {
  const jobPath = getAiJobPath(session.user.uid, jobId);
  return session.services.database.watchDocument(jobPath, z.object({}), {
    onValue: (jobDocument) => setJobProgress(session, jobId, { isReceived: jobDocument !== null }),
    // The listener only advances the progress steps; the callables decide the outcome.
    onError: () => undefined,
  });
}

/** Resolves to null when the reply was lost, and to a failed snapshot when the job was refused. */
async function sendJob(
  session: UserSession,
  jobId: string,
  input: AiJobInput,
): Promise<AiJobSnapshot | null> {
  const stopWatching = watchJobReceived(session, jobId);
  try {
    return await session.services.functions.callFunction(
      startAiJobCallable,
      { jobId, input },
      { timeoutMs: AI_CLIENT_TIMEOUT_MS },
    );
  } catch (error) {
    if (isOutcomeUnknown(error)) return null;
    return { status: 'failed', errorCode: getErrorCode(error), refundedTokens: 0, result: null };
  } finally {
    stopWatching();
  }
}

async function pollOutcome(session: UserSession, jobId: string): Promise<AiJobSnapshot> {
  for (;;) {
    const snapshot = await retryJobStep(session, jobId, async () => {
      assertOnline(session.services);
      return session.services.functions.callFunction(resumeAiJobCallable, { jobId });
    });
    if (!isRunning(snapshot)) return snapshot;
    setJobProgress(session, jobId, { isReceived: true });
    await waitBeforeRetry(session, JOB_RETRY_DELAY_MS);
  }
}

/**
 * Takes a 'running' job to its stored outcome, through lost connections and a full disk.
 * `input` is null for a job that an earlier launch sent.
 */
export async function followAiJob(
  session: UserSession,
  job: AiJobRecord,
  input: AiJobInput | null,
): Promise<void> {
  const reply = input && (await sendJob(session, job.id, input));
  const snapshot = reply && !isRunning(reply) ? reply : await pollOutcome(session, job.id);
  await retryJobStep(session, job.id, () => storeJobOutcome(session, job, snapshot));
}

/** Reports a failure of background work, unless the cause is that the user signed out. */
export function runInBackground(session: UserSession, work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!session.hasEnded()) session.services.reportError(error);
  });
}

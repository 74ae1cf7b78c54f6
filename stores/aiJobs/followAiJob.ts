import { z } from 'zod';
import { AI_CLIENT_TIMEOUT_MS, type AiJobInput, type AiJobSnapshot } from '../../common/aiJobs';
import { resumeAiJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { getErrorCode } from '../../common/errors';
import { getAiJobPath } from '../../common/firestorePaths';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Unsubscribe } from '../../types/subscription';
import { assertOnline, isOutcomeUnknown, rejectWhenOffline, waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { createAiJobProgressStore, setJobProgress } from './aiJobStores';
import { JOB_RETRY_DELAY_MS, retryJobStep } from './retryJobStep';
import { storeJobOutcome } from './storeJobOutcome';

export interface JobDelivery {
  input: AiJobInput;
  /** The number of requests that may have reached the server already. */
  attemptCount: number;
}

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

function isConnectionError(error: unknown): boolean {
  return ['offline', 'serverUnreachable'].includes(getErrorCode(error));
}

/**
 * Sends the job until the server is known to have it; the server runs one ID once. Resolves to null
 * when only `pollOutcome` can tell the outcome, and to a failed snapshot when the job was refused.
 */
async function sendJob(
  session: UserSession,
  jobId: string,
  { input, attemptCount: earlierAttemptCount }: JobDelivery,
): Promise<AiJobSnapshot | null> {
  const { services } = session;
  let attemptCount = earlierAttemptCount;
  const sendRequest = async (): Promise<AiJobSnapshot | null> => {
    if (session.getStore(createAiJobProgressStore).getState()[jobId]?.isReceived) return null;
    assertOnline(services);
    setJobProgress(session, jobId, { interruptionCode: undefined });
    attemptCount += 1;
    const options = { timeoutMs: AI_CLIENT_TIMEOUT_MS };
    return rejectWhenOffline(
      services,
      services.functions.callFunction(startAiJobCallable, { jobId, input }, options),
    );
  };
  const stopWatching = watchJobReceived(session, jobId);
  try {
    return await retryJobStep(session, jobId, sendRequest, isConnectionError);
  } catch (error) {
    // The refusal of a repeat says nothing about an earlier attempt.
    if (isOutcomeUnknown(error) || attemptCount > 1) return null;
    return { status: 'failed', errorCode: getErrorCode(error), refundedTokens: 0, result: null };
  } finally {
    stopWatching();
  }
}

async function pollOutcome(session: UserSession, jobId: string): Promise<AiJobSnapshot> {
  const { services } = session;
  for (;;) {
    const snapshot = await retryJobStep(session, jobId, async () => {
      assertOnline(services);
      return rejectWhenOffline(
        services,
        services.functions.callFunction(resumeAiJobCallable, { jobId }),
      );
    });
    if (!isRunning(snapshot)) return snapshot;
    setJobProgress(session, jobId, { isReceived: true });
    await waitBeforeRetry(session, JOB_RETRY_DELAY_MS);
  }
}

/**
 * Takes a 'running' job to its stored outcome, through lost connections and a full disk.
 * Without `delivery` the job is not sent again.
 */
export async function followAiJob(
  session: UserSession,
  job: AiJobRecord,
  delivery: JobDelivery | null,
): Promise<void> {
  const reply = delivery && (await sendJob(session, job.id, delivery));
  const snapshot = reply && !isRunning(reply) ? reply : await pollOutcome(session, job.id);
  await retryJobStep(session, job.id, () => storeJobOutcome(session, job, snapshot));
}

/** Reports a failure of background work, unless the cause is that the user signed out. */
export function runInBackground(session: UserSession, work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!session.hasEnded()) session.services.reportError(error);
  });
}

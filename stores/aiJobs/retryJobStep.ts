import { getErrorCode } from '../../common/errors';
import { waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { createAiJobStore, setJobProgress } from './aiJobStores';

export const JOB_RETRY_DELAY_MS = 3000;

/**
 * Repeats `step` until it succeeds, publishing the cause of each failure as the job's
 * `interruptionCode` and reporting the first unexpected one. Rejects when `isRetryable` refuses
 * the error or the session has ended.
 */
export async function retryJobStep<Result>(
  session: UserSession,
  jobId: string,
  step: () => Promise<Result>,
  isRetryable: (error: unknown) => boolean = () => true,
): Promise<Result> {
  let isErrorReported = false;
  try {
    for (;;) {
      try {
        return await step();
      } catch (error) {
        if (!isRetryable(error)) throw error;
        const interruptionCode = getErrorCode(error);
        if (interruptionCode === 'unknown' && !isErrorReported) {
          isErrorReported = true;
          session.services.reportError(error);
        }
        setJobProgress(session, jobId, { interruptionCode });
        await waitBeforeRetry(session, JOB_RETRY_DELAY_MS);
        if (session.hasEnded()) throw error;
      }
    }
  } finally {
    // `step` may have deleted the job, whose screen then keeps showing its last progress.
    if (session.getStore(createAiJobStore).findRecord(jobId)) {
      setJobProgress(session, jobId, { interruptionCode: undefined });
    }
  }
}

import { once } from 'node:events';
import { AI_PROVIDER_TIMEOUT_MS } from '../../../../common/aiJobs';
import { AppError, type ErrorCode } from '../../../../common/errors';
import { logError } from '../../logError';
import type { ServerContext } from '../../ServerContext';
import type { AiProvider } from '../AiProvider';
import type { JobTask } from './createJobTask';
import { isOverdue, type JobId, type JobRecord } from './jobDocuments';
import { writeJobOutput, type JobOutput } from './jobOutput';

/** Resolves to the provider for the jobs of `uid`. It imports the provider on first use. */
export type AiProviderLoader = (uid: string) => Promise<AiProvider>;

export type JobOutcome = { output: JobOutput } | { output?: undefined; errorCode: ErrorCode };

/** Runs `task` and stores its output. A provider that ignores the deadline is not awaited. */
export async function runJobTask(
  { clock, blobStore }: ServerContext,
  loadAiProvider: AiProviderLoader,
  id: JobId,
  job: JobRecord,
  task: JobTask,
  attemptIndex?: number,
): Promise<JobOutcome> {
  const signal = clock.createTimeoutSignal(AI_PROVIDER_TIMEOUT_MS);
  try {
    const output = await Promise.race([
      once(signal, 'abort').then(() => null),
      loadAiProvider(id.uid).then((provider) => task(provider, signal)),
    ]);
    // Synchronous inference can outlast the deadline without letting the signal's timer run.
    if (!output || isOverdue(job, clock.getNowMs())) return { errorCode: 'aiTimeout' };
    return { output: await writeJobOutput(blobStore, id, output, attemptIndex) };
  } catch (error) {
    if (signal.aborted) return { errorCode: 'aiTimeout' };
    const errorCode = error instanceof AppError ? error.code : 'aiFailed';
    if (errorCode === 'aiFailed') logError(`Job ${id.jobId} of kind ${job.kind} failed`, error);
    return { errorCode };
  }
}

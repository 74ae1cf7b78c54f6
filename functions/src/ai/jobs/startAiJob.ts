import { once } from 'node:events';
import {
  AI_PROVIDER_TIMEOUT_MS,
  SELECTION_TIMEOUT_MS,
  type AiJobInput,
  type AiJobSnapshot,
} from '../../../../common/aiJobs';
import { AppError, type ErrorCode } from '../../../../common/errors';
import { logError } from '../../logError';
import type { ServerContext } from '../../ServerContext';
import type { AiProvider } from '../AiProvider';
import { createJobSnapshot } from './createJobSnapshot';
import { createJobTask, type JobTask } from './createJobTask';
import { isOverdue, type JobId, type JobRecord } from './jobDocuments';
import { writeJobOutput, type JobOutput } from './jobOutput';
import { refundJob, transitionJob } from './jobTransitions';
import { openJob } from './openJob';

/** Resolves to the provider for the jobs of `uid`. It imports the provider on first use. */
export type AiProviderLoader = (uid: string) => Promise<AiProvider>;

type JobOutcome = { output: JobOutput } | { output?: undefined; errorCode: ErrorCode };

/** Runs `task` and stores its output. A provider that ignores the deadline is not awaited. */
async function runTask(
  { clock, blobStore }: ServerContext,
  loadAiProvider: AiProviderLoader,
  id: JobId,
  job: JobRecord,
  task: JobTask,
): Promise<JobOutcome> {
  const signal = clock.createTimeoutSignal(AI_PROVIDER_TIMEOUT_MS);
  try {
    const output = await Promise.race([
      once(signal, 'abort').then(() => null),
      loadAiProvider(id.uid).then((provider) => task(provider, signal)),
    ]);
    // Synchronous inference can outlast the deadline without letting the signal's timer run.
    if (!output || isOverdue(job, clock.getNowMs())) return { errorCode: 'aiTimeout' };
    return { output: await writeJobOutput(blobStore, id, output) };
  } catch (error) {
    if (signal.aborted) return { errorCode: 'aiTimeout' };
    const errorCode = error instanceof AppError ? error.code : 'aiFailed';
    if (errorCode === 'aiFailed') logError(`Job ${id.jobId} of kind ${job.kind} failed`, error);
    return { errorCode };
  }
}

function recordOutcome(context: ServerContext, id: JobId, outcome: JobOutcome): Promise<JobRecord> {
  return transitionJob(context, id, (account, job) => {
    // Only the deletion of an account removes a job.
    if (!job) throw new AppError('accountNotFound', `jobId ${id.jobId} was deleted`);
    if (job.status !== 'running') return job;
    if (!outcome.output) return refundJob(account, id.jobId, job, outcome.errorCode);
    if (outcome.output.kind !== 'cutout') return { ...job, status: 'done', deadlineAt: null };
    return {
      ...job,
      status: 'awaitingSelection',
      deadlineAt: account.nowMs + SELECTION_TIMEOUT_MS,
      candidateCount: outcome.output.detections.length,
    };
  });
}

export async function startAiJob(
  context: ServerContext,
  loadAiProvider: AiProviderLoader,
  id: JobId,
  input: AiJobInput,
): Promise<AiJobSnapshot> {
  const task = await createJobTask(input);
  const { job, isNew } = await openJob(context, id, input.kind);
  if (!isNew) return createJobSnapshot(context.blobStore, id, job);

  const outcome = await runTask(context, loadAiProvider, id, job, task);
  const finishedJob = await recordOutcome(context, id, outcome);
  return createJobSnapshot(context.blobStore, id, finishedJob, outcome.output);
}

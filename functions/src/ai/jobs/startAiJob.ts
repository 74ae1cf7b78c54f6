import {
  SELECTION_TIMEOUT_MS,
  type AiJobInput,
  type AiJobSnapshot,
} from '../../../../common/aiJobs';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../ServerContext';
import { createJobSnapshot } from './createJobSnapshot';
import { createJobTask } from './createJobTask';
import type { JobId, JobRecord } from './jobDocuments';
import { refundJob, transitionJob } from './jobTransitions';
import { openJob } from './openJob';
import { runJobTask, type AiProviderLoader, type JobOutcome } from './runJobTask';

function recordOutcome(context: ServerContext, id: JobId, outcome: JobOutcome): Promise<JobRecord> {
  return transitionJob(context, id, (account, job) => {
    // Only the deletion of an account removes an unfinished job.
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

  const outcome = await runJobTask(context, loadAiProvider, id, job, task);
  const finishedJob = await recordOutcome(context, id, outcome);
  return createJobSnapshot(context.blobStore, id, finishedJob, outcome.output);
}

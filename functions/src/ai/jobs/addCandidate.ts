import { isDeepStrictEqual } from 'node:util';
import { MAX_CANDIDATE_COUNT, type AiJobSnapshot, type Box } from '../../../../common/aiJobs';
import { AppError, getErrorCode } from '../../../../common/errors';
import type { ServerContext } from '../../ServerContext';
import { createJobSnapshot } from './createJobSnapshot';
import { createJobTask } from './createJobTask';
import {
  getResultKey,
  requireCutoutJob,
  type Addition,
  type JobId,
  type JobRecord,
} from './jobDocuments';
import { refundIfOverdue, transitionJob } from './jobTransitions';
import { checkEligibility } from './openJob';
import { runJobTask, type AiProviderLoader } from './runJobTask';

/** An attempt is free, so their number is limited. */
const MAX_ATTEMPT_COUNT = 12;

function needsBox({ status, additions = [] }: JobRecord, box: Box): boolean {
  return (
    status === 'awaitingSelection' &&
    !additions.some((addition) => isDeepStrictEqual(addition.box, box))
  );
}

/** Counts an attempt, if the job still needs `box`. */
function openAttempt(context: ServerContext, id: JobId, box: Box): Promise<JobRecord> {
  return transitionJob(context, id, (account, storedJob) => {
    const job = refundIfOverdue(account, id.jobId, requireCutoutJob(id.jobId, storedJob));
    if (!needsBox(job, box)) return job;
    checkEligibility(account, 'cutout');
    const { candidateCount = 0, additionAttemptCount = 0 } = job;
    if (candidateCount >= MAX_CANDIDATE_COUNT || additionAttemptCount >= MAX_ATTEMPT_COUNT) {
      const message = `candidateCount is ${candidateCount}, additionAttemptCount is ${additionAttemptCount}`;
      throw new AppError('rateLimited', message);
    }
    return { ...job, additionAttemptCount: additionAttemptCount + 1 };
  });
}

/** Appends `addition`, unless the job was settled, filled or given the same box in the meantime. */
function recordAddition(context: ServerContext, id: JobId, addition: Addition): Promise<JobRecord> {
  return transitionJob(context, id, (_account, storedJob) => {
    const job = requireCutoutJob(id.jobId, storedJob);
    const { candidateCount = 0, additions = [] } = job;
    if (!needsBox(job, addition.box) || candidateCount >= MAX_CANDIDATE_COUNT) return job;
    return { ...job, candidateCount: candidateCount + 1, additions: [...additions, addition] };
  });
}

export async function addCandidate(
  context: ServerContext,
  loadAiProvider: AiProviderLoader,
  id: JobId,
  { photo, box }: { photo: string; box: Box },
): Promise<AiJobSnapshot> {
  const { blobStore } = context;
  const task = await createJobTask({ kind: 'cutout', photo, box });
  const openedJob = await openAttempt(context, id, box);
  if (!needsBox(openedJob, box)) return createJobSnapshot(blobStore, id, openedJob);

  const attemptIndex = openedJob.additionAttemptCount! - 1;
  const outcome = await runJobTask(context, loadAiProvider, id, openedJob, task, attemptIndex);
  if (!outcome.output) throw new AppError(outcome.errorCode, `attemptIndex ${attemptIndex} failed`);

  const deleteOutput = (): Promise<void> => blobStore.deleteBlob(getResultKey(id, attemptIndex));
  const job = await recordAddition(context, id, { attemptIndex, box }).catch(
    async (error: unknown) => {
      if (getErrorCode(error) === 'accountNotFound') await deleteOutput();
      throw error;
    },
  );
  if (!job.additions?.some((addition) => addition.attemptIndex === attemptIndex))
    await deleteOutput();
  return createJobSnapshot(blobStore, id, job);
}

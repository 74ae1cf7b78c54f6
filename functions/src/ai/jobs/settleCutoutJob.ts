import type { AiJobSnapshot } from '../../../../common/aiJobs';
import { AppError } from '../../../../common/errors';
import { TOKENS_PER_IMAGE } from '../../../../common/tokens';
import type { ServerContext } from '../../ServerContext';
import { spendTokens } from '../../tokens/spending';
import { createJobSnapshot } from './createJobSnapshot';
import { requireCutoutJob, type JobId, type Selection } from './jobDocuments';
import { refundIfOverdue, refundJob, transitionJob } from './jobTransitions';

function validateSelections(selections: Selection[], candidateCount: number): void {
  const indexes = selections.flatMap(({ candidateIndexes }) => candidateIndexes);
  if (new Set(indexes).size < indexes.length || indexes.some((index) => index >= candidateCount)) {
    throw new AppError(
      'invalidRequest',
      `candidateIndexes [${indexes.join()}] must be unique and below ${candidateCount}`,
    );
  }
}

export async function settleCutoutJob(
  context: ServerContext,
  id: JobId,
  selections: Selection[],
): Promise<AiJobSnapshot> {
  const { jobId } = id;
  const settledJob = await transitionJob(context, id, (account, storedJob) => {
    const job = refundIfOverdue(account, jobId, requireCutoutJob(jobId, storedJob));
    if (job.status !== 'awaitingSelection') return job;

    validateSelections(selections, job.candidateCount ?? 0);
    if (selections.length === 0) return { ...refundJob(account, jobId, job, null), selections };
    spendTokens(account, selections.length * TOKENS_PER_IMAGE - job.tokensHeld, jobId);
    return { ...job, status: 'done', deadlineAt: null, selections };
  });
  return createJobSnapshot(context.blobStore, id, settledJob);
}

import type { AiJobSnapshot } from '../../../../common/aiJobs';
import type { ServerContext } from '../../ServerContext';
import { countRequest } from '../../social/rateLimits';
import { createJobSnapshot } from './createJobSnapshot';
import type { JobId, JobRecord } from './jobDocuments';
import { refundIfOverdue, transitionJob } from './jobTransitions';

/** Occupies the ID of a job whose request has not arrived, so that a late one cannot charge. */
function createUnreceivedJob(nowMs: number): JobRecord {
  return {
    kind: null,
    status: 'failed',
    errorCode: 'jobNotReceived',
    createdAt: nowMs,
    tokensHeld: 0,
    hold: { planTokens: 0, permanentTokens: 0, planRenewsAt: null },
    deadlineAt: null,
    refundedAt: null,
  };
}

export async function resumeAiJob(context: ServerContext, id: JobId): Promise<AiJobSnapshot> {
  const job = await transitionJob(context, id, async (account, currentJob) => {
    if (currentJob) return refundIfOverdue(account, id.jobId, currentJob);
    await countRequest(context, account.transaction, id.uid, 'unknownJob');
    return createUnreceivedJob(account.nowMs);
  });
  return createJobSnapshot(context.blobStore, id, job);
}

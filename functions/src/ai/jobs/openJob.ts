import { hasActivePlan, hasAiConsent } from '../../../../common/account';
import {
  AI_PROVIDER_TIMEOUT_MS,
  aiJobInputSchema,
  isPlanRequired,
  MAX_RUNNING_JOB_COUNT,
  type AiJobKind,
} from '../../../../common/aiJobs';
import { AppError } from '../../../../common/errors';
import { TOKENS_PER_IMAGE } from '../../../../common/tokens';
import type { LockedAccount } from '../../accounts/lockAccount';
import { DAY_MS } from '../../consumeQuota';
import type { ServerContext } from '../../ServerContext';
import { spendTokens } from '../../tokens/spending';
import { getJobCollection, isOverdue, type JobId, type JobRecord } from './jobDocuments';
import { refundIfOverdue, transitionJob } from './jobTransitions';

/** Per 24 hours, for cut-outs and for all other kinds together. */
const MAX_REFUNDED_JOB_COUNT = 50;
const PICTURE_KINDS = aiJobInputSchema.options
  .map(({ shape }) => shape.kind.value)
  .filter((kind) => kind !== 'cutout');

export function checkEligibility({ data, nowMs }: LockedAccount, kind: AiJobKind): void {
  if (!hasAiConsent(data)) {
    throw new AppError('consentRequired', `aiConsentVersion is ${data.aiConsentVersion}`);
  }
  if (isPlanRequired(kind) && !hasActivePlan(data, nowMs)) {
    throw new AppError('planRequired', `kind ${kind} requires an active plan`);
  }
}

async function checkRunningJobCount(context: ServerContext, account: LockedAccount): Promise<void> {
  const jobs = getJobCollection(context.firestore, account.reference.id);
  const { docs } = await jobs.where('status', '==', 'running').get();
  const runningJobCount = docs.filter((job) => !isOverdue(job.data(), account.nowMs)).length;
  if (runningJobCount >= MAX_RUNNING_JOB_COUNT) {
    throw new AppError('tooManyRunningJobs', `runningJobCount is ${runningJobCount}`);
  }
}

async function checkRefundedJobCount(
  context: ServerContext,
  account: LockedAccount,
  kind: AiJobKind,
): Promise<void> {
  const refundedJobs = getJobCollection(context.firestore, account.reference.id)
    .where('kind', 'in', kind === 'cutout' ? [kind] : PICTURE_KINDS)
    .where('refundedAt', '>', account.nowMs - DAY_MS);
  const { count } = (await refundedJobs.count().get()).data();
  if (count >= MAX_REFUNDED_JOB_COUNT) {
    const errorCode = kind === 'cutout' ? 'tooManyRefundedDetections' : 'tooManyRefundedPictures';
    throw new AppError(errorCode, `${count} jobs refunded in 24 hours`);
  }
}

/** Holds the tokens and creates the running job, unless a job with `id` exists. */
export async function openJob(
  context: ServerContext,
  id: JobId,
  kind: AiJobKind,
): Promise<{ job: JobRecord; isNew: boolean }> {
  let isNew = false;
  const job = await transitionJob(context, id, async (account, existingJob) => {
    isNew = !existingJob;
    if (existingJob) return refundIfOverdue(account, id.jobId, existingJob);

    checkEligibility(account, kind);
    // These queries take no lock. Opening or refunding a job writes the account, which this
    // transaction has read, so neither count can grow before the commit.
    await checkRunningJobCount(context, account);
    await checkRefundedJobCount(context, account, kind);
    return {
      kind,
      status: 'running',
      errorCode: null,
      createdAt: account.nowMs,
      tokensHeld: TOKENS_PER_IMAGE,
      hold: spendTokens(account, TOKENS_PER_IMAGE, id.jobId),
      deadlineAt: account.nowMs + AI_PROVIDER_TIMEOUT_MS,
      refundedAt: null,
    };
  });
  return { job, isNew };
}

import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { DAY_MS } from '../../consumeQuota';
import { processDueDocuments } from '../../processDueDocuments';
import type { ServerContext } from '../../ServerContext';
import { getResultKey, JOB_COLLECTION_ID, JOB_LIFETIME_MS, type JobRecord } from './jobDocuments';
import { deleteJobOutput } from './jobOutput';

/** A job whose result expired is kept for this long, so that a returning app learns why. */
const EXPIRY_NOTICE_LIFETIME_MS = 365 * DAY_MS;

async function cleanUpJob(
  { blobStore, clock }: ServerContext,
  document: QueryDocumentSnapshot<JobRecord>,
): Promise<void> {
  const [, uid, , jobId] = document.ref.path.split('/');
  const job = document.data();
  const nowMs = clock.getNowMs();
  const isPaid = job.status === 'done' && job.refundedAt === null;
  const hasUnconfirmedResult =
    isPaid && (await blobStore.getMetadata(getResultKey({ uid, jobId }))) !== null;
  if (hasUnconfirmedResult)
    await document.ref.update({ status: 'failed', errorCode: 'resultExpired' });

  // The document changes last, so that the next run repeats a failed deletion.
  await deleteJobOutput(blobStore, { uid, jobId }, job);
  const isExpired = hasUnconfirmedResult || job.errorCode === 'resultExpired';
  const keepUntil = job.createdAt + (isExpired ? EXPIRY_NOTICE_LIFETIME_MS : JOB_LIFETIME_MS);
  if (keepUntil > nowMs) await document.ref.update({ cleanupAt: keepUntil });
  else await document.ref.delete();
}

/** Deletes the output of each finished job whose `cleanupAt` has passed, and later the job. */
export function cleanUpAiJobs(context: ServerContext): Promise<void> {
  const dueJobs = context.firestore
    .collectionGroup(JOB_COLLECTION_ID)
    .where('cleanupAt', '<=', context.clock.getNowMs()) as Query<JobRecord>;
  return processDueDocuments(dueJobs, (job) => cleanUpJob(context, job));
}

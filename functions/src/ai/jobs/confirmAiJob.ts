import { readAccount } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { getJobCollection, getResultKey, type JobId } from './jobDocuments';

/** Deletes the result of a 'done' job. Any other job is left unchanged. */
export async function confirmAiJob(context: ServerContext, id: JobId): Promise<void> {
  const [job] = await Promise.all([
    getJobCollection(context.firestore, id.uid).doc(id.jobId).get(),
    readAccount(context, id.uid),
  ]);
  if (job.data()?.status === 'done') await context.blobStore.delete(getResultKey(id));
}

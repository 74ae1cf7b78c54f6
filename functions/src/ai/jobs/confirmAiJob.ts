import { readAccount } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { getJobCollection, type JobId } from './jobDocuments';
import { deleteJobOutput } from './jobOutput';

/** Deletes the result of a 'done' job. Any other job is left unchanged. */
export async function confirmAiJob(context: ServerContext, id: JobId): Promise<void> {
  const [snapshot] = await Promise.all([
    getJobCollection(context.firestore, id.uid).doc(id.jobId).get(),
    readAccount(context, id.uid),
  ]);
  const job = snapshot.data();
  if (job?.status === 'done') await deleteJobOutput(context.blobStore, id, job);
}

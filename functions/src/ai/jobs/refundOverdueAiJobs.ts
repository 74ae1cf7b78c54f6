import { AppError, getErrorCode } from '../../../../common/errors';
import { iterateDocuments } from '../../iterateDocuments';
import { logError } from '../../logError';
import type { ServerContext } from '../../ServerContext';
import { JOB_COLLECTION_ID } from './jobDocuments';
import { refundIfOverdue, transitionJob } from './jobTransitions';

/** Refunds every job past its deadline. Runs may overlap, and one failure does not stop the rest. */
export async function refundOverdueAiJobs(context: ServerContext): Promise<void> {
  const overdueJobs = context.firestore
    .collectionGroup(JOB_COLLECTION_ID)
    .where('deadlineAt', '<=', context.clock.getNowMs());
  for await (const document of iterateDocuments(overdueJobs)) {
    const [, uid, , jobId] = document.ref.path.split('/');
    try {
      await transitionJob(context, { uid, jobId }, (account, job) => {
        if (!job) throw new AppError('accountNotFound', `jobId ${jobId} was deleted`);
        return refundIfOverdue(account, jobId, job);
      });
    } catch (error) {
      if (getErrorCode(error) !== 'accountNotFound')
        logError(`Refund of job ${jobId} failed`, error);
    }
  }
}

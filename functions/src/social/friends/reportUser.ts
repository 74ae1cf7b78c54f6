import { AppError } from '../../../../common/errors';
import { getProfileReference } from '../../accounts/accountDocuments';
import type { ServerContext } from '../../ServerContext';
import { enforceRateLimit } from '../rateLimits';
import { getReportCollection, type ReportRecord } from '../socialDocuments';

/** Stores a report for the operator to review. No client can read it. */
export async function reportUser(
  context: ServerContext,
  report: Omit<ReportRecord, 'createdAt'>,
): Promise<void> {
  const { firestore, clock } = context;
  await enforceRateLimit(context, report.reporterId, 'report');
  if (!(await getProfileReference(firestore, report.reportedId).get()).exists) {
    throw new AppError('notFound', `reportedId ${report.reportedId} has no profile`);
  }
  await getReportCollection(firestore).add({ ...report, createdAt: clock.getNowMs() });
}

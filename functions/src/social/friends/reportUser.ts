import { AppError } from '../../../../common/errors';
import { getProfileReference } from '../../accounts/accountDocuments';
import { runAccountTransaction } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { countRequest } from '../rateLimits';
import { getReportCollection, type ReportRecord } from '../socialDocuments';

/** Stores a report for the operator. The transaction orders it before either account's deletion. */
export function reportUser(
  context: ServerContext,
  report: Omit<ReportRecord, 'createdAt'>,
): Promise<void> {
  const { firestore } = context;
  const { reporterId, reportedId } = report;
  return runAccountTransaction(context, reporterId, async ({ transaction, nowMs }) => {
    if (!(await transaction.get(getProfileReference(firestore, reportedId))).exists) {
      throw new AppError('notFound', `reportedId ${reportedId} has no profile`);
    }
    await countRequest(context, transaction, reporterId, 'report');
    transaction.create(getReportCollection(firestore).doc(), { ...report, createdAt: nowMs });
  });
}

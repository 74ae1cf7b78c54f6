import { warn as writeWarningLog } from 'firebase-functions/logger';
import { AppError } from '../../../../common/errors';
import type { Report } from '../../../../common/social';
import { getProfileReference } from '../../accounts/accountDocuments';
import { runAccountTransaction } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { countRequest } from '../rateLimits';
import { getReportCollection } from '../socialDocuments';

/** Stores a report for the operator. The transaction orders it before either account's deletion. */
export async function reportUser(
  context: ServerContext,
  report: Omit<Report, 'createdAt'>,
): Promise<void> {
  const { firestore } = context;
  const { reporterId, reportedId } = report;
  const reference = getReportCollection(firestore).doc();
  await runAccountTransaction(context, reporterId, async ({ transaction, nowMs }) => {
    if (!(await transaction.get(getProfileReference(firestore, reportedId))).exists) {
      throw new AppError('notFound', `reportedId ${reportedId} has no profile`);
    }
    await countRequest(context, transaction, reporterId, 'report');
    transaction.create(reference, { ...report, createdAt: nowMs });
  });
  // A log-based alert matches `event`. The entry names no user, since logs outlive accounts.
  writeWarningLog('A report was filed', {
    event: 'reportFiled',
    reportId: reference.id,
    reason: report.reason,
  });
}

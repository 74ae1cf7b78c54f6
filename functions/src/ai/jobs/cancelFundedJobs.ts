import type { Firestore } from 'firebase-admin/firestore';
import type { LockedAccount } from '../../accounts/lockAccount';
import { getJobCollection } from './jobDocuments';
import { refundJob, scheduleCleanup } from './jobTransitions';

/**
 * Cancels unfinished jobs that hold permanent tokens until that balance reaches `tokenCount`, so
 * that a refunded pack can be taken back. It must precede the transaction's other writes.
 */
export async function cancelFundedJobs(
  firestore: Firestore,
  account: LockedAccount,
  tokenCount: number,
): Promise<void> {
  const jobs = getJobCollection(firestore, account.reference.id);
  const { docs } = await account.transaction.get(
    jobs.where('status', 'in', ['running', 'awaitingSelection']),
  );
  for (const document of docs.filter((job) => job.data().hold.permanentTokens > 0)) {
    if (account.data.permanentTokens >= tokenCount) return;
    const job = refundJob(account, document.id, document.data(), 'purchaseRefunded');
    account.transaction.set(
      document.ref,
      scheduleCleanup({ ...job, refundedTokens: 0 }, account.nowMs),
    );
  }
}

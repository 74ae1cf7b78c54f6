import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';
import { verifyPurchase } from './verifyPurchase';

export type RestoreOutcome = 'restored' | 'upToDate' | 'nothingFound';

/**
 * Verifies every receipt that the storefront returns. Rejects if one failed and none was granted.
 */
export async function restorePurchases(session: UserSession): Promise<RestoreOutcome> {
  assertOnline(session.services);
  const receipts = await session.services.billing.restore();
  const results = await Promise.allSettled(
    receipts.map((receipt) => verifyPurchase(session, receipt)),
  );
  const outcomes = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  if (outcomes.includes('granted')) return 'restored';
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.some((outcome) => outcome !== 'ended') ? 'upToDate' : 'nothingFound';
}

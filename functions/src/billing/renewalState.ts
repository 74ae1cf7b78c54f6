import type { Firestore, Query } from 'firebase-admin/firestore';
import { updateAccount, type LockedAccount } from '../accounts/lockAccount';
import { expireEndedPeriod } from '../tokens/planPeriods';
import { getSubscriptions, type SubscriptionRecord } from './billingDocuments';
import { getPlanCheckTime } from './checkSchedule';

const TIERS_HIGHEST_FIRST = ['proPlus', 'pro'] as const;

export function queryOpenSubscriptions(
  firestore: Firestore,
  uid: string,
): Query<SubscriptionRecord> {
  return getSubscriptions(firestore).where('uid', '==', uid).where('status', '==', 'open');
}

/** Sets `renewalTier` from `openSubscriptions`, expires an ended period and schedules the next check. */
export function updateRenewalState(
  account: LockedAccount,
  openSubscriptions: SubscriptionRecord[],
): void {
  const renewalTier = TIERS_HIGHEST_FIRST.find((tier) =>
    openSubscriptions.some((subscription) => subscription.renewalTier === tier),
  );
  if (account.data.planTier !== 'none') {
    updateAccount(account, { renewalTier: renewalTier ?? null });
  }
  expireEndedPeriod(account);
  updateAccount(account, {
    planCheckAt: getPlanCheckTime(account.data, openSubscriptions.length > 0, account.nowMs),
  });
}

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { hasActivePlan } from '../../../common/account';
import type { ReceiptOutcome } from '../../../common/callables/billing';
import { isUpgrade, PLAN_TIERS, PLAN_TOKEN_COUNTS } from '../../../common/products';
import { TRIAL_TOKEN_COUNT } from '../../../common/tokens';
import { updateAccount, type LockedAccount } from '../accounts/lockAccount';
import { extendPlan, startPlanPeriod } from '../tokens/planPeriods';
import type { GrantRecord } from './billingDocuments';
import { writeGrant } from './grants';
import type { PlanPurchase } from './ReceiptVerifier';

/** While a paid period runs, only a paid upgrade replaces it and its tokens. */
function canStartNow({ data, nowMs }: LockedAccount, purchase: PlanPurchase): boolean {
  if (data.planTier === 'none' || data.planTier === 'trial') return true;
  if (!hasActivePlan(data, nowMs)) return true;
  return !purchase.isTrial && isUpgrade(data.planTier, PLAN_TIERS[purchase.productId]);
}

/** Starts the period of `purchase` unless it has ended, was granted before or has to wait. */
export function grantPlanPeriod(
  account: LockedAccount,
  grant: DocumentSnapshot<GrantRecord>,
  purchase: PlanPurchase,
): ReceiptOutcome {
  const { status, isTrial, expiresAt: endsAt } = purchase;
  if (status === 'revoked' || endsAt <= account.nowMs || grant.data()?.revokedAt) return 'ended';
  if (grant.data()?.uid) return 'alreadyGranted';
  if (!canStartNow(account, purchase)) return 'deferred';

  const paidTier = PLAN_TIERS[purchase.productId];
  const planTier = isTrial ? 'trial' : paidTier;
  const periodTokenCount = isTrial ? TRIAL_TOKEN_COUNT : PLAN_TOKEN_COUNTS[paidTier];
  // A deleted account's period and a second trial give the plan without granting tokens again.
  const tokenCount = grant.exists || (isTrial && account.data.trialUsed) ? 0 : periodTokenCount;
  if (tokenCount > 0) {
    startPlanPeriod(account, { planTier, endsAt, renewalTier: null, tokenCount, refId: grant.id });
  } else {
    extendPlan(account, { planTier, endsAt });
  }
  updateAccount(account, { trialUsed: true });
  writeGrant(account, grant, purchase, { tokenCount, period: { planTier, endsAt } });
  return 'granted';
}

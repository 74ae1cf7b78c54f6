import type { PlanTier } from '../../common/account';
import { TRIAL_DURATION_MS } from '../../common/tokens';
import {
  runAccountTransaction,
  updateAccount,
  type LockedAccount,
} from '../../functions/src/accounts/lockAccount';
import type { ServerContext } from '../../functions/src/ServerContext';
import { appendLedgerEntries } from '../../functions/src/tokens/ledger';
import { endPlan, startPlanPeriod } from '../../functions/src/tokens/planPeriods';
import type { DevAccountUpdate } from './devCallables';
import { getDevSettingsReference } from './devSettings';

const PAID_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

function setPlanTier(account: LockedAccount, planTier: PlanTier, tokenCount: number): void {
  if (planTier === 'none') return endPlan(account);
  const isTrial = planTier === 'trial';
  startPlanPeriod(account, {
    planTier,
    endsAt: account.nowMs + (isTrial ? TRIAL_DURATION_MS : PAID_PERIOD_MS),
    renewalTier: isTrial ? null : planTier,
    tokenCount,
    refId: null,
  });
}

function setBalances(account: LockedAccount, update: DevAccountUpdate): void {
  const { planTokens, permanentTokens } = account.data;
  const planDelta = (update.planTokens ?? planTokens) - planTokens;
  const permanentDelta = (update.permanentTokens ?? permanentTokens) - permanentTokens;
  const planReason = planDelta > 0 ? 'planGrant' : 'planExpire';
  const permanentReason = permanentDelta > 0 ? 'pack' : 'aiSpend';
  appendLedgerEntries(account, [
    { kind: 'plan', delta: planDelta, reason: planReason, refId: null },
    { kind: 'permanent', delta: permanentDelta, reason: permanentReason, refId: null },
  ]);
}

/**
 * Sets the state of the existing account `uid`, moving tokens through the ledger. `planTier`
 * starts a new period now; plan tokens can be spent only during one.
 */
export function updateDevAccount(
  context: ServerContext,
  uid: string,
  update: DevAccountUpdate,
): Promise<void> {
  const { aiMode, aiServiceUrl, planTier, planTokens, aiConsentVersion, trialUsed } = update;
  const settingsReference = getDevSettingsReference(context.firestore, uid);
  return runAccountTransaction(context, uid, (account) => {
    if (planTier) setPlanTier(account, planTier, planTokens ?? account.data.planTokens);
    setBalances(account, update);
    if (aiConsentVersion !== undefined) updateAccount(account, { aiConsentVersion });
    if (trialUsed !== undefined) updateAccount(account, { trialUsed });
    if (aiMode) account.transaction.set(settingsReference, { aiMode }, { merge: true });
    if (aiServiceUrl) account.transaction.set(settingsReference, { aiServiceUrl }, { merge: true });
  });
}

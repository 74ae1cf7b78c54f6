import { hasActivePlan } from '../../../common/account';
import { splitTokenCost, type TokenBalance } from '../../../common/tokens';
import type { LockedAccount } from '../accounts/lockAccount';
import { appendLedgerEntries } from './ledger';
import { expireEndedPeriod, getPeriodId } from './planPeriods';

/** The shares that one spend took from each balance. */
export interface TokenSpend extends TokenBalance {
  /** Identifies the period that `planTokens` came from. */
  planRenewsAt: number | null;
}

/** Takes `tokenCost` from the balances, plan tokens first. Throws 'insufficientTokens'. */
export function spendTokens(account: LockedAccount, tokenCost: number, refId: string): TokenSpend {
  expireEndedPeriod(account);
  const shares = splitTokenCost(account.data, tokenCost);
  appendLedgerEntries(account, [
    { kind: 'plan', delta: -shares.planTokens, reason: 'aiSpend', refId },
    { kind: 'permanent', delta: -shares.permanentTokens, reason: 'aiSpend', refId },
  ]);
  return { ...shares, planRenewsAt: getPeriodId(account) };
}

/**
 * Returns each share of `spend` to its balance, and returns the balances' gain. A plan share whose
 * period has ended expires.
 */
export function refundTokens(account: LockedAccount, spend: TokenSpend, refId: string): number {
  const isCurrentPeriod =
    hasActivePlan(account.data, account.nowMs) && getPeriodId(account) === spend.planRenewsAt;
  appendLedgerEntries(account, [
    { kind: 'plan', delta: spend.planTokens, reason: 'refund', refId },
    { kind: 'permanent', delta: spend.permanentTokens, reason: 'refund', refId },
    { kind: 'plan', delta: isCurrentPeriod ? 0 : -spend.planTokens, reason: 'planExpire', refId },
  ]);
  return spend.permanentTokens + (isCurrentPeriod ? spend.planTokens : 0);
}

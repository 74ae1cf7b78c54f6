import type { LockedAccount } from '../accounts/lockAccount';
import { appendLedgerEntries } from './ledger';
import { endPlan } from './planPeriods';

/** Takes back a refunded pack's `tokenCount`, down to a permanent balance of 0. */
export function revokePack(account: LockedAccount, tokenCount: number, refId: string): void {
  const delta = -Math.min(tokenCount, account.data.permanentTokens);
  appendLedgerEntries(account, [{ kind: 'permanent', delta, reason: 'purchaseRevoked', refId }]);
}

/** Takes back the remaining tokens of the refunded current period, and ends the plan. */
export function revokePlanPeriod(account: LockedAccount, refId: string): void {
  const delta = -account.data.planTokens;
  appendLedgerEntries(account, [{ kind: 'plan', delta, reason: 'purchaseRevoked', refId }]);
  endPlan(account);
}

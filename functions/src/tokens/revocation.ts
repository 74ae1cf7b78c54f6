import type { LockedAccount } from '../accounts/lockAccount';
import { appendLedgerEntries } from './ledger';
import { endPlan } from './planPeriods';

/** Takes back a refunded pack's `tokenCount`, down to a balance of 0. Returns the amount taken. */
export function revokePack(account: LockedAccount, tokenCount: number, refId: string): number {
  const delta = -Math.min(tokenCount, account.data.permanentTokens);
  appendLedgerEntries(account, [{ kind: 'permanent', delta, reason: 'purchaseRevoked', refId }]);
  return Math.abs(delta);
}

/** Ends the refunded current period and takes back its remaining tokens. Returns their amount. */
export function revokePlanPeriod(account: LockedAccount, refId: string): number {
  const delta = -account.data.planTokens;
  appendLedgerEntries(account, [{ kind: 'plan', delta, reason: 'purchaseRevoked', refId }]);
  endPlan(account);
  return Math.abs(delta);
}

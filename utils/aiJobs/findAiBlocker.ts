import {
  getSpendableBalance,
  hasActivePlan,
  hasAiConsent,
  type Account,
} from '../../common/account';
import { isPlanRequired, type AiJobKind } from '../../common/aiJobs';
import { getTotalTokens } from '../../common/tokens';

export type AiBlocker = 'offline' | 'plan' | 'balance' | 'consent';

interface AiActionConditions {
  kind: AiJobKind;
  tokenCost: number;
  account: Account;
  isOnline: boolean;
  nowMs: number;
}

/** Returns the first reason why an AI action cannot start, or null. The server checks again. */
export function findAiBlocker(conditions: AiActionConditions): AiBlocker | null {
  const { kind, tokenCost, account, isOnline, nowMs } = conditions;
  if (!isOnline) return 'offline';
  if (isPlanRequired(kind) && !hasActivePlan(account, nowMs)) return 'plan';
  if (getTotalTokens(getSpendableBalance(account, nowMs)) < tokenCost) return 'balance';
  if (!hasAiConsent(account)) return 'consent';
  return null;
}

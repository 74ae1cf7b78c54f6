import { getSpendableBalance, hasActivePlan, type Account } from '../common/account';
import type { Profile } from '../common/profile';
import { getTotalTokens, type TokenBalance } from '../common/tokens';
import { createAccountStore, type AccountState } from '../stores/accountStore';
import { useRenderAt } from './useRenderAt';
import { useSession, useSessionState } from './useSession';

interface AccountSummary {
  account: Account;
  profile: Profile;
  balance: TokenBalance;
  totalTokens: number;
  isPlanActive: boolean;
}

function summarizeAccount(account: Account, profile: Profile): AccountSummary {
  const nowMs = Date.now();
  const balance = getSpendableBalance(account, nowMs);
  const isPlanActive = hasActivePlan(account, nowMs);
  return { account, profile, balance, totalTokens: getTotalTokens(balance), isPlanActive };
}

/** For screens behind onboarding, where the account is always known. */
export function useAccount(): AccountSummary {
  const { account, profile, status } = useSessionState(createAccountStore);
  useRenderAt(account?.planRenewsAt ?? null);
  if (!account || !profile) throw new Error(`useAccount needs an account, status is ${status}`);
  return summarizeAccount(account, profile);
}

export function useAccountStatus(): {
  status: AccountState['status'];
  retryLoad: () => void;
} {
  const accountStore = useSession().getStore(createAccountStore);
  const { status } = useSessionState(createAccountStore);
  return { status, retryLoad: () => accountStore.retryLoad() };
}

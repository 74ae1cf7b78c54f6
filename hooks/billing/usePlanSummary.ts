import type { Account } from '../../common/account';
import { describePlan, type PlanSummary } from '../../utils/billing/planTexts';
import { useAccount } from '../useAccount';

function describeCurrentPlan(account: Account): PlanSummary {
  return describePlan(account, Date.now());
}

export function usePlanSummary(): PlanSummary {
  return describeCurrentPlan(useAccount().account);
}

import type { PlanTier } from '../../common/account';

export const PLAN_NAMES: Record<PlanTier, string> = {
  none: 'No plan',
  trial: 'Free week',
  pro: 'Pro',
  proPlus: 'Pro Plus',
};

import type { PlanTier } from '../../common/account';
import { TIER_NAMES } from '../billing/planTexts';

export const PLAN_NAMES: Record<PlanTier, string> = {
  none: 'No plan',
  trial: 'Free week',
  ...TIER_NAMES,
};

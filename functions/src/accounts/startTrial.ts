import { hasActivePlan } from '../../../common/account';
import { AppError } from '../../../common/errors';
import { TRIAL_DURATION_MS, TRIAL_TOKEN_COUNT } from '../../../common/tokens';
import type { ServerContext } from '../ServerContext';
import { startPlanPeriod } from '../tokens/planPeriods';
import { runAccountTransaction } from './lockAccount';

export function startTrial(context: ServerContext, uid: string): Promise<void> {
  return runAccountTransaction(context, uid, (account) => {
    if (account.data.trialUsed || hasActivePlan(account.data, account.nowMs)) {
      throw new AppError('trialAlreadyUsed', `uid ${uid} has had a trial or a plan`);
    }
    startPlanPeriod(account, {
      planTier: 'trial',
      endsAt: account.nowMs + TRIAL_DURATION_MS,
      renewalTier: null,
      tokenCount: TRIAL_TOKEN_COUNT,
      refId: null,
    });
  });
}

import { startTrialCallable } from '../../common/callables/accounts';
import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';

export async function startTrial({ services }: UserSession): Promise<void> {
  assertOnline(services);
  await services.functions.callFunction(startTrialCallable, {});
}

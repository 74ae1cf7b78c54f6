import type { Environment } from '../ai/remote/aiServiceSettings';
import type { BillingDependencies } from './createBillingFunctions';

export const createReleaseBillingDependencies: (
  settings: Environment,
) => BillingDependencies = () => ({});

import type { Environment } from '../ai/remote/aiServiceSettings';
import type { AccountDataDependencies } from './createAccountDataFunctions';

export const createReleaseAccountDataDependencies: (
  settings: Environment,
) => AccountDataDependencies = () => ({});

import type { AccountDataDependencies } from '../../functions/src/accountData/createAccountDataFunctions';
import type { ServerContext } from '../../functions/src/ServerContext';

export const createDevAccountDataDependencies: (
  context: ServerContext,
) => AccountDataDependencies = () => ({});

import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';

export type AccountDataDependencies = object;

export const createAccountDataFunctions: (
  context: ServerContext,
  dependencies: AccountDataDependencies,
) => FunctionMap = () => ({});

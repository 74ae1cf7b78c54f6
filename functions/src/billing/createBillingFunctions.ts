import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';

export type BillingDependencies = object;

export const createBillingFunctions: (
  context: ServerContext,
  dependencies: BillingDependencies,
) => FunctionMap = () => ({});

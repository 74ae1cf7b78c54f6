import type { BillingDependencies } from '../../functions/src/billing/createBillingFunctions';
import type { FunctionMap } from '../../functions/src/FunctionMap';
import type { ServerContext } from '../../functions/src/ServerContext';

export const createDevBillingDependencies: (
  context: ServerContext,
) => BillingDependencies = () => ({});

export const createDevBillingFunctions: (context: ServerContext) => FunctionMap = () => ({});

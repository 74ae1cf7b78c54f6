import {
  createAccountDataFunctions,
  type AccountDataDependencies,
} from './accounts/createAccountDataFunctions';
import { createAccountFunctions } from './accounts/createAccountFunctions';
import { createAiJobFunctions, type AiJobDependencies } from './ai/jobs/createAiJobFunctions';
import { createBillingFunctions, type BillingDependencies } from './billing/createBillingFunctions';
import type { FunctionMap } from './FunctionMap';
import type { ServerContext } from './ServerContext';
import { createSocialFunctions, type SocialDependencies } from './social/createSocialFunctions';

interface FunctionDependencies
  extends AiJobDependencies, AccountDataDependencies, BillingDependencies, SocialDependencies {
  context: ServerContext;
}

/** Creates every deployed function. An entry exports the result whole. */
export function createFunctions(dependencies: FunctionDependencies): FunctionMap {
  const { context } = dependencies;
  return {
    ...createAccountFunctions(context),
    ...createAiJobFunctions(context, dependencies),
    ...createAccountDataFunctions(context, dependencies),
    ...createBillingFunctions(context, dependencies),
    ...createSocialFunctions(context, dependencies),
  };
}

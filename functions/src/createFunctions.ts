import { createAccountFunctions } from './accounts/createAccountFunctions';
import { createAiJobFunctions, type AiJobDependencies } from './ai/jobs/createAiJobFunctions';
import type { FunctionMap } from './FunctionMap';
import type { ServerContext } from './ServerContext';

export interface FunctionDependencies extends AiJobDependencies {
  context: ServerContext;
}

/** Creates every deployed function. An entry exports the result whole. */
export function createFunctions(dependencies: FunctionDependencies): FunctionMap {
  const { context } = dependencies;
  return {
    ...createAccountFunctions(context),
    ...createAiJobFunctions(context, dependencies),
  };
}

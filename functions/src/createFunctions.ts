import { createAccountFunctions } from './accounts/createAccountFunctions';
import type { FunctionMap } from './FunctionMap';
import type { ServerContext } from './ServerContext';

export interface FunctionDependencies {
  context: ServerContext;
}

/** Creates every deployed function. An entry exports the result whole. */
export function createFunctions({ context }: FunctionDependencies): FunctionMap {
  return { ...createAccountFunctions(context) };
}

import { checkHandleCallable, startTrialCallable } from '../../../common/callables/accounts';
import { createCallable } from '../createCallable';
import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';
import { checkHandle } from './handles';
import { startTrial } from './startTrial';

/** `createAccountDataFunctions` creates `claimHandle`, which needs the identity hash key. */
export function createAccountFunctions(context: ServerContext): FunctionMap {
  return {
    ...createCallable(checkHandleCallable, (uid, { handle }) => checkHandle(context, uid, handle)),
    ...createCallable(startTrialCallable, (uid) => startTrial(context, uid)),
  };
}

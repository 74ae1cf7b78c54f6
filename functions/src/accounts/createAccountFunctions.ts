import {
  checkHandleCallable,
  claimHandleCallable,
  startTrialCallable,
} from '../../../common/callables/accounts';
import { createCallable } from '../createCallable';
import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';
import { checkHandle, claimHandle } from './handles';
import { startTrial } from './startTrial';

export function createAccountFunctions(context: ServerContext): FunctionMap {
  return {
    checkHandle: createCallable(checkHandleCallable, (uid, { handle }) =>
      checkHandle(context, uid, handle),
    ),
    claimHandle: createCallable(claimHandleCallable, (uid, { handle }) =>
      claimHandle(context, uid, handle),
    ),
    startTrial: createCallable(startTrialCallable, (uid) => startTrial(context, uid)),
  };
}

import { checkHandleCallable, claimHandleCallable } from '../../common/callables/accounts';
import type { UserSession } from '../UserSession';

/** Resolves to true if nobody has claimed `handle`. */
export async function checkHandle({ services }: UserSession, handle: string): Promise<boolean> {
  return (await services.functions.callFunction(checkHandleCallable, { handle })).isAvailable;
}

/** Creates the user's account. Rejects with 'handleTaken' or 'invalidHandle'. */
export async function claimHandle({ services }: UserSession, handle: string): Promise<void> {
  await services.functions.callFunction(claimHandleCallable, { handle });
}

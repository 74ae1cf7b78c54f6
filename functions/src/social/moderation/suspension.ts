import { AppError } from '../../../../common/errors';
import {
  runAccountTransaction,
  updateAccount,
  type LockedAccount,
} from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';
import { updateRecentSnapTimes } from '../snaps/recentSnapTimes';

/** `runAccountTransaction` for an action that reaches other users. Rejects with 'accountSuspended'. */
export function runUnlessSuspended<Result>(
  context: ServerContext,
  uid: string,
  updateAccount: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return runAccountTransaction(context, uid, (account) => {
    assertNotSuspended(account);
    return updateAccount(account);
  });
}

export function assertNotSuspended({ data, reference }: LockedAccount): void {
  if (data.isSuspended) throw new AppError('accountSuspended', `uid ${reference.id} is suspended`);
}

/** Hides or restores the snaps of `uid`. Open feeds follow the profile's `recentSnapTimes`. */
export function setSuspended(
  context: ServerContext,
  uid: string,
  isSuspended: boolean,
): Promise<void> {
  return runAccountTransaction(context, uid, async (account) => {
    const updatedAccount = { ...account, data: { ...account.data, isSuspended } };
    await updateRecentSnapTimes(context.firestore, updatedAccount);
    updateAccount(account, { isSuspended });
  });
}

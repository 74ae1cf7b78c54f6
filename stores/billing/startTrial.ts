import { startTrialCallable } from '../../common/callables/accounts';
import { AppError } from '../../common/errors';
import { createAccountStore, LISTENER_RESTART_DELAY_MS } from '../accountStore';
import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';

const ACCOUNT_TIMEOUT_MS = 2 * LISTENER_RESTART_DELAY_MS;

function waitForTrialAccount(session: UserSession): Promise<void> {
  const store = session.getStore(createAccountStore);
  if (store.getState().account?.trialUsed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(
        new AppError('serverUnreachable', `trialUsed is false after ${ACCOUNT_TIMEOUT_MS} ms`),
      );
    }, ACCOUNT_TIMEOUT_MS);
    const unsubscribe = store.subscribe(({ account }) => {
      if (!account?.trialUsed) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves once the account on the phone has the trial, which can be after the callable's reply. */
export async function startTrial(session: UserSession): Promise<void> {
  assertOnline(session.services);
  await session.services.functions.callFunction(startTrialCallable, {});
  await waitForTrialAccount(session);
}

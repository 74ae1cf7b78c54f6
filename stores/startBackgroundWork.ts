import { sweepOrphanFiles } from './account/sweepOrphanFiles';
import { createAccountStore } from './accountStore';
import { runBatch } from './addItem/runBatch';
import { resumeAiJobs } from './aiJobs/resumeAiJobs';
import { createPurchaseStore } from './billing/purchaseStore';
import { watchPurchases } from './billing/verifyPurchase';
import { startDailyReminder } from './diary/startDailyReminder';
import { startSocialSync } from './social/startSocialSync';
import type { UserSession } from './UserSession';

/** Calls `startWork` once, as soon as the user has an account. */
function runWhenAccountIsReady(session: UserSession, startWork: () => void): void {
  const accountStore = session.getStore(createAccountStore);
  const startIfReady = (): void => {
    if (accountStore.getState().status !== 'ready') return;
    unsubscribe();
    startWork();
  };
  const unsubscribe = accountStore.subscribe(startIfReady);
  session.onEnd(unsubscribe);
  startIfReady();
}

/** Starts everything that runs without a screen until `session` ends. Call it once a session. */
export function startBackgroundWork(session: UserSession): void {
  resumeAiJobs(session).catch(session.services.reportError);
  runBatch(session);
  sweepOrphanFiles(session).catch(session.services.reportError);
  startDailyReminder(session);
  // The server refuses these requests from a user who has not claimed a handle.
  runWhenAccountIsReady(session, () => {
    const purchaseStore = session.getStore(createPurchaseStore);
    session.onEnd(
      watchPurchases(session, (productId) =>
        purchaseStore.setState({ unannouncedGrant: productId }),
      ),
    );
    startSocialSync(session);
  });
}

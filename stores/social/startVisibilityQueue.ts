import { getErrorCode } from '../../common/errors';
import { isOutcomeUnknown, waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { sendVisibilityChange } from './sendVisibilityChange';
import { createSharedSnapStore } from './sharedSnapStore';
import {
  createVisibilityChangeStore,
  setSharingAttempt,
  type VisibilityChange,
} from './sharingStores';
import { completeChange, isLatestChange } from './visibilityChanges';

export const FIRST_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface Transfer {
  change: VisibilityChange;
  controller: AbortController;
}

/** Sends `change` once. Rejects if it should be sent again; a withdrawal is never given up. */
async function attemptChange(
  session: UserSession,
  { change, controller }: Transfer,
): Promise<void> {
  const { signal } = controller;
  setSharingAttempt(session, change.id, { phase: 'sending', uploadProgress: 0 });
  try {
    await completeChange(session, change, await sendVisibilityChange(session, change, signal));
  } catch (error) {
    if (signal.aborted) return;
    if (change.visibility === 'private' || isOutcomeUnknown(error)) throw error;
    const { documents } = session.getStore(createSharedSnapStore).getState();
    setSharingAttempt(session, change.id, { phase: 'refused', errorCode: getErrorCode(error) });
    await completeChange(session, change, documents.find(({ id }) => id === change.id) ?? null);
  }
}

/**
 * Sends the queued changes until the session ends. One upload and one withdrawal run at a time, so
 * a withdrawal never waits for an upload. A failed change waits for its retry without blocking others.
 */
export function startVisibilityQueue(session: UserSession): void {
  const { connectivity, reportError } = session.services;
  const changeStore = session.getStore(createVisibilityChangeStore);
  const transfers = new Set<Transfer>();
  const waitingChangeIds = new Set<string>();
  const failureCountsByChangeId = new Map<string, number>();

  async function scheduleRetry({ id, changeId }: VisibilityChange): Promise<void> {
    const failureCount = failureCountsByChangeId.get(changeId) ?? 0;
    failureCountsByChangeId.set(changeId, failureCount + 1);
    waitingChangeIds.add(changeId);
    setSharingAttempt(session, id, { phase: 'retrying' });
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    await waitBeforeRetry(session, delayMs);
    waitingChangeIds.delete(changeId);
    updateTransfers();
  }

  async function runTransfer(change: VisibilityChange): Promise<void> {
    const transfer = { change, controller: new AbortController() };
    transfers.add(transfer);
    try {
      await attemptChange(session, transfer);
    } catch (error) {
      if (getErrorCode(error) === 'unknown') reportError(error);
      void scheduleRetry(change);
    }
    transfers.delete(transfer);
    updateTransfers();
  }

  // A publish waits for its snap's withdrawal, which would otherwise invalidate its revision.
  function canStart({ id, changeId, visibility }: VisibilityChange): boolean {
    const isBlocked = [...transfers].some(
      ({ change }) =>
        change.visibility === visibility || (visibility === 'friends' && change.id === id),
    );
    return !isBlocked && !waitingChangeIds.has(changeId);
  }

  function updateTransfers(): void {
    for (const { change, controller } of transfers) {
      if (session.hasEnded() || !isLatestChange(session, change)) controller.abort();
    }
    if (session.hasEnded() || !connectivity.isOnline()) return;
    for (const change of changeStore.getState().records) {
      if (canStart(change)) void runTransfer(change);
    }
  }

  session.onEnd(changeStore.subscribe(updateTransfers));
  session.onEnd(connectivity.subscribe(updateTransfers));
  session.onEnd(updateTransfers);
  updateTransfers();
}

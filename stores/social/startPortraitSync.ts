import { shallow } from 'zustand/vanilla/shallow';
import { getProfilePath } from '../../common/firestorePaths';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { findCurrentAvatar } from '../../utils/findCurrentAvatar';
import { createAccountStore } from '../accountStore';
import { isOutcomeUnknown, runWhenOnline, waitBeforeRetry } from '../connection';
import { createAvatarStore } from '../recordStores';
import type { UserSession } from '../UserSession';

const RETRY_DELAY_MS = 30_000;

/**
 * Copies the current avatar's traits to the profile at launch, on a change of avatar and on
 * reconnection. It ignores changes of the profile, or two phones would overwrite each other forever.
 */
export function startPortraitSync(session: UserSession): void {
  const { database, connectivity, reportError } = session.services;
  const avatarStore = session.getStore(createAvatarStore);
  const enqueue = createTaskQueue();

  async function writePortrait(): Promise<void> {
    const portrait = findCurrentAvatar(await avatarStore.readRecords())?.traits;
    const storedPortrait = session.getStore(createAccountStore).getState().profile?.portrait;
    if (!portrait || shallow(portrait, storedPortrait)) return;
    await database.updateDocument(getProfilePath(session.user.uid), { portrait });
  }

  async function writePortraitWithRetries(): Promise<void> {
    while (!session.hasEnded() && connectivity.isOnline()) {
      try {
        return await writePortrait();
      } catch (error) {
        if (!isOutcomeUnknown(error)) throw error;
        await waitBeforeRetry(session, RETRY_DELAY_MS);
      }
    }
  }

  const syncPortrait = (): Promise<void> => enqueue(writePortraitWithRetries);
  session.onEnd(
    avatarStore.subscribe(({ status }) => {
      // Reading a store that failed to load loads it again, which would call this listener again.
      if (status === 'ready') syncPortrait().catch(reportError);
    }),
  );
  runWhenOnline(session, syncPortrait);
}

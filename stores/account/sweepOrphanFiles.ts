import { waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { deleteStagedFiles } from './listUserFiles';
import { readDeviceContents } from './readDeviceContents';

/** Keeps the sweep out of the launch, and lets the previous sign-in's last writes finish. */
export const SWEEP_DELAY_MS = 5000;

/** Deletes the files that an interrupted write, deletion or restore left without a record. */
export async function sweepOrphanFiles(session: UserSession): Promise<void> {
  await waitBeforeRetry(session, SWEEP_DELAY_MS);
  if (session.hasEnded()) return;
  await session.enqueueTask('userFiles', async () => {
    await deleteStagedFiles(session);
    for (const path of (await readDeviceContents(session)).orphanPaths) {
      if (!session.hasEnded() && !session.files.hasWritten(path)) {
        await session.files.deleteFile(path);
      }
    }
  });
}

import { startSocialSync } from '../../../stores/social/startSocialSync';
import { buildSnap } from './builders';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';
import { serveVisibility } from './fakeSocialServer';

export const PRIVATE_FIELDS = { visibility: 'private', remoteKey: null, likeCount: 0 };

export const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** Starts a session with the local snaps "private" and "shared", the second of them on the server. */
export async function setUpSocialSync(options: TestDeviceOptions = {}) {
  const snaps = [
    buildSnap({ id: 'private', outfitName: 'Red knit', itemIds: ['knit'] }),
    buildSnap({ id: 'shared', visibility: 'friends', remoteKey: 'media-0' }),
  ];
  const device = createTestDevice({ snaps, ...options });
  const server = serveVisibility(device);
  server.setSnap('shared');

  async function launchApp() {
    const session = device.startSession();
    startSocialSync(session);
    await runPendingWork();
    return session;
  }

  /** Blocks the next upload, ignoring its signal, until the returned function is called. */
  function blockUpload() {
    let finishUpload = () => {};
    device.services.mediaStore.put.mockImplementationOnce(
      () => new Promise((resolve) => (finishUpload = () => resolve('slow-media'))),
    );
    return () => finishUpload();
  }

  const readSnap = (id: string) => device.listRecords('snaps').find((snap) => snap.id === id);
  return {
    ...device.services,
    device,
    server,
    session: await launchApp(),
    launchApp,
    blockUpload,
    readSnap,
  };
}

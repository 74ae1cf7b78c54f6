import { buildSnap } from '../../tests/support/app/builders';
import {
  PRIVATE_FIELDS,
  runPendingWork,
  setUpSocialSync,
} from '../../tests/support/app/socialSyncFixtures';
import { createSnapStore } from '../recordStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the server's state", () => {
  it('updates the like count', async () => {
    const { server, readSnap } = await setUpSocialSync();

    server.setSnap('shared', { likeCount: 2 });
    await runPendingWork();

    expect(readSnap('shared').likeCount).toBe(2);
  });

  it('makes a snap private that another phone withdrew', async () => {
    const { server, readSnap } = await setUpSocialSync();

    server.withdrawSnap('shared');
    await runPendingWork();

    expect(readSnap('shared')).toMatchObject(PRIVATE_FIELDS);
  });

  it('applies to a snap that is restored later', async () => {
    const { session, readSnap } = await setUpSocialSync({ snaps: [] });

    await session.getStore(createSnapStore).saveRecord(buildSnap({ id: 'shared' }));
    await runPendingWork();

    expect(readSnap('shared')).toMatchObject({ visibility: 'friends', remoteKey: 'media-0' });
  });
});

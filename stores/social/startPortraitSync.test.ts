import { buildAvatar } from '../../tests/support/app/builders';
import { runPendingWork, setUpSocialSync } from '../../tests/support/app/socialSyncFixtures';
import { createAvatarStore } from '../recordStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the portrait', () => {
  it('receives the traits of a new avatar, and no body data, on reconnection', async () => {
    const { session, connectivity, database } = await setUpSocialSync();
    const avatar = buildAvatar({ isCurrent: true });
    connectivity.setOnline(false);
    await session.getStore(createAvatarStore).saveRecord(avatar);

    connectivity.setOnline(true);
    await runPendingWork();

    expect(database.documents.get('profiles/mia')).toEqual({
      handle: 'mia',
      displayName: 'Mia',
      portrait: avatar.traits,
    });
  });

  it('is left alone by a phone without an avatar', async () => {
    const { database, launchApp } = await setUpSocialSync();
    database.setDocument('profiles/mia', { portrait: buildAvatar().traits });

    await launchApp();

    expect(database.documents.get('profiles/mia')?.portrait).toEqual(buildAvatar().traits);
  });
});

import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addPerson } from '../../tests/support/app/fakeSocialServer';
import { createProfileStore } from './friendStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('draws the known traits of a portrait from a newer app', async () => {
  const device = createTestDevice();
  addPerson(device, 'Zuri', 'accepted');
  const portrait = { ...DEFAULT_AVATAR_TRAITS, glasses: 'thick', hairStyle: 'mohawk', hat: 'fez' };
  device.services.database.setDocument('profiles/zuri', { portrait });

  const store = device.startSession().getStore(createProfileStore);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().zuri).toEqual({
    handle: 'zuri',
    displayName: 'Zuri',
    portrait: { ...DEFAULT_AVATAR_TRAITS, glasses: 'thick' },
  });
});

import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addPerson } from '../../tests/support/app/fakeSocialServer';
import { createProfileStore } from './friendStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a friend whose portrait has an unknown trait', async () => {
  const device = createTestDevice();
  addPerson(device, 'Zuri', 'accepted');
  const portrait = { ...DEFAULT_AVATAR_TRAITS, hairStyle: 'unknown' };
  device.services.database.setDocument('profiles/zuri', { portrait });

  const store = device.startSession().getStore(createProfileStore);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().zuri).toEqual({ handle: 'zuri', displayName: 'Zuri', portrait: null });
});

import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import type { BodyShape } from '../../common/sprite/schemas';
import { buildAvatar } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { createAvatarHistoryStore, listPaidTraits, saveAvatarHistory } from './avatarHistory';

/** Saves one result for `DEFAULT_BODY_SHAPE`, then queries `bodyShape` in a new session. */
async function listPaidTraitsAfterRestart(bodyShape: BodyShape) {
  const device = createTestDevice();
  await saveAvatarHistory(device.startSession(), DEFAULT_BODY_SHAPE, [DEFAULT_AVATAR_TRAITS]);
  const histories = await device.startSession().getStore(createAvatarHistoryStore).readRecords();
  return listPaidTraits(histories, null, bodyShape);
}

it('lists a paid result for the same body shape', async () => {
  expect(await listPaidTraitsAfterRestart(DEFAULT_BODY_SHAPE)).toEqual([DEFAULT_AVATAR_TRAITS]);
});

it('lists no result for another body shape', async () => {
  expect(await listPaidTraitsAfterRestart({ ...DEFAULT_BODY_SHAPE, heightCm: 199 })).toEqual([]);
});

it('lists the current avatar of a phone without a history', () => {
  expect(listPaidTraits([], buildAvatar(), DEFAULT_BODY_SHAPE)).toEqual([DEFAULT_AVATAR_TRAITS]);
});

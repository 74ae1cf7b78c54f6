import { afterAll, expect, it } from 'vitest';
import { createFirestoreBlobStore } from '../../functions/src/media/createFirestoreBlobStore';
import { blockUser, removeFriend } from '../../functions/src/social/friends/endFriendship';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';
import { createFriendOf, shareSnap } from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const { getClient, serverFirestore, cleanUp } = await createRulesEnvironment({});
const context = {
  ...createTestContext(),
  firestore: serverFirestore,
  blobStore: createFirestoreBlobStore(serverFirestore),
};
afterAll(cleanUp);

it.each([
  ['removing', removeFriend],
  ['blocking', blockUser],
])('%s a friend closes the snaps and the profile', async (_action, endFriendship) => {
  const ownerId = await createTestAccount(context);
  const friendId = await createFriendOf(context, ownerId);
  await shareSnap(context, ownerId);
  const client = getClient(friendId);
  const checkAccess = () =>
    Promise.all([
      isAllowed(client.collection(`users/${ownerId}/snaps`).get()),
      isAllowed(client.doc(`profiles/${ownerId}`).get()),
    ]);
  expect(await checkAccess()).toEqual([true, true]);

  await endFriendship(context, ownerId, friendId);

  expect(await checkAccess()).toEqual([false, false]);
});

import type { Firestore } from 'firebase/firestore';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { createFirestoreBlobStore } from '../../functions/src/media/createFirestoreBlobStore';
import { blockUser, removeFriend } from '../../functions/src/social/friends/endFriendship';
import { runModerationCommand } from '../../functions/src/social/moderation/runModerationCommand';
import { publishSnap, withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import { authorizeDownload } from '../../functions/src/social/uploads/uploads';
import { createFirestoreDatabase } from '../../services/firebase/createFirestoreDatabase';
import { createFeedStore } from '../../stores/social/createFeedStore';
import { createUserSession } from '../../stores/UserSession';
import { FORMATS, readFirestoreFixture } from '../support/formats/formatFixtures';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';
import {
  createFriendOf,
  createFriendship,
  prepareSnap,
  SNAP_DESCRIPTION,
} from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const { getClient, serverFirestore, cleanUp } = await createRulesEnvironment({});
const context = {
  ...createTestContext(),
  firestore: serverFirestore,
  blobStore: createFirestoreBlobStore(serverFirestore),
};
afterAll(cleanUp);

const POLL_OPTIONS = { timeout: 15_000 };

/** The snap's ID is its caption. */
async function shareCaptionedSnap(uid: string, caption: string) {
  const request = await prepareSnap(context, uid, caption);
  return publishSnap(context, uid, { ...request, description: { ...SNAP_DESCRIPTION, caption } });
}

/** Opens the app's combined feed as `uid`, through the rules. */
function openFeed(uid: string) {
  const services = {
    database: createFirestoreDatabase(getClient(uid) as unknown as Firestore),
    connectivity: { subscribe: () => () => {} },
    reportError: () => {},
  };
  const session = createUserSession(services as never, { uid } as never);
  const feed = createFeedStore(session);
  session.onEnd(feed.connect());
  onTestFinished(() => session.endSession());
  return { ...feed, listCaptions: () => feed.getState().snaps.map(({ caption }) => caption) };
}

it.each<[string, (ownerId: string, viewerId: string) => Promise<unknown>]>([
  ['Private', (ownerId) => withdrawSnap(context, ownerId, 'scarf')],
  ['removing the friend', (ownerId, viewerId) => removeFriend(context, ownerId, viewerId)],
  ['blocking', (ownerId, viewerId) => blockUser(context, ownerId, viewerId)],
  [
    'removal by the operator',
    (ownerId) => runModerationCommand(context, ['remove', ownerId, 'scarf']),
  ],
  ['suspension', (ownerId) => runModerationCommand(context, ['suspend', ownerId])],
])('%s takes a snap, its caption and its media out of an open feed', async (_name, hideSnap) => {
  const viewerId = await createTestAccount(context);
  const ownerId = await createFriendOf(context, viewerId);
  const { mediaKey } = await shareCaptionedSnap(ownerId, 'scarf');
  await shareCaptionedSnap(await createFriendOf(context, viewerId), 'coat');
  const feed = openFeed(viewerId);
  await expect.poll(feed.listCaptions, POLL_OPTIONS).toEqual(['scarf', 'coat']);
  await authorizeDownload(context, viewerId, mediaKey);

  await hideSnap(ownerId, viewerId);

  await expect(authorizeDownload(context, viewerId, mediaKey)).rejects.toMatchObject({
    code: 'notFound',
  });
  await expect
    .poll(feed.getState, POLL_OPTIONS)
    .toMatchObject({ status: 'ready', snaps: [{ caption: 'coat' }] });
});

it('closes the snaps of a suspended account to friends, but not to their owner', async () => {
  const ownerId = await createTestAccount(context);
  const friendId = await createFriendOf(context, ownerId);
  const listSnaps = (uid: string) =>
    isAllowed(getClient(uid).collection(`users/${ownerId}/snaps`).get());

  await runModerationCommand(context, ['suspend', ownerId]);

  expect([await listSnaps(ownerId), await listSnaps(friendId)]).toEqual([true, false]);
});

it('closes the snaps and media of an account whose deletion was interrupted', async () => {
  const { uid } = await context.auth.createUser({});
  const friendId = await createFriendOf(context, await createTestAccount(context, {}, uid));
  const { mediaKey } = await shareCaptionedSnap(uid, 'scarf');
  vi.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Test outage'));

  const deletion = deleteAccount(
    context,
    { getIdentityHashKey: () => 'test-key', revokeAppleTokens: vi.fn() },
    { uid, requestId: 'request', signedInAt: context.clock.getNowMs() },
  );

  await expect(deletion).rejects.toThrow('Test outage');
  expect(await isAllowed(getClient(friendId).collection(`users/${uid}/snaps`).get())).toBe(false);
  await expect(authorizeDownload(context, friendId, mediaKey)).rejects.toMatchObject({
    code: 'notFound',
  });
});

it('shows the snaps of a restored friendship in an open feed', async () => {
  const viewerId = await createTestAccount(context);
  const ownerId = await createFriendOf(context, viewerId);
  await shareCaptionedSnap(ownerId, 'scarf');
  const feed = openFeed(viewerId);
  await expect.poll(feed.listCaptions, POLL_OPTIONS).toEqual(['scarf']);
  await removeFriend(context, ownerId, viewerId);
  await expect.poll(feed.listCaptions, POLL_OPTIONS).toEqual([]);

  await createFriendship(context, ownerId, viewerId);

  await expect
    .poll(feed.getState, POLL_OPTIONS)
    .toMatchObject({ status: 'ready', snaps: [{ caption: 'scarf' }] });
});

it.each(FORMATS)('shows a snap whose owner has a profile in format %i', async (format) => {
  const { documents } = readFirestoreFixture(format);
  const viewerId = await createTestAccount(context);
  const ownerId = await createFriendOf(context, viewerId);
  await serverFirestore.doc(`profiles/${ownerId}`).set(documents['profiles/mia']);
  await serverFirestore.doc(`users/${ownerId}/snaps/photo`).set(documents['users/mia/snaps/photo']);

  await expect
    .poll(openFeed(viewerId).getState, POLL_OPTIONS)
    .toMatchObject({ status: 'ready', snaps: [{ id: 'photo' }] });
});

it('pages through snaps of the same time, and keeps them all when a newer one arrives', async () => {
  const viewerId = await createTestAccount(context);
  const ownerId = await createFriendOf(context, viewerId);
  const captions = [...'vutsrqponmlkjihgfedcba'];
  for (const caption of captions) await shareCaptionedSnap(ownerId, caption);
  const feed = openFeed(viewerId);
  for (const snapCount of [10, 20]) {
    await expect.poll(feed.listCaptions, POLL_OPTIONS).toHaveLength(snapCount);
    feed.loadMore();
  }

  await shareCaptionedSnap(ownerId, 'w');

  await expect.poll(feed.listCaptions, POLL_OPTIONS).toEqual(['w', ...captions]);
});

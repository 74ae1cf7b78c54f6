import { beforeEach, expect, it } from 'vitest';
import { cleanUpSocialData } from '../../functions/src/social/cleanUpSocialData';
import { blockUser, removeFriend } from '../../functions/src/social/friends/endFriendship';
import { deleteFriendship } from '../../functions/src/social/friends/friendshipCleanup';
import { RATE_LIMITS } from '../../functions/src/social/rateLimits';
import { setLike } from '../../functions/src/social/snaps/likes';
import {
  getSnapState,
  publishSnap,
  UNSHARED_REVISION_LIFETIME_MS,
  withdrawSnap,
} from '../../functions/src/social/snaps/snapVisibility';
import { storeUpload } from '../../functions/src/social/uploads/uploads';
import { injectFaults } from '../support/server/injectFaults';
import { createVideo } from '../support/server/mediaFixtures';
import {
  createFriendOf,
  createFriendship,
  prepareSnap,
  readLikes,
  shareSnap,
  SNAP_DESCRIPTION,
} from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const context = createTestContext();
const { firestore, clock } = context;
const faults = injectFaults(firestore);
let owner: string;
let friend: string;

beforeEach(async () => {
  owner = await createTestAccount(context);
  friend = await createFriendOf(context, owner);
});

const likeSnap = () => setLike(context, friend, { ownerId: owner, snapId: 'snap', isLiked: true });
const setUsage = (action: string, usage: object) =>
  firestore
    .doc(`users/${owner}/rateLimits/${action}`)
    .set({ requestCount: 0, windowEndsAt: clock.getNowMs() + 1000, ...usage });

it('deletes the likes of a blocked person after a kill during the block', async () => {
  await shareSnap(context, owner);
  await likeSnap();
  faults.setFault({ kind: 'killed', callIndex: 3 });
  await expect(blockUser(context, owner, friend)).rejects.toThrow('Injected failure');
  faults.setFault(null);

  await cleanUpSocialData(context);

  expect(await readLikes(context, owner)).toEqual({ likeCount: 0, likerIds: [] });
});

it('keeps the likes of users who are friends again before the clean-up resumes', async () => {
  await shareSnap(context, owner);
  await firestore.runTransaction(async (transaction) =>
    deleteFriendship(firestore, transaction, owner, friend),
  );
  await createFriendship(context, friend, owner);
  await likeSnap();

  await cleanUpSocialData(context);

  expect(await readLikes(context, owner)).toEqual({ likeCount: 1, likerIds: [friend] });
});

it('removes a friend with 500 likes in 25 database calls', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 500; index++) {
    const snap = firestore.doc(`users/${owner}/snaps/snap${index}`);
    const like = { ownerId: owner, snapId: snap.id, userId: friend };
    batch.set(snap, { likeCount: 1 }).set(snap.collection('likes').doc(friend), like);
  }
  await batch.commit();
  faults.setFault(null);

  await removeFriend(context, owner, friend);

  expect(faults.getCallCount()).toBe(25);
  const likedSnaps = firestore.collection(`users/${owner}/snaps`).where('likeCount', '!=', 0);
  expect((await likedSnaps.get()).size).toBe(0);
});

it('deletes the revision of an unknown snap, and keeps that of one that was shared', async () => {
  await withdrawSnap(context, owner, 'unknown');
  await withdrawSnap(context, owner, 'snap');
  await shareSnap(context, owner);
  await withdrawSnap(context, owner, 'snap');
  await withdrawSnap(context, owner, 'snap');
  clock.advanceTime(UNSHARED_REVISION_LIFETIME_MS);

  await cleanUpSocialData(context);

  expect((await getSnapState(context, owner, 'unknown')).revision).toBe(0);
  expect((await getSnapState(context, owner, 'snap')).revision).toBe(3);
});

it('withdraws a shared snap past the limit of unshared withdrawals', async () => {
  await shareSnap(context, owner);
  await setUsage('unsharedWithdrawal', { requestCount: 1000 });

  await withdrawSnap(context, owner, 'snap');

  expect((await getSnapState(context, owner, 'snap')).sharedSnap).toBeNull();
});

it('stores the last byte of the daily limit and refuses the next upload', async () => {
  const video = createVideo();
  await setUsage('storedUpload', {
    byteCount: RATE_LIMITS.storedUpload.maxByteCount - video.length,
  });

  await storeUpload(context, owner, video);

  await expect(storeUpload(context, owner, video)).rejects.toMatchObject({
    code: 'uploadLimitReached',
  });
});

it('bounds the time, proportions and duration of a shared snap', async () => {
  const extremes = { createdAt: -1e300, aspectRatio: 1e-9, durationMs: 1e300 };
  const request = await prepareSnap(context, owner);

  const sharedSnap = await publishSnap(context, owner, {
    ...request,
    description: { ...SNAP_DESCRIPTION, ...extremes },
  });

  expect(sharedSnap).toMatchObject({ createdAt: 0, aspectRatio: 0.1, durationMs: 86_400_000 });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { deleteSocialData } from '../../functions/src/social/deleteSocialData';
import { exportSocialData } from '../../functions/src/social/exportSocialData';
import {
  blockUser,
  removeFriend,
  unblockUser,
} from '../../functions/src/social/friends/endFriendship';
import {
  respondToFriendRequest,
  sendFriendRequest,
} from '../../functions/src/social/friends/friendRequests';
import { reportUser } from '../../functions/src/social/moderation/reportUser';
import { RATE_LIMITS } from '../../functions/src/social/rateLimits';
import { setLike } from '../../functions/src/social/snaps/likes';
import { withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import {
  getFriendshipReference,
  getUserCollection,
} from '../../functions/src/social/socialDocuments';
import { storeUpload } from '../../functions/src/social/uploads/uploads';
import { createVideo } from '../support/server/mediaFixtures';
import {
  createFriendship,
  readLikes,
  sendRequestTo,
  shareSnap,
} from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const context = createTestContext();
let mia: string;
let zuri: string;

beforeEach(async () => {
  [mia, zuri] = await Promise.all([createTestAccount(context), createTestAccount(context)]);
});

async function readStatus() {
  return (await getFriendshipReference(context.firestore, mia, zuri).get()).data()?.status;
}

async function exchangeLikes() {
  await createFriendship(context, mia, zuri);
  await Promise.all([shareSnap(context, mia), shareSnap(context, zuri)]);
  await setLike(context, mia, { ownerId: zuri, snapId: 'snap', isLiked: true });
  await setLike(context, zuri, { ownerId: mia, snapId: 'snap', isLiked: true });
}

const reportZuri = () =>
  reportUser(context, { reporterId: mia, reportedId: zuri, snapId: null, reason: 'spam' });

describe('a friend request', () => {
  it.each([
    [true, 'accepted'],
    [false, 'declined'],
  ])('answered with isAccepted %s is %s', async (isAccepted, expectedStatus) => {
    await sendRequestTo(context, mia, zuri);

    await respondToFriendRequest(context, zuri, mia, isAccepted);

    expect(await readStatus()).toBe(expectedStatus);
  });

  it('cannot be accepted by its requester', async () => {
    await sendRequestTo(context, mia, zuri);

    await expect(respondToFriendRequest(context, mia, zuri, true)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('cannot be accepted after it was cancelled', async () => {
    await sendRequestTo(context, mia, zuri);
    await removeFriend(context, mia, zuri);

    await expect(respondToFriendRequest(context, zuri, mia, true)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('becomes a friendship when it crosses the opposite request', async () => {
    await Promise.all([sendRequestTo(context, mia, zuri), sendRequestTo(context, zuri, mia)]);

    expect(await readStatus()).toBe('accepted');
  });

  it('is refused for an unknown handle', async () => {
    await expect(sendFriendRequest(context, mia, 'nobody')).rejects.toMatchObject({
      code: 'unknownHandle',
    });
  });

  it.each([
    ['ownHandle', async () => mia],
    ['duplicateFriendRequest', () => sendRequestTo(context, mia, zuri).then(() => zuri)],
    ['alreadyFriends', () => createFriendship(context, zuri, mia).then(() => zuri)],
    ['userBlocked', () => blockUser(context, mia, zuri).then(() => zuri)],
  ])('is refused with %s', async (code, prepareAddressee) => {
    const addresseeId = await prepareAddressee();

    await expect(sendRequestTo(context, mia, addresseeId)).rejects.toMatchObject({ code });
  });
});

describe('blocking', () => {
  it("makes the blocker's handle look unknown", async () => {
    await blockUser(context, mia, zuri);

    await expect(sendRequestTo(context, zuri, mia)).rejects.toMatchObject({
      code: 'unknownHandle',
    });
  });

  it('allows a new request once it is lifted', async () => {
    await blockUser(context, mia, zuri);
    await unblockUser(context, mia, zuri);

    expect((await sendRequestTo(context, zuri, mia)).status).toBe('pending');
  });
});

it.each([
  ['removing', removeFriend],
  ['blocking', blockUser],
])('%s deletes the friendship and its likes', async (_action, endFriendship) => {
  await exchangeLikes();

  await endFriendship(context, mia, zuri);

  expect(await readStatus()).toBeUndefined();
  expect(await readLikes(context, mia)).toEqual({ likeCount: 0, likerIds: [] });
  expect(await readLikes(context, zuri)).toEqual({ likeCount: 0, likerIds: [] });
});

describe.each([
  ['friendRequest', () => sendRequestTo(context, mia, zuri), 'rateLimited'],
  ['upload', () => storeUpload(context, mia, createVideo()), 'uploadLimitReached'],
  ['report', reportZuri, 'rateLimited'],
  ['unsharedWithdrawal', () => withdrawSnap(context, mia, 'unknown'), 'rateLimited'],
] as const)('the %s rate limit', (action, sendRequest, code) => {
  const { maxRequestCount, windowMs } = RATE_LIMITS[action];
  const setRequestCount = (requestCount: number) =>
    getUserCollection(context.firestore, mia, 'rateLimits')
      .doc(action)
      .set({ requestCount, windowEndsAt: context.clock.getNowMs() + windowMs });

  it('allows the last request of a window and refuses the next', async () => {
    await setRequestCount(maxRequestCount - 1);

    await sendRequest();

    await expect(sendRequest()).rejects.toMatchObject({ code });
  });

  it('starts again with the next window', async () => {
    await setRequestCount(maxRequestCount);
    context.clock.advanceTime(windowMs);

    await sendRequest();

    const usage = await getUserCollection(context.firestore, mia, 'rateLimits').doc(action).get();
    expect(usage.data()?.requestCount).toBe(1);
  });
});

it('counts the look-up of an unknown handle towards the limit', async () => {
  await sendFriendRequest(context, mia, 'nobody').catch(() => undefined);

  const usage = await context.firestore.doc(`users/${mia}/rateLimits/friendRequest`).get();
  expect(usage.get('requestCount')).toBe(1);
});

it('exports what the user did, and no report about them', async () => {
  await exchangeLikes();
  await reportZuri();

  expect(await exportSocialData(context, zuri)).toMatchObject({
    friendships: [{ userId: mia, direction: 'received', status: 'accepted' }],
    sharedSnaps: [{ id: 'snap', likeCount: 1 }],
    likesGiven: [{ ownerId: mia, snapId: 'snap' }],
    reportsFiled: [],
  });
});

it('deletes every social document that names a user, also when repeated', async () => {
  await exchangeLikes();
  await reportZuri();
  await blockUser(context, await createTestAccount(context), zuri);

  await deleteSocialData(context, zuri);
  await deleteSocialData(context, zuri);

  const collectionNames = 'friendships snaps likes uploads media blockedUsers reports rateLimits';
  const snapshots = await Promise.all(
    collectionNames.split(' ').map((name) => context.firestore.collectionGroup(name).get()),
  );
  const documentTexts = snapshots.flatMap(({ docs }) =>
    docs.map((document) => document.ref.path + JSON.stringify(document.data())),
  );
  expect(documentTexts.filter((text) => text.includes(zuri))).toEqual([]);
  expect(await readLikes(context, mia)).toEqual({ likeCount: 0, likerIds: [] });
});

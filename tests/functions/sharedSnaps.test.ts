import { beforeEach, describe, expect, it } from 'vitest';
import { setLike } from '../../functions/src/social/snaps/likes';
import {
  getSnapState,
  publishSnap,
  withdrawSnap,
} from '../../functions/src/social/snaps/snapVisibility';
import {
  authorizeDownload,
  deleteAbandonedUploads,
  discardUpload,
  UPLOAD_LIFETIME_MS,
} from '../../functions/src/social/uploads/uploads';
import {
  createFriendOf,
  prepareSnap,
  readLikes,
  shareSnap,
} from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const context = createTestContext();
let owner: string;
let friend: string;

beforeEach(async () => {
  owner = await createTestAccount(context);
  friend = await createFriendOf(context, owner);
});

const likeSnap = (uid: string, isLiked = true) =>
  setLike(context, uid, { ownerId: owner, snapId: 'snap', isLiked });
const hasBlob = async (mediaKey: string) =>
  (await context.blobStore.getMetadata(mediaKey)) !== null;

describe('publishing', () => {
  it('is refused when the snap was withdrawn during the upload', async () => {
    const request = await prepareSnap(context, owner);
    await withdrawSnap(context, owner, 'snap');

    await expect(publishSnap(context, owner, request)).rejects.toMatchObject({
      code: 'staleRevision',
    });
    expect((await getSnapState(context, owner, 'snap')).sharedSnap).toBeNull();
  });

  it('works again after a withdrawal', async () => {
    await shareSnap(context, owner);
    await withdrawSnap(context, owner, 'snap');

    const sharedSnap = await shareSnap(context, owner);

    expect(await getSnapState(context, owner, 'snap')).toEqual({ revision: 1, sharedSnap });
  });

  it('keeps the likes when it is repeated', async () => {
    const request = await prepareSnap(context, owner);
    await publishSnap(context, owner, request);
    await likeSnap(friend);

    expect((await publishSnap(context, owner, request)).likeCount).toBe(1);
  });

  it("is refused for another user's media key", async () => {
    const request = await prepareSnap(context, owner);

    await expect(publishSnap(context, friend, request)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('is refused for a media key that another snap shows', async () => {
    const request = await prepareSnap(context, owner);
    await publishSnap(context, owner, request);

    await expect(
      publishSnap(context, owner, { ...request, snapId: 'other' }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

it('withdrawing deletes the document, the likes and the bytes', async () => {
  const { mediaKey } = await shareSnap(context, owner);
  await likeSnap(friend);

  await withdrawSnap(context, owner, 'snap');

  expect(await readLikes(context, owner)).toEqual({ likeCount: undefined, likerIds: [] });
  expect(await hasBlob(mediaKey)).toBe(false);
});

describe('an upload', () => {
  it('is deleted by its owner and by nobody else', async () => {
    const { mediaKey } = await prepareSnap(context, owner);

    await discardUpload(context, friend, mediaKey);
    expect(await hasBlob(mediaKey)).toBe(true);

    await discardUpload(context, owner, mediaKey);
    expect(await hasBlob(mediaKey)).toBe(false);
  });

  it('cannot be downloaded before it is published', async () => {
    const { mediaKey } = await prepareSnap(context, owner);

    await expect(authorizeDownload(context, friend, mediaKey)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('is deleted on schedule only when it is abandoned', async () => {
    const published = await shareSnap(context, owner);
    const abandoned = await prepareSnap(context, owner, 'abandoned');
    context.clock.advanceTime(UPLOAD_LIFETIME_MS);
    const recent = await prepareSnap(context, owner, 'recent');

    await deleteAbandonedUploads(context);

    const mediaKeys = [published, abandoned, recent].map(({ mediaKey }) => mediaKey);
    expect(await Promise.all(mediaKeys.map(hasBlob))).toEqual([true, false, true]);
  });
});

it("does not serve the owner's other blobs, such as unpaid AI results", async () => {
  const attributes = { ownerId: owner, contentType: 'application/json' };
  await context.blobStore.putBlob(`result-${owner}`, Buffer.from('{}'), attributes);

  await expect(authorizeDownload(context, owner, `result-${owner}`)).rejects.toMatchObject({
    code: 'notFound',
  });
});

describe('a like', () => {
  beforeEach(async () => void (await shareSnap(context, owner)));

  it('counts once when it is repeated', async () => {
    await likeSnap(friend);
    await likeSnap(friend);

    expect(await readLikes(context, owner)).toEqual({ likeCount: 1, likerIds: [friend] });
  });

  it('is subtracted once when it is removed twice', async () => {
    await likeSnap(friend);
    await likeSnap(friend, false);
    await likeSnap(friend, false);

    expect(await readLikes(context, owner)).toEqual({ likeCount: 0, likerIds: [] });
  });

  it('is refused from the owner', async () => {
    await expect(likeSnap(owner)).rejects.toMatchObject({ code: 'ownSnap' });
  });

  it('is refused from a stranger', async () => {
    await expect(likeSnap(await createTestAccount(context))).rejects.toMatchObject({
      code: 'notFriends',
    });
  });

  it('is counted exactly among concurrent likes', async () => {
    const likerIds = [friend, await createFriendOf(context, owner)].sort();

    await Promise.all(likerIds.map((uid) => likeSnap(uid)));

    expect(await readLikes(context, owner)).toEqual({ likeCount: 2, likerIds });
  });

  it('does not survive a concurrent withdrawal', async () => {
    const secondFriend = await createFriendOf(context, owner);

    await Promise.all([
      Promise.allSettled([likeSnap(friend), likeSnap(secondFriend)]),
      withdrawSnap(context, owner, 'snap'),
    ]);

    expect(await readLikes(context, owner)).toEqual({ likeCount: undefined, likerIds: [] });
  });
});

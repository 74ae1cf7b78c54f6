import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../functions/src/consumeQuota';
import { respondToFriendRequest } from '../../functions/src/social/friends/friendRequests';
import { runModerationCommand } from '../../functions/src/social/moderation/runModerationCommand';
import { setLike } from '../../functions/src/social/snaps/likes';
import { getSnapState, withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import {
  authorizeDownload,
  deleteAbandonedUploads,
} from '../../functions/src/social/uploads/uploads';
import { FORMATS, readFirestoreFixture } from '../support/formats/formatFixtures';
import { loadFirestoreFixture } from '../support/formats/loadFirestoreFixture';
import { readLikes, sendRequestTo } from '../support/server/socialFixtures';

describe.each(FORMATS)('social documents in format %i', (format) => {
  const { documents } = readFirestoreFixture(format);
  const { mediaKey } = documents['users/mia/snaps/photo'];

  it('serve a shared photo to a friend', async () => {
    const { context } = await loadFirestoreFixture(format);

    const { contentType } = await authorizeDownload(context, 'noor', mediaKey);

    expect(contentType).toBe('image/jpeg');
    expect(await context.blobStore.readBlob(mediaKey)).toEqual(
      documents[`media/${mediaKey}/chunks/0`].bytes,
    );
  });

  it('refuse a shared photo to a user whose request is pending', async () => {
    const { context } = await loadFirestoreFixture(format);

    const download = authorizeDownload(context, 'kai', mediaKey);

    await expect(download).rejects.toMatchObject({ code: 'notFound' });
  });

  it('accept a pending request', async () => {
    const { context } = await loadFirestoreFixture(format);

    await respondToFriendRequest(context, 'mia', 'kai', true);

    expect((await context.firestore.doc('friendships/kai_mia').get()).get('status')).toBe(
      'accepted',
    );
  });

  it('keep a block', async () => {
    const { context } = await loadFirestoreFixture(format);

    const request = sendRequestTo(context, 'lee', 'mia');

    await expect(request).rejects.toMatchObject({ code: 'unknownHandle' });
  });

  it('add a like to the stored one', async () => {
    const { context } = await loadFirestoreFixture(format);

    await setLike(context, 'zuri', { ownerId: 'mia', snapId: 'photo', isLiked: true });

    expect(await readLikes(context, 'mia', 'photo')).toEqual({
      likeCount: 2,
      likerIds: ['noor', 'zuri'],
    });
  });

  it('delete the media of a snap that is withdrawn', async () => {
    const { context } = await loadFirestoreFixture(format);

    await withdrawSnap(context, 'mia', 'photo');

    expect(await context.blobStore.readBlob(mediaKey)).toBeNull();
  });

  it('keep the revision of a withdrawn snap', async () => {
    const { context } = await loadFirestoreFixture(format);

    expect(await getSnapState(context, 'mia', 'withdrawn')).toEqual({
      revision: 1,
      sharedSnap: null,
    });
  });

  it('lose only the abandoned upload to the cleanup', async () => {
    const { context } = await loadFirestoreFixture(format);
    context.clock.advanceTime(DAY_MS);

    await deleteAbandonedUploads(context);

    const uploads = await context.firestore.collection('users/mia/uploads').get();
    expect(uploads.docs.map(({ id }) => id)).toEqual([mediaKey]);
  });
});

describe('moderation documents in format 2', () => {
  it('keep a closed report off the list of the five stored ones', async () => {
    const { context } = await loadFirestoreFixture(2);

    expect(await runModerationCommand(context, ['list'])).toHaveLength(4);
  });

  it('refuse a suspended user’s photo to a friend', async () => {
    const { context } = await loadFirestoreFixture(2);
    const { mediaKey } = readFirestoreFixture(2).documents['users/ben/snaps/film'];

    const download = authorizeDownload(context, 'ava', mediaKey);

    await expect(download).rejects.toMatchObject({ code: 'notFound' });
  });
});

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { setVisibilityCallable } from '../../common/callables/snaps';
import { MAX_MEDIA_BYTES } from '../../common/social';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import { getFunctionsBaseUrl } from '../../dev/ports';
import { blockUser, removeFriend } from '../../functions/src/social/friends/endFriendship';
import { withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import { createCallableClient } from '../support/server/callableClient';
import { createJpegWithLocation, createVideo } from '../support/server/mediaFixtures';
import {
  createFriendship,
  sendRequestTo,
  shareSnap,
  SNAP_DESCRIPTION,
} from '../support/server/socialFixtures';
import { createTestAccount } from '../support/server/testContext';

const context = createEmulatorContext();
const ENDPOINT_URL = `${getFunctionsBaseUrl('127.0.0.1', Number(process.env.PIXDROBE_PORT))}/snapMedia`;

async function createUser() {
  const client = createCallableClient();
  const user = await client.signUp();
  await createTestAccount(context, {}, user.uid);
  const authHeaders = { Authorization: `Bearer ${await user.getIdToken()}` };
  return {
    ...client,
    uid: user.uid,
    upload: (bytes: Buffer) =>
      fetch(ENDPOINT_URL, {
        method: 'POST',
        headers: { ...authHeaders, 'Content-Type': 'application/octet-stream' },
        body: new Uint8Array(bytes),
      }),
    download: (mediaKey: string, headers = {}) =>
      fetch(`${ENDPOINT_URL}/${mediaKey}`, { headers: { ...authHeaders, ...headers } }),
  };
}

/** Shares a video and returns its owner's uid, and a user who has no relation to the owner yet. */
async function createSharedVideo() {
  const [ownerId, reader] = await Promise.all([createTestAccount(context), createUser()]);
  return { ownerId, reader, mediaKey: (await shareSnap(context, ownerId)).mediaKey };
}

it('shares a photo without its location or the private fields of its snap', async () => {
  const owner = await createUser();
  const { mediaKey } = await (await owner.upload(await createJpegWithLocation())).json();
  const description = { ...SNAP_DESCRIPTION, outfitName: 'Red knit', itemIds: ['knit'] };

  await owner.callFunction(setVisibilityCallable, {
    snapId: 'snap',
    visibility: 'friends',
    revision: 0,
    mediaKey,
    description,
  });

  const response = await owner.download(mediaKey);
  const document = await context.firestore.doc(`users/${owner.uid}/snaps/snap`).get();
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect((await sharp(await response.arrayBuffer()).metadata()).exif).toBeUndefined();
  expect(JSON.stringify(document.data())).not.toMatch(/knit/);
});

it.each([
  [415, 'unsupportedMedia', Buffer.from('<html></html>')],
  [415, 'unsupportedMedia', Buffer.alloc(0)],
  [413, 'mediaTooLarge', Buffer.alloc(MAX_MEDIA_BYTES + 1)],
])('refuses an upload with status %i, %s', async (status, errorCode, bytes) => {
  const response = await (await createUser()).upload(bytes);

  expect([response.status, await response.json()]).toEqual([status, { errorCode }]);
});

describe('a download', () => {
  it('needs an ID token', async () => {
    const { mediaKey } = await shareSnap(context, await createTestAccount(context));

    expect((await fetch(`${ENDPOINT_URL}/${mediaKey}`)).status).toBe(401);
  });

  it('is refused to a stranger and to a pending requester', async () => {
    const { ownerId, reader, mediaKey } = await createSharedVideo();
    expect((await reader.download(mediaKey)).status).toBe(404);

    await sendRequestTo(context, reader.uid, ownerId);
    expect((await reader.download(mediaKey)).status).toBe(404);
  });

  it.each([
    ['the friend is removed', removeFriend],
    ['the friend is blocked', blockUser],
    ['the snap is withdrawn', (_: unknown, uid: string) => withdrawSnap(context, uid, 'snap')],
  ])('stops working when %s', async (_description, revokeAccess) => {
    const { ownerId, reader, mediaKey } = await createSharedVideo();
    await createFriendship(context, reader.uid, ownerId);
    const firstResponse = await reader.download(mediaKey);

    await revokeAccess(context, ownerId, reader.uid);

    expect(firstResponse.status).toBe(200);
    expect(firstResponse.headers.get('Cache-Control')).toBe('private, no-store');
    expect((await reader.download(mediaKey)).status).toBe(404);
  });

  it('serves a byte range', async () => {
    const { ownerId, reader, mediaKey } = await createSharedVideo();
    await createFriendship(context, reader.uid, ownerId);

    const response = await reader.download(mediaKey, { Range: 'bytes=4-7' });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(`bytes 4-7/${createVideo().length}`);
    expect(await response.text()).toBe('ftyp');
  });
});

import { getSnapStateCallable, setVisibilityCallable } from '../../common/callables/snaps';
import { AppError } from '../../common/errors';
import {
  PRIVATE_FIELDS,
  runPendingWork,
  setUpSocialSync,
} from '../../tests/support/app/socialSyncFixtures';
import { createSharingAttemptStore } from './sharingStores';
import { FIRST_RETRY_DELAY_MS } from './startVisibilityQueue';
import { deleteSnap, setSnapVisibility, updateSnap } from './visibilityChanges';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('choosing Friends', () => {
  it('uploads a copy of the photo of at most 1,536 px', async () => {
    const { session, imageProcessor, mediaStore } = await setUpSocialSync();

    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    expect(imageProcessor.resizeImage.mock.calls[0][1].maxSizePx).toBe(1536);
    const resizedPhoto = await imageProcessor.resizeImage.mock.results[0].value;
    expect(mediaStore.put).toHaveBeenCalledWith(resizedPhoto.uri, expect.anything());
  });

  it('uploads and publishes the snap', async () => {
    const { session, server, readSnap, device } = await setUpSocialSync();

    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    expect(server.findSnap('private')?.mediaKey).toBe('media-1');
    expect(readSnap('private')).toMatchObject({ visibility: 'friends', remoteKey: 'media-1' });
    expect(device.listRecords('visibilityChanges')).toEqual([]);
  });

  it('sends neither the outfit nor the items', async () => {
    const { session, functions } = await setUpSocialSync();
    const callFunction = jest.spyOn(functions, 'callFunction');

    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    expect(callFunction).toHaveBeenCalledTimes(2);
    expect(JSON.stringify(callFunction.mock.calls.map(([, request]) => request))).not.toMatch(
      'knit',
    );
  });

  it('is retried after the server was unreachable', async () => {
    const { session, server, mediaStore } = await setUpSocialSync();
    mediaStore.put.mockRejectedValueOnce(new AppError('serverUnreachable', 'No reply'));
    await setSnapVisibility(session, 'private', 'friends');

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(server.findSnap('private')).not.toBeNull();
  });

  it('returns to Private with the cause when the file is refused', async () => {
    const { session, mediaStore, readSnap } = await setUpSocialSync();
    mediaStore.put.mockRejectedValueOnce(new AppError('mediaTooLarge', 'Too large'));

    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    expect(readSnap('private')).toMatchObject(PRIVATE_FIELDS);
    expect(session.getStore(createSharingAttemptStore).getState().private).toEqual({
      phase: 'refused',
      errorCode: 'mediaTooLarge',
    });
  });
});

describe('a slow upload', () => {
  it.each([
    ['Private', (session: any) => setSnapVisibility(session, 'private', 'private')],
    ['deletion', (session: any) => deleteSnap(session, 'private')],
  ])('does not undo a later %s', async (_description, withdraw) => {
    const { session, server, mediaStore, blockUpload } = await setUpSocialSync();
    const finishUpload = blockUpload();
    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    await withdraw(session);
    finishUpload();
    await runPendingWork();

    expect(server.findSnap('private')).toBeNull();
    expect(mediaStore.delete).toHaveBeenCalledWith('slow-media');
  });

  it('does not delay the withdrawal of another snap', async () => {
    const { session, server, blockUpload } = await setUpSocialSync();
    blockUpload();
    await setSnapVisibility(session, 'private', 'friends');

    await setSnapVisibility(session, 'shared', 'private');
    await runPendingWork();

    expect(server.findSnap('shared')).toBeNull();
  });

  it("does not undo another phone's withdrawal after a restart", async () => {
    const { session, server, blockUpload, launchApp, readSnap } = await setUpSocialSync();
    blockUpload();
    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();
    session.endSession();

    server.withdrawSnap('private');
    await launchApp();

    expect(server.findSnap('private')).toBeNull();
    expect(readSnap('private')).toMatchObject(PRIVATE_FIELDS);
  });
});

describe('while offline', () => {
  it('queues a deletion across a restart and sends it on reconnection', async () => {
    const { session, server, connectivity, launchApp, readSnap } = await setUpSocialSync();
    connectivity.setOnline(false);
    await deleteSnap(session, 'shared');
    session.endSession();
    await launchApp();
    expect(server.findSnap('shared')).not.toBeNull();

    connectivity.setOnline(true);
    await runPendingWork();

    expect(server.findSnap('shared')).toBeNull();
    expect(readSnap('shared')).toBeUndefined();
  });

  it('removes the likes of a snap that goes Private and back to Friends', async () => {
    const { session, server, connectivity, readSnap } = await setUpSocialSync();
    server.setSnap('shared', { likeCount: 3 });
    connectivity.setOnline(false);
    await setSnapVisibility(session, 'shared', 'private');
    await setSnapVisibility(session, 'shared', 'friends');

    connectivity.setOnline(true);
    await runPendingWork();

    expect(readSnap('shared')).toMatchObject({ visibility: 'friends', likeCount: 0 });
  });
});

describe('a new day or caption', () => {
  const EDIT = { date: '2027-01-05', caption: 'New coat' };

  it('reaches a shared snap after a restart, and keeps its likes', async () => {
    const { session, server, connectivity, launchApp } = await setUpSocialSync();
    server.setSnap('shared', { likeCount: 3 });
    connectivity.setOnline(false);
    await updateSnap(session, 'shared', EDIT);
    session.endSession();
    await launchApp();

    connectivity.setOnline(true);
    await runPendingWork();

    expect(server.findSnap('shared')).toMatchObject({ ...EDIT, isBackdated: true, likeCount: 3 });
  });

  it('is shared if it was typed during the upload', async () => {
    const { session, server, blockUpload } = await setUpSocialSync();
    const finishUpload = blockUpload();
    await setSnapVisibility(session, 'private', 'friends');
    await runPendingWork();

    await updateSnap(session, 'private', EDIT);
    finishUpload();
    await runPendingWork();

    expect(server.findSnap('private')).toMatchObject(EDIT);
  });

  it('does not share a snap that another phone has withdrawn', async () => {
    const { session, server, connectivity, readSnap } = await setUpSocialSync();
    connectivity.setOnline(false);
    await updateSnap(session, 'shared', EDIT);
    server.withdrawSnap('shared');

    connectivity.setOnline(true);
    await runPendingWork();

    expect(server.findSnap('shared')).toBeNull();
    expect(readSnap('shared')).toMatchObject({ ...EDIT, ...PRIVATE_FIELDS });
  });

  it('of a private snap stays on the phone', async () => {
    const { session, functions } = await setUpSocialSync();

    await updateSnap(session, 'private', EDIT);
    await runPendingWork();

    expect(functions.listRequests(getSnapStateCallable)).toEqual([]);
  });
});

it('tells the server nothing about the deletion of a private snap', async () => {
  const { session, functions } = await setUpSocialSync();

  await deleteSnap(session, 'private');
  await runPendingWork();

  expect(functions.listRequests(setVisibilityCallable)).toEqual([]);
});

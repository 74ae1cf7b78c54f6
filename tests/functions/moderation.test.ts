import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { warn as writeWarningLog } from 'firebase-functions/logger';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { SnapDescription } from '../../common/social';
import { respondToFriendRequest } from '../../functions/src/social/friends/friendRequests';
import { reportUser } from '../../functions/src/social/moderation/reportUser';
import { runModerationCommand } from '../../functions/src/social/moderation/runModerationCommand';
import { setLike } from '../../functions/src/social/snaps/likes';
import { editSharedSnap, withdrawSnap } from '../../functions/src/social/snaps/snapVisibility';
import { authorizeDownload } from '../../functions/src/social/uploads/uploads';
import {
  createFriendOf,
  sendRequestTo,
  shareSnap,
  SNAP_DESCRIPTION,
} from '../support/server/socialFixtures';
import { createTestAccount, createTestContext } from '../support/server/testContext';

vi.mock('firebase-functions/logger');

async function setUp() {
  const context = createTestContext();
  const ownerId = await createTestAccount(context);
  const friendId = await createFriendOf(context, ownerId);
  const { mediaKey } = await shareSnap(context, ownerId);
  return {
    context,
    ownerId,
    friendId,
    mediaKey,
    runCommand: (...commandLine: string[]) => runModerationCommand(context, commandLine),
    editSnap: (fields: Partial<SnapDescription>) =>
      editSharedSnap(context, ownerId, 'snap', { ...SNAP_DESCRIPTION, ...fields }),
    reportSnap: () =>
      reportUser(context, {
        reporterId: friendId,
        reportedId: ownerId,
        snapId: 'snap',
        reason: 'spam',
      }),
  };
}

describe('a caption', () => {
  it('is stored on one line, with offensive words masked', async () => {
    const { editSnap } = await setUp();

    expect(await editSnap({ caption: ' Shit\n\u202Eweather ' })).toMatchObject({
      caption: '**** weather',
    });
  });

  it('is removed by an edit without one', async () => {
    const { context, ownerId, editSnap } = await setUp();
    await editSnap({ caption: 'New coat' });

    await editSnap({});

    const snap = await context.firestore.doc(`users/${ownerId}/snaps/snap`).get();
    expect(snap.data()).not.toHaveProperty('caption');
  });

  it('does not share a withdrawn snap again', async () => {
    const { context, ownerId, editSnap } = await setUp();
    await withdrawSnap(context, ownerId, 'snap');

    expect(await editSnap({ caption: 'New coat' })).toBeNull();
  });
});

describe('a report', () => {
  it('is logged for an alert', async () => {
    const { reportSnap } = await setUp();

    await reportSnap();

    expect(writeWarningLog).toHaveBeenLastCalledWith('A report was filed', {
      event: 'reportFiled',
      reportId: expect.any(String),
      reason: 'spam',
    });
  });

  it('is listed with the caption until it is closed', async () => {
    const { ownerId, runCommand, editSnap, reportSnap } = await setUp();
    await editSnap({ caption: 'Buy now' });
    await reportSnap();

    const [report] = (await runCommand('list')).map((line) => JSON.parse(line));
    await runCommand('close', report.reportId);

    expect(report).toMatchObject({ uid: ownerId, snapId: 'snap', caption: 'Buy now' });
    expect(await runCommand('list')).toEqual([]);
  });
});

describe('the operator', () => {
  it('downloads a snap', async () => {
    const { context, ownerId, mediaKey, runCommand } = await setUp();
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pixdrobe-moderation-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const outputPath = path.join(outputDirectory, 'snap.mp4');

    await runCommand('download', ownerId, 'snap', outputPath);

    expect(await readFile(outputPath)).toEqual(await context.blobStore.readBlob(mediaKey));
  });

  it('is told that a mistyped snap is not shared', async () => {
    const { ownerId, runCommand } = await setUp();

    await expect(runCommand('remove', ownerId, 'typo')).rejects.toThrow('is not shared');
  });

  it('gets the usage for a missing parameter', async () => {
    await expect(runModerationCommand(createTestContext(), ['suspend'])).rejects.toThrow(
      'suspend <uid>',
    );
  });
});

describe('a suspended account', () => {
  it('cannot share, edit, like, or send or accept a request', async () => {
    const { context, ownerId, friendId, runCommand, editSnap } = await setUp();
    const strangerId = await createTestAccount(context);
    await sendRequestTo(context, strangerId, ownerId);
    await runCommand('suspend', ownerId);

    for (const runAction of [
      () => shareSnap(context, ownerId, 'second'),
      () => editSnap({ caption: 'Hello' }),
      () => setLike(context, ownerId, { ownerId: friendId, snapId: 'snap', isLiked: true }),
      () => sendRequestTo(context, ownerId, strangerId),
      () => respondToFriendRequest(context, ownerId, strangerId, true),
    ]) {
      await expect(runAction()).rejects.toMatchObject({ code: 'accountSuspended' });
    }
  });

  it('has its snaps back when it is reinstated', async () => {
    const { context, ownerId, friendId, mediaKey, runCommand } = await setUp();
    await runCommand('suspend', ownerId);

    await runCommand('reinstate', ownerId);

    expect(await authorizeDownload(context, friendId, mediaKey)).toMatchObject({ ownerId });
    const profile = await context.firestore.doc(`profiles/${ownerId}`).get();
    expect(profile.get('recentSnapTimes')).toEqual([SNAP_DESCRIPTION.createdAt]);
  });
});

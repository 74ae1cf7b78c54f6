import { waitFor } from '@testing-library/react-native';
import {
  createFullDevice,
  exportBytes,
  readDisk,
  restoreBytes,
} from '../../tests/support/app/backups';
import {
  buildItem,
  buildOutfit,
  buildSnap,
  FIGURE,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { describeRestore } from '../../utils/account/describeRestore';
import { AI_JOB_COLLECTION, createAiJobProgressStore } from '../aiJobs/aiJobStores';
import { createItemStore } from '../recordStores';
import { startSocialSync } from '../social/startSocialSync';

const SNAP_PATH = 'users/mia/snaps/snap-1.jpg';
const JOB_RESULT = { kind: 'dressUp', render: 'cG5n', spriteConfig: SPRITE_CONFIG };

function addJob(device: TestDevice, phase: AiJobRecord['phase']) {
  const job: AiJobRecord = {
    id: 'job',
    context: { kind: 'dressUp', figure: FIGURE, itemIds: [] },
    phase,
    photoPath: null,
    resultPath: 'jobs/job-result.json',
    selections: [],
    errorCode: null,
    refundedTokens: 0,
    createdAt: 0,
  };
  device.addRecords(AI_JOB_COLLECTION, [job]);
  device.disk.files.set('users/mia/jobs/job-result.json', Buffer.from(JSON.stringify(JOB_RESULT)));
}

describe('restore', () => {
  it('gives an empty phone every record and file, and nothing else', async () => {
    const oldDevice = createFullDevice();
    const newDevice = createTestDevice();

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(readDisk(newDevice)).toEqual(readDisk(oldDevice));
  });

  it('keeps a file of several chunks that contains ZIP signatures', async () => {
    const oldDevice = createFullDevice();
    const video = Buffer.alloc(1_200_000, 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
    oldDevice.disk.files.set(SNAP_PATH, video);
    const newDevice = createTestDevice();

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(video.equals(newDevice.disk.files.get(SNAP_PATH)!)).toBe(true);
  });

  it('shows the records in stores that were already loaded', async () => {
    const device = createTestDevice();
    const session = device.startSession();
    await session.getStore(createItemStore).readRecords();

    await restoreBytes(device, await exportBytes(createFullDevice()), session);

    expect(session.getStore(createItemStore).getState().records).toHaveLength(2);
  });

  it('adds nothing the second time', async () => {
    const bytes = await exportBytes(createFullDevice());
    const device = createTestDevice();
    await restoreBytes(device, bytes);
    const diskBefore = readDisk(device);

    const summary = await restoreBytes(device, bytes);

    expect(describeRestore(summary).message).toBe(
      'Everything in that file is already on this phone.',
    );
    expect(readDisk(device)).toEqual(diskBefore);
  });

  it('keeps the phone’s version of a record and its file', async () => {
    const device = createTestDevice({ items: [buildItem({ id: 'tee', name: 'Renamed' })] });
    device.disk.files.set('users/mia/items/tee.png', Buffer.from('newer'));

    await restoreBytes(device, await exportBytes(createFullDevice()));

    expect(device.listRecords('items').map(({ name }) => name)).toEqual(['Renamed', 'Yellow tee']);
    expect(String(device.disk.files.get('users/mia/items/tee.png'))).toBe('newer');
  });

  it('brings back a file that a record has lost', async () => {
    const device = createFullDevice();
    const bytes = await exportBytes(device);
    device.disk.files.delete(SNAP_PATH);

    await restoreBytes(device, bytes);

    expect(device.disk.files.has(SNAP_PATH)).toBe(true);
  });

  it('restores a record whose file was already lost at the export', async () => {
    const oldDevice = createFullDevice();
    oldDevice.disk.files.delete(SNAP_PATH);
    const newDevice = createTestDevice();

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(readDisk(newDevice)).toEqual(readDisk(oldDevice));
  });

  it('completes when it is repeated after a failed write', async () => {
    const oldDevice = createFullDevice();
    const bytes = await exportBytes(oldDevice);
    const newDevice = createTestDevice();
    jest
      .spyOn(newDevice.services.keyValueStore, 'writeValue')
      .mockRejectedValueOnce(new Error('I/O'));
    await expect(restoreBytes(newDevice, bytes)).rejects.toThrow('I/O');

    await restoreBytes(newDevice, bytes);

    expect(readDisk(newDevice)).toEqual(readDisk(oldDevice));
  });

  it('leaves the tokens and the plan alone', async () => {
    const device = createTestDevice();
    const callFunction = jest.spyOn(device.services.functions, 'callFunction');

    await restoreBytes(device, await exportBytes(createFullDevice()));

    expect(callFunction).not.toHaveBeenCalled();
    expect(device.services.database.documents.get('users/mia')).toMatchObject({
      planTier: 'none',
      permanentTokens: 100,
    });
  });

  it('publishes no snap, and gives each the server’s visibility', async () => {
    const sharing = { visibility: 'friends', remoteKey: 'old', likeCount: 9 } as const;
    const snaps = [buildSnap({ id: 'withdrawn', ...sharing }), buildSnap({ id: 'shared' })];
    const bytes = await exportBytes(createFullDevice({ snaps }));
    const device = createTestDevice();
    const serverSnap = { ...snaps[1], mediaKey: 'new', likeCount: 2, publishedAt: 0 };
    device.services.database.setDocument('users/mia/snaps/shared', serverSnap);
    const callFunction = jest.spyOn(device.services.functions, 'callFunction');
    const session = device.startSession();
    startSocialSync(session);

    await restoreBytes(device, bytes, session);

    await waitFor(() =>
      expect(device.listRecords('snaps')).toMatchObject([
        { id: 'withdrawn', visibility: 'private', remoteKey: null, likeCount: 0 },
        { id: 'shared', visibility: 'friends', remoteKey: 'new', likeCount: 2 },
      ]),
    );
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('offers a paid AI result that was never saved', async () => {
    const oldDevice = createFullDevice();
    addJob(oldDevice, 'done');
    const newDevice = createTestDevice();
    const session = newDevice.startSession();

    await restoreBytes(newDevice, await exportBytes(oldDevice), session);

    expect(newDevice.listRecords('aiJobs')).toMatchObject([{ id: 'job', phase: 'done' }]);
    expect(session.getStore(createAiJobProgressStore).getState().job?.result).toEqual(JOB_RESULT);
  });

  it('does not revive a job that the phone has saved', async () => {
    const oldDevice = createFullDevice();
    addJob(oldDevice, 'done');
    const newDevice = createTestDevice({
      outfits: [buildOutfit({ id: 'edited', renderPath: 'outfits/job.png' })],
    });

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(newDevice.listRecords('aiJobs')).toEqual([]);
  });

  it('deletes a job that the backup has saved', async () => {
    const device = createTestDevice();
    addJob(device, 'done');

    await restoreBytes(
      device,
      await exportBytes(createFullDevice({ outfits: [buildOutfit({ id: 'job' })] })),
    );

    expect(device.listRecords('aiJobs')).toEqual([]);
  });

  it('leaves out an unfinished AI job', async () => {
    const oldDevice = createFullDevice();
    addJob(oldDevice, 'running');
    const newDevice = createTestDevice();

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(newDevice.listRecords('aiJobs')).toEqual([]);
  });
});

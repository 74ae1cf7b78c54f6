import { waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { exportAccountDataCallable } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import {
  createControls,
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
import { writeBackupArchive } from './writeBackupArchive';

const SNAP_PATH = 'users/mia/snaps/snap-1.jpg';
const JOB_RESULT = { kind: 'dressUp', render: 'cG5n', spriteConfig: SPRITE_CONFIG };

function readJsonEntry(bytes: Uint8Array, name: string) {
  return JSON.parse(strFromU8(unzipSync(bytes)[name]));
}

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

describe('export', () => {
  it('includes the server’s data', async () => {
    const bytes = await exportBytes(createFullDevice());

    expect(readJsonEntry(bytes, 'account.json').account.permanentTokens).toBe(5000);
  });

  it('leaves out the server’s data while offline', async () => {
    const device = createFullDevice();
    device.services.connectivity.setOnline(false);

    const backup = await writeBackupArchive(device.startSession(), createControls());

    expect(backup.hasServerData).toBe(false);
  });

  it('leaves out the server’s data when the server is unreachable', async () => {
    const device = createFullDevice();
    device.services.functions.setHandler(exportAccountDataCallable, () => {
      throw new AppError('serverUnreachable', 'Test outage');
    });

    const backup = await writeBackupArchive(device.startSession(), createControls());

    expect(backup.hasServerData).toBe(false);
  });

  it('keeps an unreadable record as text, with its file', async () => {
    const device = createFullDevice();
    device.disk.values.set('pixdrobe/v1/mia/items/tee', '{"id":');

    const bytes = await exportBytes(device);

    expect(readJsonEntry(bytes, 'other-records.json')).toEqual({ 'items/tee': '{"id":' });
    expect(unzipSync(bytes)).toHaveProperty(['files/items/tee.png']);
  });

  it('holds nothing of another account on the phone', async () => {
    const device = createFullDevice();
    device.disk.values.set(
      'pixdrobe/v1/mia2/items/a',
      JSON.stringify(buildItem({ name: 'Secret' })),
    );
    device.disk.files.set('users/mia2/items/a.png', Buffer.from('Secret'));

    expect(Buffer.from(await exportBytes(device)).includes('Secret')).toBe(false);
  });

  it('writes each chunk of a file before it reads the next', async () => {
    const device = createFullDevice();
    device.disk.files.set(SNAP_PATH, new Uint8Array(1_000_000));
    const { fileStore } = device.services;
    const writer = await fileStore.openTemporaryWriter('backup.zip');
    const write = jest.spyOn(writer, 'write');
    jest.spyOn(fileStore, 'openTemporaryWriter').mockResolvedValue(writer);
    const { readChunks } = fileStore;
    const writtenFlags: boolean[] = [];
    jest.spyOn(fileStore, 'readChunks').mockImplementation((uri, onChunk) =>
      readChunks(uri, async (chunk) => {
        await onChunk(chunk);
        writtenFlags.push(write.mock.lastCall?.[0] === chunk);
      }),
    );

    await exportBytes(device);

    expect(new Set(writtenFlags)).toEqual(new Set([true]));
  });

  it('is whole when a record is deleted while it runs', async () => {
    const device = createFullDevice();
    const session = device.startSession();
    const onProgress = () => void session.getStore(createItemStore).deleteRecord('jeans');

    const { uri } = await writeBackupArchive(session, { ...createControls(), onProgress });

    expect(unzipSync(device.disk.externalFiles.get(uri)!)).toHaveProperty([
      'files/items/jeans.png',
    ]);
    expect(device.disk.files.has('users/mia/items/jeans.png')).toBe(false);
  });

  it('leaves out a file that no record owns', async () => {
    const device = createFullDevice();
    device.disk.files.set('users/mia/snaps/deleted.jpg', Buffer.from('Secret'));

    expect(Buffer.from(await exportBytes(device)).includes('Secret')).toBe(false);
  });

  it('gives an entry the same flags in its local header and in the central directory', async () => {
    const bytes = Buffer.from(await exportBytes(createFullDevice()));

    const centralFlags = bytes.readUInt16LE(bytes.indexOf('PK\x01\x02') + 8);

    expect([bytes.readUInt16LE(6), centralFlags]).toEqual([0b1000, 0b1000]);
  });

  it('reports progress up to 1', async () => {
    const controls = createControls();

    await writeBackupArchive(createFullDevice().startSession(), controls);

    expect(controls.onProgress.mock.calls.length).toBeGreaterThan(5);
    expect(controls.onProgress).toHaveBeenLastCalledWith(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const device = createFullDevice();
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(writeBackupArchive(device.startSession(), controls)).rejects.toThrow('cancelled');
    expect(device.disk.externalFiles.size).toBe(0);
  });

  it('stops waiting for the server when it is cancelled', async () => {
    const device = createFullDevice();
    device.services.functions.setHandler(
      exportAccountDataCallable,
      () => new Promise(() => undefined),
    );
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: jest.fn() };
    const backup = writeBackupArchive(device.startSession(), controls);

    controller.abort();

    await expect(backup).rejects.toThrow('cancelled');
  });

  it('refuses one file past the size limit', async () => {
    const device = createFullDevice();
    const files = [{ path: SNAP_PATH, byteCount: 4_000_000_000 }];
    jest.spyOn(device.services.fileStore, 'listFiles').mockResolvedValue(files);

    await expect(exportBytes(device)).rejects.toMatchObject({ code: 'backupTooLarge' });
  });
});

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

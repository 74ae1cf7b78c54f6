import { waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { exportAccountDataCallable } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import {
  createControls,
  createFullPhone,
  exportBytes,
  readDisk,
  restoreBytes,
} from '../../tests/support/app/backups';
import { buildItem, buildSnap, FIGURE, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { createTestPhone, type TestPhone } from '../../tests/support/app/createTestPhone';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { AI_JOB_COLLECTION, createAiJobProgressStore } from '../aiJobs/aiJobStores';
import { createItemStore } from '../recordStores';
import { startSocialSync } from '../social/startSocialSync';
import { writeBackupArchive } from './writeBackupArchive';

const SNAP_PATH = 'users/mia/snaps/snap-1.jpg';
const JOB_RESULT = { kind: 'dressUp', render: 'cG5n', spriteConfig: SPRITE_CONFIG };

function readJsonEntry(bytes: Uint8Array, name: string) {
  return JSON.parse(strFromU8(unzipSync(bytes)[name]));
}

function addJob(phone: TestPhone, phase: AiJobRecord['phase']) {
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
  phone.addRecords(AI_JOB_COLLECTION, [job]);
  phone.disk.files.set('users/mia/jobs/job-result.json', Buffer.from(JSON.stringify(JOB_RESULT)));
}

describe('export', () => {
  it('includes the server’s data', async () => {
    const bytes = await exportBytes(createFullPhone());

    expect(readJsonEntry(bytes, 'account.json').account.permanentTokens).toBe(5000);
  });

  it('leaves out the server’s data while offline', async () => {
    const phone = createFullPhone();
    phone.services.connectivity.setOnline(false);

    const backup = await writeBackupArchive(phone.startSession(), createControls());

    expect(backup.hasServerData).toBe(false);
  });

  it('leaves out the server’s data when the server is unreachable', async () => {
    const phone = createFullPhone();
    phone.services.functions.handle(exportAccountDataCallable, () => {
      throw new AppError('serverUnreachable', 'Test outage');
    });

    const backup = await writeBackupArchive(phone.startSession(), createControls());

    expect(backup.hasServerData).toBe(false);
  });

  it('keeps an unreadable record as text, with its file', async () => {
    const phone = createFullPhone();
    phone.disk.values.set('pixdrobe/v1/mia/items/tee', '{"id":');

    const bytes = await exportBytes(phone);

    expect(readJsonEntry(bytes, 'other-records.json')).toEqual({ 'items/tee': '{"id":' });
    expect(unzipSync(bytes)).toHaveProperty(['files/items/tee.png']);
  });

  it('holds nothing of another account on the phone', async () => {
    const phone = createFullPhone();
    phone.disk.values.set(
      'pixdrobe/v1/mia2/items/a',
      JSON.stringify(buildItem({ name: 'Secret' })),
    );
    phone.disk.files.set('users/mia2/items/a.png', Buffer.from('Secret'));

    expect(Buffer.from(await exportBytes(phone)).includes('Secret')).toBe(false);
  });

  it('writes each chunk of a file before it reads the next', async () => {
    const phone = createFullPhone();
    phone.disk.files.set(SNAP_PATH, new Uint8Array(1_000_000));
    const { fileStore } = phone.services;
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

    await exportBytes(phone);

    expect(new Set(writtenFlags)).toEqual(new Set([true]));
  });

  it('reports progress up to 1', async () => {
    const controls = createControls();

    await writeBackupArchive(createFullPhone().startSession(), controls);

    expect(controls.onProgress.mock.calls.length).toBeGreaterThan(5);
    expect(controls.onProgress).toHaveBeenLastCalledWith(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const phone = createFullPhone();
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(writeBackupArchive(phone.startSession(), controls)).rejects.toThrow('cancelled');
    expect(phone.disk.externalFiles.size).toBe(0);
  });

  it('stops waiting for the server when it is cancelled', async () => {
    const phone = createFullPhone();
    phone.services.functions.handle(exportAccountDataCallable, () => new Promise(() => undefined));
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: jest.fn() };
    const backup = writeBackupArchive(phone.startSession(), controls);

    controller.abort();

    await expect(backup).rejects.toThrow('cancelled');
  });

  it('refuses data past the size limit', async () => {
    const phone = createFullPhone();
    const files = [{ path: SNAP_PATH, byteCount: 4_000_000_000 }];
    jest.spyOn(phone.services.fileStore, 'listFiles').mockResolvedValue(files);

    await expect(exportBytes(phone)).rejects.toMatchObject({ code: 'backupTooLarge' });
  });
});

describe('restore', () => {
  it('gives an empty phone every record and file, and nothing else', async () => {
    const oldPhone = createFullPhone();
    const newPhone = createTestPhone();

    await restoreBytes(newPhone, await exportBytes(oldPhone));

    expect(readDisk(newPhone)).toEqual(readDisk(oldPhone));
  });

  it('keeps a file of several chunks that contains ZIP signatures', async () => {
    const oldPhone = createFullPhone();
    const video = Buffer.alloc(1_200_000, 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06');
    oldPhone.disk.files.set(SNAP_PATH, video);
    const newPhone = createTestPhone();

    await restoreBytes(newPhone, await exportBytes(oldPhone));

    expect(video.equals(newPhone.disk.files.get(SNAP_PATH)!)).toBe(true);
  });

  it('shows the records in stores that were already loaded', async () => {
    const phone = createTestPhone();
    const session = phone.startSession();
    await session.getStore(createItemStore).readRecords();

    await restoreBytes(phone, await exportBytes(createFullPhone()), session);

    expect(session.getStore(createItemStore).getState().records).toHaveLength(2);
  });

  it('adds nothing the second time', async () => {
    const bytes = await exportBytes(createFullPhone());
    const phone = createTestPhone();
    await restoreBytes(phone, bytes);
    const diskBefore = readDisk(phone);

    const { recordCounts, fileCount } = await restoreBytes(phone, bytes);

    expect([...Object.values(recordCounts), fileCount]).toEqual([0, 0, 0, 0, 0, 0, 0]);
    expect(readDisk(phone)).toEqual(diskBefore);
  });

  it('keeps the phone’s version of a record and its file', async () => {
    const phone = createTestPhone({ items: [buildItem({ id: 'tee', name: 'Renamed' })] });
    phone.disk.files.set('users/mia/items/tee.png', Buffer.from('newer'));

    await restoreBytes(phone, await exportBytes(createFullPhone()));

    expect(phone.listRecords('items').map(({ name }) => name)).toEqual(['Renamed', 'Yellow tee']);
    expect(String(phone.disk.files.get('users/mia/items/tee.png'))).toBe('newer');
  });

  it('brings back a file that a record has lost', async () => {
    const phone = createFullPhone();
    const bytes = await exportBytes(phone);
    phone.disk.files.delete(SNAP_PATH);

    await restoreBytes(phone, bytes);

    expect(phone.disk.files.has(SNAP_PATH)).toBe(true);
  });

  it('restores a record whose file was already lost at the export', async () => {
    const oldPhone = createFullPhone();
    oldPhone.disk.files.delete(SNAP_PATH);
    const newPhone = createTestPhone();

    await restoreBytes(newPhone, await exportBytes(oldPhone));

    expect(readDisk(newPhone)).toEqual(readDisk(oldPhone));
  });

  it('completes when it is repeated after a failed write', async () => {
    const oldPhone = createFullPhone();
    const bytes = await exportBytes(oldPhone);
    const newPhone = createTestPhone();
    jest
      .spyOn(newPhone.services.keyValueStore, 'writeValue')
      .mockRejectedValueOnce(new Error('I/O'));
    await expect(restoreBytes(newPhone, bytes)).rejects.toThrow('I/O');

    await restoreBytes(newPhone, bytes);

    expect(readDisk(newPhone)).toEqual(readDisk(oldPhone));
  });

  it('leaves the tokens and the plan alone', async () => {
    const phone = createTestPhone();
    const callFunction = jest.spyOn(phone.services.functions, 'callFunction');

    await restoreBytes(phone, await exportBytes(createFullPhone()));

    expect(callFunction).not.toHaveBeenCalled();
    expect(phone.services.database.documents.get('users/mia')).toMatchObject({
      planTier: 'none',
      permanentTokens: 100,
    });
  });

  it('publishes no snap, and gives each the server’s visibility', async () => {
    const sharing = { visibility: 'friends', remoteKey: 'old', likeCount: 9 } as const;
    const snaps = [buildSnap({ id: 'withdrawn', ...sharing }), buildSnap({ id: 'shared' })];
    const bytes = await exportBytes(createFullPhone({ snaps }));
    const phone = createTestPhone();
    const serverSnap = { ...snaps[1], mediaKey: 'new', likeCount: 2, publishedAt: 0 };
    phone.services.database.setDocument('users/mia/snaps/shared', serverSnap);
    const callFunction = jest.spyOn(phone.services.functions, 'callFunction');
    const session = phone.startSession();
    startSocialSync(session);

    await restoreBytes(phone, bytes, session);

    await waitFor(() =>
      expect(phone.listRecords('snaps')).toMatchObject([
        { id: 'withdrawn', visibility: 'private', remoteKey: null, likeCount: 0 },
        { id: 'shared', visibility: 'friends', remoteKey: 'new', likeCount: 2 },
      ]),
    );
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('offers a paid AI result that was never saved', async () => {
    const oldPhone = createFullPhone();
    addJob(oldPhone, 'done');
    const newPhone = createTestPhone();
    const session = newPhone.startSession();

    await restoreBytes(newPhone, await exportBytes(oldPhone), session);

    expect(newPhone.listRecords('aiJobs')).toMatchObject([{ id: 'job', phase: 'done' }]);
    expect(session.getStore(createAiJobProgressStore).getState().job?.result).toEqual(JOB_RESULT);
  });

  it('leaves out an unfinished AI job', async () => {
    const oldPhone = createFullPhone();
    addJob(oldPhone, 'running');
    const newPhone = createTestPhone();

    await restoreBytes(newPhone, await exportBytes(oldPhone));

    expect(newPhone.listRecords('aiJobs')).toEqual([]);
  });
});

import { strFromU8, unzipSync } from 'fflate';
import { exportAccountDataCallable } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import { createControls, createFullDevice, exportBytes } from '../../tests/support/app/backups';
import { buildItem } from '../../tests/support/app/builders';
import { createItemStore } from '../recordStores';
import { writeBackupArchive } from './writeBackupArchive';

const SNAP_PATH = 'users/mia/snaps/snap-1.jpg';

function readJsonEntry(bytes: Uint8Array, name: string) {
  return JSON.parse(strFromU8(unzipSync(bytes)[name]));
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

import { Directory, File, Paths } from 'expo-file-system';
import { deleteCachedMedia, STAGING_DIRECTORY_NAME } from './cacheDirectories';
import { deviceFileStore as fileStore } from './deviceFileStore';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const readText = (path: string) => fileStore.readText(fileStore.getUri(path));
const listPartialFiles = () => new Directory(Paths.cache, STAGING_DIRECTORY_NAME).list();

function failWrites(message: string) {
  const writeBytes = () => {
    throw new Error(message);
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close: jest.fn() } as never);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('users');
});

it('creates missing directories and stores text as UTF-8', async () => {
  await fileStore.writeText('users/mia/notes/a.txt', 'é');

  const uri = fileStore.getUri('users/mia/notes/a.txt');
  expect([...(await fileStore.readBytes(uri))]).toEqual([0xc3, 0xa9]);
});

it('replaces an existing file', async () => {
  await fileStore.writeText('users/a.txt', 'a longer first version');
  await fileStore.writeText('users/a.txt', 'second');

  expect(await readText('users/a.txt')).toBe('second');
});

it('keeps the previous content and no partial file when the disk is full', async () => {
  await fileStore.writeText('users/a.txt', 'first');
  failWrites('write failed: ENOSPC (No space left on device)');

  await expect(fileStore.writeText('users/a.txt', 'second')).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(await readText('users/a.txt')).toBe('first');
  expect(listPartialFiles()).toEqual([]);
});

it('recognises a full disk by its free space when the error is localised', async () => {
  failWrites('Die Datei konnte nicht gesichert werden.');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

  await expect(fileStore.writeText('users/a.txt', 'a')).rejects.toMatchObject({ code: 'diskFull' });
});

it('reports any other write error as storageFailed', async () => {
  failWrites('EIO');

  await expect(fileStore.writeText('users/a.txt', 'a')).rejects.toMatchObject({
    code: 'storageFailed',
  });
});

it('lists a streamed file only after its writer closes', async () => {
  const writer = await fileStore.openWriter('users/a.bin');
  await writer.write(new Uint8Array([1, 2]));
  await writer.write(new Uint8Array([3]));
  expect(await fileStore.listFiles('users')).toEqual([]);

  await writer.close();

  expect(await fileStore.listFiles('users')).toEqual([{ path: 'users/a.bin', byteCount: 3 }]);
});

it('deletes what an aborted writer wrote', async () => {
  const writer = await fileStore.openWriter('users/a.bin');
  await writer.write(new Uint8Array([1]));

  await writer.abort();

  expect(listPartialFiles()).toEqual([]);
});

it('writes after deleteCachedMedia has removed the staging directory', async () => {
  await fileStore.writeText('users/a.txt', 'first');
  await deleteCachedMedia();

  await fileStore.writeText('users/a.txt', 'second');

  expect(await readText('users/a.txt')).toBe('second');
});

it('copies a temporary file into the document directory', async () => {
  const writer = await fileStore.openTemporaryWriter('backup.zip');
  await writer.write(new Uint8Array([80, 75]));

  await fileStore.copyFile(await writer.close(), 'users/mia/backup.zip');

  expect(await readText('users/mia/backup.zip')).toBe('PK');
});

it('reads a large file in bounded chunks', async () => {
  await fileStore.writeBytes('users/a.bin', new Uint8Array(600_000));
  const chunkLengths: number[] = [];

  await fileStore.readChunks(fileStore.getUri('users/a.bin'), async (chunk) => {
    chunkLengths.push(chunk.length);
  });

  expect(chunkLengths).toEqual([524_288, 75_712]);
});

it('lists a moved file under its nested path', async () => {
  await fileStore.writeText('users/a.txt', 'a');

  await fileStore.moveFile('users/a.txt', 'users/mia/items/b.txt');

  expect(await fileStore.listFiles('users')).toEqual([
    { path: 'users/mia/items/b.txt', byteCount: 1 },
  ]);
});

it('keeps the destination when the source of a move is absent', async () => {
  await fileStore.writeText('users/b.txt', 'kept');

  await expect(fileStore.moveFile('users/absent.txt', 'users/b.txt')).rejects.toMatchObject({
    code: 'storageFailed',
  });
  expect(await readText('users/b.txt')).toBe('kept');
});

it('ignores the deletion of an absent file', async () => {
  await expect(fileStore.deleteFile('users/absent.txt')).resolves.toBeUndefined();
});

import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileEntry, FileStore, FileWriter } from '../FileStore';
import { EXPORT_DIRECTORY_NAME, STAGING_DIRECTORY_NAME } from './cacheDirectories';
import { runStorageOperation } from './runStorageOperation';
import { waitForDelay } from './timers';

const CHUNK_BYTE_COUNT = 512 * 1024;
const LISTED_FILES_PER_YIELD = 100;

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Content is written here and then moved, so a failure or crash leaves no partial document. */
function getStagingFile(): File {
  const directory = new Directory(Paths.cache, STAGING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID());
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveToDestination(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  // move() changes the URI of its receiver, so `source` itself is not moved.
  await new File(source.uri).move(destination, { overwrite: true });
}

function openStagedWriter(destination: File): FileWriter {
  const stagingFile = getStagingFile();
  stagingFile.create();
  // File.write() ignores a short write on Android; a handle writes every byte or throws.
  const handle = stagingFile.open(FileMode.WriteOnly);

  const abort = (): Promise<void> =>
    runStorageOperation('abort', () => {
      if (!stagingFile.exists) return;
      stagingFile.delete();
      handle.close();
    });
  const abortAndThrow = async (error: unknown): Promise<never> => {
    await abort();
    throw error;
  };

  return {
    write: (chunk) =>
      runStorageOperation('write', () => handle.writeBytes(chunk)).catch(abortAndThrow),
    close: () =>
      runStorageOperation('close', async () => {
        await moveToDestination(stagingFile, destination);
        handle.close();
        return destination.uri;
      }).catch(abortAndThrow),
    abort,
  };
}

function openWriter(path: string): Promise<FileWriter> {
  return runStorageOperation('openWriter', () => openStagedWriter(getDocumentFile(path)));
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(path);
  await writer.write(bytes);
  await writer.close();
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  const stagingFile = await runStorageOperation('copyFile', getStagingFile);
  try {
    await runStorageOperation('copyFile', async () => {
      await new File(sourceUri).copy(stagingFile);
      await moveToDestination(stagingFile, getDocumentFile(path));
    });
  } finally {
    deleteIfPresent(stagingFile);
  }
}

async function readChunks(
  uri: string,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const handle = await runStorageOperation('open', () => new File(uri).open(FileMode.ReadOnly));
  const readChunk = (): Promise<Uint8Array> =>
    runStorageOperation('readChunk', () => handle.readBytes(CHUNK_BYTE_COUNT));
  try {
    for (let chunk = await readChunk(); chunk.length > 0; chunk = await readChunk()) {
      await onChunk(chunk);
      // File handles are synchronous; yielding lets touches and progress updates through.
      await waitForDelay(0);
    }
  } finally {
    handle.close();
  }
}

async function listFilesRecursively(directoryPath: string): Promise<FileEntry[]> {
  const directory = new Directory(Paths.document, directoryPath);
  const files: FileEntry[] = [];
  for (const [index, entry] of (directory.exists ? directory.list() : []).entries()) {
    const path = `${directoryPath}/${entry.name}`;
    if (entry instanceof File) files.push({ path, byteCount: entry.size });
    else files.push(...(await listFilesRecursively(path)));
    // Each size is a synchronous native call; yielding lets touches through.
    if (index % LISTED_FILES_PER_YIELD === LISTED_FILES_PER_YIELD - 1) await waitForDelay(0);
  }
  return files;
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getDocumentFile(path).uri,
  writeBytes,
  writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
  copyFile,
  openWriter,
  openTemporaryWriter: (fileName) =>
    runStorageOperation('openTemporaryWriter', () =>
      openStagedWriter(new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName)),
    ),
  readBytes: (uri) => runStorageOperation('readBytes', () => new File(uri).bytes()),
  readBase64: (uri) => runStorageOperation('readBase64', () => new File(uri).base64()),
  readText: (uri) => runStorageOperation('readText', () => new File(uri).text()),
  readChunks,
  getByteCount: (uri) =>
    runStorageOperation('getByteCount', () => {
      const file = new File(uri);
      if (!file.exists) throw new Error('uri does not refer to an existing file');
      return file.size;
    }),
  listFiles: (directoryPath) =>
    runStorageOperation('listFiles', () => listFilesRecursively(directoryPath)),
  moveFile: (sourcePath, destinationPath) =>
    runStorageOperation('moveFile', () => {
      const source = getDocumentFile(sourcePath);
      // An overwriting move deletes the destination before it looks for the source.
      if (!source.exists) throw new Error('sourcePath does not refer to an existing file');
      return moveToDestination(source, getDocumentFile(destinationPath));
    }),
  deleteFile: (path) =>
    runStorageOperation('deleteFile', () => deleteIfPresent(getDocumentFile(path))),
  deleteDirectory: (directoryPath) =>
    runStorageOperation('deleteDirectory', () =>
      deleteIfPresent(new Directory(Paths.document, directoryPath)),
    ),
};

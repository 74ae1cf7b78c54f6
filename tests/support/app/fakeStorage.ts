import { AppError } from '../../../common/errors';
import type { FileStore, FileWriter } from '../../../services/FileStore';
import type { KeyValueStore } from '../../../services/KeyValueStore';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** A phone's storage in memory. Tests change its fields to simulate faults. */
export interface FakeDisk {
  values: Map<string, string>;
  /** Files of the document directory, by path. */
  files: Map<string, Uint8Array>;
  /** Files outside the document directory, such as picked photos, by URI. */
  externalFiles: Map<string, Uint8Array>;
  documentUri: string;
  isFull: boolean;
  isUnreadable: boolean;
}

export function createFakeDisk(): FakeDisk {
  return {
    values: new Map(),
    files: new Map(),
    externalFiles: new Map(),
    documentUri: 'file:///documents/',
    isFull: false,
    isUnreadable: false,
  };
}

function assertFreeSpace(disk: FakeDisk): void {
  if (disk.isFull) throw new AppError('diskFull', 'The fake disk is full');
}

export function createFakeKeyValueStore(disk: FakeDisk): KeyValueStore {
  return {
    async listKeys(prefix) {
      if (disk.isUnreadable) throw new AppError('storageFailed', 'The fake disk is unreadable');
      return [...disk.values.keys()].filter((key) => key.startsWith(prefix));
    },
    readValues: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
    async writeValue(key, value) {
      assertFreeSpace(disk);
      disk.values.set(key, value);
    },
    async deleteKeys(keys) {
      for (const key of keys) disk.values.delete(key);
    },
  };
}

export function createFakeFileStore(disk: FakeDisk): FileStore {
  const getUri = (path: string) => disk.documentUri + path;
  const listPaths = (directoryPath: string) =>
    [...disk.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  async function readBytes(uri: string) {
    const bytes = uri.startsWith(disk.documentUri)
      ? disk.files.get(uri.slice(disk.documentUri.length))
      : disk.externalFiles.get(uri);
    if (!bytes) throw new AppError('storageFailed', `No file at ${uri}`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    assertFreeSpace(disk);
    disk.files.set(path, bytes);
  }

  function createWriter(uri: string, storeBytes: (bytes: Uint8Array) => void): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      async write(chunk) {
        assertFreeSpace(disk);
        chunks.push(chunk.slice());
      },
      async close() {
        storeBytes(new Uint8Array(Buffer.concat(chunks)));
        return uri;
      },
      abort: async () => undefined,
    };
  }

  return {
    getUri,
    readBytes,
    writeBytes,
    writeText: (path, text) => writeBytes(path, new Uint8Array(Buffer.from(text))),
    copyFile: async (sourceUri, path) => writeBytes(path, await readBytes(sourceUri)),
    openWriter: async (path) => createWriter(getUri(path), (bytes) => disk.files.set(path, bytes)),
    async openTemporaryWriter(fileName) {
      const uri = `file:///cache/${fileName}`;
      return createWriter(uri, (bytes) => disk.externalFiles.set(uri, bytes));
    },
    readBase64: async (uri) => Buffer.from(await readBytes(uri)).toString('base64'),
    readText: async (uri) => Buffer.from(await readBytes(uri)).toString(),
    async readChunks(uri, onChunk) {
      const bytes = await readBytes(uri);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        await onChunk(bytes.slice(offset, offset + CHUNK_BYTE_COUNT));
      }
    },
    getByteCount: async (uri) => (await readBytes(uri)).length,
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => ({ path, byteCount: disk.files.get(path)!.length })),
    async moveFile(sourcePath, destinationPath) {
      disk.files.set(destinationPath, await readBytes(getUri(sourcePath)));
      disk.files.delete(sourcePath);
    },
    async deleteFile(path) {
      disk.files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of listPaths(directoryPath)) disk.files.delete(path);
    },
  };
}

import { fromByteArray } from 'base64-js';
import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStore, FileWriter } from '../../services/FileStore';
import { createBlobUri, fetchBlob } from './blobs';
import { runBrowserStorageOperation } from './runBrowserStorageOperation';

const CHUNK_BYTE_COUNT = 512 * 1024;

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

function createWriter(storeBlob: (blob: Blob) => Promise<string>): FileWriter {
  let parts: Blob[] = [];
  return {
    write: (chunk) => runBrowserStorageOperation(() => void parts.push(createBlob(chunk))),
    close: () => storeBlob(new Blob(parts)),
    abort: () => runBrowserStorageOperation(() => void (parts = [])),
  };
}

function readBlob(uri: string): Promise<Blob> {
  return runBrowserStorageOperation(() => fetchBlob(uri));
}

async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

/** Files are blobs in IndexedDB, keyed by path. Their object URLs change on every launch. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const database = createStore('pixdrobe-files', 'files');
  const filesByPath = new Map<string, { uri: string; byteCount: number }>();

  const registerFile = (path: string, blob: Blob): string => {
    const uri = createBlobUri(blob, path.slice(path.lastIndexOf('/') + 1));
    filesByPath.set(path, { uri, byteCount: blob.size });
    return uri;
  };
  const getUri = (path: string): string =>
    filesByPath.get(path)?.uri ?? `blob:${location.origin}/missing/${encodeURI(path)}`;
  const storeBlob = async (path: string, blob: Blob): Promise<string> => {
    await runBrowserStorageOperation(() => set(path, blob, database));
    return registerFile(path, blob);
  };
  const copyFile = async (sourceUri: string, path: string): Promise<void> => {
    await storeBlob(path, await readBlob(sourceUri));
  };
  const deleteFile = async (path: string): Promise<void> => {
    await runBrowserStorageOperation(() => del(path, database));
    URL.revokeObjectURL(getUri(path));
    filesByPath.delete(path);
  };
  const listFiles: FileStore['listFiles'] = (directoryPath) =>
    Promise.resolve(
      [...filesByPath]
        .filter(([path]) => path.startsWith(`${directoryPath}/`))
        .map(([path, { byteCount }]) => ({ path, byteCount })),
    );

  for (const [path, blob] of await entries<string, Blob>(database)) registerFile(path, blob);

  return {
    getUri,
    writeBytes: async (path, bytes) => void (await storeBlob(path, createBlob(bytes))),
    writeText: async (path, text) => void (await storeBlob(path, new Blob([text]))),
    copyFile,
    openWriter: (path) => Promise.resolve(createWriter((blob) => storeBlob(path, blob))),
    openTemporaryWriter: (fileName) =>
      Promise.resolve(createWriter((blob) => Promise.resolve(createBlobUri(blob, fileName)))),
    readBytes,
    readBase64: async (uri) => fromByteArray(await readBytes(uri)),
    readText: async (uri) => (await readBlob(uri)).text(),
    async readChunks(uri, onChunk) {
      const blob = await readBlob(uri);
      for (let offset = 0; offset < blob.size; offset += CHUNK_BYTE_COUNT) {
        const chunk = await blob.slice(offset, offset + CHUNK_BYTE_COUNT).arrayBuffer();
        await onChunk(new Uint8Array(chunk));
      }
    },
    getByteCount: async (uri) => (await readBlob(uri)).size,
    listFiles,
    async moveFile(sourcePath, destinationPath) {
      await copyFile(getUri(sourcePath), destinationPath);
      await deleteFile(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directoryPath) {
      const files = await listFiles(directoryPath);
      await Promise.all(files.map(({ path }) => deleteFile(path)));
    },
  };
}

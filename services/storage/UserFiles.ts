import { toByteArray } from 'base64-js';
import type { FileStore } from '../FileStore';

export function getUserDirectoryPath(uid: string): string {
  return `users/${uid}`;
}

/** One user's files. Every `path` is relative to that user's directory. */
export interface UserFiles {
  getUri(path: string): string;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** True once a write of `path` has begun through this object. Its record may not exist yet. */
  hasWritten(path: string): boolean;
  /** Runs `task`, and postpones every deletion until it has settled. */
  retainFiles<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createUserFiles(fileStore: FileStore, uid: string): UserFiles {
  const writtenPaths = new Set<string>();
  const postponedPaths = new Set<string>();
  let retainCount = 0;

  const resolvePath = (path: string): string => `${getUserDirectoryPath(uid)}/${path}`;
  const getUri = (path: string): string => fileStore.getUri(resolvePath(path));

  function claimPath(path: string): string {
    writtenPaths.add(path);
    postponedPaths.delete(path);
    return resolvePath(path);
  }

  async function deleteFile(path: string): Promise<void> {
    if (retainCount > 0) postponedPaths.add(path);
    else await fileStore.deleteFile(resolvePath(path));
  }

  async function retainFiles<Result>(task: () => Promise<Result>): Promise<Result> {
    retainCount += 1;
    try {
      return await task();
    } finally {
      retainCount -= 1;
      const paths = [...postponedPaths];
      postponedPaths.clear();
      // A file that stays is an orphan, which the next launch deletes.
      await Promise.allSettled(paths.map(deleteFile));
    }
  }

  return {
    getUri,
    writeBytes: (path, bytes) => fileStore.writeBytes(claimPath(path), bytes),
    writeBase64: (path, base64) => fileStore.writeBytes(claimPath(path), toByteArray(base64)),
    writeText: (path, text) => fileStore.writeText(claimPath(path), text),
    copyFile: (sourceUri, path) => fileStore.copyFile(sourceUri, claimPath(path)),
    moveFile: (sourcePath, path) => fileStore.moveFile(resolvePath(sourcePath), claimPath(path)),
    readBase64: (path) => fileStore.readBase64(getUri(path)),
    readText: (path) => fileStore.readText(getUri(path)),
    deleteFile,
    hasWritten: (path) => writtenPaths.has(path),
    retainFiles,
  };
}

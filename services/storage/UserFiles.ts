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
  deleteFile(path: string): Promise<void>;
}

export function createUserFiles(fileStore: FileStore, uid: string): UserFiles {
  const resolvePath = (path: string): string => `${getUserDirectoryPath(uid)}/${path}`;
  const getUri = (path: string): string => fileStore.getUri(resolvePath(path));
  return {
    getUri,
    writeBytes: (path, bytes) => fileStore.writeBytes(resolvePath(path), bytes),
    writeBase64: (path, base64) => fileStore.writeBytes(resolvePath(path), toByteArray(base64)),
    writeText: (path, text) => fileStore.writeText(resolvePath(path), text),
    copyFile: (sourceUri, path) => fileStore.copyFile(sourceUri, resolvePath(path)),
    readBase64: (path) => fileStore.readBase64(getUri(path)),
    readText: (path) => fileStore.readText(getUri(path)),
    deleteFile: (path) => fileStore.deleteFile(resolvePath(path)),
  };
}

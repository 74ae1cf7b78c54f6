export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Completes the file and resolves to its URI. */
  close(): Promise<string>;
  /** Deletes what was written. */
  abort(): Promise<void>;
}

export interface FileEntry {
  path: string;
  byteCount: number;
}

/**
 * Files of the app's document directory. A `path` is relative to that directory, which can move
 * between launches; a `uri` is absolute and is never stored. A write creates missing directories,
 * replaces an existing file, leaves no partial file, and rejects with 'diskFull' or 'storageFailed'.
 */
export interface FileStore {
  getUri(path: string): string;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Opens a file in the cache directory, for sharing or export. The system may delete it later. */
  openTemporaryWriter(fileName: string): Promise<FileWriter>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  readText(uri: string): Promise<string>;
  /** Passes the file to `onChunk` in order, holding one chunk in memory at a time. */
  readChunks(uri: string, onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  /** Lists every file below `directoryPath`, recursively; an absent directory has none. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** An absent file is not an error. */
  deleteFile(path: string): Promise<void>;
  /** An absent directory is not an error. */
  deleteDirectory(directoryPath: string): Promise<void>;
}

import { File, FileMode } from 'expo-file-system';
import type { ArchiveFiles } from '../AccountServices';
import { deleteCachedMedia, deleteExports } from './cacheDirectories';
import { runStorageOperation } from './runStorageOperation';
import { waitForDelay } from './timers';

function readFileRange(uri: string, offset: number, byteCount: number): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const deviceArchiveFiles: ArchiveFiles = {
  async readRange(uri, offset, byteCount) {
    // File handles are synchronous; yielding lets touches and progress updates through.
    await waitForDelay(0);
    return runStorageOperation('readRange', () => readFileRange(uri, offset, byteCount));
  },
  deletePickedCopy: (uri) => runStorageOperation('deletePickedCopy', () => new File(uri).delete()),
  deleteExports,
  deleteCachedMedia,
};

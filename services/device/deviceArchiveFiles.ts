import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ArchiveFiles } from '../AccountServices';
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

/** Where the Expo modules write, on both platforms. Each recreates its directory when needed. */
const MEDIA_CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteCacheDirectories(directoryNames: string[]): Promise<void> {
  return runStorageOperation('deleteCacheDirectories', () => {
    for (const directoryName of directoryNames) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  });
}

export const deviceArchiveFiles: ArchiveFiles = {
  async readRange(uri, offset, byteCount) {
    // File handles are synchronous; yielding lets touches and progress updates through.
    await waitForDelay(0);
    return runStorageOperation('readRange', () => readFileRange(uri, offset, byteCount));
  },
  deletePickedCopy: (uri) => runStorageOperation('deletePickedCopy', () => new File(uri).delete()),
  deleteExports: () => deleteCacheDirectories(['exports']),
  deleteCachedMedia: () => deleteCacheDirectories(MEDIA_CACHE_DIRECTORY_NAMES),
};

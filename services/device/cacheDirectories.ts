import { Directory, Paths } from 'expo-file-system';
import { runStorageOperation } from './runStorageOperation';

export const EXPORT_DIRECTORY_NAME = 'exports';
export const STAGING_DIRECTORY_NAME = 'staging';

/** Where the Expo modules write, on both platforms. Each recreates its directory when needed. */
const MEDIA_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteCacheDirectories(directoryNames: string[]): Promise<void> {
  return runStorageOperation('deleteCacheDirectories', () => {
    for (const directoryName of directoryNames) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  });
}

export function deleteExports(): Promise<void> {
  return deleteCacheDirectories([EXPORT_DIRECTORY_NAME]);
}

/** Deletes the files of the camera, the pickers, the image processor and interrupted writes. */
export function deleteCachedMedia(): Promise<void> {
  return deleteCacheDirectories([...MEDIA_DIRECTORY_NAMES, STAGING_DIRECTORY_NAME]);
}

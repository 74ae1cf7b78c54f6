import type { FileEntry } from '../../services/FileStore';
import { getUserDirectoryPath } from '../../services/storage/UserFiles';
import type { UserSession } from '../UserSession';
import { STAGING_DIRECTORY_NAME } from './backupCollections';

/** Lists the user's files, with paths relative to the user's directory. */
export async function listUserFiles({ services, user }: UserSession): Promise<FileEntry[]> {
  const directoryPath = getUserDirectoryPath(user.uid);
  const files = await services.fileStore.listFiles(directoryPath);
  return files
    .map(({ path, byteCount }) => ({ path: path.slice(directoryPath.length + 1), byteCount }))
    .filter(({ path }) => !path.startsWith(`${STAGING_DIRECTORY_NAME}/`));
}

export function deleteStagedFiles({ services, user }: UserSession): Promise<void> {
  return services.fileStore.deleteDirectory(
    `${getUserDirectoryPath(user.uid)}/${STAGING_DIRECTORY_NAME}`,
  );
}

import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import { exportAccountDataCallable } from '../../common/callables/accountData';
import type { FileEntry } from '../../services/FileStore';
import { createRecordRepository, getUserKeyPrefix } from '../../services/storage/RecordRepository';
import {
  assertWithinSizeLimit,
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  getFileEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY_NAME,
  OTHER_VALUES_ENTRY_NAME,
  SERVER_DATA_ENTRY_NAME,
  type BackupManifest,
} from '../../utils/account/backupFormat';
import { trackProgress, type TaskControls } from '../../utils/account/trackProgress';
import { createZipWriter } from '../../utils/account/zip/createZipWriter';
import type { UserSession } from '../UserSession';
import { BACKUP_COLLECTIONS, listRecordPaths } from './backupCollections';
import { listUserFiles } from './listUserFiles';

/** An upper bound for the headers of one entry. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1024;

export interface ExportedBackup {
  uri: string;
  fileName: string;
  byteCount: number;
  hasServerData: boolean;
}

interface BackupContents {
  jsonEntries: Map<string, unknown>;
  files: FileEntry[];
}

/** Reads the raw value of each of the user's keys that is not in `exportedKeys`, by relative key. */
async function readOtherValues(
  { services: { keyValueStore }, user }: UserSession,
  exportedKeys: Set<string>,
): Promise<Record<string, string | null>> {
  const prefix = getUserKeyPrefix(user.uid);
  const keys = (await keyValueStore.listKeys(prefix))
    .map((key) => key.slice(prefix.length))
    .filter((key) => !exportedKeys.has(key));
  const values = await keyValueStore.readValues(keys.map((key) => prefix + key));
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

async function readDeviceContents(session: UserSession): Promise<BackupContents> {
  const { appInfo, keyValueStore } = session.services;
  const jsonEntries = new Map<string, unknown>();
  const exportedKeys = new Set<string>();
  const missingPaths = new Set<string>();
  for (const collection of BACKUP_COLLECTIONS) {
    const repository = createRecordRepository(keyValueStore, session.user.uid, collection);
    const { records } = await repository.readAll();
    jsonEntries.set(getRecordsEntryName(collection.name), records);
    for (const record of records) {
      exportedKeys.add(`${collection.name}/${record.id}`);
      for (const path of listRecordPaths(collection, record)) missingPaths.add(path);
    }
  }
  const files = await listUserFiles(session);
  for (const { path } of files) missingPaths.delete(path);

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    appVersion: appInfo.version,
    createdAt: Date.now(),
    missingPaths: [...missingPaths],
  };
  jsonEntries.set(MANIFEST_ENTRY_NAME, manifest);
  jsonEntries.set(OTHER_VALUES_ENTRY_NAME, await readOtherValues(session, exportedKeys));
  return { jsonEntries, files };
}

/** Resolves to null offline or when the call fails, since the device's data is the only copy. */
function fetchServerData({ services }: UserSession, signal: AbortSignal): Promise<object | null> {
  if (!services.connectivity.isOnline()) return Promise.resolve(null);
  return new Promise((resolve, reject) => {
    // A callable cannot be aborted, so a cancelled export only stops waiting for its reply.
    signal.addEventListener('abort', () => reject(new Error('The task was cancelled')));
    services.functions
      .callFunction(exportAccountDataCallable, {})
      .then(resolve, () => resolve(null));
  });
}

/**
 * Writes everything of the user to a ZIP in the cache directory, one chunk at a time, in place of
 * earlier exports. Rejects with 'backupTooLarge'.
 */
export async function writeBackupArchive(
  session: UserSession,
  controls: TaskControls,
): Promise<ExportedBackup> {
  const { archiveFiles, fileStore } = session.services;
  const serverData = await fetchServerData(session, controls.signal);
  const hasServerData = serverData !== null;
  const { jsonEntries, files } = await readDeviceContents(session);
  if (serverData) jsonEntries.set(SERVER_DATA_ENTRY_NAME, serverData);
  const jsonFiles = [...jsonEntries].map(([name, value]) => ({
    name,
    bytes: strToU8(JSON.stringify(value)),
  }));

  const sizes = [
    ...jsonFiles.map(({ bytes }) => bytes.length),
    ...files.map((file) => file.byteCount),
  ];
  const contentByteCount = sizes.reduce((sum, size) => sum + size, 0);
  assertWithinSizeLimit(contentByteCount + sizes.length * ENTRY_OVERHEAD_BYTE_COUNT);
  const countBytes = trackProgress(contentByteCount, controls);

  await archiveFiles.deleteExports();
  const fileName = `pixdrobe-backup-${dayjs().format('YYYY-MM-DD')}.zip`;
  const fileWriter = await fileStore.openTemporaryWriter(fileName);
  const zipWriter = createZipWriter((chunk) => {
    countBytes(chunk.length);
    return fileWriter.write(chunk);
  });
  try {
    for (const { name, bytes } of jsonFiles) {
      await zipWriter.addEntry(name, (writeChunk) => writeChunk(bytes));
    }
    for (const { path } of files) {
      await zipWriter.addEntry(getFileEntryName(path), (writeChunk) =>
        fileStore.readChunks(session.files.getUri(path), writeChunk),
      );
    }
    await zipWriter.finish();
  } catch (error) {
    await fileWriter.abort();
    throw error;
  }
  const uri = await fileWriter.close();
  return { uri, fileName, byteCount: await fileStore.getByteCount(uri), hasServerData };
}

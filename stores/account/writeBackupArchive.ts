import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import { exportAccountDataCallable } from '../../common/callables/accountData';
import {
  assertWithinSizeLimit,
  getFileEntryName,
  SERVER_DATA_ENTRY_NAME,
  type BackupPart,
} from '../../utils/account/backupFormat';
import { trackProgress, type TaskControls } from '../../utils/account/trackProgress';
import { createZipWriter } from '../../utils/account/zip/createZipWriter';
import type { UserSession } from '../UserSession';
import { planBackupPart, type BackupCursor, type BackupPartPlan } from './planBackupPart';

/** An upper bound for the headers of one entry. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1024;

export interface ExportedBackup extends BackupCursor {
  uri: string;
  fileName: string;
  byteCount: number;
  hasServerData: boolean;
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

function createFileName({ number, count }: BackupPart): string {
  const suffix = count > 1 ? `-part-${number}-of-${count}` : '';
  return `pixdrobe-backup-${dayjs().format('YYYY-MM-DD')}${suffix}.zip`;
}

/** Resolves to the URI of the ZIP. */
async function writeZip(
  session: UserSession,
  fileName: string,
  { jsonEntries, files }: BackupPartPlan,
  controls: TaskControls,
): Promise<string> {
  const { archiveFiles, fileStore } = session.services;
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
    await zipWriter.finishArchive();
  } catch (error) {
    await fileWriter.abort();
    throw error;
  }
  return fileWriter.close();
}

/**
 * Writes the part after `previousPart`, or the first, to a ZIP in the cache directory, one chunk at
 * a time and in place of earlier exports. Each part restores alone.
 */
export async function writeBackupArchive(
  session: UserSession,
  controls: TaskControls,
  previousPart: ExportedBackup | null = null,
): Promise<ExportedBackup> {
  const serverData = previousPart ? null : await fetchServerData(session, controls.signal);
  return session.files.retainFiles(async () => {
    const plan = await planBackupPart(session, previousPart);
    const { part, exportedKeys, jsonEntries } = plan;
    if (serverData) jsonEntries.set(SERVER_DATA_ENTRY_NAME, serverData);
    const fileName = createFileName(part);
    const uri = await writeZip(session, fileName, plan, controls);
    const byteCount = await session.services.fileStore.getByteCount(uri);
    const hasServerData = previousPart?.hasServerData ?? serverData !== null;
    return { uri, fileName, byteCount, hasServerData, part, exportedKeys };
  });
}

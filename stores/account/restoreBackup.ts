import { createRecordRepository } from '../../services/storage/RecordRepository';
import { getUserDirectoryPath } from '../../services/storage/UserFiles';
import { getFileEntryName } from '../../utils/account/backupFormat';
import { openBackupArchive, type BackupArchive } from '../../utils/account/openBackupArchive';
import { trackProgress, type TaskControls } from '../../utils/account/trackProgress';
import { setJobProgress } from '../aiJobs/aiJobStores';
import type { UserSession } from '../UserSession';
import { STAGING_DIRECTORY_NAME } from './backupCollections';
import { planRestore, type RestorePlan } from './planRestore';

export interface RestoreSummary {
  /** The number of added records, by collection name. */
  recordCounts: Record<string, number>;
  fileCount: number;
}

function getStagingPath(session: UserSession): string {
  return `${getUserDirectoryPath(session.user.uid)}/${STAGING_DIRECTORY_NAME}`;
}

/** Verifies every file of `plan`, and unpacks the required ones into the staging directory. */
async function stageFiles(
  session: UserSession,
  archive: BackupArchive,
  { archivePaths, requiredPaths }: RestorePlan,
  controls: TaskControls,
): Promise<void> {
  const sizes = archivePaths.map((path) => archive.getByteCount(getFileEntryName(path)));
  const countBytes = trackProgress(
    sizes.reduce((sum, size) => sum + size, 0),
    controls,
  );
  for (const path of archivePaths) {
    const writer = requiredPaths.has(path)
      ? await session.services.fileStore.openWriter(`${getStagingPath(session)}/${path}`)
      : null;
    try {
      await archive.readEntry(getFileEntryName(path), (chunk) => {
        countBytes(chunk.length);
        return writer?.write(chunk);
      });
    } catch (error) {
      await writer?.abort();
      throw error;
    }
    await writer?.close();
  }
}

/** Files go before records, so an interruption leaves whole records and a repeat adds the rest. */
async function applyPlan(session: UserSession, plan: RestorePlan): Promise<void> {
  const { fileStore, keyValueStore } = session.services;
  const { uid } = session.user;
  for (const path of plan.requiredPaths) {
    const destinationPath = `${getUserDirectoryPath(uid)}/${path}`;
    await fileStore.moveFile(`${getStagingPath(session)}/${path}`, destinationPath);
  }
  for (const [jobId, result] of plan.jobResultsById) setJobProgress(session, jobId, { result });
  for (const { collection, records } of plan.additions) {
    // Saving through the store would render every mounted list once per record.
    const repository = createRecordRepository(keyValueStore, uid, collection);
    try {
      for (const record of records) await repository.writeRecord(record);
    } finally {
      await session.getStore(collection.createStore).reload();
    }
  }
}

/**
 * Adds the records and files of the backup at `uri` that the phone lacks, and overwrites none.
 * Nothing changes until the whole backup is validated. It never calls the server.
 */
export async function restoreBackup(
  session: UserSession,
  uri: string,
  controls: TaskControls,
): Promise<RestoreSummary> {
  const { archiveFiles, fileStore } = session.services;
  const archive = await openBackupArchive({
    byteCount: await fileStore.getByteCount(uri),
    readRange: (offset, byteCount) => archiveFiles.readRange(uri, offset, byteCount),
  });
  const plan = await planRestore(session, archive);
  try {
    await stageFiles(session, archive, plan, controls);
    await applyPlan(session, plan);
  } finally {
    await fileStore.deleteDirectory(getStagingPath(session));
  }
  return {
    recordCounts: Object.fromEntries(
      plan.additions.map(({ collection, records }) => [collection.name, records.length]),
    ),
    fileCount: plan.requiredPaths.size,
  };
}

import { getUserDirectoryPath } from '../../services/storage/UserFiles';
import { getFileEntryName } from '../../utils/account/backupFormat';
import type { RestoreSummary } from '../../utils/account/describeRestore';
import { openBackupArchive, type BackupArchive } from '../../utils/account/openBackupArchive';
import { trackProgress, type TaskControls } from '../../utils/account/trackProgress';
import { setJobProgress } from '../aiJobs/aiJobStores';
import type { UserSession } from '../UserSession';
import { STAGING_DIRECTORY_NAME } from './backupCollections';
import { deleteStagedFiles } from './listUserFiles';
import type { AvatarChooser, CollectionMerge } from './mergeCollections';
import { planRestore, type RestorePlan } from './planRestore';
import { recordRestoredPart } from './restoredParts';

export interface RestoreControls extends TaskControls {
  chooseAvatar: AvatarChooser;
}

/** Verifies every file of `plan`, and unpacks the required ones into the staging directory. */
async function stageFiles(
  session: UserSession,
  archive: BackupArchive,
  { archivePaths, requiredPaths }: RestorePlan,
  controls: TaskControls,
): Promise<void> {
  const stagingPath = `${getUserDirectoryPath(session.user.uid)}/${STAGING_DIRECTORY_NAME}`;
  const sizes = archivePaths.map((path) => archive.getByteCount(getFileEntryName(path)));
  const countBytes = trackProgress(
    sizes.reduce((sum, size) => sum + size, 0),
    controls,
  );
  for (const path of archivePaths) {
    const writer = requiredPaths.has(path)
      ? await session.services.fileStore.openWriter(`${stagingPath}/${path}`)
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
  for (const path of plan.requiredPaths) {
    await session.files.moveFile(`${STAGING_DIRECTORY_NAME}/${path}`, path);
  }
  for (const [jobId, result] of plan.jobResultsById) setJobProgress(session, jobId, { result });
  for (const { collection, additions, updates, deletedIds } of plan.merges) {
    const store = session.getStore(collection.createStore);
    const versions = [...additions, ...updates];
    if (versions.length > 0) await store.importVersions(versions);
    await store.deleteRecords(deletedIds);
  }
}

/**
 * Merges the backup at `uri` into the phone's data: of two versions of a record, the newer edit
 * stays. Nothing changes until the whole backup is validated. It never calls the server.
 */
export async function restoreBackup(
  session: UserSession,
  uri: string,
  controls: RestoreControls,
): Promise<RestoreSummary> {
  const { archiveFiles, fileStore } = session.services;
  const archive = await openBackupArchive({
    byteCount: await fileStore.getByteCount(uri),
    readRange: (offset, byteCount) => archiveFiles.readRange(uri, offset, byteCount),
  });
  return session.enqueueTask('userFiles', async () => {
    const plan = await planRestore(session, archive, controls.chooseAvatar);
    try {
      await stageFiles(session, archive, plan, controls);
      await applyPlan(session, plan);
    } finally {
      await deleteStagedFiles(session);
    }
    const countByCollection = (
      countRecords: (merge: CollectionMerge) => number,
    ): Record<string, number> =>
      Object.fromEntries(plan.merges.map((merge) => [merge.collection.name, countRecords(merge)]));
    const { part } = archive.manifest;
    return {
      addedCounts: countByCollection(({ additions }) => additions.length),
      updatedCounts: countByCollection(({ updates }) => updates.length),
      keptCounts: countByCollection(({ keptCount }) => keptCount),
      fileCount: plan.requiredPaths.size,
      missingPartNumbers: part ? await recordRestoredPart(session, part) : [],
    };
  });
}

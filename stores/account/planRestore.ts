import { aiJobResultSchema, type AiJobResult } from '../../common/aiJobs';
import { AppError } from '../../common/errors';
import type { RecordVersion, StoredRecord } from '../../services/storage/RecordRepository';
import { getFileEntryName } from '../../utils/account/backupFormat';
import type { BackupArchive } from '../../utils/account/openBackupArchive';
import { AI_JOB_COLLECTION } from '../aiJobs/aiJobStores';
import type { UserSession } from '../UserSession';
import { BACKUP_COLLECTIONS, listRecordPaths, type BackupCollection } from './backupCollections';
import { listUserFiles } from './listUserFiles';
import {
  mergeCollections,
  type AvatarChooser,
  type CollectionMerge,
  type CollectionSides,
} from './mergeCollections';
import { readArchiveVersions } from './readArchiveVersions';

export interface RestorePlan {
  merges: CollectionMerge[];
  /** Every file of the archive's records. */
  archivePaths: string[];
  /** The files of `archivePaths` that the phone lacks and will use, or that an update replaces. */
  requiredPaths: Set<string>;
  jobResultsById: Map<string, AiJobResult>;
}

function listPaths(
  collection: BackupCollection,
  versions: RecordVersion<StoredRecord>[],
): string[] {
  return versions.flatMap(({ record }) => listRecordPaths(collection, record));
}

/** Deleting a record deletes its files without regard to other collections. */
function assertUnsharedPaths(allSides: CollectionSides[]): void {
  const collectionsByPath = new Map<string, BackupCollection>();
  for (const { collection, phoneVersions, archiveVersions } of allSides) {
    for (const path of listPaths(collection, [...phoneVersions, ...archiveVersions])) {
      const owner = collectionsByPath.get(path) ?? collection;
      if (owner !== collection) {
        const message = `path "${path}" of ${collection.name} belongs to ${owner.name}`;
        throw new AppError('backupUnsafePath', message);
      }
      collectionsByPath.set(path, collection);
    }
  }
}

/** Reads the result of each job that `merge` adds, and drops the jobs whose content was lost. */
async function takeJobResults(
  archive: BackupArchive,
  merge: CollectionMerge,
): Promise<Map<string, AiJobResult>> {
  const resultsById = new Map<string, AiJobResult>();
  const lostIds = new Set<string>();
  for (const { record } of merge.additions) {
    const { id, photoPath, resultPath } = AI_JOB_COLLECTION.schema.parse(record);
    const requiredPath = resultPath ?? photoPath;
    if (!requiredPath || archive.manifest.missingPaths.includes(requiredPath)) lostIds.add(id);
    else if (resultPath) {
      resultsById.set(id, await archive.readJson(getFileEntryName(resultPath), aiJobResultSchema));
    }
  }
  merge.additions = merge.additions.filter(({ record }) => !lostIds.has(record.id));
  return resultsById;
}

/** Validates every record of `archive` and works out what a merge changes. It writes nothing. */
export async function planRestore(
  session: UserSession,
  archive: BackupArchive,
  chooseAvatar: AvatarChooser,
): Promise<RestorePlan> {
  const allSides: CollectionSides[] = [];
  for (const collection of BACKUP_COLLECTIONS) {
    const phoneVersions = await session.getStore(collection.createStore).readVersions();
    const archiveVersions = await readArchiveVersions(session, archive, collection);
    allSides.push({ collection, phoneVersions, archiveVersions });
  }
  assertUnsharedPaths(allSides);
  const merges = await mergeCollections(allSides, chooseAvatar);
  const jobMerge = merges.find(({ collection }) => collection.name === AI_JOB_COLLECTION.name);
  const jobResultsById = jobMerge
    ? await takeJobResults(archive, jobMerge)
    : new Map<string, AiJobResult>();

  const missingPaths = new Set(archive.manifest.missingPaths);
  const archivePaths = [
    ...new Set(allSides.flatMap((sides) => listPaths(sides.collection, sides.archiveVersions))),
  ].filter((path) => !missingPaths.has(path));
  const usedPaths = new Set([
    ...allSides.flatMap(({ collection, phoneVersions }) => listPaths(collection, phoneVersions)),
    ...merges.flatMap(({ collection, additions }) => listPaths(collection, additions)),
  ]);
  for (const { path } of await listUserFiles(session)) usedPaths.delete(path);
  const updatedPaths = new Set(
    merges.flatMap(({ collection, updates }) => listPaths(collection, updates)),
  );
  const requiredPaths = new Set(
    archivePaths.filter((path) => usedPaths.has(path) || updatedPaths.has(path)),
  );
  return { merges, archivePaths, requiredPaths, jobResultsById };
}

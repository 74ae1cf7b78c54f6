import { z } from 'zod';
import { aiJobResultSchema, type AiJobResult } from '../../common/aiJobs';
import { AppError } from '../../common/errors';
import { createRecordRepository, type StoredRecord } from '../../services/storage/RecordRepository';
import {
  assertSafeRecord,
  getFileEntryName,
  getRecordsEntryName,
} from '../../utils/account/backupFormat';
import type { BackupArchive } from '../../utils/account/openBackupArchive';
import { AI_JOB_COLLECTION } from '../aiJobs/aiJobStores';
import type { UserSession } from '../UserSession';
import { BACKUP_COLLECTIONS, listRecordPaths, type BackupCollection } from './backupCollections';
import { listUserFiles } from './listUserFiles';

export interface RestorePlan {
  /** The records whose IDs the phone does not have. */
  additions: { collection: BackupCollection; records: StoredRecord[] }[];
  /** Every file of the archive's records. */
  archivePaths: string[];
  /** The files of `archivePaths` that the phone lacks and will use. */
  requiredPaths: Set<string>;
  jobResultsById: Map<string, AiJobResult>;
}

async function readArchiveRecords(
  archive: BackupArchive,
  collection: BackupCollection,
): Promise<StoredRecord[]> {
  const entryName = getRecordsEntryName(collection.name);
  if (collection.isOptional && !archive.hasEntry(entryName)) return [];
  const records = await archive.readJson(entryName, z.array(collection.schema));
  for (const record of records) assertSafeRecord(record.id, listRecordPaths(collection, record));
  return records.flatMap((record) =>
    collection.prepareRecord ? (collection.prepareRecord(record) ?? []) : record,
  );
}

async function readJobResults(
  archive: BackupArchive,
  jobs: StoredRecord[],
): Promise<Map<string, AiJobResult>> {
  const resultsById = new Map<string, AiJobResult>();
  for (const { id, resultPath } of z.array(AI_JOB_COLLECTION.schema).parse(jobs)) {
    if (!resultPath || archive.manifest.missingPaths.includes(resultPath)) continue;
    resultsById.set(id, await archive.readJson(getFileEntryName(resultPath), aiJobResultSchema));
  }
  return resultsById;
}

/** Validates every record of `archive` and works out what a merge by ID adds. It writes nothing. */
export async function planRestore(
  session: UserSession,
  archive: BackupArchive,
): Promise<RestorePlan> {
  const { keyValueStore } = session.services;
  const additions: RestorePlan['additions'] = [];
  const archivePaths = new Set<string>();
  const collectionsByPath = new Map<string, BackupCollection>();
  let jobResultsById = new Map<string, AiJobResult>();

  for (const collection of BACKUP_COLLECTIONS) {
    const listPaths = (records: StoredRecord[]): string[] =>
      records.flatMap((record) => listRecordPaths(collection, record));
    const repository = createRecordRepository(keyValueStore, session.user.uid, collection);
    const { records: phoneRecords } = await repository.readAll();
    const phoneIds = new Set(phoneRecords.map(({ id }) => id));
    const archiveRecords = await readArchiveRecords(archive, collection);
    let records = archiveRecords.filter(({ id }) => !phoneIds.has(id));
    if (collection.name === AI_JOB_COLLECTION.name) {
      jobResultsById = await readJobResults(archive, records);
      records = records.filter(({ id }) => jobResultsById.has(id));
    }
    additions.push({ collection, records });

    for (const path of listPaths(archiveRecords)) archivePaths.add(path);
    for (const path of listPaths([...phoneRecords, ...records])) {
      // Deleting a record deletes its files without regard to other collections.
      const owner = collectionsByPath.get(path) ?? collection;
      if (owner !== collection) {
        const message = `path "${path}" of ${collection.name} belongs to ${owner.name}`;
        throw new AppError('backupUnsafePath', message);
      }
      collectionsByPath.set(path, collection);
    }
  }

  for (const path of archive.manifest.missingPaths) archivePaths.delete(path);
  const requiredPaths = new Set([...archivePaths].filter((path) => collectionsByPath.has(path)));
  for (const { path } of await listUserFiles(session)) requiredPaths.delete(path);
  return { additions, archivePaths: [...archivePaths], requiredPaths, jobResultsById };
}

import { z } from 'zod';
import {
  decodeVersion,
  parseVersion,
  type RecordVersion,
  type StoredRecord,
} from '../../services/storage/RecordRepository';
import {
  assertSafeRecord,
  getRecordsEntryName,
  OTHER_VALUES_ENTRY_NAME,
} from '../../utils/account/backupFormat';
import type { BackupArchive } from '../../utils/account/openBackupArchive';
import type { UserSession } from '../UserSession';
import { listRecordPaths, type BackupCollection } from './backupCollections';

async function readStoredVersions(
  archive: BackupArchive,
  { name, schema, isOptional }: BackupCollection,
): Promise<RecordVersion<StoredRecord>[]> {
  const entryName = getRecordsEntryName(name);
  if (!isOptional || archive.hasEntry(entryName)) {
    return archive.readJson(
      entryName,
      z.array(z.unknown().transform((value) => decodeVersion(schema, value))),
    );
  }
  // An earlier release exported the collections that it did not restore as text.
  if (!archive.hasEntry(OTHER_VALUES_ENTRY_NAME)) return [];
  const otherValues = await archive.readJson(
    OTHER_VALUES_ENTRY_NAME,
    z.record(z.string(), z.string().nullable()),
  );
  return Object.entries(otherValues).flatMap(([key, json]) =>
    json && key.startsWith(`${name}/`) ? (parseVersion(schema, json) ?? []) : [],
  );
}

/** Validates the archive's records of `collection`, and returns them as a restore would store them. */
export async function readArchiveVersions(
  session: UserSession,
  archive: BackupArchive,
  collection: BackupCollection,
): Promise<RecordVersion<StoredRecord>[]> {
  const versions = await readStoredVersions(archive, collection);
  return versions.flatMap(({ record, editedAt }) => {
    assertSafeRecord(record.id, listRecordPaths(collection, record));
    const preparedRecord = collection.prepareRecord
      ? collection.prepareRecord(record, session, archive.manifest.createdAt)
      : record;
    return preparedRecord ? { record: preparedRecord, editedAt } : [];
  });
}

import type { FileEntry } from '../../services/FileStore';
import { encodeVersion } from '../../services/storage/RecordRepository';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  getFileEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY_NAME,
  OTHER_VALUES_ENTRY_NAME,
  type BackupManifest,
  type BackupPart,
} from '../../utils/account/backupFormat';
import { splitIntoParts } from '../../utils/account/splitIntoParts';
import type { UserSession } from '../UserSession';
import { BACKUP_COLLECTIONS, listRecordPaths } from './backupCollections';
import { readDeviceContents, type DeviceContents, type DeviceRecord } from './readDeviceContents';

/** How far an export has come with a part. */
export interface BackupCursor {
  part: BackupPart;
  /** The keys of the units in this part and the earlier ones. */
  exportedKeys: ReadonlySet<string>;
}

export interface BackupPartPlan extends BackupCursor {
  jsonEntries: Map<string, unknown>;
  files: FileEntry[];
}

/** What cannot be split between parts: a record with its files, or a file of no readable record. */
interface BackupUnit {
  key: string;
  record: DeviceRecord | null;
  paths: string[];
  byteCount: number;
}

function listUnits({ records, files }: DeviceContents): BackupUnit[] {
  // Each file counts once, for the first unit that names it.
  const sizesByPath = new Map(files.map(({ path, byteCount }) => [path, byteCount]));
  const createUnit = (key: string, record: DeviceRecord | null, paths: string[]): BackupUnit => {
    const byteCount = paths.reduce((sum, path) => sum + (sizesByPath.get(path) ?? 0), 0);
    for (const path of paths) sizesByPath.delete(path);
    return { key, record, paths, byteCount };
  };
  const recordUnits = records.map((record) =>
    createUnit(record.key, record, listRecordPaths(record.collection, record.record)),
  );
  const fileUnits = [...sizesByPath.keys()].map((path) =>
    createUnit(getFileEntryName(path), null, [path]),
  );
  return [...recordUnits, ...fileUnits];
}

/** Chooses the contents of the part after `cursor`, or of the first, from what the phone holds now. */
export async function planBackupPart(
  session: UserSession,
  cursor: BackupCursor | null,
): Promise<BackupPartPlan> {
  const { appInfo, createId } = session.services;
  const contents = await readDeviceContents(session);
  const remainingUnits = listUnits(contents).filter(({ key }) => !cursor?.exportedKeys.has(key));
  const groups = splitIntoParts(remainingUnits);
  const part = cursor
    ? { ...cursor.part, number: cursor.part.number + 1 }
    : { backupId: createId(), number: 1, count: groups.length };
  const units = part.number === part.count ? remainingUnits : groups[0];

  const records = units.flatMap(({ record }) => record ?? []);
  const jsonEntries = new Map<string, unknown>(
    BACKUP_COLLECTIONS.map((collection) => [
      getRecordsEntryName(collection.name),
      records.filter((record) => record.collection === collection).map(encodeVersion),
    ]),
  );
  const missingPaths = new Set(units.flatMap(({ paths }) => paths));
  const files = contents.files.filter(({ path }) => missingPaths.has(path));
  for (const { path } of files) missingPaths.delete(path);
  jsonEntries.set(MANIFEST_ENTRY_NAME, {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    appVersion: appInfo.version,
    createdAt: Date.now(),
    missingPaths: [...missingPaths],
    part,
  } satisfies BackupManifest);
  if (!cursor) jsonEntries.set(OTHER_VALUES_ENTRY_NAME, contents.otherValues);

  const exportedKeys = new Set([...(cursor?.exportedKeys ?? []), ...units.map(({ key }) => key)]);
  return { part, exportedKeys, jsonEntries, files };
}

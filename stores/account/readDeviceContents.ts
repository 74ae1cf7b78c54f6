import type { FileEntry } from '../../services/FileStore';
import {
  getUserKeyPrefix,
  parseVersion,
  type RecordVersion,
  type StoredRecord,
} from '../../services/storage/RecordRepository';
import { SIGN_IN_MARKER_KEY } from '../../services/storage/signInMarkers';
import type { UserSession } from '../UserSession';
import { BACKUP_COLLECTIONS, type BackupCollection } from './backupCollections';
import { listUserFiles } from './listUserFiles';

/** Matches a JSON string that could be a file's path. */
const QUOTED_PATH_PATTERN = /"[^"/\s]+\/[^"\s]+"/g;
/** Touches get through between two reads, while a large closet is parsed. */
const KEYS_PER_READ = 100;

export interface DeviceRecord extends RecordVersion<StoredRecord> {
  /** Relative to the user's key prefix. */
  key: string;
  collection: BackupCollection;
}

export interface DeviceContents {
  records: DeviceRecord[];
  /** Unreadable records, and values outside `BACKUP_COLLECTIONS`, as text by relative key. */
  otherValues: Record<string, string>;
  /** The files that a stored value names, or that an unreadable record may own. */
  files: FileEntry[];
  orphanPaths: string[];
}

/** Work in progress can move a record between collections, so this reads until no key is new. */
async function readValues(
  { services: { keyValueStore }, user }: UserSession,
  onValue: (relativeKey: string, json: string) => void,
): Promise<void> {
  const prefix = getUserKeyPrefix(user.uid);
  const readKeys = new Set<string>();
  for (;;) {
    const newKeys = (await keyValueStore.listKeys(prefix)).filter((key) => !readKeys.has(key));
    if (newKeys.length === 0) return;
    for (let offset = 0; offset < newKeys.length; offset += KEYS_PER_READ) {
      const keys = newKeys.slice(offset, offset + KEYS_PER_READ);
      for (const [index, json] of (await keyValueStore.readValues(keys)).entries()) {
        readKeys.add(keys[index]);
        if (json !== null) onValue(keys[index].slice(prefix.length), json);
      }
    }
  }
}

function getDirectoryName(path: string): string {
  return path.split('/')[0];
}

/** Reads all of the user's data except credentials, and works out which files have no owner. */
export async function readDeviceContents(session: UserSession): Promise<DeviceContents> {
  const contents: DeviceContents = { records: [], otherValues: {}, files: [], orphanPaths: [] };
  const namedPaths = new Set<string>();
  const protectedDirectoryNames = new Set<string>();
  await readValues(session, (key, json) => {
    if (key === SIGN_IN_MARKER_KEY) return;
    for (const quotedPath of json.match(QUOTED_PATH_PATTERN) ?? []) {
      namedPaths.add(quotedPath.slice(1, -1));
    }
    const collection = BACKUP_COLLECTIONS.find(({ name }) => name === getDirectoryName(key));
    const version = collection && parseVersion(collection.schema, json);
    if (version) {
      contents.records.push({ ...version, key, collection });
    } else {
      contents.otherValues[key] = json;
      protectedDirectoryNames.add(collection?.directoryName ?? getDirectoryName(key));
    }
  });
  for (const file of await listUserFiles(session)) {
    const hasOwner =
      namedPaths.has(file.path) || protectedDirectoryNames.has(getDirectoryName(file.path));
    if (hasOwner) contents.files.push(file);
    else contents.orphanPaths.push(file.path);
  }
  return contents;
}

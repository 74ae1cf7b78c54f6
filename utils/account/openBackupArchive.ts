import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { AppError, type ErrorCode } from '../../common/errors';
import {
  assertWithinSizeLimit,
  BACKUP_FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type BackupManifest,
} from './backupFormat';
import { listZipEntries, type ZipEntry } from './zip/listZipEntries';
import { readZipEntry, type ChunkHandler } from './zip/readZipEntry';
import type { ZipSource } from './zip/ZipSource';

/** A JSON entry is held in memory whole. */
const MAX_JSON_BYTE_COUNT = 64 * 1024 * 1024;
const ESCAPING_NAME_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;

/** Names are relative to the manifest. A missing or corrupt entry gives 'backupTruncated'. */
export interface BackupArchive {
  manifest: BackupManifest;
  hasEntry(name: string): boolean;
  getByteCount(name: string): number;
  readEntry(name: string, onChunk: ChunkHandler): Promise<void>;
  readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value>;
}

/** Maps the entries by name, without the wrapping directories that a desktop tool adds. */
function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const entriesByName = new Map(entries.map((entry) => [entry.name.replace(/\\/g, '/'), entry]));
  const names = [...entriesByName.keys()];
  const unsafeName = names.find((name) => ESCAPING_NAME_PATTERN.test(name));
  if (unsafeName) {
    throw new AppError('backupUnsafePath', `Entry "${unsafeName}" is absolute or contains ".."`);
  }
  const manifestName = names
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`))
    .sort((first, second) => first.length - second.length)
    .at(0);
  if (!manifestName) throw new AppError('backupForeign', `No entry is ${MANIFEST_ENTRY_NAME}`);
  const rootPrefix = manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
  return new Map(
    [...entriesByName]
      .filter(([name]) => name.startsWith(rootPrefix))
      .map(([name, entry]) => [name.slice(rootPrefix.length), entry]),
  );
}

function parseJson<Value>(
  name: string,
  json: string,
  schema: z.ZodType<Value>,
  failureCode: ErrorCode,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new AppError(failureCode, `Entry "${name}" does not match its schema`, { cause: error });
  }
}

/** Checks the size, the entry names and the manifest. Rejects with one of the backup error codes. */
export async function openBackupArchive(source: ZipSource): Promise<BackupArchive> {
  assertWithinSizeLimit(source.byteCount);
  const entries = await listZipEntries(source);
  const entriesByName = indexEntries(entries);
  assertWithinSizeLimit(entries.reduce((sum, entry) => sum + entry.byteCount, 0));

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(name);
    if (!entry) throw new AppError('backupTruncated', `Entry "${name}" is missing`);
    return entry;
  }

  async function readText(name: string): Promise<string> {
    const entry = getEntry(name);
    assertWithinSizeLimit(entry.byteCount, MAX_JSON_BYTE_COUNT);
    const bytes = new Uint8Array(entry.byteCount);
    let offset = 0;
    await readZipEntry(source, entry, (chunk) => {
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    return strFromU8(bytes);
  }

  const manifestJson = await readText(MANIFEST_ENTRY_NAME);
  const { version } = parseJson(
    MANIFEST_ENTRY_NAME,
    manifestJson,
    manifestHeaderSchema,
    'backupForeign',
  );
  if (version > BACKUP_FORMAT_VERSION) {
    throw new AppError('backupNewerFormat', `version ${version} exceeds ${BACKUP_FORMAT_VERSION}`);
  }
  return {
    manifest: parseJson(MANIFEST_ENTRY_NAME, manifestJson, manifestSchema, 'backupTruncated'),
    hasEntry: (name) => entriesByName.has(name),
    getByteCount: (name) => getEntry(name).byteCount,
    readEntry: (name, onChunk) => readZipEntry(source, getEntry(name), onChunk),
    readJson: async (name, schema) =>
      parseJson(name, await readText(name), schema, 'backupTruncated'),
  };
}

// The layout of a backup. docs/account-data.md describes it.
import { z } from 'zod';
import { AppError } from '../../common/errors';

export const BACKUP_FORMAT_NAME = 'pixdrobe-backup';
/** Increment when the layout changes, or when a record can hold a value that older releases reject. */
export const BACKUP_FORMAT_VERSION = 2;
/** Applies to one ZIP file and to the sum of its entries. `ERROR_MESSAGES.backupTooLarge` states it. */
const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;
/** An export starts a new part past this size. The last part also takes what was added meanwhile. */
export const PART_BYTE_COUNT = 2_000_000_000;
const MAX_PART_COUNT = 1000;
/** IDs become parts of keys, file names and server paths. */
const ID_PATTERN = /^[\w-]{1,128}$/;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const SERVER_DATA_ENTRY_NAME = 'account.json';
export const OTHER_VALUES_ENTRY_NAME = 'other-records.json';

export function getRecordsEntryName(collectionName: string): string {
  return `records/${collectionName}.json`;
}

export function getFileEntryName(path: string): string {
  return `files/${path}`;
}

/** The fields that the manifest has in every version. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.number().int().positive(),
});

const backupPartSchema = z.object({
  /** The same in every part of one export. */
  backupId: z.string().regex(ID_PATTERN),
  /** From 1 to `count`. */
  number: z.number().int().positive(),
  count: z.number().int().positive().max(MAX_PART_COUNT),
});
export type BackupPart = z.infer<typeof backupPartSchema>;

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: z.number(),
  /** Files that a record names but that the exporting phone no longer had. */
  missingPaths: z.array(z.string()),
  /** Absent in the backups of format 1, which are one file. */
  part: backupPartSchema.optional(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export function assertWithinSizeLimit(byteCount: number, limit = MAX_BACKUP_BYTE_COUNT): void {
  if (byteCount > limit) {
    throw new AppError('backupTooLarge', `byteCount ${byteCount} exceeds the limit ${limit}`);
  }
}

/** Directories have no dot and files have one, so a file can never replace a directory. */
const PATH_PATTERN = /^([\w-]{1,64}\/){1,4}[\w-]{1,200}\.\w{1,16}$/;

/** Throws 'backupUnsafePath' unless `id` and `paths` stay inside the user's keys and directory. */
export function assertSafeRecord(id: string, paths: string[]): void {
  if (!ID_PATTERN.test(id)) {
    throw new AppError('backupUnsafePath', `id "${id}" does not match ${ID_PATTERN}`);
  }
  for (const path of paths) {
    if (!PATH_PATTERN.test(path)) {
      throw new AppError('backupUnsafePath', `path "${path}" does not match ${PATH_PATTERN}`);
    }
  }
}

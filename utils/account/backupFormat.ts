// The layout of a backup. docs/account-data.md describes it.
import { z } from 'zod';
import { AppError } from '../../common/errors';

export const BACKUP_FORMAT_NAME = 'pixdrobe-backup';
/** Increment when the layout changes, or when a record can hold a value that older releases reject. */
export const BACKUP_FORMAT_VERSION = 1;
/** Applies to the ZIP file and to the sum of its entries. `ERROR_MESSAGES.backupTooLarge` states it. */
const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;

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

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: z.number(),
  /** Files that a record names but that the exporting phone no longer had. */
  missingPaths: z.array(z.string()),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export function assertWithinSizeLimit(byteCount: number, limit = MAX_BACKUP_BYTE_COUNT): void {
  if (byteCount > limit) {
    throw new AppError('backupTooLarge', `byteCount ${byteCount} exceeds the limit ${limit}`);
  }
}

/** IDs become parts of keys, file names and server paths. */
const ID_PATTERN = /^[\w-]{1,128}$/;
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

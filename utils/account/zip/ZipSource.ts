import { AppError } from '../../../common/errors';

/** A ZIP file with random access. */
export interface ZipSource {
  byteCount: number;
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Reads exactly `byteCount` bytes. Rejects with 'backupTruncated' when the file has fewer. */
export async function readExactRange(
  source: ZipSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (byteCount === 0) return new Uint8Array(0);
  const isInside = offset >= 0 && offset + byteCount <= source.byteCount;
  const bytes = isInside ? await source.readRange(offset, byteCount) : null;
  if (bytes?.length !== byteCount) {
    throw new AppError('backupTruncated', `No ${byteCount} bytes at offset ${offset}`);
  }
  return bytes;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { AppError } from '../../../common/errors';
import type { ZipEntry } from './listZipEntries';
import { createView, readExactRange, type ZipSource } from './ZipSource';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_SIZE = 30;
const READ_SIZE = 512 * 1024;
/** Deflate expands by up to 1,032 times, so one step yields at most 17 MB. */
const INFLATE_STEP_SIZE = 16 * 1024;

export type ChunkHandler = (chunk: Uint8Array) => Promise<void> | void;

async function readEntryData(
  source: ZipSource,
  { headerOffset, compressedByteCount }: ZipEntry,
  onChunk: ChunkHandler,
): Promise<void> {
  const header = createView(await readExactRange(source, headerOffset, LOCAL_HEADER_SIZE));
  const dataOffset =
    headerOffset + LOCAL_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
  for (let offset = 0; offset < compressedByteCount; offset += READ_SIZE) {
    const byteCount = Math.min(READ_SIZE, compressedByteCount - offset);
    await onChunk(await readExactRange(source, dataOffset + offset, byteCount));
  }
}

function createInflatingHandler(entryName: string, onChunk: ChunkHandler): ChunkHandler {
  const outputs: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputs.push(output));
  return async (input) => {
    for (let offset = 0; offset < input.length; offset += INFLATE_STEP_SIZE) {
      try {
        inflate.push(input.subarray(offset, offset + INFLATE_STEP_SIZE));
      } catch (error) {
        const message = `Entry "${entryName}" has an invalid deflate stream`;
        throw new AppError('backupTruncated', message, { cause: error });
      }
      for (const output of outputs.splice(0)) await onChunk(output);
    }
  };
}

/**
 * Passes the content of `entry` to `onChunk` in order, and never more than its declared size.
 * Rejects with 'backupTruncated' when the size or the checksum differs from the declared one.
 */
export async function readZipEntry(
  source: ZipSource,
  entry: ZipEntry,
  onChunk: ChunkHandler,
): Promise<void> {
  const { name, isEncrypted, compressionMethod } = entry;
  if (isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    const message = `Entry "${name}" has compressionMethod ${compressionMethod}, isEncrypted ${isEncrypted}`;
    throw new AppError('backupEncrypted', message);
  }
  let byteCount = 0;
  let crc32 = 0;
  const handleContent: ChunkHandler = (chunk) => {
    byteCount += chunk.length;
    crc32 = updateCrc32(chunk, crc32);
    if (byteCount > entry.byteCount) {
      throw new AppError('backupTruncated', `Entry "${name}" exceeds its ${entry.byteCount} bytes`);
    }
    return onChunk(chunk);
  };

  const isStored = compressionMethod === STORE_METHOD;
  await readEntryData(
    source,
    entry,
    isStored ? handleContent : createInflatingHandler(name, handleContent),
  );
  if (byteCount !== entry.byteCount || crc32 >>> 0 !== entry.crc32) {
    throw new AppError(
      'backupTruncated',
      `Entry "${name}" has ${byteCount} bytes with crc32 ${crc32 >>> 0}, expected ${entry.byteCount} with ${entry.crc32}`,
    );
  }
}

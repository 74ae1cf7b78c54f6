// This reader finds entries through the central directory (PKWARE's APPNOTE.TXT, section 4.3).
// The libraries that can read a ZIP in parts fail on a phone:
// - fflate's streaming Unzip ends an entry at the next header signature, which also occurs by
//   chance inside photos and videos.
// - @zip.js/zip.js 2.54 has an import() marked webpackIgnore. Expo's Metro leaves it in the bundle,
//   which the Hermes compiler then rejects.
// - unzipit 2.1 inflates with DecompressionStream, which Expo lacks, and checks no CRC-32.
import { strFromU8 } from 'fflate';
import { AppError } from '../../../common/errors';
import { createView, readExactRange, type ZipSource } from './ZipSource';

const LOCAL_HEADER_BYTES = [0x50, 0x4b, 0x03, 0x04];
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_SIZE = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
/** Enough for about 200,000 entries. */
const MAX_DIRECTORY_SIZE = 32 * 1024 * 1024;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function createMissingEndError(source: ZipSource): Promise<AppError> {
  const firstBytes = await readExactRange(source, 0, Math.min(source.byteCount, 4));
  const startsLikeZip = firstBytes.every((byte, index) => byte === LOCAL_HEADER_BYTES[index]);
  const code = startsLikeZip ? 'backupTruncated' : 'backupForeign';
  return new AppError(code, `No end of central directory record in ${source.byteCount} bytes`);
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; size: number }> {
  const maxTailSize = ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE;
  const tailSize = Math.min(source.byteCount, maxTailSize);
  const tail = createView(await readExactRange(source, source.byteCount - tailSize, tailSize));
  let endOffset = tailSize - END_RECORD_SIZE;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw await createMissingEndError(source);

  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = getUint64(tail, locatorOffset + 8);
    const record = createView(await readExactRange(source, recordOffset, ZIP64_END_RECORD_SIZE));
    return { size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces the placeholders of `entry` with the values in its extra fields. */
function applyZip64Field(entry: ZipEntry, extraFields: DataView): void {
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength) {
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) break;
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const fieldName of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
    if (entry[fieldName] !== ZIP64_PLACEHOLDER || offset + 8 > extraFields.byteLength) continue;
    entry[fieldName] = getUint64(extraFields, offset);
    offset += 8;
  }
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const header = createView(directory.subarray(offset, offset + CENTRAL_HEADER_SIZE));
    const isComplete = header.byteLength === CENTRAL_HEADER_SIZE;
    if (!isComplete || header.getUint32(0, true) !== CENTRAL_HEADER_SIGNATURE) {
      throw new AppError('backupTruncated', `No central header at directory offset ${offset}`);
    }
    const nameOffset = offset + CENTRAL_HEADER_SIZE;
    const extraOffset = nameOffset + header.getUint16(28, true);
    const commentOffset = extraOffset + header.getUint16(30, true);
    const entry: ZipEntry = {
      // A backup's own names are ASCII, so Latin-1 decoding suits every encoding of a wrapper's name.
      name: strFromU8(directory.subarray(nameOffset, extraOffset), true),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      crc32: header.getUint32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    applyZip64Field(entry, createView(directory.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + header.getUint16(32, true);
  }
  return entries;
}

/** Rejects with 'backupForeign', 'backupTruncated' or 'backupTooLarge'. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const { offset, size } = await locateDirectory(source);
  if (size > MAX_DIRECTORY_SIZE) {
    throw new AppError(
      'backupTooLarge',
      `Central directory size ${size} exceeds ${MAX_DIRECTORY_SIZE}`,
    );
  }
  return parseDirectory(await readExactRange(source, offset, size));
}

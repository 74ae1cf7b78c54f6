import sharp from 'sharp';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../../../common/aiJobs';
import { AppError } from '../../../common/errors';

/** The leading bytes of JPEG, PNG and WebP files, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;
/** Samsung phones end a scan's spectral range at 0, which a baseline decoder does not read. */
const SCAN_HEADER_WARNING = 'Invalid SOS parameters for sequential JPEG';
/** A scan header of three components, up to a spectral range that starts and ends at 0. */
const EMPTY_RANGE_PATTERN = /(?<header>ffda000c03.{12})0000/g;

/** A truncated file has a valid header; only decoding every row detects it. */
function decodeRows(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, { failOn: 'warning' }).extractChannel(0).raw().toBuffer();
}

/** Removes the cause of one warning. Tolerating all warnings would accept missing rows too. */
function repairScanHeaders(bytes: Buffer): Buffer {
  const hex = bytes.toString('hex').replace(EMPTY_RANGE_PATTERN, '$<header>003f');
  return Buffer.from(hex, 'hex');
}

function throwUndecodable(cause: unknown): never {
  throw new AppError('unsupportedImage', 'bytes cannot be decoded', { cause });
}

/** Rejects unless `bytes` is a complete JPEG, PNG or WebP image within the size limits. */
export async function validatePhoto(bytes: Buffer): Promise<void> {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('imageTooLarge', `byte count ${bytes.length} exceeds ${MAX_PHOTO_BYTES}`);
  }
  // sharp also parses SVG, TIFF and other formats, so the signature is checked before it runs.
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, SIGNATURE_LENGTH))) {
    throw new AppError('unsupportedImage', 'bytes has no JPEG, PNG or WebP signature');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUndecodable);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError('imageTooLarge', `size ${width}x${height} exceeds ${MAX_PHOTO_PIXELS} px`);
  }
  await decodeRows(bytes)
    .catch((error: Error) => {
      if (!error.message.includes(SCAN_HEADER_WARNING)) throw error;
      return decodeRows(repairScanHeaders(bytes));
    })
    .catch(throwUndecodable);
}

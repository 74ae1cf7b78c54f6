import { AppError } from '../../../common/errors';

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
/** Bounds the work and memory that a malformed file can cause. */
const MAX_CHILD_COUNT = 10_000;

/** A box of an MP4 or QuickTime file. Both buffers are views of the file. */
export interface VideoBox {
  type: string;
  header: Buffer;
  body: Buffer;
}

export function createVideoError(reason: string): AppError {
  return new AppError('unsupportedMedia', `Video is malformed: ${reason}`);
}

/** Splits `bytes`, a file or the body of a container box, into its boxes. */
export function parseBoxes(bytes: Buffer): VideoBox[] {
  const boxes: VideoBox[] = [];
  let offset = 0;
  // QuickTime may end a container with four zero bytes.
  while (offset + HEADER_SIZE <= bytes.length) {
    const sizeField = bytes.readUInt32BE(offset);
    const isLarge = sizeField === 1;
    const bodyStart = offset + (isLarge ? LARGE_HEADER_SIZE : HEADER_SIZE);
    const size = isLarge ? Number(bytes.readBigUInt64BE(offset + HEADER_SIZE)) : sizeField;
    const end = sizeField === 0 ? bytes.length : offset + size;
    if (end < bodyStart || end > bytes.length) {
      throw createVideoError(`box at offset ${offset} has size ${size}`);
    }
    if (boxes.length === MAX_CHILD_COUNT) {
      throw createVideoError(`box count exceeds ${MAX_CHILD_COUNT}`);
    }
    boxes.push({
      type: bytes.toString('latin1', offset + 4, offset + HEADER_SIZE),
      header: bytes.subarray(offset, bodyStart),
      body: bytes.subarray(bodyStart, end),
    });
    offset = end;
  }
  return boxes;
}

/** Returns the body of the box that the box types of `path` lead to. */
export function findBoxBody(bytes: Buffer, ...path: string[]): Buffer | undefined {
  return path.reduce<Buffer | undefined>(
    (body, type) => body && parseBoxes(body).find((box) => box.type === type)?.body,
    bytes,
  );
}

export function requireBoxBody(bytes: Buffer, ...path: string[]): Buffer {
  const body = findBoxBody(bytes, ...path);
  if (!body) throw createVideoError(`box ${path.join('/')} is missing`);
  return body;
}

/** Turns `box` into zero-filled padding of the same size, which keeps every file offset valid. */
export function eraseBox({ header, body }: VideoBox): void {
  header.write('free', 4, 'latin1');
  body.fill(0);
}

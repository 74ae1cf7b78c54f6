import { strFromU8, unzlibSync } from 'fflate';

const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const BIT_DEPTH_OFFSET = 24;
const COLOR_TYPE_OFFSET = 25;
const OPAQUE_ALPHA = 255;
/** Grey with alpha, and RGBA. */
const ALPHA_CHANNEL_INDEX_BY_COLOR_TYPE: Record<number, number | undefined> = { 4: 1, 6: 3 };

function readImageData(png: Uint8Array): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const compressedBytes: number[] = [];
  for (let offset = SIGNATURE_BYTE_COUNT; offset < png.length;) {
    const byteCount = view.getUint32(offset);
    if (strFromU8(png.subarray(offset + 4, offset + 8), true) === 'IDAT') {
      compressedBytes.push(...png.subarray(offset + 8, offset + 8 + byteCount));
    }
    offset += byteCount + CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return unzlibSync(Uint8Array.from(compressedBytes));
}

/** Returns the alpha, 0 to 255, of a tiny PNG's first pixel, which no row filter changes. */
export function readFirstPixelAlpha(png: Uint8Array): number {
  const channelIndex = ALPHA_CHANNEL_INDEX_BY_COLOR_TYPE[png[COLOR_TYPE_OFFSET]];
  if (channelIndex === undefined) return OPAQUE_ALPHA;
  // The row starts with its filter type, and 16-bit samples are big-endian.
  return readImageData(png)[1 + channelIndex * (png[BIT_DEPTH_OFFSET] / 8)];
}

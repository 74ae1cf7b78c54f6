import UPNG from '@pdf-lib/upng';
import type { RgbaImage } from '../common/rgbaImage';

/** UPNG's color count for an encoding without quantization. */
const LOSSLESS_COLOR_COUNT = 0;

/** UPNG reads whole buffers, and `bytes` can be a view of a larger one. */
function copyToBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** UPNG does not validate its input, so `png` must come from the platform's own encoder. */
export function decodePng(png: Uint8Array): RgbaImage {
  const image = UPNG.decode(copyToBuffer(png));
  const [pixels] = UPNG.toRGBA8(image);
  return { width: image.width, height: image.height, data: new Uint8Array(pixels) };
}

export function encodePng({ width, height, data }: RgbaImage): Uint8Array {
  return new Uint8Array(UPNG.encode([copyToBuffer(data)], width, height, LOSSLESS_COLOR_COUNT));
}

import type { RgbImage } from '../../../functions/src/ai/image/rgbImage';

/** `getColor` returns each pixel's colour as `#rrggbb`. */
export function createTestImage(
  width: number,
  height: number,
  getColor: (x: number, y: number) => string,
): RgbImage {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    Buffer.from(getColor(index % width, Math.floor(index / width)).slice(1), 'hex'),
  );
  return { width, height, data: Buffer.concat(pixels) };
}

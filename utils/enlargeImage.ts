import type { RgbaImage } from '../common/rgbaImage';

/** Writes `source`, whose rows have `width` values, into `target` with each value repeated `scale` times in both directions. */
export function repeatPixels(
  source: Uint8Array | Uint32Array,
  target: Uint8Array | Uint32Array,
  width: number,
  scale: number,
): void {
  const targetWidth = width * scale;
  for (let y = 0; y < source.length / width; y++) {
    const rowStart = y * scale * targetWidth;
    for (let x = 0; x < width; x++) {
      const start = rowStart + x * scale;
      target.fill(source[y * width + x], start, start + scale);
    }
    for (let copyIndex = 1; copyIndex < scale; copyIndex++) {
      target.copyWithin(rowStart + copyIndex * targetWidth, rowStart, rowStart + targetWidth);
    }
  }
}

/** Enlarges `image` by the integer `scale`, nearest-neighbour. */
export function enlargeImage(image: RgbaImage, scale: number): RgbaImage {
  if (scale === 1) return image;
  const { width, height, data } = image;
  const pixels = new Uint32Array(width * height * scale * scale);
  repeatPixels(new Uint32Array(data.buffer), pixels, width, scale);
  return { width: width * scale, height: height * scale, data: new Uint8Array(pixels.buffer) };
}

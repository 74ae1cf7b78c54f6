import type { RgbaImage } from '../common/rgbaImage';

/** Enlarges `image` by the whole factor `scale`, nearest-neighbour. */
export function enlargeImage(image: RgbaImage, scale: number): RgbaImage {
  if (scale === 1) return image;
  const sourcePixels = new Uint32Array(image.data.buffer);
  const width = image.width * scale;
  const pixels = new Uint32Array(sourcePixels.length * scale * scale);
  for (let y = 0; y < image.height; y++) {
    const rowStart = y * scale * width;
    for (let x = 0; x < image.width; x++) {
      const start = rowStart + x * scale;
      pixels.fill(sourcePixels[y * image.width + x], start, start + scale);
    }
    for (let copyIndex = 1; copyIndex < scale; copyIndex++) {
      pixels.copyWithin(rowStart + copyIndex * width, rowStart, rowStart + width);
    }
  }
  return { width, height: image.height * scale, data: new Uint8Array(pixels.buffer) };
}

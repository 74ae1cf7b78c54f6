import type { RgbaImage } from '../rgbaImage';

export interface PixelPath {
  /** `#rrggbb`, or `#rrggbbaa` for translucent pixels. */
  color: string;
  /** SVG path data in pixel units, to be filled. */
  path: string;
}

const TRANSPARENT = 0;

/** Returns one 0xRRGGBBAA value per pixel, with every invisible pixel as `TRANSPARENT`. */
function packPixels({ width, height, data }: RgbaImage): Uint32Array {
  const pixels = new Uint32Array(width * height);
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  for (let index = 0; index < pixels.length; index++) {
    if (data[index * 4 + 3] !== 0) pixels[index] = view.getUint32(index * 4);
  }
  return pixels;
}

function formatPixel(pixel: number): string {
  const digits = pixel.toString(16).padStart(8, '0');
  return `#${digits.endsWith('ff') ? digits.slice(0, 6) : digits}`;
}

function isUniformRun(pixels: Uint32Array, start: number, length: number, pixel: number): boolean {
  for (let index = start; index < start + length; index++) {
    if (pixels[index] !== pixel) return false;
  }
  return true;
}

/** Converts `image` to one path per colour, made of greedily merged, disjoint rectangles. */
export function convertToPixelPaths(image: RgbaImage): PixelPath[] {
  const { width } = image;
  const pixels = packPixels(image);
  const pathsByPixel = new Map<number, string>();
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    if (pixel === TRANSPARENT) continue;
    const x = index % width;
    let columnCount = 1;
    while (x + columnCount < width && pixels[index + columnCount] === pixel) columnCount++;
    let rowCount = 1;
    for (let start = index + width; isUniformRun(pixels, start, columnCount, pixel);) {
      pixels.fill(TRANSPARENT, start, start + columnCount);
      start += width;
      rowCount++;
    }
    const rectangle = `M${x} ${(index - x) / width}h${columnCount}v${rowCount}h-${columnCount}z`;
    pathsByPixel.set(pixel, (pathsByPixel.get(pixel) ?? '') + rectangle);
    index += columnCount - 1;
  }
  return Array.from(pathsByPixel, ([pixel, path]) => ({ color: formatPixel(pixel), path }));
}

import { GifWriter } from 'omggif';
import type { RgbaImage } from '../common/rgbaImage';
import type { PixelRectangle } from '../common/sprite/spriteCrops';
import { repeatPixels } from './enlargeImage';

const PALETTE_SIZE = 256;
const LOOP_FOREVER = 0;
/** The next frame is drawn over this one, so it needs to cover only what changes. */
const DISPOSAL_KEEP = 1;
const MS_PER_DELAY_UNIT = 10;

export interface GifFrame {
  /** Opaque. Every frame has the same size. */
  image: RgbaImage;
  durationMs: number;
}

/** `pixel` is RGBA in little-endian byte order. */
function convertToRgb(pixel: number): number[] {
  return [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
}

function findNearestIndex(palette: number[], pixel: number): number {
  const rgb = convertToRgb(pixel);
  const distances = palette.map((entry) =>
    Math.hypot(...convertToRgb(entry).map((channel, index) => channel - rgb[index])),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Keeps the most frequent colors exactly, and maps any others to the nearest of them. */
function createPalette(frames: Uint32Array[]): { colors: number[]; indexes: Map<number, number> } {
  const counts = new Map<number, number>();
  frames.forEach((pixels, frameIndex) => {
    const previousPixels = frames[frameIndex - 1] as Uint32Array | undefined;
    for (let index = 0; index < pixels.length; index++) {
      const pixel = pixels[index];
      if (pixel !== previousPixels?.[index]) counts.set(pixel, (counts.get(pixel) ?? 0) + 1);
    }
  });
  const pixels = [...counts].sort((first, second) => second[1] - first[1]).map(([pixel]) => pixel);
  const palette = pixels.slice(0, PALETTE_SIZE);
  return {
    colors: Array.from({ length: PALETTE_SIZE }, (_, index) => {
      const [red, green, blue] = convertToRgb(palette[index] ?? 0);
      return (red << 16) | (green << 8) | blue;
    }),
    indexes: new Map(
      pixels.map((pixel, index) => [
        pixel,
        index < PALETTE_SIZE ? index : findNearestIndex(palette, pixel),
      ]),
    ),
  };
}

/** Returns the bounds of the pixels that differ, or one pixel if none does. */
function findChangedBounds(
  pixels: Uint32Array,
  previousPixels: Uint32Array,
  width: number,
): PixelRectangle {
  let [left, right, top, bottom] = [width, -1, -1, -1];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] === previousPixels[index]) continue;
    const x = index % width;
    bottom = (index - x) / width;
    if (top < 0) top = bottom;
    if (x < left) left = x;
    if (x > right) right = x;
  }
  if (top < 0) return { x: 0, y: 0, width: 1, height: 1 };
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** Encodes `frames`, each enlarged by the integer `scale`, as a GIF that loops forever. */
export function encodeGif(frames: GifFrame[], scale: number): Uint8Array {
  const { width, height } = frames[0].image;
  const pixelsByFrame = frames.map(({ image }) => new Uint32Array(image.data.buffer));
  const { colors, indexes } = createPalette(pixelsByFrame);
  const bytes: number[] = [];
  const writer = new GifWriter(bytes, width * scale, height * scale, {
    loop: LOOP_FOREVER,
    palette: colors,
  });

  pixelsByFrame.forEach((pixels, frameIndex) => {
    const bounds =
      frameIndex === 0
        ? { x: 0, y: 0, width, height }
        : findChangedBounds(pixels, pixelsByFrame[frameIndex - 1], width);
    const patch = new Uint8Array(bounds.width * bounds.height);
    for (let y = 0; y < bounds.height; y++) {
      const rowStart = (bounds.y + y) * width + bounds.x;
      for (let x = 0; x < bounds.width; x++) {
        patch[y * bounds.width + x] = indexes.get(pixels[rowStart + x]) ?? 0;
      }
    }
    const enlargedPatch = new Uint8Array(patch.length * scale * scale);
    repeatPixels(patch, enlargedPatch, bounds.width, scale);
    writer.addFrame(
      bounds.x * scale,
      bounds.y * scale,
      bounds.width * scale,
      bounds.height * scale,
      // The library takes any indexable sequence, though its types name only arrays.
      enlargedPatch as unknown as number[],
      { delay: frames[frameIndex].durationMs / MS_PER_DELAY_UNIT, disposal: DISPOSAL_KEEP },
    );
  });
  writer.end();
  return Uint8Array.from(bytes);
}

import { convertLrgbToOklab, convertRgbToLrgb } from 'culori';
import { range } from 'd3-array';
import sharp from 'sharp';
import type { RgbaImage } from '../../../../common/rgbaImage';
import type { Rectangle } from '../image/geometry';
import type { Oklab } from '../image/oklab';
import type { Point } from '../image/points';

export interface SamplePixel extends Point {
  color: Oklab;
  /** Four-neighbour steps to the nearest pixel outside the garment; 1 on its outline. */
  edgeDistance: number;
}

/** A cut-out, trimmed to its opaque pixels and reduced to a common size. */
export interface GarmentSample {
  width: number;
  height: number;
  /** Every opaque pixel, in row-major order. */
  pixels: SamplePixel[];
  /** `pixels` without the outline, which is mixed with the background. */
  fabricPixels: SamplePixel[];
  getPixel(x: number, y: number): SamplePixel | undefined;
}

const MAX_SAMPLE_SIZE = 176;
const MIN_OPAQUE_ALPHA = 128;
const OUTLINE_WIDTH = 2;
const MIN_FABRIC_PIXEL_COUNT = 30;
const LINEAR_BY_BYTE = range(256).map((byte) => convertRgbToLrgb({ r: byte / 255, g: 0, b: 0 }).r);

function findOpaqueBounds({ width, height, data }: RgbaImage): Rectangle | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 4 + 3] < MIN_OPAQUE_ALPHA) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

async function reduceImage(image: RgbaImage, bounds: Rectangle): Promise<RgbaImage> {
  const scale = Math.min(1, MAX_SAMPLE_SIZE / Math.max(bounds.width, bounds.height));
  const width = Math.max(1, Math.round(bounds.width * scale));
  const height = Math.max(1, Math.round(bounds.height * scale));
  const data = await sharp(image.data, {
    raw: { width: image.width, height: image.height, channels: 4 },
  })
    .extract(bounds)
    .resize(width, height, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return { width, height, data };
}

function readPixel({ width, data }: RgbaImage, index: number): SamplePixel | undefined {
  const offset = index * 4;
  if (data[offset + 3] < MIN_OPAQUE_ALPHA) return undefined;
  const { l, a, b } = convertLrgbToOklab({
    r: LINEAR_BY_BYTE[data[offset]],
    g: LINEAR_BY_BYTE[data[offset + 1]],
    b: LINEAR_BY_BYTE[data[offset + 2]],
  });
  return { x: index % width, y: Math.floor(index / width), color: [l, a, b], edgeDistance: 0 };
}

/** Two-pass distance transform. */
function assignEdgeDistances(pixels: SamplePixel[], getPixel: GarmentSample['getPixel']): void {
  const getDistance = (x: number, y: number): number => getPixel(x, y)?.edgeDistance ?? 0;
  for (const pixel of pixels) {
    const { x, y } = pixel;
    pixel.edgeDistance = Math.min(getDistance(x - 1, y), getDistance(x, y - 1)) + 1;
  }
  for (const pixel of [...pixels].reverse()) {
    const { x, y, edgeDistance } = pixel;
    pixel.edgeDistance = Math.min(
      edgeDistance,
      getDistance(x + 1, y) + 1,
      getDistance(x, y + 1) + 1,
    );
  }
}

/** Resolves to null when no opaque pixel of `cutout` survives the reduction. */
export async function createGarmentSample(cutout: RgbaImage): Promise<GarmentSample | null> {
  const bounds = findOpaqueBounds(cutout);
  if (!bounds) return null;
  const image = await reduceImage(cutout, bounds);
  const { width, height } = image;
  const grid = range(width * height).map((index) => readPixel(image, index));
  const pixels = grid.filter((pixel) => pixel !== undefined);
  if (pixels.length === 0) return null;

  const getPixel: GarmentSample['getPixel'] = (x, y) =>
    x >= 0 && x < width && y >= 0 && y < height ? grid[y * width + x] : undefined;
  assignEdgeDistances(pixels, getPixel);
  const innerPixels = pixels.filter(({ edgeDistance }) => edgeDistance > OUTLINE_WIDTH);
  const fabricPixels = innerPixels.length < MIN_FABRIC_PIXEL_COUNT ? pixels : innerPixels;
  return { width, height, pixels, fabricPixels, getPixel };
}

import type { RgbaImage } from '../rgbaImage';
import { createBody } from './body';
import { SPRITE_HEIGHT, SPRITE_WIDTH, type BodyShape } from './schemas';

export type SpriteCrop = 'full' | 'bust' | 'head' | 'face';

export interface PixelRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const CROP_SIZES: Record<SpriteCrop, { width: number; height: number }> = {
  full: { width: SPRITE_WIDTH, height: SPRITE_HEIGHT },
  bust: { width: 56, height: 64 },
  head: { width: 48, height: 48 },
  face: { width: 52, height: 30 },
};

/** The highest body row that hair reaches: an afro puff on the angular face. */
const HAIR_TOP_Y = -2;
const FOREHEAD_Y = 12;

/** Returns the rectangle in sprite pixels. Its `y` is negative for tall bodies. */
export function getCropRectangle(crop: SpriteCrop, bodyShape: BodyShape): PixelRectangle {
  const { width, height } = CROP_SIZES[crop];
  const topY = crop === 'face' ? FOREHEAD_Y : HAIR_TOP_Y;
  const y = crop === 'full' ? 0 : createBody(bodyShape).spriteOffsetY + topY;
  return { x: (SPRITE_WIDTH - width) / 2, y, width, height };
}

/** Copies `rectangle` out of `image`. Pixels outside `image` are transparent. */
export function cropImage(image: RgbaImage, rectangle: PixelRectangle): RgbaImage {
  const { x, y, width, height } = rectangle;
  const data = new Uint8Array(width * height * 4);
  const left = Math.max(0, x);
  const columnCount = Math.min(image.width, x + width) - left;
  const bottom = Math.min(image.height, y + height);
  for (let sourceY = Math.max(0, y); columnCount > 0 && sourceY < bottom; sourceY++) {
    const sourceOffset = (sourceY * image.width + left) * 4;
    data.set(
      image.data.subarray(sourceOffset, sourceOffset + columnCount * 4),
      ((sourceY - y) * width + left - x) * 4,
    );
  }
  return { width, height, data };
}

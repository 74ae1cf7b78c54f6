import { CATEGORIES } from '../../category';
import type { RgbaImage } from '../../rgbaImage';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../defaultAvatar';
import { renderSprite } from '../renderSprite';
import {
  SILHOUETTES_BY_CATEGORY,
  type GarmentAppearance,
  type Silhouette,
  type SpriteConfig,
  type WornGarment,
} from '../schemas';

export const GARMENT_COLOR = '#cf4450';

/** Renders the default avatar in base clothes, with `overrides` applied. */
export function renderAvatar(overrides: Partial<SpriteConfig> = {}): RgbaImage {
  return renderSprite({
    avatarTraits: DEFAULT_AVATAR_TRAITS,
    bodyShape: DEFAULT_BODY_SHAPE,
    pose: 'stand',
    expression: 'smile',
    garments: [],
    ...overrides,
  });
}

/** Returns a garment of the category that `silhouette` belongs to. */
export function createGarment(
  silhouette: Silhouette,
  overrides: Partial<GarmentAppearance> = {},
): WornGarment {
  const [category] = CATEGORIES.filter((name) =>
    SILHOUETTES_BY_CATEGORY[name].some((candidate) => candidate === silhouette),
  );
  return { category, appearance: { silhouette, baseColor: GARMENT_COLOR, ...overrides } };
}

/** Returns `#rrggbb` for each opaque pixel and `null` for each other one, in row-major order. */
export function listPixelColors({ width, height, data }: RgbaImage): (string | null)[] {
  const view = new DataView(data.buffer, data.byteOffset);
  return Array.from({ length: width * height }, (_, index) => {
    const rgb = view.getUint32(index * 4) >>> 8;
    return data[index * 4 + 3] === 255 ? `#${rgb.toString(16).padStart(6, '0')}` : null;
  });
}

export function countColorPixels(image: RgbaImage, color: string): number {
  return listPixelColors(image).filter((pixelColor) => pixelColor === color).length;
}

export function countOpaquePixels(image: RgbaImage): number {
  return listPixelColors(image).filter(Boolean).length;
}

export function listDifferingPixels(
  first: RgbaImage,
  second: RgbaImage,
): { x: number; y: number }[] {
  const [firstPixels, secondPixels] = [first, second].map(
    ({ data }) => new Uint32Array(data.buffer),
  );
  return [...firstPixels.keys()]
    .filter((index) => firstPixels[index] !== secondPixels[index])
    .map((index) => ({ x: index % first.width, y: Math.floor(index / first.width) }));
}

/** Returns the smallest number of pixels by which any two of `images` differ. */
export function getMinPairwiseDifference(images: RgbaImage[]): number {
  const counts = images.flatMap((image, index) =>
    images.slice(index + 1).map((other) => listDifferingPixels(image, other).length),
  );
  return Math.min(...counts);
}

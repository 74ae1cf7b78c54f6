import { convertToPixelPaths, type PixelPath } from '../common/sprite/pixelPaths';
import { renderSprite } from '../common/sprite/renderSprite';
import type { SpriteConfig } from '../common/sprite/schemas';
import { cropImage, getCropRectangle, type SpriteCrop } from '../common/sprite/spriteCrops';

/** Holds the thumbnails of every pose and expression pair, with room for other pickers. */
export const MAX_CACHED_SPRITE_COUNT = 150;

/** Ordered from the least to the most recently used entry. */
const pathsByKey = new Map<string, PixelPath[]>();

export function getSpriteCacheKey(config: SpriteConfig, crop: SpriteCrop): string {
  return `${crop}:${JSON.stringify(config)}`;
}

export function findCachedSpritePaths(cacheKey: string): PixelPath[] | undefined {
  return pathsByKey.get(cacheKey);
}

/** Returns the paths of the cropped sprite, rendering it only on a cache miss. */
export function getSpritePaths(config: SpriteConfig, crop: SpriteCrop): PixelPath[] {
  const cacheKey = getSpriteCacheKey(config, crop);
  const paths =
    pathsByKey.get(cacheKey) ??
    convertToPixelPaths(cropImage(renderSprite(config), getCropRectangle(crop, config.bodyShape)));
  pathsByKey.delete(cacheKey);
  pathsByKey.set(cacheKey, paths);
  if (pathsByKey.size > MAX_CACHED_SPRITE_COUNT) {
    const [leastRecentKey] = pathsByKey.keys();
    pathsByKey.delete(leastRecentKey);
  }
  return paths;
}

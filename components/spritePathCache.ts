import { lru } from 'tiny-lru';
import { convertToPixelPaths, type PixelPath } from '../common/sprite/pixelPaths';
import { renderSketch } from '../common/sprite/renderSketch';
import { renderSprite } from '../common/sprite/renderSprite';
import type { SpriteConfig } from '../common/sprite/schemas';
import { cropImage, getCropRectangle, type SpriteCrop } from '../common/sprite/spriteCrops';

/** Holds the thumbnails of every pose and expression pair, with room for other pickers. */
export const MAX_CACHED_SPRITE_COUNT = 150;

const pathsByKey = lru<PixelPath[]>(MAX_CACHED_SPRITE_COUNT);

export function getSpriteCacheKey(
  config: SpriteConfig,
  crop: SpriteCrop,
  isSketch: boolean,
): string {
  return `${crop}:${isSketch}:${JSON.stringify(config)}`;
}

export function findCachedSpritePaths(cacheKey: string): PixelPath[] | undefined {
  return pathsByKey.peek(cacheKey);
}

/** Returns the paths of the cropped sprite, rendering it only on a cache miss. */
export function getSpritePaths(
  config: SpriteConfig,
  crop: SpriteCrop,
  isSketch = false,
): PixelPath[] {
  const cacheKey = getSpriteCacheKey(config, crop, isSketch);
  const render = isSketch ? renderSketch : renderSprite;
  const paths =
    pathsByKey.get(cacheKey) ??
    convertToPixelPaths(cropImage(render(config), getCropRectangle(crop, config.bodyShape)));
  pathsByKey.set(cacheKey, paths);
  return paths;
}

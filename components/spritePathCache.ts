import { lru } from 'tiny-lru';
import type { RgbaImage } from '../common/rgbaImage';
import { convertToPixelPaths, type PixelPath } from '../common/sprite/pixelPaths';
import { renderMotionFrame } from '../common/sprite/renderMotionFrame';
import { renderSketch } from '../common/sprite/renderSketch';
import { renderSprite } from '../common/sprite/renderSprite';
import type { SpriteConfig } from '../common/sprite/schemas';
import { cropImage, getCropRectangle, type SpriteCrop } from '../common/sprite/spriteCrops';

/** Holds the thumbnails of every pose and expression pair, with room for other pickers. */
export const MAX_CACHED_SPRITE_COUNT = 150;

const pathsByKey = lru<PixelPath[]>(MAX_CACHED_SPRITE_COUNT);

export interface SpriteVariant {
  crop: SpriteCrop;
  /** The free preview, without fabric or shading. */
  isSketch: boolean;
  isBlinking: boolean;
}

export function getSpriteCacheKey(
  config: SpriteConfig,
  { crop, isSketch, isBlinking }: SpriteVariant,
): string {
  return JSON.stringify([crop, isSketch, isBlinking, config]);
}

function renderVariant(config: SpriteConfig, { isSketch, isBlinking }: SpriteVariant): RgbaImage {
  if (isSketch) return renderSketch(config, isBlinking);
  return isBlinking ? renderMotionFrame(config, { isBlinking }) : renderSprite(config);
}

export function findCachedSpritePaths(cacheKey: string): PixelPath[] | undefined {
  return pathsByKey.peek(cacheKey);
}

/** Returns the paths of the cropped sprite, rendering it only on a cache miss. */
export function getSpritePaths(config: SpriteConfig, variant: SpriteVariant): PixelPath[] {
  const cacheKey = getSpriteCacheKey(config, variant);
  const paths =
    pathsByKey.get(cacheKey) ??
    convertToPixelPaths(
      cropImage(renderVariant(config, variant), getCropRectangle(variant.crop, config.bodyShape)),
    );
  pathsByKey.set(cacheKey, paths);
  return paths;
}

import React, { useDeferredValue } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SpriteConfig } from '../common/sprite/schemas';
import { CROP_SIZES, type SpriteCrop } from '../common/sprite/spriteCrops';
import { PixelPathsView } from './PixelPathsView';
import { getSpriteCacheKey, findCachedSpritePaths, getSpritePaths } from './spritePathCache';

export interface SpriteViewProps {
  config: SpriteConfig;
  crop?: SpriteCrop;
  /** Points per sprite pixel, snapped to whole device pixels. */
  scale: number;
  /** The accessible name. Without it the sprite is decorative. */
  label?: string;
  /** For thumbnails: an uncached sprite is drawn after the urgent update, not during it. */
  isDeferred?: boolean;
  /** Draws the free preview, without fabric or shading. */
  isSketch?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const SpriteView: React.FC<SpriteViewProps> = ({
  config,
  crop = 'full',
  isDeferred = false,
  isSketch = false,
  ...viewProps
}) => {
  const cacheKey = getSpriteCacheKey(config, crop, isSketch);
  const deferredCacheKey = useDeferredValue(isDeferred ? cacheKey : '', '');
  const isPending = isDeferred && deferredCacheKey !== cacheKey;
  // A pending thumbnail keeps its previous drawing, so that it does not flicker.
  const paths = isPending
    ? (findCachedSpritePaths(cacheKey) ?? findCachedSpritePaths(deferredCacheKey) ?? [])
    : getSpritePaths(config, crop, isSketch);

  return <PixelPathsView paths={paths} {...CROP_SIZES[crop]} {...viewProps} />;
};

import React, { useDeferredValue } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SpriteConfig } from '../common/sprite/schemas';
import { CROP_SIZES } from '../common/sprite/spriteCrops';
import { PixelPathsView } from './PixelPathsView';
import {
  getSpriteCacheKey,
  findCachedSpritePaths,
  getSpritePaths,
  type SpriteVariant,
} from './spritePathCache';

export interface SpriteViewProps extends Partial<SpriteVariant> {
  config: SpriteConfig;
  /** Points per sprite pixel, snapped to whole device pixels. */
  scale: number;
  /** The accessible name. Without it the sprite is decorative. */
  label?: string;
  /** For thumbnails: an uncached sprite is drawn after the urgent update, not during it. */
  isDeferred?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const SpriteView: React.FC<SpriteViewProps> = ({
  config,
  crop = 'full',
  isDeferred = false,
  isSketch = false,
  isBlinking = false,
  ...viewProps
}) => {
  const variant = { crop, isSketch, isBlinking };
  const cacheKey = getSpriteCacheKey(config, variant);
  const deferredCacheKey = useDeferredValue(isDeferred ? cacheKey : '', '');
  const isPending = isDeferred && deferredCacheKey !== cacheKey;
  // A pending thumbnail keeps its previous drawing, so that it does not flicker.
  const paths = isPending
    ? (findCachedSpritePaths(cacheKey) ?? findCachedSpritePaths(deferredCacheKey) ?? [])
    : getSpritePaths(config, variant);

  return <PixelPathsView paths={paths} {...CROP_SIZES[crop]} {...viewProps} />;
};

import React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { lru } from 'tiny-lru';
import { renderScene } from '../common/scenes/renderScene';
import { SCENE_HEIGHT, SCENE_WIDTH, type SceneConfig } from '../common/scenes/sceneConfig';
import { convertToPixelPaths, type PixelPath } from '../common/sprite/pixelPaths';
import { PixelPathsView } from './PixelPathsView';

/** Holds every scene in two lightings. */
const MAX_CACHED_SCENE_COUNT = 36;

const pathsByKey = lru<PixelPath[]>(MAX_CACHED_SCENE_COUNT);

/** Returns the paths of the scene, rendering it only on a cache miss. */
export function getScenePaths(config: SceneConfig): PixelPath[] {
  const cacheKey = JSON.stringify([config.name, config.timeOfDay, config.colors]);
  const paths = pathsByKey.get(cacheKey) ?? convertToPixelPaths(renderScene(config));
  pathsByKey.set(cacheKey, paths);
  return paths;
}

interface SceneViewProps {
  config: SceneConfig;
  /** Points per scene pixel, snapped to whole device pixels. */
  scale: number;
  /** The accessible name. Without it the scene is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A whole drawn scene. Its thumbnail and its full-size view share one cached drawing. */
export const SceneView: React.FC<SceneViewProps> = ({ config, ...viewProps }) => (
  <PixelPathsView
    paths={getScenePaths(config)}
    width={SCENE_WIDTH}
    height={SCENE_HEIGHT}
    {...viewProps}
  />
);

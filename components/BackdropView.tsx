import React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { renderBackdrop, type Backdrop } from '../common/scenes/backdrops';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../common/scenes/sceneConfig';
import { memoize } from '../common/sprite/memoize';
import { convertToPixelPaths } from '../common/sprite/pixelPaths';
import { PixelPathsView } from './PixelPathsView';

const getBackdropPaths = memoize((backdrop: Backdrop) =>
  convertToPixelPaths(renderBackdrop(backdrop)),
);

interface BackdropViewProps {
  backdrop: Backdrop;
  /** Points per art pixel, snapped to whole device pixels. */
  scale: number;
  style?: StyleProp<ViewStyle>;
}

export const BackdropView: React.FC<BackdropViewProps> = ({ backdrop, ...viewProps }) => (
  <PixelPathsView
    paths={getBackdropPaths(backdrop)}
    width={SCENE_WIDTH}
    height={SCENE_HEIGHT}
    {...viewProps}
  />
);

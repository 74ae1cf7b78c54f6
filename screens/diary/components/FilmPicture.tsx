import React, { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FIGURE_HEIGHT, FIGURE_WIDTH, renderFigure } from '../../../common/film/composeFilm';
import { convertToPixelPaths } from '../../../common/sprite/pixelPaths';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { PixelPathsView } from '../../../components/PixelPathsView';
import { snapToDevicePixels } from '../../../components/pixelScale';
import { getFilmLayout, type FilmScene } from '../../../utils/diary/filmPictures';
import { FilmSceneView, getSceneWidth } from './FilmSceneView';

interface FilmPictureProps {
  scene: FilmScene;
  spriteConfig: SpriteConfig;
  /** Points per pixel of the scene, snapped to whole device pixels. */
  scale: number;
  style?: StyleProp<ViewStyle>;
}

/** A whole film. Scene and avatar are separate layers, so changing one does not redraw the other. */
export const FilmPicture: React.FC<FilmPictureProps> = ({ scene, spriteConfig, scale, style }) => {
  const { sceneWidth, figureLeft, figureTop, hasOutline } = getFilmLayout(scene);
  const figureScale = (snapToDevicePixels(scale) * getSceneWidth(scene)) / sceneWidth;
  const figurePaths = useMemo(
    () => convertToPixelPaths(renderFigure(spriteConfig, hasOutline)),
    [spriteConfig, hasOutline],
  );

  return (
    <View style={style}>
      <FilmSceneView scene={scene} scale={scale} />
      <PixelPathsView
        paths={figurePaths}
        width={FIGURE_WIDTH}
        height={FIGURE_HEIGHT}
        scale={figureScale}
        style={{
          position: 'absolute',
          left: figureLeft * figureScale,
          top: figureTop * figureScale,
        }}
      />
    </View>
  );
};

import React from 'react';
import { lru } from 'tiny-lru';
import { OWN_SCENE_HEIGHT, OWN_SCENE_WIDTH } from '../../../common/film/filmPlace';
import { SCENE_WIDTH } from '../../../common/scenes/sceneConfig';
import { convertToPixelPaths, type PixelPath } from '../../../common/sprite/pixelPaths';
import { PixelPathsView } from '../../../components/PixelPathsView';
import { SceneView } from '../../../components/SceneView';
import { renderFilmScene, type FilmScene } from '../../../utils/diary/filmPictures';

/** The thumbnail of "Your scene" prepares the drawing that its full-size view uses. */
const ownScenePaths = lru<PixelPath[]>(1);

/** Returns the width of `scene` in its own pixels. */
export function getSceneWidth({ name }: FilmScene): number {
  return name === 'own' ? OWN_SCENE_WIDTH : SCENE_WIDTH;
}

interface FilmSceneViewProps {
  scene: FilmScene;
  /** Points per pixel of the scene. */
  scale: number;
}

export const FilmSceneView: React.FC<FilmSceneViewProps> = ({ scene, scale }) => {
  if (scene.name !== 'own') return <SceneView config={scene} scale={scale} />;
  const paths = ownScenePaths.get(scene.image) ?? convertToPixelPaths(renderFilmScene(scene));
  ownScenePaths.set(scene.image, paths);
  return (
    <PixelPathsView paths={paths} width={OWN_SCENE_WIDTH} height={OWN_SCENE_HEIGHT} scale={scale} />
  );
};

import { toByteArray } from 'base64-js';
import {
  composeFilm,
  DRAWN_SCENE_LAYOUT,
  getOwnSceneLayout,
  type FilmLayout,
} from '../../common/film/composeFilm';
import {
  FILM_WIDTH_PX,
  type FilmPlace,
  type FilmSceneName,
  type OwnScene,
} from '../../common/film/filmPlace';
import type { RgbaImage } from '../../common/rgbaImage';
import { renderScene } from '../../common/scenes/renderScene';
import type { SceneConfig, TimeOfDay } from '../../common/scenes/sceneConfig';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { enlargeImage } from '../enlargeImage';
import { decodePng, encodePng } from '../png';

/** A drawn scene in the photo's colors, or the photo's own background. */
export type FilmScene = SceneConfig | ({ name: 'own' } & OwnScene);

/** Returns the scenes that a film offers: its own, if it has one, then the nearest drawn ones. */
export function listFilmScenes(place: FilmPlace, timeOfDay: TimeOfDay): FilmScene[] {
  const { sceneNames, colors, ownScene } = place;
  const drawnScenes = sceneNames.map((name) => ({ name, timeOfDay, colors }));
  return 'image' in ownScene ? [{ name: 'own', ...ownScene }, ...drawnScenes] : drawnScenes;
}

export function findFilmScene(scenes: FilmScene[], name: FilmSceneName): FilmScene {
  return scenes.find((scene) => scene.name === name) ?? scenes[0];
}

export function getFilmLayout(scene: FilmScene): FilmLayout {
  return scene.name === 'own' ? getOwnSceneLayout(scene) : DRAWN_SCENE_LAYOUT;
}

export function renderFilmScene(scene: FilmScene): RgbaImage {
  return scene.name === 'own' ? decodePng(toByteArray(scene.image)) : renderScene(scene);
}

/** Returns the PNG that the server would have rendered for `scene` and `spriteConfig`. */
export function encodeFilm(scene: FilmScene, spriteConfig: SpriteConfig): Uint8Array {
  const film = composeFilm(renderFilmScene(scene), getFilmLayout(scene), spriteConfig);
  return encodePng(enlargeImage(film, FILM_WIDTH_PX / film.width));
}

import {
  composeFilm,
  DRAWN_SCENE_LAYOUT,
  getOwnSceneLayout,
} from '../../../../common/film/composeFilm';
import { FILM_WIDTH_PX, type FilmPlace } from '../../../../common/film/filmPlace';
import type { RgbaImage } from '../../../../common/rgbaImage';
import { renderScene } from '../../../../common/scenes/renderScene';
import type { SceneConfig, TimeOfDay } from '../../../../common/scenes/sceneConfig';
import type { SpriteConfig } from '../../../../common/sprite/schemas';
import type { FilmOutput } from '../AiProvider';
import type { PlaceReading } from '../film/PlaceReading';
import { enlargePixelArt } from './enlargePixelArt';

/** A palette would save a few kilobytes and take three times as long to encode. */
function encodeOpaquePng(image: RgbaImage, widthPx: number): Promise<Buffer> {
  return enlargePixelArt(image, widthPx / image.width)
    .removeAlpha()
    .png()
    .toBuffer();
}

/** Resolves to the PNG of the avatar in a drawn scene. */
export function renderDrawnFilm(scene: SceneConfig, spriteConfig: SpriteConfig): Promise<Buffer> {
  const image = composeFilm(renderScene(scene), DRAWN_SCENE_LAYOUT, spriteConfig);
  return encodeOpaquePng(image, FILM_WIDTH_PX);
}

async function encodeOwnScene({ ownScene }: PlaceReading): Promise<FilmPlace['ownScene']> {
  if ('refusal' in ownScene) return ownScene;
  const png = await encodeOpaquePng(ownScene.image, ownScene.image.width);
  return { image: png.toString('base64'), standingX: ownScene.standingX };
}

/** Renders the best scene of `reading`, and adds what the app needs to draw the others. */
export async function renderFilm(
  reading: PlaceReading,
  timeOfDay: TimeOfDay,
  spriteConfig: SpriteConfig,
): Promise<FilmOutput> {
  const { sceneNames, colors, ownScene } = reading;
  const isOwn = 'image' in ownScene && ownScene.isPreferred;
  const render = isOwn
    ? encodeOpaquePng(
        composeFilm(ownScene.image, getOwnSceneLayout(ownScene), spriteConfig),
        FILM_WIDTH_PX,
      )
    : renderDrawnFilm({ name: sceneNames[0], timeOfDay, colors }, spriteConfig);
  const preselectedScene = isOwn ? 'own' : sceneNames[0];
  return {
    render: await render,
    spriteConfig,
    place: { sceneNames, colors, ownScene: await encodeOwnScene(reading), preselectedScene },
  };
}

import type { RgbaImage } from '../rgbaImage';
import { SCENE_WIDTH, STANDING_POINT } from '../scenes/sceneConfig';
import { renderSprite } from '../sprite/renderSprite';
import { SPRITE_HEIGHT, SPRITE_WIDTH, type SpriteConfig } from '../sprite/schemas';
import { OWN_SCENE_SPRITE_SCALE, OWN_SCENE_WIDTH, type OwnScene } from './filmPlace';

/** The sprite with room for its outline and, below, its shadow. */
export const FIGURE_WIDTH = SPRITE_WIDTH + 2;
export const FIGURE_HEIGHT = SPRITE_HEIGHT + 4;
/** The figure's pixel between the soles. */
const FIGURE_ANCHOR = { x: FIGURE_WIDTH / 2, y: SPRITE_HEIGHT };
const OWN_SCENE_STANDING_Y = 119;

const OUTLINE_COLOR = [0xff, 0xf8, 0xec, 0xff];
const SHADOW_COLOR = [0x3a, 0x24, 0x50];
/** The inner ellipse comes first. */
const SHADOW_ELLIPSES = [
  { radiusX: 14, radiusY: 2.4, alpha: 102 },
  { radiusX: 19, radiusY: 4, alpha: 51 },
];

/** Where the figure lies in a 3:4 scene. Every length is in sprite pixels. */
export interface FilmLayout {
  sceneWidth: number;
  figureLeft: number;
  figureTop: number;
  /** A light outline separates the avatar from a detailed background. */
  hasOutline: boolean;
}

export const DRAWN_SCENE_LAYOUT: FilmLayout = {
  sceneWidth: SCENE_WIDTH,
  figureLeft: STANDING_POINT.x - FIGURE_ANCHOR.x,
  figureTop: STANDING_POINT.y - FIGURE_ANCHOR.y,
  hasOutline: false,
};

export function getOwnSceneLayout({ standingX }: Pick<OwnScene, 'standingX'>): FilmLayout {
  return {
    sceneWidth: OWN_SCENE_WIDTH / OWN_SCENE_SPRITE_SCALE,
    figureLeft: standingX - FIGURE_ANCHOR.x,
    figureTop: OWN_SCENE_STANDING_Y - FIGURE_ANCHOR.y,
    hasOutline: true,
  };
}

function drawShadow(figure: Uint8Array): void {
  for (let y = FIGURE_ANCHOR.y - 4; y < FIGURE_HEIGHT; y++) {
    for (let x = 0; x < FIGURE_WIDTH; x++) {
      const [offsetX, offsetY] = [x + 0.5 - FIGURE_ANCHOR.x, y + 0.5 - FIGURE_ANCHOR.y];
      const ellipse = SHADOW_ELLIPSES.find(
        ({ radiusX, radiusY }) => Math.hypot(offsetX / radiusX, offsetY / radiusY) < 1,
      );
      if (ellipse) figure.set([...SHADOW_COLOR, ellipse.alpha], (y * FIGURE_WIDTH + x) * 4);
    }
  }
}

/** Renders the avatar on its translucent shadow, `FIGURE_WIDTH` by `FIGURE_HEIGHT`. */
export function renderFigure(spriteConfig: SpriteConfig, hasOutline: boolean): RgbaImage {
  const sprite = renderSprite(spriteConfig).data;
  const data = new Uint8Array(FIGURE_WIDTH * FIGURE_HEIGHT * 4);

  /** `shift` is in pixels of the figure. Without `color`, each pixel keeps its own. */
  function drawSprite(shift: number, color?: number[]): void {
    for (let index = 0; index < SPRITE_WIDTH * SPRITE_HEIGHT; index++) {
      if (sprite[index * 4 + 3] === 0) continue;
      const row = Math.floor(index / SPRITE_WIDTH) + 1;
      const target = row * FIGURE_WIDTH + (index % SPRITE_WIDTH) + 1 + shift;
      data.set(color ?? sprite.subarray(index * 4, index * 4 + 4), target * 4);
    }
  }

  drawShadow(data);
  if (hasOutline) for (const shift of [-FIGURE_WIDTH, -1, 1]) drawSprite(shift, OUTLINE_COLOR);
  drawSprite(0);
  return { width: FIGURE_WIDTH, height: FIGURE_HEIGHT, data };
}

/** Returns a copy of `scene` in which the avatar of `spriteConfig` stands. */
export function composeFilm(
  scene: RgbaImage,
  layout: FilmLayout,
  spriteConfig: SpriteConfig,
): RgbaImage {
  const figure = renderFigure(spriteConfig, layout.hasOutline).data;
  const scale = scene.width / layout.sceneWidth;
  const data = new Uint8Array(scene.data);
  for (let y = 0; y < FIGURE_HEIGHT * scale; y++) {
    const rowStart = (layout.figureTop * scale + y) * scene.width + layout.figureLeft * scale;
    for (let x = 0; x < FIGURE_WIDTH * scale; x++) {
      const source = (Math.floor(y / scale) * FIGURE_WIDTH + Math.floor(x / scale)) * 4;
      const opacity = figure[source + 3] / 255;
      if (opacity === 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const target = (rowStart + x) * 4 + channel;
        data[target] += Math.round((figure[source + channel] - data[target]) * opacity);
      }
    }
  }
  return { ...scene, data };
}

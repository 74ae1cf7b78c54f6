import type { RgbaImage } from '../../common/rgbaImage';
import { renderBackdrop, type Backdrop } from '../../common/scenes/backdrops';
import { SCENE_WIDTH, STANDING_POINT } from '../../common/scenes/sceneConfig';
import { renderMotionFrame } from '../../common/sprite/renderMotionFrame';
import { renderSprite } from '../../common/sprite/renderSprite';
import { SPRITE_HEIGHT, SPRITE_WIDTH, type SpriteConfig } from '../../common/sprite/schemas';
import { encodeGif } from '../gif';

/** Output pixels per art pixel. */
export const PICTURE_SCALE = 9;
const ANIMATION_SCALE = 6;

/** The sprite's top-left corner on a backdrop, in art pixels. */
export const SPRITE_ORIGIN = {
  x: STANDING_POINT.x - SPRITE_WIDTH / 2,
  y: STANDING_POINT.y - SPRITE_HEIGHT + 1,
};
export const SPRITE_SHADOW = { radiusX: 17, radiusY: 3, opacity: 0.2 };

/** Opaque RGBA in little-endian byte order. */
const SPARKLE_FILL_PIXEL = 0xffb4f3ff;
const SPARKLE_OUTLINE_PIXEL = 0xff1e82d9;
const SPARKLE_CENTERS = [
  { x: 36, y: 56 },
  { x: 86, y: 64 },
  { x: 35, y: 124 },
  { x: 88, y: 96 },
];

interface Keyframe {
  sprite: 'still' | 'blink' | 'waveOut' | 'waveIn';
  durationMs: number;
  /** In art pixels. */
  hopHeight?: number;
  sparkleRadius?: number;
}

/** The first frame is the still picture, which apps show as the preview. */
const KEYFRAMES: Keyframe[] = [
  { sprite: 'still', durationMs: 600 },
  { sprite: 'blink', durationMs: 120 },
  { sprite: 'still', durationMs: 400 },
  { sprite: 'still', durationMs: 90, hopHeight: 1, sparkleRadius: 2 },
  { sprite: 'still', durationMs: 180, hopHeight: 2, sparkleRadius: 4 },
  { sprite: 'still', durationMs: 90, hopHeight: 1, sparkleRadius: 2 },
  { sprite: 'still', durationMs: 400 },
  { sprite: 'waveIn', durationMs: 180 },
  { sprite: 'waveOut', durationMs: 180 },
  { sprite: 'waveIn', durationMs: 180 },
  { sprite: 'waveOut', durationMs: 180 },
  { sprite: 'waveIn', durationMs: 240 },
];

function renderShadowedBackdrop(backdrop: Backdrop): RgbaImage {
  const image = renderBackdrop(backdrop);
  const { radiusX, radiusY, opacity } = SPRITE_SHADOW;
  for (let y = -radiusY; y < radiusY; y++) {
    for (let x = -radiusX; x < radiusX; x++) {
      if (Math.hypot((x + 0.5) / radiusX, (y + 0.5) / radiusY) >= 1) continue;
      const offset = ((STANDING_POINT.y + y) * SCENE_WIDTH + STANDING_POINT.x + x) * 4;
      for (let channel = 0; channel < 3; channel++) image.data[offset + channel] *= 1 - opacity;
    }
  }
  return image;
}

/** Draws four-pointed stars: a cross with a 3 × 3 centre, inside an outline. */
function drawSparkles(pixels: Uint32Array, radius: number): void {
  const starOffsets = [-SCENE_WIDTH - 1, -SCENE_WIDTH + 1, SCENE_WIDTH - 1, SCENE_WIDTH + 1];
  for (let offset = -radius; offset <= radius; offset++)
    starOffsets.push(offset, offset * SCENE_WIDTH);
  const indexes = SPARKLE_CENTERS.flatMap(({ x, y }) =>
    starOffsets.map((offset) => y * SCENE_WIDTH + x + offset),
  );
  for (const index of indexes) {
    for (const offset of [-SCENE_WIDTH, -1, 1, SCENE_WIDTH])
      pixels[index + offset] = SPARKLE_OUTLINE_PIXEL;
  }
  for (const index of indexes) pixels[index] = SPARKLE_FILL_PIXEL;
}

function composeFrame(
  background: RgbaImage,
  sprite: RgbaImage,
  { hopHeight = 0, sparkleRadius = 0 }: Partial<Keyframe> = {},
): RgbaImage {
  const data = background.data.slice();
  const pixels = new Uint32Array(data.buffer);
  const spritePixels = new Uint32Array(sprite.data.buffer);
  if (sparkleRadius > 0) drawSparkles(pixels, sparkleRadius);
  for (let y = 0; y < SPRITE_HEIGHT; y++) {
    const rowStart = (SPRITE_ORIGIN.y - hopHeight + y) * SCENE_WIDTH + SPRITE_ORIGIN.x;
    for (let x = 0; x < SPRITE_WIDTH; x++) {
      const pixel = spritePixels[y * SPRITE_WIDTH + x];
      if (pixel !== 0) pixels[rowStart + x] = pixel;
    }
  }
  return { ...background, data };
}

/** Returns the avatar in front of `backdrop`, in art pixels. */
export function renderOutfitPicture(config: SpriteConfig, backdrop: Backdrop): RgbaImage {
  return composeFrame(renderShadowedBackdrop(backdrop), renderSprite(config));
}

/** Returns a looping GIF, 720 × 960 px, in which the avatar blinks, hops and waves. */
export function encodeOutfitAnimation(config: SpriteConfig, backdrop: Backdrop): Uint8Array {
  const background = renderShadowedBackdrop(backdrop);
  const sprites = {
    still: renderSprite(config),
    blink: renderMotionFrame(config, { isBlinking: true }),
    waveIn: renderMotionFrame(config, { waveOffsetX: 0 }),
    waveOut: renderMotionFrame(config, { waveOffsetX: -3 }),
  };
  const frames = KEYFRAMES.map((keyframe) => ({
    image: composeFrame(background, sprites[keyframe.sprite], keyframe),
    durationMs: keyframe.durationMs,
  }));
  return encodeGif(frames, ANIMATION_SCALE);
}

import { z } from 'zod';
import type { RgbaImage } from '../rgbaImage';
import { mixColors, parseRgb, type Rgb } from '../sprite/colorRamps';
import { renderScene } from './renderScene';
import { SCENE_HEIGHT, SCENE_NAMES, SCENE_WIDTH, STANDING_POINT } from './sceneConfig';

const STUDIO_WALL_COLORS = { pink: '#f9d3de', blue: '#cfe3fa', lilac: '#e0d5f7' };
export type StudioName = keyof typeof STUDIO_WALL_COLORS;

/** What an outfit stands in front of: a drawn scene, or a plain studio in one color. */
export const backdropSchema = z.enum([...SCENE_NAMES, 'pink', 'blue', 'lilac']);
export type Backdrop = z.infer<typeof backdropSchema>;

export const DEFAULT_BACKDROP: Backdrop = 'fitting-room';

const WHITE = parseRgb('#ffffff');
const FLOOR_COLOR = parseRgb('#fbeedd');
const FLOOR_Y = 136;
const WALL_STRIPE_WIDTH = 6;
const ARCH = { centerY: 72, radius: 40, frameWidth: 3 };
const PODIUM = { radiusX: 34, radiusY: 7, height: 3 };

export function isStudio(backdrop: Backdrop): backdrop is StudioName {
  return backdrop in STUDIO_WALL_COLORS;
}

function renderStudio(wall: Rgb): RgbaImage {
  const [stripe, archFill] = [mixColors(wall, WHITE, 0.25), mixColors(wall, WHITE, 0.7)];
  const getColor = (x: number, y: number): Rgb => {
    const offsetX = x + 0.5 - STANDING_POINT.x;
    const isInPodium = (centerY: number): boolean =>
      Math.hypot(offsetX / PODIUM.radiusX, (y + 0.5 - centerY) / PODIUM.radiusY) < 1;
    if (y >= FLOOR_Y) {
      if (isInPodium(STANDING_POINT.y - 1)) return WHITE;
      return isInPodium(STANDING_POINT.y - 1 + PODIUM.height) ? wall : FLOOR_COLOR;
    }
    const archDistance = Math.hypot(offsetX, Math.max(0, ARCH.centerY - y));
    if (archDistance < ARCH.radius) return archFill;
    if (archDistance < ARCH.radius + ARCH.frameWidth || y >= FLOOR_Y - 3) return WHITE;
    return Math.floor(x / WALL_STRIPE_WIDTH) % 2 === 0 ? wall : stripe;
  };
  const data = new Uint8Array(SCENE_WIDTH * SCENE_HEIGHT * 4).fill(255);
  for (let y = 0; y < SCENE_HEIGHT; y++) {
    for (let x = 0; x < SCENE_WIDTH; x++) data.set(getColor(x, y), (y * SCENE_WIDTH + x) * 4);
  }
  return { width: SCENE_WIDTH, height: SCENE_HEIGHT, data };
}

/** Renders an opaque image of `SCENE_WIDTH` by `SCENE_HEIGHT`. */
export function renderBackdrop(backdrop: Backdrop): RgbaImage {
  return isStudio(backdrop)
    ? renderStudio(parseRgb(STUDIO_WALL_COLORS[backdrop]))
    : renderScene({ name: backdrop, timeOfDay: 'day' });
}

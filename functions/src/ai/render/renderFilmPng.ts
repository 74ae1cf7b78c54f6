import type { RgbaImage } from '../../../../common/rgbaImage';
import { renderSprite } from '../../../../common/sprite/renderSprite';
import type { SpriteConfig } from '../../../../common/sprite/schemas';
import type { Point } from '../film/standingPoint';
import type { PixelScene } from '../InferenceBackend';
import { enlargePixelArt } from './enlargePixelArt';

const FILM_SCALE = 8;
const SHADOW_COLOR = [0x3a, 0x24, 0x50];
const SHADOW_ELLIPSES = [
  { radiusX: 19, radiusY: 4, opacity: 0.2 },
  { radiusX: 14, radiusY: 2.4, opacity: 0.25 },
];

function blendPixel(
  image: RgbaImage,
  point: Point,
  color: ArrayLike<number>,
  opacity: number,
): void {
  const offset = (point.y * image.width + point.x) * 4;
  for (let channel = 0; channel < 3; channel++) {
    const value = image.data[offset + channel];
    image.data[offset + channel] = Math.round(value + (color[channel] - value) * opacity);
  }
}

function drawContactShadow(image: RgbaImage, center: Point): void {
  for (const { radiusX, radiusY, opacity } of SHADOW_ELLIPSES) {
    for (let y = Math.floor(center.y - radiusY); y < center.y + radiusY; y++) {
      for (let x = center.x - radiusX; x < center.x + radiusX; x++) {
        const distance = Math.hypot((x + 0.5 - center.x) / radiusX, (y + 0.5 - center.y) / radiusY);
        if (distance < 1) blendPixel(image, { x, y }, SHADOW_COLOR, opacity);
      }
    }
  }
}

/** The sprite's last row, its soles, lands on the row of `standingPoint`. */
function drawSprite(image: RgbaImage, sprite: RgbaImage, standingPoint: Point): void {
  const left = standingPoint.x - sprite.width / 2;
  const top = standingPoint.y - (sprite.height - 1);
  for (let y = 0; y < sprite.height; y++) {
    for (let x = 0; x < sprite.width; x++) {
      const offset = (y * sprite.width + x) * 4;
      const color = sprite.data.subarray(offset, offset + 4);
      blendPixel(image, { x: left + x, y: top + y }, color, color[3] / 255);
    }
  }
}

/**
 * Draws the avatar of `spriteConfig` and its shadow into `scene`, as a 960x1280 RGB PNG. A palette
 * would save about 8 kB and take three times as long to encode.
 */
export function renderFilmPng(scene: PixelScene, spriteConfig: SpriteConfig): Promise<Buffer> {
  const image = { ...scene.image, data: new Uint8Array(scene.image.data) };
  drawContactShadow(image, scene.standingPoint);
  drawSprite(image, renderSprite(spriteConfig), scene.standingPoint);
  return enlargePixelArt(image, FILM_SCALE).removeAlpha().png({ compressionLevel: 9 }).toBuffer();
}

import type { RgbaImage } from '../rgbaImage';
import { createDrawContext } from './drawContext';
import { drawFigure } from './drawFigure';
import { resolvePixels } from './resolvePixels';
import type { SpriteConfig } from './schemas';

/** Renders the dressed avatar as a 64×96 image whose pixels are opaque or fully transparent. */
export function renderSprite(config: SpriteConfig): RgbaImage {
  const context = createDrawContext(config);
  drawFigure(context);
  return resolvePixels(context.surface, context.body.spriteOffsetY);
}

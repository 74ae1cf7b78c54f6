import { RENDER_SCALE } from '../../../../common/aiJobs';
import { renderSprite } from '../../../../common/sprite/renderSprite';
import type { SpriteConfig } from '../../../../common/sprite/schemas';
import { encodePixelArt } from './encodePixelArt';

/** Draws `spriteConfig` as a transparent palette PNG, enlarged `RENDER_SCALE` times. */
export function renderSpritePng(spriteConfig: SpriteConfig): Promise<Buffer> {
  return encodePixelArt(renderSprite(spriteConfig), RENDER_SCALE);
}

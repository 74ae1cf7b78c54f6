import { RENDER_SCALE } from '../../../../common/aiJobs';
import { renderSprite } from '../../../../common/sprite/renderSprite';
import type { SpriteConfig } from '../../../../common/sprite/schemas';
import { enlargePixelArt } from './enlargePixelArt';

/**
 * Draws `spriteConfig` as an RGBA PNG, enlarged `RENDER_SCALE` times. A palette would save about
 * 11 kB and take five times as long to encode.
 */
export function renderSpritePng(spriteConfig: SpriteConfig): Promise<Buffer> {
  return enlargePixelArt(renderSprite(spriteConfig), RENDER_SCALE).png().toBuffer();
}

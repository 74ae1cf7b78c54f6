import { RENDER_SCALE } from '../common/aiJobs';
import { renderSprite } from '../common/sprite/renderSprite';
import type { SpriteConfig } from '../common/sprite/schemas';
import { enlargeImage } from './enlargeImage';
import { encodePng } from './png';

/** Draws `spriteConfig` on the phone, with the pixels and the size of the server's render. */
export function renderOutfitPng(spriteConfig: SpriteConfig): Uint8Array {
  return encodePng(enlargeImage(renderSprite(spriteConfig), RENDER_SCALE));
}

import { decodePng } from '../png';

const ALPHA_CHANNEL_INDEX = 3;

/** Returns a value from 0 to 255. `png` must come from the platform's own encoder. */
export function readFirstPixelAlpha(png: Uint8Array): number {
  return decodePng(png).data[ALPHA_CHANNEL_INDEX];
}

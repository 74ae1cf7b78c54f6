import sharp from 'sharp';
import type { RgbaImage } from '../../../../common/rgbaImage';

/** The lowest effort at which the quantizer keeps up to 256 colors exact. */
const PALETTE_EFFORT = 4;

/** Enlarges `image` by the whole factor `scale`, nearest-neighbour, into a palette PNG. */
export function encodePixelArt({ width, height, data }: RgbaImage, scale: number): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(width * scale, height * scale, { kernel: 'nearest' })
    .png({ palette: true, effort: PALETTE_EFFORT, dither: 0 })
    .toBuffer();
}

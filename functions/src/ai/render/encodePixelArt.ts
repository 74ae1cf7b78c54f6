import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from '../../../../common/rgbaImage';

/** The lowest effort at which the quantizer keeps up to 256 colors exact. */
const PALETTE_EFFORT = 4;

/** Enlarges an image by the whole factor `scale`, nearest-neighbour. */
export function enlargePixelArt({ width, height, data }: RgbaImage, scale: number): Sharp {
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return image.resize(width * scale, height * scale, { kernel: 'nearest' });
}

/** Enlarges `image` by the whole factor `scale` into a palette PNG. */
export function encodePixelArt(image: RgbaImage, scale: number): Promise<Buffer> {
  return enlargePixelArt(image, scale)
    .png({ palette: true, effort: PALETTE_EFFORT, dither: 0 })
    .toBuffer();
}

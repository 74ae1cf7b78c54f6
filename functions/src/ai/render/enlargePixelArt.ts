import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from '../../../../common/rgbaImage';

/** Enlarges an image by the whole factor `scale`, nearest-neighbour. */
export function enlargePixelArt({ width, height, data }: RgbaImage, scale: number): Sharp {
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return image.resize(width * scale, height * scale, { kernel: 'nearest' });
}

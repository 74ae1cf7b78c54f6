import type { Region } from './masks';
import type { RgbImage } from './rgbImage';

/** Returns the share of `region` in each of the bins of `getColorBin`. */
export function createColorHistogram(
  image: RgbImage,
  region: Region,
  bitsPerChannel: number,
): Float32Array {
  const histogram = new Float32Array(1 << (3 * bitsPerChannel));
  for (const index of region) {
    histogram[getColorBin(image, index, bitsPerChannel)] += 1 / region.length;
  }
  return histogram;
}

export function getColorBin({ data }: RgbImage, index: number, bitsPerChannel: number): number {
  const shift = 8 - bitsPerChannel;
  const red = data[index * 3] >> shift;
  const green = data[index * 3 + 1] >> shift;
  const blue = data[index * 3 + 2] >> shift;
  return (((red << bitsPerChannel) | green) << bitsPerChannel) | blue;
}

/** Returns the overlap of the two regions' colours, from 0 (disjoint) to 1 (identical). */
export function compareColors(image: RgbImage, first: Region, second: Region): number {
  const secondHistogram = createColorHistogram(image, second, 3);
  return createColorHistogram(image, first, 3).reduce(
    (overlap, share, bin) => overlap + Math.min(share, secondHistogram[bin]),
    0,
  );
}

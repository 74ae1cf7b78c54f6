import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';

/** Returns the share of `region` in each bin of `getColorBin`, averaged over brightness `gains`. */
export function createColorHistogram(
  image: RgbImage,
  region: Region,
  bitsPerChannel: number,
  gains = [1],
): Float32Array {
  const histogram = new Float32Array(1 << (3 * bitsPerChannel));
  const weight = 1 / (region.length * gains.length);
  for (const gain of gains) {
    for (const index of region)
      histogram[getColorBin(image, index, bitsPerChannel, gain)] += weight;
  }
  return histogram;
}

export function getColorBin(
  { data }: RgbImage,
  index: number,
  bitsPerChannel: number,
  gain = 1,
): number {
  const shift = 8 - bitsPerChannel;
  const red = Math.min(255, gain * data[index * 3]) >> shift;
  const green = Math.min(255, gain * data[index * 3 + 1]) >> shift;
  const blue = Math.min(255, gain * data[index * 3 + 2]) >> shift;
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

import { converter, type Oklab } from 'culori';
import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';

const convertToOklab = converter('oklab');

/** Returns the colour whose channels are the `quantile` (0 to 1) of those of `region`. */
export function measureColor(image: RgbImage, region: Region, quantile: number): Oklab {
  const [r, g, b] = [0, 1, 2].map((channel) => {
    const values = Uint8Array.from(region, (index) => image.data[index * 3 + channel]).sort();
    return values[Math.floor(quantile * (values.length - 1))] / 255;
  });
  return convertToOklab({ mode: 'rgb', r, g, b });
}

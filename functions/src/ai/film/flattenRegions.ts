import { clampValue } from '../../../../common/sprite/interpolation';
import type { YiqImage } from '../image/yiqImage';

export interface FlattenOptions {
  radius: number;
  /** The color distance at which a neighbour counts as another region. */
  tolerance: number;
}

const UNSHARP_RADIUS = 5;
const UNSHARP_SOFTNESS = 9;
const MAX_DARKENING = 27;
const MAX_BRIGHTENING = 8;
const SHARPENED_LUMA = { min: 62, max: 250 };

/** Flattens each row and writes it as a column, so that a second call flattens the columns. */
function flattenAndTranspose(image: YiqImage, { radius, tolerance }: FlattenOptions): YiqImage {
  const { width, height, data: source } = image;
  const data = new Float32Array(source.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const center = (y * width + x) * 3;
      let lumaSum = 0;
      let iSum = 0;
      let qSum = 0;
      let runLength = 1;
      for (let direction = -1; direction <= 1; direction += 2) {
        const maxDistance = Math.min(radius, direction < 0 ? x : width - 1 - x);
        for (let distance = 1; distance <= maxDistance; distance++) {
          const neighbor = center + direction * distance * 3;
          const luma = source[neighbor] - source[center];
          const i = source[neighbor + 1] - source[center + 1];
          const q = source[neighbor + 2] - source[center + 2];
          if (luma * luma + i * i + q * q > tolerance * tolerance) break;
          lumaSum += luma;
          iSum += i;
          qSum += q;
          runLength++;
        }
      }
      const target = (x * height + y) * 3;
      data[target] = source[center] + lumaSum / runLength;
      data[target + 1] = source[center + 1] + iSum / runLength;
      data[target + 2] = source[center + 2] + qSum / runLength;
    }
  }
  return { width: height, height: width, data };
}

/** Averages along rows, then columns, stopping at the first color step above `tolerance`. */
export function flattenRegions(image: YiqImage, options: FlattenOptions): YiqImage {
  return flattenAndTranspose(flattenAndTranspose(image, options), options);
}

/** Applies a soft-limited unsharp mask to luma, so that thin lines survive `flattenRegions`. */
export function boostLocalContrast(image: YiqImage): YiqImage {
  const blurredImage = flattenRegions(image, { radius: UNSHARP_RADIUS, tolerance: Infinity });
  const data = new Float32Array(image.data);
  for (let offset = 0; offset < data.length; offset += 3) {
    const detail = Math.tanh((data[offset] - blurredImage.data[offset]) / UNSHARP_SOFTNESS);
    const luma = data[offset] + detail * (detail < 0 ? MAX_DARKENING : MAX_BRIGHTENING);
    data[offset] = clampValue(luma, SHARPENED_LUMA.min, SHARPENED_LUMA.max);
  }
  return { ...image, data };
}

import { convertRgbToYiq, convertYiqToRgb } from 'culori/fn';
import type { RgbaImage } from '../../../../common/rgbaImage';

/** Luma (0 to 255), then the orange-blue and the purple-green chroma. */
export type YiqColor = number[];

/** Row-major YIQ pixels, 3 values each. */
export interface YiqImage {
  width: number;
  height: number;
  data: Float32Array;
}

const LUMA_SCALE = 255;
/** Weights chroma above luma, so that color distances separate hues of equal brightness. */
const CHROMA_SCALE = 1.5 * LUMA_SCALE;

export function convertToYiqColor(red: number, green: number, blue: number): YiqColor {
  const { y, i, q } = convertRgbToYiq({ r: red / 255, g: green / 255, b: blue / 255 });
  return [y * LUMA_SCALE, i * CHROMA_SCALE, q * CHROMA_SCALE];
}

export function convertToYiqImage({ width, height, data }: RgbaImage): YiqImage {
  const yiqData = new Float32Array(width * height * 3);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const offset = pixelIndex * 4;
    const color = convertToYiqColor(data[offset], data[offset + 1], data[offset + 2]);
    yiqData.set(color, pixelIndex * 3);
  }
  return { width, height, data: yiqData };
}

/** Returns opaque RGBA bytes. Values outside the sRGB gamut are clipped. */
export function convertToRgbaColor([y, i, q]: YiqColor): Uint8ClampedArray {
  const { r, g, b } = convertYiqToRgb({
    y: y / LUMA_SCALE,
    i: i / CHROMA_SCALE,
    q: q / CHROMA_SCALE,
  });
  return Uint8ClampedArray.of(r * 255, g * 255, b * 255, 255);
}

export function getPixelColor({ data }: YiqImage, pixelIndex: number): YiqColor {
  return [data[pixelIndex * 3], data[pixelIndex * 3 + 1], data[pixelIndex * 3 + 2]];
}

export function getSquaredDistance(first: YiqColor, second: YiqColor): number {
  return (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2;
}

/** Returns the index of the entry of `colors` that is nearest to `target`. */
export function findNearestColorIndex(colors: YiqColor[], target: YiqColor): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < colors.length; index++) {
    const distance = getSquaredDistance(colors[index], target);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

export function getMeanColor(colors: YiqColor[]): YiqColor {
  return [0, 1, 2].map(
    (channel) => colors.reduce((sum, color) => sum + color[channel], 0) / colors.length,
  );
}

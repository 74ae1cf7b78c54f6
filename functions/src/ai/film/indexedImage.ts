import { kmeans } from 'ml-kmeans';
import type { RgbaImage } from '../../../../common/rgbaImage';
import {
  convertToRgbaColor,
  findNearestColorIndex,
  getPixelColor,
  type YiqColor,
  type YiqImage,
} from '../image/yiqImage';

/** Row-major indices into `palette`. */
export interface IndexedImage {
  width: number;
  height: number;
  indices: Uint8Array;
  palette: YiqColor[];
}

const SAMPLE_STEP = 17;
const KMEANS_OPTIONS = { seed: 1, maxIterations: 8 };

/** The samples are distinct because k-means++ throws when it has fewer colors than clusters. */
function sampleDistinctColors(image: YiqImage): YiqColor[] {
  const colorsByKey = new Map<string, YiqColor>();
  for (let pixelIndex = 0; pixelIndex < image.width * image.height; pixelIndex += SAMPLE_STEP) {
    const color = getPixelColor(image, pixelIndex).map(Math.round);
    colorsByKey.set(color.join(), color);
  }
  return [...colorsByKey.values()];
}

/** Reduces `image` to at most `maxColorCount` colors. The result is deterministic. */
export function quantizeImage(image: YiqImage, maxColorCount: number): IndexedImage {
  const { width, height } = image;
  const samples = sampleDistinctColors(image);
  const colorCount = Math.min(maxColorCount, samples.length);
  const palette = kmeans(samples, colorCount, KMEANS_OPTIONS).centroids;
  const indices = new Uint8Array(width * height).map((_, pixelIndex) =>
    findNearestColorIndex(palette, getPixelColor(image, pixelIndex)),
  );
  return { width, height, indices, palette };
}

export function resolvePalette({ width, height, indices, palette }: IndexedImage): RgbaImage {
  const rgbaPalette = palette.map(convertToRgbaColor);
  const data = new Uint8Array(indices.length * 4);
  indices.forEach((colorIndex, pixelIndex) => data.set(rgbaPalette[colorIndex], pixelIndex * 4));
  return { width, height, data };
}

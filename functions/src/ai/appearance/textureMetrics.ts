import { CHROMA_WEIGHT, getColorDistance, type Oklab } from '../image/oklab';
import { splitIntoCells } from '../image/points';
import { getQuantile } from '../image/statistics';
import {
  computeAutocorrelation,
  measureAxisRepeat,
  type AxisRepeat,
  type DetailField,
} from './autocorrelation';
import { measureEdgeOrientation, type EdgeOrientation } from './edgeOrientation';
import type { GarmentSample, SamplePixel } from './garmentSample';
import { THRESHOLDS } from './thresholds';

export interface TextureMetrics extends EdgeOrientation {
  /** Edge contrast that most of the garment reaches. Local folds and graphics do not raise it. */
  contrast: number;
  /** Like `contrast`, for the changes of colour that shading cannot explain. */
  chromaContrast: number;
  /** Autocorrelation at two pixels: near 0 for fine detail, near 1 for folds and large motifs. */
  coarseness: number;
  horizontal: AxisRepeat;
  vertical: AxisRepeat;
}

const TILE_SIZE = 16;
const MIN_TILE_PIXEL_COUNT = 55;
const MIN_TILE_COUNT = 4;
const BLUR_RADIUS = 7;
const MIN_EDGE_DISTANCE = 5;

/** Returns a lookup of the mean fabric colour around a pixel, from a summed-area table. */
function createLocalMeanLookup(sample: GarmentSample): (pixel: SamplePixel) => Oklab {
  const { width, height } = sample;
  // Each entry holds three colour sums and a pixel count.
  const table = new Float64Array((width + 1) * (height + 1) * 4);
  const rowLength = (width + 1) * 4;
  const getOffset = (x: number, y: number): number => y * rowLength + x * 4;
  for (const { x, y, color } of sample.fabricPixels) {
    const offset = getOffset(x + 1, y + 1);
    for (let channel = 0; channel < 3; channel++) table[offset + channel] = color[channel];
    table[offset + 3] = 1;
  }
  for (let y = 1; y <= height; y++) {
    for (let offset = getOffset(1, y); offset < getOffset(0, y + 1); offset++) {
      table[offset] +=
        table[offset - 4] + table[offset - rowLength] - table[offset - rowLength - 4];
    }
  }
  const sums = [0, 0, 0, 0];
  return ({ x, y }) => {
    const left = Math.max(0, x - BLUR_RADIUS) * 4;
    const right = Math.min(width, x + BLUR_RADIUS + 1) * 4;
    const top = Math.max(0, y - BLUR_RADIUS) * rowLength;
    const bottom = Math.min(height, y + BLUR_RADIUS + 1) * rowLength;
    for (let channel = 0; channel < 4; channel++) {
      sums[channel] =
        table[bottom + right + channel] -
        table[bottom + left + channel] -
        table[top + right + channel] +
        table[top + left + channel];
    }
    return [sums[0] / sums[3], sums[1] / sums[3], sums[2] / sums[3]];
  };
}

function getEdgeContrast(sample: GarmentSample, { x, y, color }: SamplePixel): number {
  return Math.max(
    getColorDistance(color, sample.getPixel(x + 2, y)?.color ?? color),
    getColorDistance(color, sample.getPixel(x, y + 2)?.color ?? color),
  );
}

/** Shade scales chroma with lightness and sheen leaves it unchanged; the rest is another fabric color. */
function getChromaResidual([lightness, a, b]: Oklab, mean: Oklab): number {
  const scale = lightness / Math.max(mean[0], 0.01);
  const shadeResidual = (a - mean[1] * scale) ** 2 + (b - mean[2] * scale) ** 2;
  const sheenResidual = (a - mean[1]) ** 2 + (b - mean[2]) ** 2;
  return Math.sqrt(Math.min(shadeResidual, sheenResidual));
}

function measureTiles(tiles: SamplePixel[][], getValue: (pixel: SamplePixel) => number): number {
  if (tiles.length < MIN_TILE_COUNT) return 0;
  const { pixelQuantile, tileQuantile } = THRESHOLDS.texture;
  const tileValues = tiles.map((tile) => getQuantile(tile.map(getValue), pixelQuantile));
  return getQuantile(tileValues, tileQuantile);
}

export function measureTexture(sample: GarmentSample): TextureMetrics {
  const { width, height } = sample;
  const pixels = sample.fabricPixels.filter((pixel) => pixel.edgeDistance >= MIN_EDGE_DISTANCE);
  const getLocalMean = createLocalMeanLookup(sample);
  const field: DetailField = {
    width,
    height,
    values: new Float32Array(width * height * 3),
    mask: new Uint8Array(width * height),
  };
  const chromaResiduals = new Float32Array(width * height);
  for (const pixel of pixels) {
    const index = pixel.y * width + pixel.x;
    const localMean = getLocalMean(pixel);
    field.mask[index] = 1;
    field.values[index * 3] = pixel.color[0] - localMean[0];
    field.values[index * 3 + 1] = (pixel.color[1] - localMean[1]) * CHROMA_WEIGHT;
    field.values[index * 3 + 2] = (pixel.color[2] - localMean[2]) * CHROMA_WEIGHT;
    chromaResiduals[index] = getChromaResidual(pixel.color, localMean);
  }

  // Half of the pixels, in a checkerboard, give the same statistics.
  const tiles = splitIntoCells(
    pixels.filter(({ x, y }) => (x + y) % 2 === 0),
    { left: 0, top: 0, width, height },
    Math.ceil(width / TILE_SIZE),
    Math.ceil(height / TILE_SIZE),
  )
    .flat()
    .filter((tile) => tile.length >= MIN_TILE_PIXEL_COUNT);
  return {
    ...measureEdgeOrientation(sample, tiles),
    contrast: measureTiles(tiles, (pixel) => getEdgeContrast(sample, pixel)),
    chromaContrast: measureTiles(tiles, ({ x, y }) => chromaResiduals[y * width + x]),
    coarseness: (computeAutocorrelation(field, 2, 0) + computeAutocorrelation(field, 0, 2)) / 2,
    horizontal: measureAxisRepeat(field, 'x'),
    vertical: measureAxisRepeat(field, 'y'),
  };
}

import { clampValue } from '../../../../common/sprite/interpolation';
import type { Pattern } from '../../../../common/sprite/schemas';
import type { Rectangle } from '../image/geometry';
import {
  formatFabricColor,
  getColorDistance,
  getMeanColor,
  getShadingDistance,
  type Oklab,
} from '../image/oklab';
import { getBounds, splitIntoCells } from '../image/points';
import { getMean, getQuantile } from '../image/statistics';
import { clusterColors, findMajorityIndex, getCoreColor, mergeClusters } from './colorClusters';
import { SPRITE_TORSO_WIDTH } from './fabric';
import type { GarmentSample, SamplePixel } from './garmentSample';

const MAX_GRAPHIC_SIZE = 12;
const MAX_GRAPHIC_COLOR_COUNT = 4;
const MAX_OFFSET_X = 8;

/** Returns the eight-connected regions whose colour is not `base` under other illumination. */
export function findContrastingRegions(sample: GarmentSample, base: Oklab): SamplePixel[][] {
  const getDistance = ({ color }: SamplePixel): number => getShadingDistance(base, color);
  const unvisited = new Set(sample.fabricPixels.filter((pixel) => getDistance(pixel) > 1));
  const regions: SamplePixel[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const region = [seed];
    for (const { x, y } of region) {
      for (let neighborY = y - 1; neighborY <= y + 1; neighborY++) {
        for (let neighborX = x - 1; neighborX <= x + 1; neighborX++) {
          const neighbor = sample.getPixel(neighborX, neighborY);
          if (neighbor && unvisited.delete(neighbor)) region.push(neighbor);
        }
      }
    }
    regions.push(region);
  }
  // Hysteresis: a region needs some pixels well beyond the threshold.
  return regions.filter(
    (region) => region.length > 2 && getQuantile(region.map(getDistance), 0.8) > 1.35,
  );
}

function isOnChest(region: SamplePixel[], torso: Rectangle): boolean {
  const outlineFraction = getMean(region.map(({ edgeDistance }) => Number(edgeDistance < 5)));
  const centerX = (getMean(region.map(({ x }) => x)) - torso.left) / torso.width;
  const centerY = (getMean(region.map(({ y }) => y)) - torso.top) / torso.height;
  return (
    outlineFraction < 0.04 && centerY > 0.19 && centerY < 0.82 && Math.abs(centerX - 0.5) < 0.42
  );
}

/** Tall thin regions are zips, cords or gaps beside a sleeve; thin dark ones are folds. */
function isConstructionDetail(region: SamplePixel[], base: Oklab, torso: Rectangle): boolean {
  const { width, height } = getBounds(region);
  if (height > torso.height * 0.12 && height > width * 3) return true;
  const thickness = region.length / Math.max(width, height);
  const meanColor = getMeanColor(region.map(({ color }) => color));
  const isShadow = meanColor[0] < base[0] && getShadingDistance(base, meanColor) < 1.5;
  return thickness < 3.5 && Math.max(width, height) > 7 && isShadow;
}

export function selectGraphicPixels(
  regions: SamplePixel[][],
  base: Oklab,
  torso: Rectangle,
): SamplePixel[] {
  const pixels = regions
    .filter((region) => isOnChest(region, torso) && !isConstructionDetail(region, base, torso))
    .flat();
  // A tall, narrow or scattered set is a zip, buttons or drawstrings.
  const { width, height } = getBounds(pixels, 0.05);
  return width > height * 0.25 && pixels.length > width * height * 0.07 ? pixels : [];
}

/** Reduces `pixels` to a small grid. Graphics are enlarged, so that they stay visible. */
export function describeGraphic(pixels: SamplePixel[], base: Oklab, torso: Rectangle): Pattern {
  const bounds = getBounds(pixels, 0.02);
  const spriteScale = SPRITE_TORSO_WIDTH / torso.width;
  const columnCount = clampValue(Math.round(bounds.width * spriteScale * 1.3), 2, MAX_GRAPHIC_SIZE);
  const rowCount = clampValue(Math.round(bounds.height * spriteScale * 1.3), 2, MAX_GRAPHIC_SIZE);
  const cells = splitIntoCells(pixels, bounds, columnCount, rowCount);
  const clusters = mergeClusters(
    clusterColors(
      pixels.map(({ color }) => color),
      MAX_GRAPHIC_COLOR_COUNT + 1,
    ),
    (first, second) => getColorDistance(first, second) < 0.15,
  ).slice(0, MAX_GRAPHIC_COLOR_COUNT);
  const centers = clusters.map(({ center }) => center);

  // Thin strokes never fill a cell, so the threshold preserves the total coverage instead.
  const area = bounds.width * bounds.height;
  const coverage = clampValue((1.15 * pixels.length) / area, 0.3, 0.95);
  const pixelCounts = cells.flat().map((cell) => cell.length);
  const halfCellArea = area / pixelCounts.length / 2;
  const minPixelCount = clampValue(getQuantile(pixelCounts, 1 - coverage), 1, halfCellArea);
  const getDigit = (cell: SamplePixel[]): number =>
    cell.length >= minPixelCount ? findMajorityIndex(centers, cell) + 1 : 0;

  const offsetX = bounds.left + bounds.width / 2 - (torso.left + torso.width / 2);
  return {
    kind: 'graphic',
    colors: clusters.map((cluster) => formatFabricColor(getCoreColor(cluster, base))),
    rows: cells.map((row) => row.map(getDigit).join('')),
    offsetX: clampValue(Math.round(offsetX * spriteScale), -MAX_OFFSET_X, MAX_OFFSET_X) || 0,
  };
}

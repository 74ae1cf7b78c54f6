import { clampValue } from '../../../../common/sprite/interpolation';
import type { Pattern } from '../../../../common/sprite/schemas';
import type { Rectangle, Size } from '../image/geometry';
import {
  formatFabricColor,
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  getShadingDistance,
  type Oklab,
} from '../image/oklab';
import { getBounds, splitIntoCells } from '../image/points';
import { getMean, getQuantile } from '../image/statistics';
import { clusterColors, findNearestIndex, getCoreColor, mergeClusters } from './colorClusters';
import type { PanelCells } from './fabricPanel';
import type { GarmentSample, SamplePixel } from './garmentSample';
import { THRESHOLDS } from './thresholds';

const MAX_GRAPHIC_COLOR_COUNT = 9;
/** Panel columns and rows that the arms and the collar hide. */
const SIDE_MARGIN = 2;
const COLLAR_ROW_COUNT = 4;

/** Returns the eight-connected regions whose colour is not `base` under other illumination. */
export function findContrastingRegions(
  sample: GarmentSample,
  base: Oklab,
  sensitivity = 1,
): SamplePixel[][] {
  const getDistance = ({ color }: SamplePixel): number =>
    sensitivity * getShadingDistance(base, color);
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
  const { minPixelCount, quantile, minShadingDistance } = THRESHOLDS.graphic.region;
  return regions.filter(
    (region) =>
      region.length >= minPixelCount &&
      getQuantile(region.map(getDistance), quantile) > minShadingDistance,
  );
}

function isOnChest(region: SamplePixel[], torso: Rectangle): boolean {
  const { chest, outlineWidth } = THRESHOLDS.graphic;
  const outlineFraction = getMean(
    region.map(({ edgeDistance }) => Number(edgeDistance < outlineWidth)),
  );
  const centerX = (getMean(region.map(({ x }) => x)) - torso.left) / torso.width;
  const centerY = (getMean(region.map(({ y }) => y)) - torso.top) / torso.height;
  return (
    outlineFraction < chest.maxOutlineFraction &&
    centerY > chest.top &&
    centerY < chest.bottom &&
    Math.abs(centerX - 0.5) < chest.halfWidth
  );
}

/** Tall thin regions are zips, cords or gaps beside a sleeve; thin dark ones are folds. */
function isConstructionDetail(region: SamplePixel[], base: Oklab, torso: Rectangle): boolean {
  const { zip, fold } = THRESHOLDS.graphic;
  const { width, height } = getBounds(region);
  if (height > torso.height * zip.minHeight && height > width * zip.minAspectRatio) return true;
  const thickness = region.length / Math.max(width, height);
  const meanColor = getMeanColor(region.map(({ color }) => color));
  const isShadow =
    meanColor[0] < base[0] && getShadingDistance(base, meanColor) < fold.maxShadingDistance;
  return thickness < fold.maxThickness && Math.max(width, height) > fold.minLength && isShadow;
}

export function selectGraphicPixels(
  regions: SamplePixel[][],
  base: Oklab,
  torso: Rectangle,
): SamplePixel[] {
  const pixels = regions
    .filter((region) => isOnChest(region, torso) && !isConstructionDetail(region, base, torso))
    .flat();
  const { outlierFraction, minAspectRatio, minDensity } = THRESHOLDS.graphic.spread;
  const { width, height } = getBounds(pixels, outlierFraction);
  return width > height * minAspectRatio && pixels.length > width * height * minDensity
    ? pixels
    : [];
}

/** Like `selectGraphicPixels`, for a garment that is known to carry a graphic anywhere on `torso`. */
export function selectPrintedPixels(regions: SamplePixel[][], torso: Rectangle): SamplePixel[] {
  const { necklineDepth, outlineWidth, minInsideFraction } = THRESHOLDS.graphic;
  const isOnTorso = ({ x, y }: SamplePixel): boolean =>
    x >= torso.left && x < torso.left + torso.width && y > torso.top + torso.height * necklineDepth;
  const isInside = (pixel: SamplePixel): boolean =>
    isOnTorso(pixel) && pixel.edgeDistance > outlineWidth;
  return regions
    .filter((region) => getMean(region.map((pixel) => Number(isInside(pixel)))) > minInsideFraction)
    .flat()
    .filter(isOnTorso);
}

/** Moves and enlarges a graphic only as far as it must to be legible between collar and arms. */
function getPanelWindow(bounds: Rectangle, torso: Rectangle, panelSize: Size): Rectangle {
  const { minBandWidth, maxEnlargement } = THRESHOLDS.graphicPanel;
  if (bounds.width > torso.width * minBandWidth) return torso;
  const visible = {
    left: SIDE_MARGIN,
    top: COLLAR_ROW_COUNT,
    width: panelSize.width - 2 * SIDE_MARGIN,
    height: panelSize.height - COLLAR_ROW_COUNT - 1,
  };
  const scale = Math.min(
    (maxEnlargement * panelSize.width) / torso.width,
    visible.width / bounds.width,
    visible.height / bounds.height,
  );
  const getWindowStart = (start: 'left' | 'top', length: 'width' | 'height'): number => {
    const position = (bounds[start] + bounds[length] / 2 - torso[start]) / torso[length];
    const spriteLength = bounds[length] * scale;
    const spriteStart = clampValue(
      position * panelSize[length] - spriteLength / 2,
      visible[start],
      visible[start] + visible[length] - spriteLength,
    );
    return bounds[start] - Math.round(spriteStart) / scale;
  };
  return {
    left: getWindowStart('left', 'width'),
    top: getWindowStart('top', 'height'),
    width: panelSize.width / scale,
    height: panelSize.height / scale,
  };
}

/** Returns the colour of each cell, or null for plain fabric. Partly covered cells blend. */
function shadeCells(cells: PanelCells, base: Oklab): (Oklab | null)[][] {
  const { fullCellQuantile, minCellCoverage, minOpaqueCoverage, inkRanks } =
    THRESHOLDS.graphicPanel;
  const pixelCounts = cells.flat().map(({ length }) => length);
  const fullCount = getQuantile(pixelCounts.filter(Boolean), fullCellQuantile);
  return cells.map((row) =>
    row.map((cell) => {
      const coverage = cell.length / fullCount;
      if (coverage < minCellCoverage) return null;
      const colors = cell.map(({ color }) => color);
      const inkColor = getRankedMeanColor(
        colors,
        (color) => getColorDistance(color, base),
        ...inkRanks,
      );
      return coverage < minOpaqueCoverage ? getMeanColor([base, inkColor]) : inkColor;
    }),
  );
}

/** Draws `pixels`, which must not be empty, on a panel where they are on `torso`. */
export function describeGraphic(
  pixels: SamplePixel[],
  base: Oklab,
  torso: Rectangle,
  panelSize: Size,
): Pattern {
  const { outlierFraction, hueWeight, minColorDistance } = THRESHOLDS.graphicPanel;
  const window = getPanelWindow(getBounds(pixels, outlierFraction), torso, panelSize);
  const cells = splitIntoCells(pixels, window, panelSize.width, panelSize.height);
  const cellColors = shadeCells(cells, base);
  const inkColors = cellColors.flat().filter((color) => color !== null);
  const palette = mergeClusters(
    clusterColors(inkColors, MAX_GRAPHIC_COLOR_COUNT, hueWeight),
    (first, second) => getColorDistance(first, second, hueWeight) < minColorDistance,
  ).map((cluster) => getCoreColor(cluster, base));
  const getDigit = (color: Oklab | null): number =>
    color ? findNearestIndex(palette, color) + 1 : 0;
  return {
    kind: 'graphic',
    colors: palette.map(formatFabricColor),
    panel: cellColors.map((row) => row.map(getDigit).join('')),
  };
}

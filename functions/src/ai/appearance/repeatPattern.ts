import { greatest, range } from 'd3-array';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { Pattern } from '../../../../common/sprite/schemas';
import type { Rectangle, Size } from '../image/geometry';
import {
  formatFabricColor,
  getChroma,
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  type Oklab,
} from '../image/oklab';
import { getMean } from '../image/statistics';
import { clusterColors, findNearestIndex, getCoreColor } from './colorClusters';
import type { Fabric } from './fabric';
import { extendPalette, findMainColors, findPrintPalette } from './fabricPalette';
import { quantizeCells, stretchIntoCells } from './fabricPanel';
import type { SamplePixel } from './garmentSample';
import type { RepeatKind } from './repeatKind';
import type { TextureMetrics } from './textureMetrics';

export interface RepeatSource {
  pixels: SamplePixel[];
  texture: TextureMetrics;
  /** The part of the sample that a panel of `panelSize` shows. */
  torso: Rectangle;
  panelSize: Size;
}

interface Repeat extends RepeatSource {
  colors: Oklab[];
  /** Two or three colours; the first covers the largest area. */
  mainColors: Oklab[];
  /** Share of the fabric that is not of the first colour. */
  coverage: number;
}

/** Stripes with a longer period, in sprite pixels, are copied instead of tiled. */
const MAX_TILED_PERIOD = 6;
const DEFAULT_CHECK_PERIOD = 5;

function createFabric(palette: Oklab[], layout: Omit<Pattern, 'colors'>): Fabric {
  const [baseColor, ...colors] = palette.map(formatFabricColor);
  return { baseColor, pattern: { ...layout, colors } };
}

function measureCoverage(colors: Oklab[], mainColors: Oklab[]): number {
  return getMean(colors.map((color) => Math.sign(findNearestIndex(mainColors, color))));
}

function convertToSpritePixels({ torso, panelSize }: Repeat, length: number): number {
  return (length / torso.width) * panelSize.width;
}

/** Wide or irregular stripes, read row by row from a strip too narrow for a tilt to blur them. */
function describeBands({ pixels, colors, torso, panelSize, mainColors }: Repeat): Fabric {
  const palette = extendPalette(mainColors, colors);
  const strip = { ...torso, left: torso.left + torso.width * 0.28, width: torso.width * 0.17 };
  const cells = stretchIntoCells(pixels, strip, { ...panelSize, width: 1 });
  const panel = quantizeCells(cells, palette.length, (color) => findNearestIndex(palette, color));
  return createFabric(palette, { kind: 'stripes', panel });
}

function describeStripes(repeat: Repeat, isHorizontal: boolean): Fabric {
  const { texture, colors, mainColors, coverage } = repeat;
  const { period, prominence } = isHorizontal ? texture.vertical : texture.horizontal;
  const spritePeriod = convertToSpritePixels(repeat, period);
  const isFine = texture.coarseness < 0.3 && spritePeriod < 2.5;
  const isRegular = isFine || (prominence > 0.45 && spritePeriod <= MAX_TILED_PERIOD);
  const isMulticolored = mainColors.length > 2 && coverage > 0.4 && spritePeriod > 2.5;
  if (isHorizontal && (!isRegular || isMulticolored)) return describeBands(repeat);

  // Stripes of equal width need an even period.
  const length =
    coverage < 0.38
      ? clampValue(Math.round(spritePeriod * 1.3), 3, MAX_TILED_PERIOD)
      : clampValue(Math.ceil(spritePeriod / 1.8) * 2, 2, MAX_TILED_PERIOD);
  const stripeWidth = clampValue(Math.round(length * coverage), 1, length - 1);
  // Further colours take turns with the first stripe.
  const [ground] = mainColors;
  const stripeColor = greatest(mainColors, (color) => getColorDistance(color, ground)) ?? ground;
  const palette = extendPalette([ground, stripeColor], colors).slice(0, 3);
  const sequence = range(1, palette.length)
    .map((digit) => String(digit).repeat(stripeWidth).padStart(length, '0'))
    .join('');
  const rows = isHorizontal ? [...sequence] : [sequence];
  return createFabric(palette, { kind: 'stripes', rows });
}

/** A check has three levels of lightness: the ground, one band, and two crossing bands. */
function findCheckLevels(colors: Oklab[]): Oklab[] {
  const levels = clusterColors(colors, 3).sort(
    (first, second) => second.center[0] - first.center[0],
  );
  if (levels[levels.length - 1].fraction > levels[0].fraction * 1.6) levels.reverse();
  const meanColor = getMeanColor(colors);
  return levels.map((level, index) =>
    index === 1
      ? getRankedMeanColor(level.members, getChroma, 0.4, 1)
      : getCoreColor(level, meanColor),
  );
}

/** Weaves a tile of the measured period. Further colours become thin lines, as in a tartan. */
function describeChecks(repeat: Repeat): Fabric {
  const { colors, texture, coverage } = repeat;
  const levels = findCheckLevels(colors);
  const palette = extendPalette(levels, colors).slice(0, levels.length + 2);
  const lineDigits = range(levels.length, palette.length);
  const period = greatest(
    [texture.horizontal, texture.vertical],
    (axis) => axis.prominence,
  )?.period;
  const spritePeriod = period ? convertToSpritePixels(repeat, period) : DEFAULT_CHECK_PERIOD;
  const length = clampValue(Math.round(spritePeriod * 1.4), lineDigits.length > 0 ? 5 : 2, 8);
  // Bands along both axes together cover `coverage` of the area.
  const bandWidth = Math.max(1, Math.round(length * (1 - Math.sqrt(1 - coverage)) * 1.2));
  const lineIndex = Math.floor((bandWidth + length) / 2);
  const getDigit = (x: number, y: number): number => {
    const bandCount = Number(x < bandWidth) + Number(y < bandWidth);
    const lineDigit = x === lineIndex ? lineDigits[0] : y === lineIndex ? lineDigits.at(-1) : 0;
    return lineDigit || bandCount;
  };
  const rows = range(length).map((y) =>
    range(length)
      .map((x) => getDigit(x, y))
      .join(''),
  );
  return createFabric(palette, { kind: 'checks', rows });
}

/** Dots are one colour on a lattice that covers the garment. Sampling would scatter them. */
function hasDots({ pixels, texture, torso, mainColors, coverage }: Repeat): boolean {
  const prominence = Math.max(texture.horizontal.prominence, texture.vertical.prominence);
  const isLattice = prominence > 0.45 && texture.parallelism < 0.3;
  if (mainColors.length > 2 || coverage > 0.35 || !isLattice) return false;
  return stretchIntoCells(pixels, torso, { width: 1, height: 3 }).every(([band]) => {
    const bandColors = band.map(({ color }) => color);
    return measureCoverage(bandColors, mainColors) > coverage / 3;
  });
}

function describePrint(repeat: Repeat): Fabric {
  const { pixels, colors, mainColors, torso, panelSize } = repeat;
  if (hasDots(repeat)) return createFabric(mainColors, { kind: 'print', texture: 'dots' });
  const { palette, classifyColor } = findPrintPalette(colors, mainColors[0]);
  const cells = stretchIntoCells(pixels, torso, panelSize);
  const panel = quantizeCells(cells, palette.length, classifyColor);
  return createFabric(palette, { kind: 'print', panel });
}

const DESCRIBERS: Record<RepeatKind, (repeat: Repeat) => Fabric> = {
  horizontalStripes: (repeat) => describeStripes(repeat, true),
  verticalStripes: (repeat) => describeStripes(repeat, false),
  checks: describeChecks,
  print: describePrint,
};

/** Returns null when the pixels of `source` hold a single colour. */
export function describeRepeat(kind: RepeatKind, source: RepeatSource): Fabric | null {
  const colors = source.pixels.map(({ color }) => color);
  const mainColors = findMainColors(colors, source.texture.contrast);
  if (mainColors.length < 2) return null;
  const coverage = measureCoverage(colors, mainColors);
  const fabric = DESCRIBERS[kind]({ ...source, colors, mainColors, coverage });
  // Clustering reads a subset of the pixels, which can miss a rare second colour.
  return fabric.pattern?.colors.length ? fabric : null;
}

import { greatest, range, sort } from 'd3-array';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { Pattern } from '../../../../common/sprite/schemas';
import type { Rectangle, Size } from '../image/geometry';
import {
  formatFabricColor,
  getChroma,
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  getShadingDistance,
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
import { THRESHOLDS } from './thresholds';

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
  const { left, width } = THRESHOLDS.stripes.strip;
  const strip = { ...torso, left: torso.left + torso.width * left, width: torso.width * width };
  const cells = stretchIntoCells(pixels, strip, { ...panelSize, width: 1 });
  const panel = quantizeCells(cells, palette.length, (color) => findNearestIndex(palette, color));
  return createFabric(palette, { kind: 'stripes', panel });
}

/** Returns the ground, the stripe that differs most from it, and a third colour that is no shadow. */
function selectStripeColors(colors: Oklab[], mainColors: Oklab[]): Oklab[] {
  const [ground, second, third] = mainColors;
  const thirdCount = colors.filter((color) => findNearestIndex(mainColors, color) === 2).length;
  const isStripe =
    thirdCount > colors.length * THRESHOLDS.stripes.minThirdColorFraction &&
    [ground, second].every((color) => getShadingDistance(color, third) > 1);
  if (!isStripe) return [ground, second];
  return [ground, ...sort([second, third], (color) => -getColorDistance(color, ground))];
}

function describeStripes(repeat: Repeat, isHorizontal: boolean): Fabric {
  const { texture, colors, mainColors, coverage } = repeat;
  const limits = THRESHOLDS.stripes;
  const { period, prominence } = isHorizontal ? texture.vertical : texture.horizontal;
  const spritePeriod = convertToSpritePixels(repeat, period);
  const isFine =
    texture.coarseness < limits.maxFineCoarseness && spritePeriod < limits.maxFinePeriod;
  const isRegular =
    isFine || (prominence > limits.minRegularProminence && spritePeriod <= limits.maxTiledPeriod);
  const isMulticolored =
    mainColors.length > 2 &&
    coverage > limits.minMulticolorCoverage &&
    spritePeriod > limits.maxFinePeriod;
  if (isHorizontal && (!isRegular || isMulticolored)) return describeBands(repeat);

  // Stripes of equal width need an even period.
  const length =
    coverage < limits.maxThinCoverage
      ? clampValue(Math.round(spritePeriod * limits.periodGain.thin), 3, limits.maxTiledPeriod)
      : clampValue(
          Math.ceil((spritePeriod * limits.periodGain.even) / 2) * 2,
          2,
          limits.maxTiledPeriod,
        );
  const stripeWidth = clampValue(Math.round(length * coverage), 1, length - 1);
  // Further colours take turns with the first stripe.
  const palette = selectStripeColors(colors, mainColors);
  const sequence = range(1, palette.length)
    .map((digit) => String(digit).repeat(stripeWidth).padStart(length, '0'))
    .join('');
  const rows = isHorizontal ? [...sequence] : [sequence];
  return createFabric(palette, { kind: 'stripes', rows });
}

/** A check has three levels of lightness: the ground, one band, and two crossing bands. */
function findCheckLevels(colors: Oklab[]): Oklab[] {
  const { minDarkGroundRatio, bandChromaRanks } = THRESHOLDS.checks;
  const levels = clusterColors(colors, 3).sort(
    (first, second) => second.center[0] - first.center[0],
  );
  if (levels[levels.length - 1].fraction > levels[0].fraction * minDarkGroundRatio)
    levels.reverse();
  const meanColor = getMeanColor(colors);
  return levels.map((level, index) =>
    index === 1
      ? getRankedMeanColor(level.members, getChroma, ...bandChromaRanks)
      : getCoreColor(level, meanColor),
  );
}

/** Weaves a tile of the measured period. Further colours become thin lines, as in a tartan. */
function describeChecks(repeat: Repeat): Fabric {
  const { colors, texture, coverage } = repeat;
  const { period: limits, periodGain, bandWidthGain } = THRESHOLDS.checks;
  const levels = findCheckLevels(colors);
  const palette = extendPalette(levels, colors).slice(0, levels.length + 2);
  const lineDigits = range(levels.length, palette.length);
  const period = greatest(
    [texture.horizontal, texture.vertical],
    (axis) => axis.prominence,
  )?.period;
  const spritePeriod = period ? convertToSpritePixels(repeat, period) : limits.fallback;
  const minLength = lineDigits.length > 0 ? limits.minWithLines : limits.min;
  const length = clampValue(Math.round(spritePeriod * periodGain), minLength, limits.max);
  // Bands along both axes together cover `coverage` of the area.
  const bandWidth = Math.max(1, Math.round(length * (1 - Math.sqrt(1 - coverage)) * bandWidthGain));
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
  const { minProminence, maxParallelism, maxCoverage, minBandCoverageRatio } =
    THRESHOLDS.print.dots;
  const prominence = Math.max(texture.horizontal.prominence, texture.vertical.prominence);
  const isLattice = prominence > minProminence && texture.parallelism < maxParallelism;
  if (mainColors.length > 2 || coverage > maxCoverage || !isLattice) return false;
  return stretchIntoCells(pixels, torso, { width: 1, height: 3 }).every(([band]) => {
    const bandColors = band.map(({ color }) => color);
    return measureCoverage(bandColors, mainColors) > coverage * minBandCoverageRatio;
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

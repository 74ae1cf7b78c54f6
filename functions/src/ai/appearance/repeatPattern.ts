import { greatest } from 'd3-array';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { Pattern, Texture } from '../../../../common/sprite/schemas';
import type { Rectangle } from '../image/geometry';
import {
  formatFabricColor,
  getChroma,
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  type Oklab,
} from '../image/oklab';
import { splitIntoCells } from '../image/points';
import { getMean, getQuantile } from '../image/statistics';
import {
  clusterColors,
  findMajorityIndex,
  findNearestIndex,
  getCoreColor,
  mergeClusters,
  type ColorCluster,
} from './colorClusters';
import { SPRITE_TORSO_WIDTH, type Fabric } from './fabric';
import type { SamplePixel } from './garmentSample';
import type { RepeatKind } from './repeatKind';
import type { TextureMetrics } from './textureMetrics';

interface Repeat {
  pixels: SamplePixel[];
  colors: Oklab[];
  texture: TextureMetrics;
  torso: Rectangle;
  /** Two or three fabric colors; the first covers the largest area. */
  palette: Oklab[];
  /** Share of the fabric that is not of the first fabric color. */
  coverage: number;
}

const MAX_MOTIF_COLOR_COUNT = 3;
/** Keeps small areas of different hues from averaging to grey. */
const MOTIF_CHROMA_WEIGHT = 5;

/** A cluster on the line between two others is the blur at their edges, not a fabric color. */
function isBlend(cluster: ColorCluster, clusters: ColorCluster[]): boolean {
  const others = clusters.filter((other) => other !== cluster).map(({ center }) => center);
  return others.some((first) =>
    others.some(
      (second) =>
        getColorDistance(first, cluster.center) + getColorDistance(cluster.center, second) <
        1.06 * getColorDistance(first, second),
    ),
  );
}

function findPalette(colors: Oklab[], contrast: number): Oklab[] {
  const merged = mergeClusters(
    clusterColors(colors, 5),
    (first, second) =>
      getColorDistance(first, second) < Math.min(0.16, contrast * 0.9) &&
      Math.hypot(first[1] - second[1], first[2] - second[2]) < 0.03,
  );
  const clusters = merged.length > 1 ? merged : clusterColors(colors, 2);
  const meanColor = getMeanColor(colors);
  return clusters
    .filter((cluster, index) => index === 0 || !isBlend(cluster, clusters))
    .slice(0, 3)
    .map((cluster) => getCoreColor(cluster, meanColor));
}

/** Wide or irregular stripes, read row by row from the middle of the garment. */
function describeBands({ pixels, torso, palette }: Repeat): Fabric {
  const [baseColor, ...colors] = palette.map(formatFabricColor);
  const middle = { ...torso, left: torso.left + torso.width * 0.35, width: torso.width * 0.3 };
  const spriteHeight = (torso.height / torso.width) * SPRITE_TORSO_WIDTH;
  const rowCount = clampValue(Math.round(spriteHeight * 0.8), 12, 30);
  const rows = splitIntoCells(pixels, middle, 1, rowCount).map(([cell]) =>
    String(findMajorityIndex(palette, cell)),
  );
  return { baseColor, pattern: { kind: 'stripes', colors, rows } };
}

function describeStripes(repeat: Repeat, isHorizontal: boolean): Fabric {
  const { texture, torso, palette, coverage } = repeat;
  const { period, prominence } = isHorizontal ? texture.vertical : texture.horizontal;
  const spritePeriod = (period / torso.width) * SPRITE_TORSO_WIDTH;
  const isRegular = prominence > 0.45 && spritePeriod <= 6;
  const isMulticolored = palette.length > 2 && coverage > 0.4 && spritePeriod > 2.5;
  if (isHorizontal && (!isRegular || isMulticolored)) return describeBands(repeat);

  // Stripes of equal width need an even period.
  const length =
    coverage < 0.38
      ? clampValue(Math.round(spritePeriod * 1.3), 3, 6)
      : clampValue(Math.ceil(spritePeriod / 1.8) * 2, 2, 6);
  const stripeWidth = clampValue(Math.round(length * coverage), 1, length - 1);
  const sequence = '1'.repeat(stripeWidth).padStart(length, '0');
  const [baseColor, stripeColor] = palette.map(formatFabricColor);
  const rows = isHorizontal ? [...sequence] : [sequence];
  return { baseColor, pattern: { kind: 'stripes', colors: [stripeColor], rows } };
}

/** A check has three levels of lightness: the ground, one band, and two crossing bands. */
function describeChecks({ colors, texture, torso }: Repeat): Fabric {
  const levels = clusterColors(colors, 3).sort(
    (first, second) => second.center[0] - first.center[0],
  );
  if (levels[levels.length - 1].fraction > levels[0].fraction * 1.6) levels.reverse();
  const meanColor = getMeanColor(colors);
  const [baseColor, ...bandColors] = levels
    .map((level, index) =>
      index === 1
        ? getRankedMeanColor(level.members, getChroma, 0.4, 1)
        : getCoreColor(level, meanColor),
    )
    .map(formatFabricColor);
  const period = Math.max(texture.horizontal.period, texture.vertical.period);
  const isSmall = period > 0 && (period / torso.width) * SPRITE_TORSO_WIDTH < 2.4;
  return {
    baseColor,
    pattern: { kind: 'checks', colors: bandColors, texture: isSmall ? 'gingham' : 'plaid' },
  };
}

/** Selects frequent colours that differ most from `ground` and from each other. */
function findMotifColors(colors: Oklab[], ground: Oklab): Oklab[] {
  const distances = colors.map((color) => getColorDistance(color, ground));
  const minDistance = Math.min(0.14, getQuantile(distances, 0.85));
  const motifColors = colors.filter((_, index) => distances[index] >= minDistance);
  const candidates = clusterColors(motifColors, 7, MOTIF_CHROMA_WEIGHT)
    .filter(({ fraction }) => fraction > 0.035)
    .map((cluster) => ({ fraction: cluster.fraction, color: getCoreColor(cluster, ground) }));
  const selected = [ground];
  const getScore = ({ color, fraction }: (typeof candidates)[number]): number =>
    fraction ** 0.3 *
    Math.min(...selected.map((other) => getColorDistance(color, other, MOTIF_CHROMA_WEIGHT)));
  while (selected.length <= MAX_MOTIF_COLOR_COUNT) {
    const best = greatest(candidates, getScore);
    if (!best || getScore(best) === 0) break;
    selected.push(best.color);
  }
  return selected.slice(1);
}

function selectPrintTexture({ texture, coverage }: Repeat): Texture {
  const isSparse = coverage < 0.27;
  if (texture.coarseness < 0.38) return isSparse ? 'printFineSparse' : 'printFineDense';
  return isSparse ? 'printCoarseSparse' : 'printCoarseDense';
}

/** Dots are one fabric color on a lattice. */
function hasDots({ texture, palette, coverage }: Repeat): boolean {
  const prominence = Math.max(texture.horizontal.prominence, texture.vertical.prominence);
  return palette.length === 2 && coverage < 0.35 && prominence > 0.45 && texture.parallelism < 0.3;
}

function describePrint(repeat: Repeat): Fabric {
  const [ground] = repeat.palette;
  const colors = findMotifColors(repeat.colors, ground).map(formatFabricColor);
  const pattern: Pattern = hasDots(repeat)
    ? { kind: 'print', colors: colors.slice(0, 1), texture: 'dots' }
    : { kind: 'print', colors, texture: selectPrintTexture(repeat) };
  return { baseColor: formatFabricColor(ground), pattern };
}

const DESCRIBERS: Record<RepeatKind, (repeat: Repeat) => Fabric> = {
  horizontalStripes: (repeat) => describeStripes(repeat, true),
  verticalStripes: (repeat) => describeStripes(repeat, false),
  checks: describeChecks,
  print: describePrint,
};

/** Returns null when `pixels` hold a single fabric color. */
export function describeRepeat(
  kind: RepeatKind,
  pixels: SamplePixel[],
  texture: TextureMetrics,
  torso: Rectangle,
): Fabric | null {
  const colors = pixels.map(({ color }) => color);
  const palette = findPalette(colors, texture.contrast);
  if (palette.length < 2) return null;
  const coverage = getMean(colors.map((color) => Math.sign(findNearestIndex(palette, color))));
  const repeat = { pixels, colors, texture, torso, palette, coverage };
  const fabric = DESCRIBERS[kind](repeat);
  // Clustering reads a subset of the pixels, which can miss a rare second fabric color.
  return fabric.pattern?.colors.length ? fabric : null;
}

import { greatest, minIndex } from 'd3-array';
import {
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  getShadingDistance,
  type Oklab,
} from '../image/oklab';
import { getQuantile } from '../image/statistics';
import { clusterColors, getCoreColor, mergeClusters, type ColorCluster } from './colorClusters';

const MAX_PALETTE_SIZE = 6;
/** Keeps small areas of different hues from averaging to grey. */
const HUE_WEIGHT = 4;
const MIN_EXTRA_COLOR_FRACTION = 0.015;
const MIN_MOTIF_COLOR_DISTANCE = 0.1;
/** Single pixels of a motif alternate with the ground, which mutes them. */
const MOTIF_CHROMA_GAIN = 1.25;

/** A cluster on the line between two others is the blur at their edges, not a fabric colour. */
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

/** Returns up to three colours that cover most of the fabric, the most frequent first. */
export function findMainColors(colors: Oklab[], contrast: number): Oklab[] {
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

/** A result below 1 means that `color` is a blend of two colours of `palette`, in any light. */
function getBlendDistance(color: Oklab, palette: Oklab[]): number {
  const blends = palette.flatMap((first) => palette.map((second) => getMeanColor([first, second])));
  return Math.min(...blends.map((blend) => getShadingDistance(blend, color)));
}

/** Returns `mainColors`, followed by the rarer colours of `colors` that differ most from them. */
export function extendPalette(mainColors: Oklab[], colors: Oklab[]): Oklab[] {
  const meanColor = getMeanColor(colors);
  const candidates = clusterColors(colors, 12, HUE_WEIGHT)
    .filter(({ fraction }) => fraction > MIN_EXTRA_COLOR_FRACTION)
    .map((cluster) => getCoreColor(cluster, meanColor));
  const palette = [...mainColors];
  while (palette.length < MAX_PALETTE_SIZE) {
    const color = greatest(candidates, (candidate) => getBlendDistance(candidate, palette));
    if (!color || getBlendDistance(color, palette) < 1) break;
    palette.push(color);
  }
  return palette;
}

export interface PrintPalette {
  /** The ground, then the colours of the motifs. */
  palette: Oklab[];
  classifyColor: (color: Oklab) => number;
}

/** Separates the motifs of a print from its `ground`, which includes the ground's shadows. */
export function findPrintPalette(colors: Oklab[], ground: Oklab): PrintPalette {
  const getDistance = (color: Oklab): number => getShadingDistance(ground, color);
  // A tone-on-tone print differs from its ground by less than a shadow does.
  const distances = colors.map(getDistance);
  const faintDistance = Math.max(getQuantile(distances, 0.8), getQuantile(distances, 0.99) / 2);
  const minDistance = Math.min(1, faintDistance);
  const isMotif = (color: Oklab): boolean => getDistance(color) >= minDistance;
  const clusters = mergeClusters(
    clusterColors(colors.filter(isMotif), MAX_PALETTE_SIZE + 1, HUE_WEIGHT),
    (first, second) => getColorDistance(first, second, HUE_WEIGHT) < MIN_MOTIF_COLOR_DISTANCE,
  );
  const motifColors = clusters.map(({ members }): Oklab => {
    const [lightness, a, b] = getRankedMeanColor(members, getDistance, 0.4, 0.97);
    return [lightness, a * MOTIF_CHROMA_GAIN, b * MOTIF_CHROMA_GAIN];
  });
  const centers = clusters.map(({ center }) => center);
  return {
    palette: [ground, ...motifColors],
    classifyColor: (color) =>
      isMotif(color)
        ? 1 + minIndex(centers, (center) => getColorDistance(center, color, HUE_WEIGHT))
        : 0,
  };
}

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
import { THRESHOLDS } from './thresholds';

const MAX_PALETTE_SIZE = 6;

/** A cluster on the line between two others is the blur at their edges, not a fabric colour. */
function isBlend(cluster: ColorCluster, clusters: ColorCluster[]): boolean {
  const others = clusters.filter((other) => other !== cluster).map(({ center }) => center);
  return others.some((first) =>
    others.some(
      (second) =>
        getColorDistance(first, cluster.center) + getColorDistance(cluster.center, second) <
        THRESHOLDS.palette.maxBlendDetour * getColorDistance(first, second),
    ),
  );
}

/** Returns up to three colours that cover most of the fabric, the most frequent first. */
export function findMainColors(colors: Oklab[], contrast: number): Oklab[] {
  const { mainClusterCount, maxMergeDistance, maxMergeContrastRatio, maxMergeChromaDistance } =
    THRESHOLDS.palette;
  const merged = mergeClusters(
    clusterColors(colors, mainClusterCount),
    (first, second) =>
      getColorDistance(first, second) <
        Math.min(maxMergeDistance, contrast * maxMergeContrastRatio) &&
      Math.hypot(first[1] - second[1], first[2] - second[2]) < maxMergeChromaDistance,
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
  const { extraClusterCount, minExtraColorFraction, hueWeight } = THRESHOLDS.palette;
  const meanColor = getMeanColor(colors);
  const candidates = clusterColors(colors, extraClusterCount, hueWeight)
    .filter(({ fraction }) => fraction > minExtraColorFraction)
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
  const { faintMotifQuantile, strongestMotifQuantile, minMotifColorDistance, motifChromaGain } =
    THRESHOLDS.print;
  const { hueWeight } = THRESHOLDS.palette;
  const getDistance = (color: Oklab): number => getShadingDistance(ground, color);
  // A tone-on-tone print differs from its ground by less than a shadow does.
  const distances = colors.map(getDistance);
  const faintDistance = Math.max(
    getQuantile(distances, faintMotifQuantile),
    getQuantile(distances, strongestMotifQuantile) / 2,
  );
  const minDistance = Math.min(1, faintDistance);
  const isMotif = (color: Oklab): boolean => getDistance(color) >= minDistance;
  const clusters = mergeClusters(
    clusterColors(colors.filter(isMotif), MAX_PALETTE_SIZE + 1, hueWeight),
    (first, second) => getColorDistance(first, second, hueWeight) < minMotifColorDistance,
  );
  const motifColors = clusters.map(({ members }): Oklab => {
    const [lightness, a, b] = getRankedMeanColor(
      members,
      getDistance,
      ...THRESHOLDS.color.coreRanks,
    );
    return [lightness, a * motifChromaGain, b * motifChromaGain];
  });
  const centers = clusters.map(({ center }) => center);
  return {
    palette: [ground, ...motifColors],
    classifyColor: (color) =>
      isMotif(color)
        ? 1 + minIndex(centers, (center) => getColorDistance(center, color, hueWeight))
        : 0,
  };
}

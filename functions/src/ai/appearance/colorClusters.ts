import { maxIndex, minIndex } from 'd3-array';
import { kmeans } from 'ml-kmeans';
import {
  formatFabricColor,
  CHROMA_WEIGHT,
  getColorDistance,
  getMeanColor,
  getRankedMeanColor,
  type Oklab,
} from '../image/oklab';
import { THRESHOLDS } from './thresholds';

export interface ColorCluster {
  members: Oklab[];
  center: Oklab;
  /** Share of the clustered colours, 0 to 1. */
  fraction: number;
}

const MAX_CLUSTERED_COLOR_COUNT = 900;
const KMEANS_OPTIONS = { seed: 1, maxIterations: 10 };

const sortBySize = (clusters: ColorCluster[]): ColorCluster[] =>
  clusters.sort((first, second) => second.fraction - first.fraction);

/** Returns at most `maxClusterCount` clusters, largest first. `allColors` must not be empty. */
export function clusterColors(
  allColors: Oklab[],
  maxClusterCount: number,
  chromaWeight = CHROMA_WEIGHT,
): ColorCluster[] {
  const stride = Math.ceil(allColors.length / MAX_CLUSTERED_COLOR_COUNT);
  const colors = allColors.filter((_, index) => index % stride === 0);
  const points = colors.map(([lightness, a, b]) => [lightness, a * chromaWeight, b * chromaWeight]);
  // k-means++ needs as many distinct points as clusters.
  const distinctCount = new Set(points.map(([lightness]) => lightness.toFixed(3))).size;
  const { clusters, centroids } = kmeans(
    points,
    Math.min(maxClusterCount, distinctCount),
    KMEANS_OPTIONS,
  );
  return sortBySize(
    centroids
      .map((_, clusterIndex) => colors.filter((_, index) => clusters[index] === clusterIndex))
      .filter((members) => members.length > 0)
      .map((members) => ({
        members,
        center: getMeanColor(members),
        fraction: members.length / colors.length,
      })),
  );
}

/** Merges each cluster into the first larger one of the same colour. Returns the largest first. */
export function mergeClusters(
  clusters: ColorCluster[],
  isSameColor: (larger: Oklab, smaller: Oklab) => boolean,
): ColorCluster[] {
  const merged: ColorCluster[] = [];
  for (const cluster of clusters) {
    const target = merged.find(({ center }) => isSameColor(center, cluster.center));
    if (target) {
      target.members = target.members.concat(cluster.members);
      target.center = getMeanColor(target.members);
      target.fraction += cluster.fraction;
    } else {
      merged.push({ ...cluster });
    }
  }
  return sortBySize(merged);
}

/** Fabric is measured where it is lit, but below the sheen of dark and the glare of bright cloth. */
function getLitColor({ members, center }: ColorCluster): Oklab {
  const { litRanks, midToneLitRanks, midToneLightness } = THRESHOLDS.color;
  const isMidTone = center[0] > midToneLightness.min && center[0] < midToneLightness.max;
  const ranks = isMidTone ? midToneLitRanks : litRanks;
  return getRankedMeanColor(members, ([lightness]) => lightness, ...ranks);
}

export function formatClusterColor(cluster: ColorCluster): string {
  return formatFabricColor(getLitColor(cluster));
}

/** The colour of thin shapes, whose blurred edges lie closer to `background` than their cores. */
export function getCoreColor({ members }: ColorCluster, background: Oklab): Oklab {
  return getRankedMeanColor(
    members,
    (color) => getColorDistance(color, background),
    ...THRESHOLDS.color.coreRanks,
  );
}

export const findNearestIndex = (palette: Oklab[], color: Oklab): number =>
  minIndex(palette, (entry) => getColorDistance(entry, color));

/** Index of the `palette` entry that is nearest to most of `pixels`; 0 when there are none. */
export function findMajorityIndex(palette: Oklab[], pixels: { color: Oklab }[]): number {
  const counts = palette.map(() => 0);
  for (const { color } of pixels) counts[findNearestIndex(palette, color)]++;
  return maxIndex(counts);
}

import { formatHex } from 'culori';
import { greatest, range, sort } from 'd3-array';
import { convertOklabToOklch, getHueDistance, type Oklch } from '../../../../common/scenes/oklch';
import type { SceneColors } from '../../../../common/scenes/sceneConfig';
import { clusterColors, type ColorCluster } from '../appearance/colorClusters';
import { getChroma, getColorDistance, type Oklab } from '../image/oklab';
import { correctColorCast } from './correctColorCast';
import type { Background } from './cropBackground';
import { getColor } from './labImage';

type RowRange = [startFraction: number, endFraction: number];

const WALL_ROWS: RowRange = [0.05, 0.5];
const FLOOR_ROWS: RowRange = [0.86, 1];
const ALL_ROWS: RowRange = [0, 1];
const SAMPLE_STRIDE = 5;
const MIN_SAMPLE_COUNT = 30;
const CAST_CORRECTION = 0.4;
/** Hue counts so much that the lit and the shaded part of a surface form one cluster. */
const SURFACE_CHROMA_WEIGHT = 8;
const SURFACE_CLUSTER_COUNT = 4;
const ACCENT_CLUSTER_COUNT = 5;
const MIN_ACCENT_CHROMA = 0.035;
const MIN_ACCENT_FRACTION = 0.004;
/** Of an accent from the wall and the floor, at equal lightness. */
const MIN_SURFACE_DISTANCE = 0.063;
const MIN_ACCENT_HUE_DISTANCE = 35;

const convertToOklch = ([l, a, b]: Oklab): Oklch => convertOklabToOklch({ l, a, b });
const formatColor = (color?: Oklab): string | undefined =>
  color && formatHex({ mode: 'oklab', l: color[0], a: color[1], b: color[2] });

function findClusters(colors: Oklab[], clusterCount: number): ColorCluster[] {
  if (colors.length < MIN_SAMPLE_COUNT) return [];
  return clusterColors(colors, clusterCount, SURFACE_CHROMA_WEIGHT);
}

/** Prefers a large cluster, but also a lit and a colored one. */
function findSurfaceColor(colors: Oklab[]): Oklab | undefined {
  return greatest(
    findClusters(colors, SURFACE_CLUSTER_COUNT),
    ({ center, fraction }) =>
      fraction * Math.min(center[0], 0.6) * (0.03 + Math.min(getChroma(center), 0.06)),
  )?.center;
}

/** Weak oranges are wood, stone or lamp light, which make a muddy accent. */
function isLowChromaOrange(color: Oklab): boolean {
  const { c, h } = convertToOklch(color);
  return h >= 40 && h <= 112 && c <= 0.11;
}

/** Returns the vivid colors that differ from `surfaces`, the most striking first. */
function findAccentColors(colors: Oklab[], surfaces: Oklab[]): Oklab[] {
  const vividColors = colors.filter(
    (color) =>
      getChroma(color) > MIN_ACCENT_CHROMA &&
      surfaces.every(
        (surface) =>
          getColorDistance([surface[0], color[1], color[2]], surface) > MIN_SURFACE_DISTANCE,
      ),
  );
  const clusters = findClusters(vividColors, ACCENT_CLUSTER_COUNT).filter(
    ({ center, fraction }) =>
      fraction * vividColors.length > MIN_ACCENT_FRACTION * colors.length &&
      !isLowChromaOrange(center),
  );
  return sort(
    clusters,
    ({ center, fraction }) => -(getChroma(center) ** 2) * Math.sqrt(fraction),
  ).map(({ center }) => center);
}

/** Measures the wall, the floor and two accents outside the background's mask. */
export function measureSceneColors({ image, mask }: Background): SceneColors {
  const correctedImage = correctColorCast(image, mask, CAST_CORRECTION);
  const listColors = ([startFraction, endFraction]: RowRange): Oklab[] =>
    range(Math.floor(startFraction * mask.length), endFraction * mask.length, SAMPLE_STRIDE)
      .filter((index) => mask[index] === 0)
      .map((index) => getColor(correctedImage, index));

  const wall = findSurfaceColor(listColors(WALL_ROWS));
  const floor = findSurfaceColor(listColors(FLOOR_ROWS));
  const surfaces = [wall, floor].filter((color) => color !== undefined);
  const accents = findAccentColors(listColors(ALL_ROWS), surfaces);
  const fabric = accents.find(
    (color) =>
      getHueDistance(convertToOklch(color), convertToOklch(accents[0])) > MIN_ACCENT_HUE_DISTANCE,
  );
  return {
    wall: formatColor(wall),
    floor: formatColor(floor),
    accent: formatColor(accents.at(0)),
    fabric: formatColor(fabric),
  };
}

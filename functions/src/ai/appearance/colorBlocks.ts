import type { Rectangle } from '../image/geometry';
import { formatFabricColor, getShadingDistance } from '../image/oklab';
import { splitIntoCells } from '../image/points';
import { findMajorityIndex, getLitColor, type ColorCluster } from './colorClusters';
import type { Fabric } from './fabric';
import type { SamplePixel } from './garmentSample';

const GRID_SIZE = 16;
const MIN_BLOCK_CELL_COUNT = 48;

/** Returns the base fabric color and at most two others that are large and distinct enough to be panels. */
export function selectPanelColors(
  [base, ...others]: ColorCluster[],
  isWorn: boolean,
): ColorCluster[] {
  // A worn cut-out has deeper shadows and may include parts of adjacent garments.
  const [minFraction, minDistance] = isWorn ? [0.2, 2.8] : [0.1, 1.6];
  const panels = others.filter(
    ({ fraction, center }) =>
      fraction > minFraction && getShadingDistance(base.center, center) > minDistance,
  );
  return [base, ...panels.slice(0, 2)];
}

/** Maps panels of `clusters` over `torso`. Pixels beside `torso` are sleeves. */
export function describeColorBlocks(
  pixels: SamplePixel[],
  clusters: ColorCluster[],
  torso: Rectangle,
): Fabric {
  const centers = clusters.map(({ center }) => center);
  const palette = clusters.map((cluster) => formatFabricColor(getLitColor(cluster)));
  const digits = splitIntoCells(pixels, torso, GRID_SIZE, GRID_SIZE).map((row) =>
    row.map((cell) => findMajorityIndex(centers, cell)),
  );
  const fabric: Fabric = { baseColor: palette[0] };
  if (digits.flat().filter(Boolean).length >= MIN_BLOCK_CELL_COUNT) {
    const rows = digits.map((row) => row.join(''));
    fabric.pattern = { kind: 'blocks', colors: palette.slice(1), rows };
  }
  const sleevePixels = pixels.filter(({ x }) => x < torso.left || x > torso.left + torso.width);
  const sleeveIndex = findMajorityIndex(centers, sleevePixels);
  if (sleeveIndex > 0 && sleevePixels.length > pixels.length * 0.08) {
    fabric.sleeveColor = palette[sleeveIndex];
  }
  return fabric;
}

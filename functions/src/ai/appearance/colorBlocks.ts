import type { Rectangle, Size } from '../image/geometry';
import { getShadingDistance } from '../image/oklab';
import { getMean } from '../image/statistics';
import { findMajorityIndex, formatClusterColor, type ColorCluster } from './colorClusters';
import type { Fabric } from './fabric';
import { stretchIntoCells } from './fabricPanel';
import type { SamplePixel } from './garmentSample';
import { THRESHOLDS } from './thresholds';

/** Returns the base fabric color and at most two others that are large and distinct enough to be panels. */
export function selectPanelColors(
  [base, ...others]: ColorCluster[],
  isWorn: boolean,
): ColorCluster[] {
  const { minFraction, minShadingDistance } = THRESHOLDS.blocks[isWorn ? 'worn' : 'flat'];
  const panels = others.filter(
    ({ fraction, center }) =>
      fraction > minFraction && getShadingDistance(base.center, center) > minShadingDistance,
  );
  return [base, ...panels.slice(0, 2)];
}

/** Returns the colour of the pixels beside `torso`, unless it is that of the first cluster. */
export function findSleeveColor(
  pixels: SamplePixel[],
  clusters: ColorCluster[],
  torso: Rectangle,
): string | undefined {
  const sleevePixels = pixels.filter(({ x }) => x < torso.left || x > torso.left + torso.width);
  const centers = clusters.map(({ center }) => center);
  const sleeveIndex = findMajorityIndex(centers, sleevePixels);
  const hasOwnColor =
    sleeveIndex > 0 && sleevePixels.length > pixels.length * THRESHOLDS.blocks.minSleeveFraction;
  return hasOwnColor ? formatClusterColor(clusters[sleeveIndex]) : undefined;
}

/** Maps blocks of the colours of `clusters` from `torso` onto a panel. */
export function describeColorBlocks(
  pixels: SamplePixel[],
  clusters: ColorCluster[],
  torso: Rectangle,
  panelSize: Size,
): Fabric {
  const centers = clusters.map(({ center }) => center);
  const [baseColor, ...colors] = clusters.map(formatClusterColor);
  const digits = stretchIntoCells(pixels, torso, panelSize).map((row) =>
    row.map((cell) => findMajorityIndex(centers, cell)),
  );
  const hasBlocks = getMean(digits.flat().map(Math.sign)) >= THRESHOLDS.blocks.minPanelFraction;
  const panel = digits.map((row) => row.join(''));
  return {
    baseColor,
    sleeveColor: findSleeveColor(pixels, clusters, torso),
    pattern: hasBlocks ? { kind: 'blocks', colors, panel } : undefined,
  };
}

import type { Category } from '../../../../common/category';
import { hasSleeves, supportsPattern } from '../../../../common/sprite/appearanceOptions';
import type { Silhouette } from '../../../../common/sprite/schemas';
import type { Rectangle } from '../image/geometry';
import { formatFabricColor, getShadingDistance } from '../image/oklab';
import { describeGraphic, findContrastingRegions, selectGraphicPixels } from './chestGraphic';
import { describeColorBlocks, selectPanelColors } from './colorBlocks';
import { clusterColors, getLitColor, mergeClusters, type ColorCluster } from './colorClusters';
import type { Fabric } from './fabric';
import type { GarmentSample, SamplePixel } from './garmentSample';
import { classifyRepeat } from './repeatKind';
import { describeRepeat } from './repeatPattern';
import { measureTexture } from './textureMetrics';
import { findTorso } from './torso';

export interface FabricContext {
  category: Category;
  silhouette: Silhouette;
  isWorn: boolean;
}

const MIN_ACCENT_FRACTION = 0.07;
/** Width of the fabric along the outline, as a fraction of the torso's width. */
const MARGIN_WIDTH = 0.13;
/** A large graphic covers this share inside the margin, and this multiple of its share of it. */
const MIN_LARGE_GRAPHIC_COVERAGE = 0.25;
const MIN_COVERAGE_RATIO = 3;

/** Returns the colours of `pixels`, largest first, each including its shadows and highlights. */
function findFabricClusters(pixels: SamplePixel[]): ColorCluster[] {
  const colors = pixels.map(({ color }) => color);
  return mergeClusters(
    clusterColors(colors, 6),
    (larger, smaller) => getShadingDistance(larger, smaller) < 1.1,
  );
}

const formatClusterColor = (cluster: ColorCluster): string =>
  formatFabricColor(getLitColor(cluster));

function describeSmallItem([base, accent]: ColorCluster[], silhouette: Silhouette): Fabric {
  const baseColor = formatClusterColor(base);
  // A trainer's second colour is mostly its lining, so it keeps the default white sole.
  if (silhouette === 'sneaker') return { baseColor };
  const hasAccent = accent !== undefined && accent.fraction > MIN_ACCENT_FRACTION;
  return { baseColor, accentColor: hasAccent ? formatClusterColor(accent) : baseColor };
}

/** The share of the garment that a graphic must cover. Fastenings and pockets are smaller. */
function getMinGraphicFraction({ category, silhouette, isWorn }: FabricContext): number {
  if (category === 'outer') return Infinity;
  if (isWorn) return 0.08;
  return category === 'dress' || silhouette === 'shirt' ? 0.05 : 0.003;
}

/** Describes a graphic, or panels of different fabric colors, on a garment for the upper body. */
function describePlacedPattern(
  sample: GarmentSample,
  clusters: ColorCluster[],
  torso: Rectangle,
  context: FabricContext,
): Fabric {
  const pixels = sample.fabricPixels;
  const base = clusters[0].center;
  const regions = findContrastingRegions(sample, base);
  const graphicPixels = selectGraphicPixels(regions, base, torso);
  const panelClusters = selectPanelColors(clusters, context.isWorn);
  if (panelClusters.length > 1 && graphicPixels.length < regions.flat().length * 0.5) {
    return describeColorBlocks(pixels, panelClusters, torso);
  }
  const baseColor = formatClusterColor(clusters[0]);
  return graphicPixels.length > pixels.length * getMinGraphicFraction(context)
    ? { baseColor, pattern: describeGraphic(graphicPixels, base, torso) }
    : { baseColor };
}

/** A large graphic has the texture of a print, but leaves the fabric along the outline plain. */
function describeLargeGraphic(sample: GarmentSample, torso: Rectangle): Fabric | null {
  const isMargin = ({ edgeDistance }: SamplePixel): boolean =>
    edgeDistance < torso.width * MARGIN_WIDTH;
  const marginPixels = sample.fabricPixels.filter(isMargin);
  if (marginPixels.length === 0) return null;
  const [ground] = findFabricClusters(marginPixels);
  const pixels = findContrastingRegions(sample, ground.center).flat();
  const innerPixels = pixels.filter((pixel) => !isMargin(pixel));
  const marginCoverage = (pixels.length - innerPixels.length) / marginPixels.length;
  const innerCoverage = innerPixels.length / (sample.fabricPixels.length - marginPixels.length);
  const isGraphic =
    innerCoverage > Math.max(MIN_LARGE_GRAPHIC_COVERAGE, MIN_COVERAGE_RATIO * marginCoverage);
  if (!isGraphic) return null;
  return {
    baseColor: formatClusterColor(ground),
    pattern: describeGraphic(innerPixels, ground.center, torso),
  };
}

export function measureFabric(sample: GarmentSample, context: FabricContext): Fabric {
  const { category, silhouette, isWorn } = context;
  if (!supportsPattern(category))
    return describeSmallItem(findFabricClusters(sample.fabricPixels), silhouette);

  const torso = findTorso(sample);
  const texture = measureTexture(sample);
  const canBePleated = silhouette === 'skirt' || silhouette === 'dress';
  const repeatKind = classifyRepeat(texture, { canBePleated, isWorn });
  const hasMotifs = repeatKind === 'print' || repeatKind === 'checks';
  const graphic = hasMotifs && category === 'top' && describeLargeGraphic(sample, torso);
  if (graphic) return graphic;
  const repeat = repeatKind && describeRepeat(repeatKind, sample.fabricPixels, texture, torso);
  if (repeat) return repeat;

  const clusters = findFabricClusters(sample.fabricPixels);
  // A second colour on a bottom is far more often background between the legs than a panel.
  if (!hasSleeves(category)) return { baseColor: formatClusterColor(clusters[0]) };
  return describePlacedPattern(sample, clusters, torso, context);
}

import type { Category } from '../../../../common/category';
import { hasSleeves, supportsPattern } from '../../../../common/sprite/appearanceOptions';
import type { Pattern, Silhouette } from '../../../../common/sprite/schemas';
import type { Rectangle, Size } from '../image/geometry';
import { getShadingDistance } from '../image/oklab';
import {
  describeGraphic,
  findContrastingRegions,
  selectGraphicPixels,
  selectPrintedPixels,
} from './chestGraphic';
import { describeColorBlocks, findSleeveColor, selectPanelColors } from './colorBlocks';
import {
  clusterColors,
  formatClusterColor,
  mergeClusters,
  type ColorCluster,
} from './colorClusters';
import type { Fabric } from './fabric';
import { getPanelSize } from './fabricPanel';
import type { GarmentSample, SamplePixel } from './garmentSample';
import type { GarmentShape } from './garmentShape';
import { classifyRepeat, hasHorizontalStripes, type RepeatKind } from './repeatKind';
import { describeRepeat } from './repeatPattern';
import { measureTexture, type TextureMetrics } from './textureMetrics';
import { THRESHOLDS } from './thresholds';
import { findTorso } from './torso';

export interface FabricContext extends GarmentShape {
  category: Category;
  isWorn: boolean;
  /** A model's verdict on the pattern. Without it, the texture's measurements decide. */
  patternKind?: 'solid' | Exclude<Pattern['kind'], 'blocks'>;
}

/** A garment's sample, and the part of it that a panel of `panelSize` shows. */
interface FabricSource {
  sample: GarmentSample;
  torso: Rectangle;
  panelSize: Size;
}

/** Returns the colours of `pixels`, largest first, each including its shadows and highlights. */
function findFabricClusters(pixels: SamplePixel[]): ColorCluster[] {
  const { clusterCount, maxShadingDistance } = THRESHOLDS.color;
  const colors = pixels.map(({ color }) => color);
  return mergeClusters(
    clusterColors(colors, clusterCount),
    (larger, smaller) => getShadingDistance(larger, smaller) < maxShadingDistance,
  );
}

function describeSmallItem([base, accent]: ColorCluster[], silhouette: Silhouette): Fabric {
  const baseColor = formatClusterColor(base);
  // A trainer's second colour is mostly its lining, so it keeps the default white sole.
  if (silhouette === 'sneaker') return { baseColor };
  const hasAccent = accent !== undefined && accent.fraction > THRESHOLDS.color.minAccentFraction;
  return { baseColor, accentColor: hasAccent ? formatClusterColor(accent) : baseColor };
}

function getMinGraphicFraction({ category, silhouette, isWorn }: FabricContext): number {
  const { flatTop, worn } = THRESHOLDS.graphic.minFraction;
  if (category === 'top' && silhouette !== 'shirt' && !isWorn) return flatTop;
  return category !== 'outer' && isWorn ? worn : Infinity;
}

/** Describes a small graphic, or blocks of different fabrics, on a garment for the upper body. */
function describePlacedPattern(
  { sample, torso, panelSize }: FabricSource,
  context: FabricContext,
): Fabric {
  const pixels = sample.fabricPixels;
  const clusters = findFabricClusters(pixels);
  const base = clusters[0].center;
  const regions = findContrastingRegions(sample, base);
  const graphicPixels = selectGraphicPixels(regions, base, torso);
  const blockClusters = selectPanelColors(clusters, context.isWorn);
  if (
    blockClusters.length > 1 &&
    graphicPixels.length < regions.flat().length * THRESHOLDS.blocks.maxGraphicFraction
  ) {
    return describeColorBlocks(pixels, blockClusters, torso, panelSize);
  }
  const baseColor = formatClusterColor(clusters[0]);
  return graphicPixels.length > pixels.length * getMinGraphicFraction(context)
    ? { baseColor, pattern: describeGraphic(graphicPixels, base, torso, panelSize) }
    : { baseColor };
}

/**
 * Describes whatever differs from the fabric beside the torso's sides. Unless `isCertain`, that
 * must be large and leave the outline plain, which tells it from an all-over print.
 */
function describeLargeGraphic(
  { sample, torso, panelSize }: FabricSource,
  isCertain: boolean,
): Fabric | null {
  const { marginWidth, minLargeCoverage, minCoverageRatio, faint } = THRESHOLDS.graphic;
  const isMargin = ({ edgeDistance }: SamplePixel): boolean =>
    edgeDistance < torso.width * marginWidth;
  const marginPixels = sample.fabricPixels.filter(isMargin);
  if (marginPixels.length === 0) return null;
  const clusters = findFabricClusters(marginPixels);
  const [ground] = clusters;
  const regions = findContrastingRegions(sample, ground.center);
  const pixels = regions.flat();
  const innerCount = pixels.filter((pixel) => !isMargin(pixel)).length;
  const marginCoverage = (pixels.length - innerCount) / marginPixels.length;
  const innerCoverage = innerCount / (sample.fabricPixels.length - marginPixels.length);
  const isLarge = innerCoverage > Math.max(minLargeCoverage, minCoverageRatio * marginCoverage);
  const boldPixels = selectPrintedPixels(regions, torso);
  const isFaint = isCertain && boldPixels.length < sample.fabricPixels.length * faint.maxFraction;
  const graphicPixels = isFaint
    ? selectPrintedPixels(findContrastingRegions(sample, ground.center, faint.sensitivity), torso)
    : boldPixels;
  if (!(isCertain || isLarge) || graphicPixels.length === 0) return null;
  return {
    baseColor: formatClusterColor(ground),
    sleeveColor: findSleeveColor(sample.fabricPixels, selectPanelColors(clusters, false), torso),
    pattern: describeGraphic(graphicPixels, ground.center, torso, panelSize),
  };
}

function selectRepeatKind(
  texture: TextureMetrics,
  { patternKind }: FabricContext,
): RepeatKind | null {
  if (!patternKind) return classifyRepeat(texture);
  if (patternKind === 'graphic') return null;
  if (hasHorizontalStripes(texture)) return 'horizontalStripes';
  if (patternKind === 'stripes') {
    if (texture.contrast < THRESHOLDS.repeat.minStripeContrast) return null;
    return texture.verticality > 0 ? 'verticalStripes' : 'horizontalStripes';
  }
  return patternKind === 'solid' ? null : patternKind;
}

export function measureFabric(sample: GarmentSample, context: FabricContext): Fabric {
  const { category, silhouette, patternKind } = context;
  const pixels = sample.fabricPixels;
  if (!supportsPattern(category)) return describeSmallItem(findFabricClusters(pixels), silhouette);

  const { width, height } = sample;
  const torso = hasSleeves(category) ? findTorso(sample) : { left: 0, top: 0, width, height };
  const source = { sample, torso, panelSize: getPanelSize(context) };
  const texture = measureTexture(sample);
  const repeatKind = selectRepeatKind(texture, context);
  const hasMotifs = !patternKind && (repeatKind === 'print' || repeatKind === 'checks');
  const canHaveGraphic = patternKind === 'graphic' || (hasMotifs && category === 'top');
  const graphic = canHaveGraphic && describeLargeGraphic(source, patternKind === 'graphic');
  if (graphic) return graphic;
  const repeat = repeatKind && describeRepeat(repeatKind, { ...source, pixels, texture });
  if (repeat) return repeat;
  // A second colour on a bottom is far more often background between the legs than a panel.
  if (hasSleeves(category)) return describePlacedPattern(source, context);
  return { baseColor: formatClusterColor(findFabricClusters(pixels)[0]) };
}

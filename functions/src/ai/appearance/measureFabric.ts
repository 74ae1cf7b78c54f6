import type { Category } from '../../../../common/category';
import { hasSleeves, supportsPattern } from '../../../../common/sprite/appearanceOptions';
import type { Silhouette } from '../../../../common/sprite/schemas';
import { describeGraphic, findContrastingRegions, selectGraphicPixels } from './chestGraphic';
import { describeColorBlocks, selectPanelDyes } from './colorBlocks';
import { clusterColors, getLitColor, mergeClusters, type ColorCluster } from './colorClusters';
import type { Fabric } from './fabric';
import type { GarmentSample } from './garmentSample';
import type { Bounds } from './geometry';
import { formatFabricColor, getShadingDistance } from './oklab';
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

/** Returns the garment's colours, largest first, each including its shadows and highlights. */
function findDyes({ fabricPixels }: GarmentSample): ColorCluster[] {
  const colors = fabricPixels.map(({ color }) => color);
  return mergeClusters(
    clusterColors(colors, 6),
    (larger, smaller) => getShadingDistance(larger, smaller) < 1.1,
  );
}

const formatDye = (dye: ColorCluster): string => formatFabricColor(getLitColor(dye));

function describeSmallItem([base, accent]: ColorCluster[], silhouette: Silhouette): Fabric {
  const baseColor = formatDye(base);
  // A trainer's second colour is mostly its lining, so it keeps the default white sole.
  if (silhouette === 'sneaker') return { baseColor };
  const hasAccent = accent !== undefined && accent.fraction > MIN_ACCENT_FRACTION;
  return { baseColor, accentColor: hasAccent ? formatDye(accent) : baseColor };
}

/** The share of the garment that a graphic must cover. Fastenings and pockets are smaller. */
function getMinGraphicFraction({ category, silhouette, isWorn }: FabricContext): number {
  if (category === 'outer') return Infinity;
  if (isWorn) return 0.08;
  return category === 'dress' || silhouette === 'shirt' ? 0.05 : 0.003;
}

/** Describes a graphic, or panels of different dyes, on a garment for the upper body. */
function describePlacedPattern(
  sample: GarmentSample,
  dyes: ColorCluster[],
  torso: Bounds,
  context: FabricContext,
): Fabric {
  const pixels = sample.fabricPixels;
  const base = dyes[0].center;
  const regions = findContrastingRegions(sample, base);
  const graphicPixels = selectGraphicPixels(regions, base, torso);
  const panelDyes = selectPanelDyes(dyes, context.isWorn);
  if (panelDyes.length > 1 && graphicPixels.length < regions.flat().length * 0.5) {
    return describeColorBlocks(pixels, panelDyes, torso);
  }
  const baseColor = formatDye(dyes[0]);
  return graphicPixels.length > pixels.length * getMinGraphicFraction(context)
    ? { baseColor, pattern: describeGraphic(graphicPixels, base, torso) }
    : { baseColor };
}

export function measureFabric(sample: GarmentSample, context: FabricContext): Fabric {
  const { category, silhouette } = context;
  if (!supportsPattern(category)) return describeSmallItem(findDyes(sample), silhouette);

  const torso = findTorso(sample);
  const texture = measureTexture(sample);
  const repeatKind = classifyRepeat(texture, silhouette === 'skirt' || silhouette === 'dress');
  const repeat = repeatKind && describeRepeat(repeatKind, sample.fabricPixels, texture, torso);
  if (repeat) return repeat;

  const dyes = findDyes(sample);
  // A second colour on a bottom is far more often background between the legs than a panel.
  if (!hasSleeves(category)) return { baseColor: formatDye(dyes[0]) };
  return describePlacedPattern(sample, dyes, torso, context);
}

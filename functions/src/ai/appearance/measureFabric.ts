import type { Category } from '../../../../common/category';
import { hasSleeves, supportsPattern } from '../../../../common/sprite/appearanceOptions';
import { describeGraphic, findContrastingRegions, selectGraphicPixels } from './chestGraphic';
import { describeColorBlocks, selectPanelDyes } from './colorBlocks';
import { clusterColors, getLitColor, mergeClusters, type ColorCluster } from './colorClusters';
import type { Fabric } from './fabric';
import type { GarmentSample } from './garmentSample';
import { getBounds, type Bounds } from './geometry';
import { formatFabricColor, getShadingDistance } from './oklab';
import { classifyRepeat } from './repeatKind';
import { describeRepeat } from './repeatPattern';
import { measureTexture } from './textureMetrics';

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

function describeSmallItem([base, accent]: ColorCluster[]): Fabric {
  const baseColor = formatDye(base);
  const hasAccent = accent !== undefined && accent.fraction > MIN_ACCENT_FRACTION;
  return { baseColor, accentColor: hasAccent ? formatDye(accent) : baseColor };
}

/** The columns of the body panel. Spread sleeves end above the rows that are measured. */
function findTorso({ pixels, height }: GarmentSample, hasSpreadSleeves: boolean): Bounds {
  const bodyPixels = hasSpreadSleeves ? pixels.filter(({ y }) => y >= (height - 1) * 0.55) : pixels;
  return { ...getBounds(bodyPixels, 0.02), top: 0, height };
}

export function measureFabric(sample: GarmentSample, category: Category, isWorn: boolean): Fabric {
  const dyes = findDyes(sample);
  if (!supportsPattern(category)) return describeSmallItem(dyes);

  const pixels = sample.fabricPixels;
  const hasChest = hasSleeves(category);
  const torso = findTorso(sample, hasChest && !isWorn);
  const texture = measureTexture(sample);
  const repeatKind = classifyRepeat(texture, isWorn);
  const repeat = repeatKind && describeRepeat(repeatKind, pixels, texture, torso);
  if (repeat) return repeat;

  const base = dyes[0].center;
  const regions = findContrastingRegions(sample, base);
  const graphicPixels = hasChest ? selectGraphicPixels(regions, base, torso) : [];
  const panelDyes = selectPanelDyes(dyes, isWorn);
  if (panelDyes.length > 1 && graphicPixels.length < regions.flat().length * 0.6) {
    return describeColorBlocks(pixels, panelDyes, torso);
  }
  const baseColor = formatDye(dyes[0]);
  const hasGraphic = graphicPixels.length > pixels.length * (isWorn ? 0.05 : 0.002);
  return hasGraphic
    ? { baseColor, pattern: describeGraphic(graphicPixels, base, torso) }
    : { baseColor };
}

import type { TextureMetrics } from './textureMetrics';
import { THRESHOLDS } from './thresholds';

export type RepeatKind = 'horizontalStripes' | 'verticalStripes' | 'checks' | 'print';

export function hasHorizontalStripes(texture: TextureMetrics): boolean {
  const { verticality, contrast, horizontal, vertical } = texture;
  const { maxVerticality, minContrast, minContinuity, minProminence } =
    THRESHOLDS.repeat.horizontalStripes;
  const hasRows = horizontal.continuity > minContinuity || vertical.prominence > minProminence;
  return verticality <= maxVerticality && contrast > minContrast && hasRows;
}

/** Drape is vertical and often periodic too, but coarser and softer. */
function hasVerticalStripes(texture: TextureMetrics): boolean {
  const { verticality, contrast, coarseness, horizontal } = texture;
  const { minVerticality, minProminence, maxFineCoarseness, minContrast } =
    THRESHOLDS.repeat.verticalStripes;
  if (verticality < minVerticality || horizontal.prominence < minProminence) return false;
  return contrast > minContrast[coarseness < maxFineCoarseness ? 'fine' : 'coarse'];
}

/** Folds are locally parallel and of one colour. Motifs differ from them in either respect. */
function hasMotifs(texture: TextureMetrics): boolean {
  const { crossContrast, parallelism, contrast, chromaContrast } = texture;
  const { maxParallelism, minChromaContrast, shadingChromaRatio, minCrossContrast } =
    THRESHOLDS.repeat.motifs;
  const hasColors = chromaContrast - shadingChromaRatio * contrast > minChromaContrast;
  if (hasColors && parallelism < maxParallelism.colored) return true;
  return (
    crossContrast > minCrossContrast[parallelism < maxParallelism.isotropic ? 'isotropic' : 'other']
  );
}

/** The bands of a check continue along both axes; the motifs of a print along neither. */
function hasBands({ horizontal, vertical }: TextureMetrics): boolean {
  const { minAxisContinuity, minTotalContinuity } = THRESHOLDS.repeat.checks;
  return (
    Math.min(horizontal.continuity, vertical.continuity) > minAxisContinuity &&
    horizontal.continuity + vertical.continuity > minTotalContinuity
  );
}

/** Returns null for fabric without an all-over pattern. */
export function classifyRepeat(texture: TextureMetrics): RepeatKind | null {
  if (hasHorizontalStripes(texture)) return 'horizontalStripes';
  if (hasVerticalStripes(texture)) return 'verticalStripes';
  if (!hasMotifs(texture)) return null;
  return hasBands(texture) ? 'checks' : 'print';
}

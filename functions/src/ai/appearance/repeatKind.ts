import type { TextureMetrics } from './textureMetrics';

export type RepeatKind = 'horizontalStripes' | 'verticalStripes' | 'checks' | 'print';

/** Thin stripes can lack a measurable period, but no fold is as fine. */
const MAX_THIN_STRIPE_COARSENESS = 0.36;

function hasHorizontalStripes(texture: TextureMetrics): boolean {
  const { verticality, contrast, coarseness, horizontal, vertical } = texture;
  if (verticality > -0.3) return false;
  if (verticality < -0.68 && coarseness < MAX_THIN_STRIPE_COARSENESS && contrast > 0.055)
    return true;
  if (vertical.prominence > 0.75) return contrast > 0.065;
  return contrast > 0.14 && (horizontal.continuity > 0.4 || vertical.prominence > 0.5);
}

/** Drape is vertical and often periodic too, but coarser and softer. */
function hasVerticalStripes(texture: TextureMetrics, canBePleated: boolean): boolean {
  const { verticality, contrast, chromaContrast, coarseness, horizontal } = texture;
  const minProminence = verticality > 0.85 && coarseness < MAX_THIN_STRIPE_COARSENESS ? 0.25 : 0.4;
  if (verticality < 0.5 || horizontal.prominence < minProminence) return false;
  if (texture.crossContrast > contrast * 0.25) return false;
  if (canBePleated && chromaContrast < 0.012 && contrast < 0.3) return false;
  return contrast > (coarseness < 0.4 ? 0.1 : 0.25);
}

/** Folds are locally parallel, coarse and of one fabric color. Each difference lowers the contrast needed. */
function hasMotifs(texture: TextureMetrics): boolean {
  const { crossContrast, parallelism, coarseness, contrast, chromaContrast } = texture;
  if (parallelism < 0.6 && chromaContrast - 0.06 * contrast > 0.0105) return true;
  if (parallelism < 0.3) return crossContrast > 0.035;
  if (parallelism < 0.42 || coarseness < 0.4) return crossContrast > 0.05;
  return crossContrast > 0.065;
}

/** The bands of a check continue along both axes; the motifs of a print along neither. */
function hasBands({ horizontal, vertical }: TextureMetrics): boolean {
  const hasRegularColumns = vertical.continuity > 0.4 && horizontal.prominence > 0.6;
  return (
    hasRegularColumns ||
    (Math.min(horizontal.continuity, vertical.continuity) > 0.08 &&
      horizontal.continuity + vertical.continuity > 0.24)
  );
}

/** Drape breaks up the horizontal bands of a check, and leaves its closely spaced vertical ones. */
function hasDrapedBands({ verticality, horizontal }: TextureMetrics): boolean {
  return verticality > 0.25 && horizontal.period > 0 && horizontal.period < 15;
}

/** On a wearer, tweed, fur and creases have the edges of faint motifs, but only one fabric color. */
function isTexturedSolid({ crossContrast, chromaContrast, parallelism }: TextureMetrics): boolean {
  return crossContrast < 0.08 && chromaContrast < 0.0125 && parallelism > 0.23;
}

/** Returns null for fabric without an all-over pattern. */
export function classifyRepeat(
  texture: TextureMetrics,
  { canBePleated, isWorn }: { canBePleated: boolean; isWorn: boolean },
): RepeatKind | null {
  if (hasHorizontalStripes(texture)) return 'horizontalStripes';
  if (hasVerticalStripes(texture, canBePleated)) return 'verticalStripes';
  if (isWorn && isTexturedSolid(texture)) return null;
  if (hasMotifs(texture)) {
    // On a wearer, the folds of a print resemble draped bands.
    return hasBands(texture) || (!isWorn && hasDrapedBands(texture)) ? 'checks' : 'print';
  }
  // A faint check has little contrast, but folds do not cross at right angles.
  const isFaintCheck =
    hasBands(texture) && texture.parallelism < 0.42 && texture.crossContrast > 0.028;
  return isFaintCheck ? 'checks' : null;
}

import type { TextureMetrics } from './textureMetrics';

export type RepeatKind = 'horizontalStripes' | 'verticalStripes' | 'checks' | 'print';

/** Folds are coarse, aperiodic and of one dye, so such texture needs the highest contrast. */
function hasRepeat(texture: TextureMetrics, isWorn: boolean): boolean {
  const { contrast, chromaContrast, coarseness, horizontal, vertical } = texture;
  if (chromaContrast - 0.06 * contrast > (isWorn ? 0.013 : 0.0105)) return true;
  if (Math.max(horizontal.prominence, vertical.prominence) > 0.75) return contrast > 0.065;
  if (coarseness < 0.175) return contrast > 0.12;
  return contrast > (isWorn ? 0.2 : 0.18);
}

/** Returns null for fabric without an all-over pattern. */
export function classifyRepeat(texture: TextureMetrics, isWorn: boolean): RepeatKind | null {
  if (!hasRepeat(texture, isWorn)) return null;
  const { horizontal, vertical } = texture;
  if (horizontal.continuity > 0.3 && vertical.continuity < horizontal.continuity * 0.3) {
    return 'horizontalStripes';
  }
  if (vertical.continuity > 0.42 && horizontal.continuity < 0.06 && horizontal.prominence > 0.6) {
    return 'verticalStripes';
  }
  // The rows of a check sag with the fabric, so closely repeating columns are sufficient.
  const hasColumns = vertical.continuity > 0.18 && horizontal.period > 0 && horizontal.period <= 16;
  const hasGrid =
    Math.min(horizontal.continuity, vertical.continuity) > 0.13 &&
    Math.max(horizontal.prominence, vertical.prominence) > 0.2;
  if (hasColumns || hasGrid) return 'checks';
  const isDrape = vertical.continuity > 0.35 && texture.chromaContrast < 0.02;
  return isDrape ? null : 'print';
}

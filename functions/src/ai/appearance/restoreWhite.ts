import { formatHex, oklab } from 'culori';
import { WHITE_LIGHTNESS } from '../image/oklab';
import { normalizeValue } from '../image/statistics';
import type { Fabric } from './fabric';

/** The lightest fabric that stays grey in a dim photo, and in one that reaches pure white. */
const MAX_GREY_LIGHTNESS = { dim: 0.755, bright: 0.83 };
/** Fabric this much lighter than grey is white; in between, it blends. */
const BLEND_RANGE = 0.06;

function restoreWhiteColor(hexColor: string, maxGreyLightness: number): string {
  const { l, a, b } = oklab(hexColor)!;
  const whiteWeight =
    normalizeValue(l, maxGreyLightness, maxGreyLightness + BLEND_RANGE) *
    normalizeValue(Math.hypot(a, b), 0.026, 0.0103);
  const chromaGain = 1 - 0.7 * whiteWeight;
  return formatHex({
    mode: 'oklab',
    l: l + (WHITE_LIGHTNESS - l) * whiteWeight,
    a: a * chromaGain,
    b: b * chromaGain,
  });
}

/**
 * Turns the light neutral colours of `fabric` white, since a camera underexposes white cloth. A
 * `highlightLightness` near 1 shows that the photo is well exposed, so light grey stays grey.
 */
export function restoreWhite(fabric: Fabric, highlightLightness = 0): Fabric {
  const { dim, bright } = MAX_GREY_LIGHTNESS;
  const maxGreyLightness = dim + (bright - dim) * normalizeValue(highlightLightness, 0.88, 0.96);
  const restoreColor = (color: string): string => restoreWhiteColor(color, maxGreyLightness);
  const { baseColor, accentColor, sleeveColor, pattern } = fabric;
  return {
    baseColor: restoreColor(baseColor),
    accentColor: accentColor && restoreColor(accentColor),
    sleeveColor: sleeveColor && restoreColor(sleeveColor),
    pattern: pattern && { ...pattern, colors: pattern.colors.map(restoreColor) },
  };
}

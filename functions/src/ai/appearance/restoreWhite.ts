import { formatHex, oklab } from 'culori';
import { WHITE_LIGHTNESS } from '../image/oklab';
import { normalizeValue } from '../image/statistics';
import type { Fabric } from './fabric';
import { THRESHOLDS } from './thresholds';

function restoreWhiteColor(hexColor: string, maxGreyLightness: number): string {
  const { blendRange, chroma, removedChromaFraction } = THRESHOLDS.white;
  const { l, a, b } = oklab(hexColor)!;
  const whiteWeight =
    normalizeValue(l, maxGreyLightness, maxGreyLightness + blendRange) *
    normalizeValue(Math.hypot(a, b), chroma.tinted, chroma.neutral);
  const chromaGain = 1 - removedChromaFraction * whiteWeight;
  return formatHex({
    mode: 'oklab',
    l: l + (WHITE_LIGHTNESS - l) * whiteWeight,
    a: a * chromaGain,
    b: b * chromaGain,
  });
}

/** Turns the light neutral colours of `fabric` white, since a camera underexposes white cloth. */
export function restoreWhite(fabric: Fabric, isLikelyGrey: boolean): Fabric {
  const maxGreyLightness = THRESHOLDS.white.maxGreyLightness[isLikelyGrey ? 'likelyGrey' : 'other'];
  const restoreColor = (color: string): string => restoreWhiteColor(color, maxGreyLightness);
  const { baseColor, accentColor, sleeveColor, pattern } = fabric;
  return {
    baseColor: restoreColor(baseColor),
    accentColor: accentColor && restoreColor(accentColor),
    sleeveColor: sleeveColor && restoreColor(sleeveColor),
    pattern: pattern && { ...pattern, colors: pattern.colors.map(restoreColor) },
  };
}

import { convertLchToLab } from 'culori/fn';
import type { Rgb } from '../sprite/colorRamps';
import { clampValue } from '../sprite/interpolation';
import { convertOklabToOklch, convertOklchToRgb, rotateHue, type Oklch } from './oklch';

/** The lightness of each tone, relative to the material's base color. */
const TONE_OFFSETS = [-0.36, -0.23, -0.115, -0.05, 0, 0.035, 0.075, 0.13];
export const BASE_TONE = TONE_OFFSETS.indexOf(0);
const VIOLET_HUE = 300;
const YELLOW_HUE = 95;
/** Below this chroma, a hue is too weak to color a shadow. */
const MUTED_CHROMA = 0.08;

function createHighlight({ l, c, h }: Oklch, amount: number): Oklch {
  const headroom = clampValue((0.995 - l) / 0.15, 0, 1);
  const chromaLoss = l > 0.75 ? 3 : 0.8;
  return {
    l: l + amount * headroom,
    c: c * (1 - amount * chromaLoss),
    h: rotateHue(h, YELLOW_HUE, amount * 70),
  };
}

function createShadow({ l, c, h }: Oklch, amount: number): Oklch {
  // A dark yellow looks olive, so yellows rotate faster.
  const rotationRate = h > 72 && h < 112 ? 150 : 60;
  const shadow = convertLchToLab({
    l: l - amount * clampValue(l / 0.75, 0.5, 1),
    c: c * (1 + amount * (c < MUTED_CHROMA ? 1 : -0.3)),
    h: rotateHue(h, VIOLET_HUE, amount * rotationRate),
  });
  const violetTint = amount * clampValue(1 - c / MUTED_CHROMA, 0, 1);
  return convertOklabToOklch({
    l: shadow.l,
    a: shadow.a + 0.05 * violetTint,
    b: shadow.b - 0.06 * violetTint,
  });
}

/** Returns the eight tones of a material, from violet shadows to yellow highlights. */
export function createToneRamp(baseColor: Oklch): Rgb[] {
  return TONE_OFFSETS.map((offset) =>
    convertOklchToRgb(
      offset < 0 ? createShadow(baseColor, -offset) : createHighlight(baseColor, offset),
    ),
  );
}

import { convertOklabToRgb, convertRgbToOklab, parseHex, type Rgb as UnitRgb } from 'culori/fn';
import { clampValue, interpolateLinear } from './interpolation';
import { memoize } from './memoize';

/** Red, green and blue, each an integer from 0 to 255. */
export type Rgb = readonly number[];
export type RampKind = 'cloth' | 'hair' | 'skin';

/** Indices into a ramp. `innerOutline` is the outline where it runs over another layer. */
export const Tone = {
  outline: 0,
  deep: 1,
  shade: 2,
  base: 3,
  light: 4,
  shine: 5,
  innerOutline: 6,
} as const;

export interface Ramp {
  colors: readonly Rgb[];
  /** `colors` as opaque RGBA pixels in the platform's byte order. */
  pixels: Int32Array;
}

type Tint = readonly [a: number, b: number];

const MAX_CHROMA = 0.19;
const MIN_SKIN_CHROMA = 0.04;
const LIGHT_STEPS: Record<RampKind, number> = { hair: 0.1, skin: 0.055, cloth: 0.065 };

function quantizeRgb({ r, g, b }: UnitRgb): Rgb {
  return [r, g, b].map((channel) => Math.round(255 * clampValue(channel, 0, 1)));
}

export function parseRgb(hexColor: string): Rgb {
  return quantizeRgb(parseHex(hexColor) as UnitRgb);
}

export function convertToOklab([red, green, blue]: Rgb): { l: number; a: number; b: number } {
  return convertRgbToOklab({ r: red / 255, g: green / 255, b: blue / 255 });
}

export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return start.map((channel, index) =>
    Math.round(interpolateLinear(channel, end[index], fraction)),
  );
}

export function createRamp(colors: readonly Rgb[]): Ramp {
  const bytes = new Uint8Array(colors.length * 4).fill(255);
  colors.forEach((color, tone) => bytes.set(color, tone * 4));
  return { colors, pixels: new Int32Array(bytes.buffer) };
}

/** Returns a ramp that has `color` in every tone, so that shading leaves it unchanged. */
export function createFlatRamp(color: Rgb): Ramp {
  return createRamp(Object.values(Tone).map(() => color));
}

/** Limits lightness and chroma so that darker and lighter tones remain distinguishable. */
function computeBaseTone(hexColor: string, isSkin: boolean): { l: number; a: number; b: number } {
  const { l, a, b } = convertToOklab(parseRgb(hexColor));
  const chroma = Math.hypot(a, b);
  const isNeutralBlack = !isSkin && l < 0.32 && chroma < 0.01;
  const minimumScale = isSkin ? MIN_SKIN_CHROMA / Math.max(0.01, chroma) : 0;
  const chromaScale = clampValue(1, minimumScale, MAX_CHROMA / chroma);
  return {
    l: isSkin ? clampValue(l, 0.36, 0.935) : clampValue(l, 0.3, 0.965),
    a: a * chromaScale,
    b: isNeutralBlack ? -0.008 : b * chromaScale,
  };
}

/** Derives the tones of `hexColor` in OKLab. Shadows tint red on warm colours, else violet. */
export const getRamp = memoize((hexColor: string, kind: RampKind): Ramp => {
  const isSkin = kind === 'skin';
  const { l, a, b } = computeBaseTone(hexColor, isSkin);
  const computeTone = (lightness: number, chromaScale: number, tint: Tint, weight: number): Rgb =>
    quantizeRgb(
      convertOklabToRgb({
        l: lightness,
        a: a * chromaScale + tint[0] * weight,
        b: b * chromaScale + tint[1] * weight,
      }),
    );

  const isWarm = b > 0.008 && a > -0.03;
  const shadowHue: Tint = isSkin ? [0.02, 0.001] : isWarm ? [0.015, -0.001] : [0.006, -0.015];
  const shadowScale = Math.min(1, l / 0.8) ** 1.5;
  const shadowTint: Tint = [shadowHue[0] * shadowScale, shadowHue[1] * shadowScale];
  const outlineTint: Tint = [shadowTint[0], shadowTint[1] - 0.003];
  const lightTint: Tint = [-0.001, l < 0.4 && !isSkin ? -0.006 : 0.012];
  const shadeStep = isSkin ? 0.065 : 0.035 + 0.06 * l;
  const lightStep = LIGHT_STEPS[kind];

  const outline = computeTone(isSkin ? l * 0.51 : 0.06 + l * 0.39, 0.55, outlineTint, 2.4);
  const deep = computeTone(l - 2.1 * shadeStep, 0.92, shadowTint, 1.8);
  return createRamp([
    outline,
    deep,
    computeTone(l - shadeStep, 1, shadowTint, 1),
    computeTone(l, 1, shadowTint, 0),
    computeTone(Math.min(0.995, l + lightStep), 1, lightTint, l > 0.92 ? 0.3 : 1),
    computeTone(Math.min(1, l + lightStep * 2.2), 0.75, lightTint, 1.6),
    mixColors(deep, outline, 0.45),
  ]);
});

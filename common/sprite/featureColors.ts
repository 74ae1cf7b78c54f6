import {
  convertToOklab,
  createFlatRamp,
  getRamp,
  mixColors,
  parseRgb,
  Tone,
  type Ramp,
  type Rgb,
} from './colorRamps';
import { interpolateKeyframes } from './interpolation';
import { memoize } from './memoize';

/** Grid symbols of the colours that are the same on every avatar. */
const FIXED_COLORS = {
  W: '#ffffff', // sclera, teeth
  w: '#d9d3e8', // shaded sclera
  T: '#f2788a', // tongue
  P: '#ff5480', // heart
  Q: '#b82858', // heart outline
  R: '#ffc2d1', // heart highlight
  Y: '#ffd65a', // gold
  O: '#e89a2e', // shaded gold
  Z: '#7f93d8', // motion lines, sleep symbol
};
const FIXED_RAMPS = Object.values(FIXED_COLORS).map((color) => createFlatRamp(parseRgb(color)));
const TRAIT_SYMBOLS = ['L', 'E', 'D', 'I', 'J', 'B', 'l', 'M', 'h', 'i', 'j', 'g'] as const;

/** Grid symbols of the unshaded colours, in the order of `getFeatureRamps`. */
export const FEATURE_SYMBOLS: readonly string[] = [...Object.keys(FIXED_COLORS), ...TRAIT_SYMBOLS];

/** Eyelid and lip contrast rises as skin lightness falls; the skin itself is never lightened. */
const CONTRAST_BY_SKIN_LIGHTNESS = [
  [0.38, 1],
  [0.56, 0],
];

export const getFeatureRamps = memoize(
  (skinColor: string, hairColor: string, eyeColor: string): Ramp[] => {
    const skin = getRamp(skinColor, 'skin').colors;
    const iris = getRamp(eyeColor, 'hair').colors;
    const contrast = interpolateKeyframes(
      CONTRAST_BY_SKIN_LIGHTNESS,
      convertToOklab(skin[Tone.base]).l,
    );
    const tintSkin = (tone: number, hexColor: string, fraction: number): Rgb =>
      mixColors(skin[tone], parseRgb(hexColor), fraction);
    const colors: Record<(typeof TRAIT_SYMBOLS)[number], Rgb> = {
      L: mixColors(parseRgb('#0e040c'), skin[Tone.outline], 0.22 * (1 - contrast)), // lash
      E: tintSkin(Tone.light, '#e0a47c', 0.6 * contrast), // eyelid highlight
      D: mixColors(iris[Tone.outline], iris[Tone.deep], 0.3), // pupil
      I: iris[Tone.base],
      J: mixColors(iris[Tone.light], iris[Tone.shine], 0.7), // iris reflection
      B: tintSkin(Tone.base, '#ff6470', 0.36 - 0.1 * contrast), // blush
      l: tintSkin(Tone.base, '#ffa8a0', 0.28 + 0.17 * contrast), // lower lip
      M: tintSkin(Tone.outline, '#5a0c22', 0.3 - 0.2 * contrast), // mouth
      h: tintSkin(Tone.base, hairColor, 0.55), // dense stubble
      i: tintSkin(Tone.base, hairColor, 0.3), // medium stubble
      j: tintSkin(Tone.base, hairColor, 0.2), // sparse stubble
      g: tintSkin(Tone.base, '#8c98b0', 0.6), // lens edge
    };
    return [...FIXED_RAMPS, ...TRAIT_SYMBOLS.map((symbol) => createFlatRamp(colors[symbol]))];
  },
);

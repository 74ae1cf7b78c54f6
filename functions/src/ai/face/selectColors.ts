import { sum } from 'd3-array';
import {
  ACCESSORY_COLORS,
  HAIR_COLORS,
  SKIN_COLORS,
  type PaletteColor,
} from '../../../../common/sprite/palettes';
import { formatFabricColor, getChroma, type Oklab } from '../image/oklab';
import { classifyValue } from '../image/statistics';
import { findNearestColor } from './headColors';
import type { TraitClass, TraitProbabilities } from './traitProbabilities';

/**
 * The upper limit of each colour on the network's scale of 1 to 5, chosen on validation photos.
 * The limits lean outwards, so that fair skin is not tanned and dark skin is not lightened.
 */
const SKIN_TONE_LIMITS = [
  ['Porcelain', 1.06],
  ['Ivory', 1.3],
  ['Peach', 1.6],
  ['Sand', 2.0],
  ['Honey', 2.3],
  ['Golden', 2.4],
  ['Bronze', 2.5],
  ['Sienna', 3.9],
  ['Umber', 4.55],
  ['Mahogany', 4.95],
] as const;

/**
 * The network discounts dim light too much, so the skin's measured lightness corrects its tone.
 * The slope is a least-squares fit on validation photos.
 */
const NEUTRAL_SKIN_LIGHTNESS = 0.68;
const TONES_PER_LIGHTNESS = -1.2;

/** The measured colour chooses within a class. Without one, the first applies. */
const HAIR_COLOR_NAMES: Record<TraitClass<'hairColor'>, string[]> = {
  black: ['Black', 'Soft black'],
  darkBrown: ['Dark brown', 'Ash brown'],
  lightBrown: ['Light ash brown', 'Ash brown', 'Chestnut', 'Brown'],
  red: ['Auburn', 'Ginger', 'Chestnut'],
  blonde: ['Dark blonde', 'Ash blonde', 'Blonde', 'Pale blonde'],
  grey: ['Grey', 'Salt and pepper', 'Greying brown', 'Silver', 'White'],
  dyed: ['Pink'],
};

/** Shadows between strands make hair measure darker and duller than a sprite's base colour. */
const HAIR_LIGHTNESS_GAIN = 1.22;
const HAIR_CHROMA_GAIN = 1.8;

/** White fabric measures grey in shade, and blue under the sky. Other tints are mostly dye. */
const MIN_WHITE_LIGHTNESS = 0.72;
const MAX_WHITE_CHROMAS = { blue: 0.04, other: 0.02 };

export function getPaletteColor(palette: readonly PaletteColor[], colorName: string): string {
  const entry = palette.find(({ name }) => name === colorName);
  if (!entry) throw new RangeError(`colorName ${colorName} is not in the palette`);
  return entry.color;
}

export function selectSkinColor(
  probabilities: TraitProbabilities['skinTone'],
  [lightness]: Oklab,
): string {
  const meanTone = sum(Object.entries(probabilities), ([tone, share]) => Number(tone) * share);
  const tone = meanTone + TONES_PER_LIGHTNESS * (lightness - NEUTRAL_SKIN_LIGHTNESS);
  return getPaletteColor(SKIN_COLORS, classifyValue(tone, SKIN_TONE_LIMITS, 'Ebony'));
}

export function selectScarfColor(measuredColor: Oklab): string {
  const [lightness, a, b] = measuredColor;
  const isBlue = b < -Math.abs(a);
  const maxChroma = MAX_WHITE_CHROMAS[isBlue ? 'blue' : 'other'];
  const isWhite = lightness > MIN_WHITE_LIGHTNESS && getChroma(measuredColor) < maxChroma;
  return isWhite ? getPaletteColor(ACCESSORY_COLORS, 'White') : formatFabricColor(measuredColor);
}

/** Dyed hair takes `measuredColor` itself. */
export function selectHairColor(
  colorClass: TraitClass<'hairColor'>,
  measuredColor: Oklab | null,
): string {
  const colors = HAIR_COLOR_NAMES[colorClass].map((name) => getPaletteColor(HAIR_COLORS, name));
  if (!measuredColor) return colors[0];
  const [lightness, a, b] = measuredColor;
  const litLightness = lightness * HAIR_LIGHTNESS_GAIN;
  return colorClass === 'dyed'
    ? formatFabricColor([litLightness, a, b])
    : findNearestColor(colors, [litLightness, a * HAIR_CHROMA_GAIN, b * HAIR_CHROMA_GAIN]);
}

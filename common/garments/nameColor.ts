import type { ItemColorName } from '../itemColors';
import { convertToOklch } from './convertToOklch';

/** Lighting tints neutral cloth towards violet or, if it is dark, red; it seldom adds green. */
function getNeutralChromaLimit(lightness: number, hue: number): number {
  if (hue > 85 && hue < 200 && lightness > 0.33) return 0.018;
  const isFadedDenim = hue > 215 && hue < 255 && lightness > 0.55;
  if (isFadedDenim) return 0.013;
  if (lightness > 0.7) return hue > 268 && hue < 310 ? 0.028 : 0.017;
  const isNavy = hue > 222 && hue < 288 && lightness < 0.42;
  return isNavy ? 0.025 : 0.031;
}

/** Dull dark violet passes for navy, and pale violet blue for lilac. */
function getBlueHueLimit(lightness: number, chroma: number): number {
  if (lightness > 0.64) return 280;
  return lightness < 0.42 && chroma < 0.06 ? 298 : 288;
}

function nameNeutral(lightness: number): ItemColorName {
  if (lightness < 0.43) return 'Black';
  return lightness < 0.88 ? 'Grey' : 'White';
}

function nameRed(lightness: number, chroma: number): ItemColorName {
  if (chroma < 0.05 && lightness < 0.6) return 'Brown';
  if (lightness < 0.44) return 'Burgundy';
  return lightness > 0.73 || (lightness > 0.55 && chroma < 0.14) ? 'Pink' : 'Red';
}

function nameEarthTone(lightness: number, chroma: number, hue: number): ItemColorName {
  if (hue < 72 && chroma > 0.115 && lightness > 0.56) return 'Orange';
  if (hue > 72 && chroma > (hue > 80 ? 0.09 : 0.105) && lightness > 0.62) return 'Yellow';
  if (hue > 88 && lightness < 0.62) return 'Olive';
  if (hue < 50 && lightness > 0.7) return 'Pink';
  if (lightness < 0.59) return 'Brown';
  if (lightness > (chroma < 0.04 ? 0.83 : 0.88)) return 'Cream';
  return chroma > 0.07 && lightness < 0.78 ? 'Tan' : 'Beige';
}

/**
 * Returns the everyday name of a hex colour. Names cover regions of OKLCH of very different sizes
 * (a pale blue is blue, not grey), so the nearest swatch would often be the wrong word.
 */
export function nameColor(hexColor: string): ItemColorName {
  const { lightness, chroma, hue } = convertToOklch(hexColor);
  if (chroma < getNeutralChromaLimit(lightness, hue)) return nameNeutral(lightness);
  if (hue < 10 && lightness > 0.58) return 'Pink';
  if (hue < 35) return nameRed(lightness, chroma);
  if (hue < 105) return nameEarthTone(lightness, chroma, hue);
  if (hue < 132) {
    if (lightness < 0.68 && chroma < 0.135) return 'Olive';
    return hue < 116 ? (chroma > 0.06 ? 'Yellow' : 'Cream') : 'Green';
  }
  if (hue < 180) return 'Green';
  if (hue < 222) return 'Teal';
  if (hue < getBlueHueLimit(lightness, chroma))
    return lightness < 0.42 && chroma < 0.13 ? 'Navy' : 'Blue';
  if (hue < 335) return lightness < 0.64 ? 'Purple' : 'Lilac';
  if (chroma < (hue < 345 ? 0.07 : 0.05) && lightness < 0.6) return 'Purple';
  return lightness < 0.5 ? 'Burgundy' : 'Pink';
}

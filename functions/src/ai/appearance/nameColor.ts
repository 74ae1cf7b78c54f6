import { oklch } from 'culori';
import type { ItemColorName } from '../../../../common/itemColors';
import { classifyValue } from './statistics';

function nameNeutral(lightness: number): ItemColorName {
  return classifyValue(
    lightness,
    [
      ['Black', 0.41],
      ['Grey', 0.88],
    ],
    'White',
  );
}

function nameRed(lightness: number, chroma: number): ItemColorName {
  if (lightness < 0.44) return 'Burgundy';
  return lightness > 0.68 || (lightness > 0.55 && chroma < 0.13) ? 'Pink' : 'Red';
}

function nameEarthTone(lightness: number, chroma: number, hue: number): ItemColorName {
  if (hue < 68 && chroma > 0.125 && lightness > 0.56) return 'Orange';
  if (hue > 80 && chroma > 0.09 && lightness > 0.64) return 'Yellow';
  if (hue > 88 && lightness < 0.62) return 'Olive';
  if (hue < 50 && lightness > 0.7) return 'Pink';
  if (lightness < 0.56) return 'Brown';
  if (lightness > 0.88) return 'Cream';
  return chroma > 0.07 && lightness < 0.78 ? 'Tan' : 'Beige';
}

/**
 * Returns the everyday name of a hex colour. Names cover regions of OKLCH of very different sizes
 * (a pale blue is blue, not grey), so the nearest swatch would often be the wrong word.
 */
export function nameColor(hexColor: string): ItemColorName {
  const { l: lightness = 0, c: chroma = 0, h: hue = 0 } = oklch(hexColor) ?? {};
  const isWarm = hue > 40 && hue < 115;
  if (chroma < (isWarm && lightness > 0.7 ? 0.016 : 0.024)) return nameNeutral(lightness);
  if (hue < 35) return nameRed(lightness, chroma);
  if (hue < 105) return nameEarthTone(lightness, chroma, hue);
  if (hue < 132) {
    if (lightness < 0.68) return 'Olive';
    return hue < 116 ? (chroma > 0.06 ? 'Yellow' : 'Cream') : 'Green';
  }
  if (hue < 180) return 'Green';
  if (hue < 222) return 'Teal';
  if (hue < 288) return lightness < 0.42 && chroma < 0.13 ? 'Navy' : 'Blue';
  if (hue < 335) return lightness < 0.64 ? 'Purple' : 'Lilac';
  return lightness < 0.47 ? 'Burgundy' : 'Pink';
}

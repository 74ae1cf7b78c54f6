import { convertLabToLch } from 'culori/fn';
import { convertToOklab, parseRgb } from '../sprite/colorRamps';

/** The hue is in degrees, and 0 for a grey. */
export function convertToOklch(hexColor: string): {
  lightness: number;
  chroma: number;
  hue: number;
} {
  const { l, c, h = 0 } = convertLabToLch(convertToOklab(parseRgb(hexColor)));
  return { lightness: l, chroma: c, hue: h };
}

import { convertToOklch } from './convertToOklch';

/** Whether `hexColor` is a shade of indigo. Dark denim is duller than navy cloth. */
export function isDenimColor(hexColor: string): boolean {
  const { lightness, chroma, hue } = convertToOklch(hexColor);
  return hue > 215 && hue < 275 && chroma > 0.015 && chroma < (lightness > 0.42 ? 0.125 : 0.055);
}

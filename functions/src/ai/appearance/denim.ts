import { oklch } from 'culori';

/** Whether `hexColor` is a shade of indigo. Dark denim is duller than navy cloth. */
export function isDenimColor(hexColor: string): boolean {
  const { l: lightness = 0, c: chroma = 0, h: hue = 0 } = oklch(hexColor) ?? {};
  return hue > 215 && hue < 275 && chroma > 0.015 && chroma < (lightness > 0.42 ? 0.125 : 0.055);
}

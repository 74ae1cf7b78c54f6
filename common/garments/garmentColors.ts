import { findSwatch, type ItemColorName } from '../itemColors';
import { supportsPattern } from '../sprite/appearanceOptions';
import { mixColors, parseRgb } from '../sprite/colorRamps';
import type { GarmentAppearance, Pattern, WornGarment } from '../sprite/schemas';
import { nameColor } from './nameColor';
import { nameMainColor } from './nameGarment';

/** A pattern without its colours. */
export type PatternLayout = Pick<Pattern, 'kind' | 'rows' | 'texture'>;

/** How a plain garment shows a second colour: a band along its hem. */
export const TRIM_LAYOUT: PatternLayout = { kind: 'blocks', rows: [...'00001'] };

export function hasLayout({ kind, rows, texture, panel }: Pattern, layout: PatternLayout): boolean {
  return (
    !panel &&
    kind === layout.kind &&
    texture === layout.texture &&
    rows?.join() === layout.rows?.join()
  );
}

function blendColors(first: string, second: string): string {
  const channels = mixColors(parseRgb(first), parseRgb(second), 0.5);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the pattern's main colour, or the trim of a garment that is too small for a pattern. */
export function getSecondColor({ category, appearance }: WornGarment): string | undefined {
  const { baseColor, accentColor, pattern } = appearance;
  if (!supportsPattern(category)) return accentColor === baseColor ? undefined : accentColor;
  return pattern?.kind === 'checks' ? (pattern.colors[1] ?? pattern.colors[0]) : pattern?.colors[0];
}

/** A check's first colour is where one band lies on the ground, so it is a blend of the two. */
export function recolorPattern(pattern: Pattern, baseColor: string, color: string): Pattern {
  const leadingColors =
    pattern.kind === 'checks' ? [blendColors(baseColor, color), color] : [color];
  return { ...pattern, colors: [...leadingColors, ...pattern.colors.slice(leadingColors.length)] };
}

export function setBaseColor(appearance: GarmentAppearance, baseColor: string): GarmentAppearance {
  const { accentColor, pattern } = appearance;
  const bandColor = pattern?.kind === 'checks' ? pattern.colors[1] : undefined;
  return {
    ...appearance,
    baseColor,
    ...(accentColor === appearance.baseColor && { accentColor: baseColor }),
    ...(pattern && bandColor && { pattern: recolorPattern(pattern, baseColor, bandColor) }),
  };
}

export function setSecondColor(
  { category, appearance }: WornGarment,
  color: string,
): GarmentAppearance {
  if (!supportsPattern(category)) return { ...appearance, accentColor: color };
  const { baseColor, pattern = { ...TRIM_LAYOUT, colors: [] } } = appearance;
  return { ...appearance, pattern: recolorPattern(pattern, baseColor, color) };
}

/** Whether `colour` names the pattern rather than the ground, as in a navy striped white tee. */
export function isNamedByPattern(
  { baseColor, pattern }: GarmentAppearance,
  colour: string | null,
): boolean {
  const patternColors = pattern?.colors.slice(0, pattern.kind === 'checks' ? 2 : 1) ?? [];
  const isNamed = (color: string): boolean => nameColor(color) === colour;
  return !isNamed(baseColor) && patternColors.some(isNamed);
}

/** Returns the name of the colour of `garment` that `colour` does not name. */
export function nameSecondColor(garment: WornGarment, colour: string | null): ItemColorName | null {
  const { appearance } = garment;
  const color = isNamedByPattern(appearance, colour)
    ? appearance.baseColor
    : getSecondColor(garment);
  return color ? nameColor(color) : null;
}

/** Recolours what `previousColor` names to `colour`. An unknown or absent name changes nothing. */
export function replaceNamedColor(
  garment: WornGarment,
  previousColor: string | null,
  colour: string | null,
): GarmentAppearance {
  const { category, appearance } = garment;
  const swatch = findSwatch(colour);
  if (!swatch) return appearance;
  return supportsPattern(category) && isNamedByPattern(appearance, previousColor)
    ? setSecondColor(garment, swatch)
    : setBaseColor(appearance, swatch);
}

/** Returns the appearance that a model read, recoloured if its owner gave it another `colour`. */
export function matchItemColor(garment: WornGarment, colour: string | null): GarmentAppearance {
  const { appearance } = garment;
  const isMatch =
    nameColor(appearance.baseColor) === colour || isNamedByPattern(appearance, colour);
  return isMatch ? appearance : replaceNamedColor(garment, nameMainColor(appearance), colour);
}

import {
  convertLabToLch,
  convertLchToLab,
  convertOklabToRgb,
  convertRgbToOklab,
  parseHex,
  type Rgb as UnitRgb,
} from 'culori/fn';
import type { Rgb } from '../sprite/colorRamps';
import { clampValue } from '../sprite/interpolation';

/** Lightness from 0 to 1, chroma, and hue in degrees. */
export interface Oklch {
  l: number;
  c: number;
  h: number;
}

const CHROMA_REDUCTION = 0.94;
const MAX_REDUCTION_COUNT = 40;

const parseUnitRgb = (hexColor: string): UnitRgb => parseHex(hexColor) as UnitRgb;
const convertToBytes = ({ r, g, b }: UnitRgb): Rgb =>
  [r, g, b].map((value) => Math.round(clampValue(value, 0, 1) * 255));

export const parseRgb = (hexColor: string): Rgb => convertToBytes(parseUnitRgb(hexColor));

export function convertOklabToOklch(color: { l: number; a: number; b: number }): Oklch {
  const { l, c, h = 0 } = convertLabToLch(color);
  return { l, c, h };
}

export function parseOklch(hexColor: string): Oklch {
  return convertOklabToOklch(convertRgbToOklab(parseUnitRgb(hexColor)));
}

/** Reduces the chroma until `color` lies inside sRGB, so that it keeps its hue. */
export function convertOklchToRgb(color: Oklch): Rgb {
  for (let count = 0, chroma = color.c; ; count++, chroma *= CHROMA_REDUCTION) {
    const rgb = convertOklabToRgb(convertLchToLab({ ...color, c: chroma }));
    const isInGamut = Math.min(rgb.r, rgb.g, rgb.b) >= 0 && Math.max(rgb.r, rgb.g, rgb.b) <= 1;
    if (isInGamut || count === MAX_REDUCTION_COUNT) return convertToBytes(rgb);
  }
}

const getHueDifference = (startHue: number, endHue: number): number =>
  ((endHue - startHue + 540) % 360) - 180;

export function getHueDistance(first: Oklch, second: Oklch): number {
  return Math.abs(getHueDifference(first.h, second.h));
}

/** Moves `hue` towards `targetHue` the shorter way, by at most `maxAngle`. */
export function rotateHue(hue: number, targetHue: number, maxAngle: number): number {
  return (hue + clampValue(getHueDifference(hue, targetHue), -maxAngle, maxAngle) + 360) % 360;
}

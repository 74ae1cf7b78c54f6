import type { Oklab } from '../../image/oklab';

/** Changes the lightness by `offset`. A shadow gains violet, and a highlight yellow. */
export function shiftTone([l, a, b]: Oklab, offset: number): Oklab {
  if (offset >= 0) {
    return [Math.min(l + offset, 0.99), a * (1 - offset), b * (1 - offset) + offset * 0.1];
  }
  const depth = -offset;
  return [l - depth, a * (1 + depth * 0.6) + depth * 0.06, b * (1 + depth * 0.3) - depth * 0.09];
}

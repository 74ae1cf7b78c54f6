import { mean, quickselect } from 'd3-array';
import { clampValue } from '../../../../common/sprite/interpolation';

/** Returns 0 when `values` is empty. */
export const getMean = (values: number[]): number => mean(values) ?? 0;

/** Returns the value at the nearest rank, or 0 when `values` is empty. */
export function getQuantile(values: number[], fraction: number): number {
  const rank = Math.round((values.length - 1) * fraction);
  return quickselect(values.slice(), rank)[rank] ?? 0;
}

/** Maps `value` linearly from `start`..`end` to 0..1, clamped. `end` may be below `start`. */
export const normalizeValue = (value: number, start: number, end: number): number =>
  clampValue((value - start) / (end - start), 0, 1);

/** Returns the first class whose upper limit exceeds `value`, or else `lastClass`. */
export function classifyValue<const Class extends string>(
  value: number,
  upperLimits: readonly (readonly [Class, number])[],
  lastClass: Class,
): Class {
  return upperLimits.find(([, limit]) => value < limit)?.[0] ?? lastClass;
}

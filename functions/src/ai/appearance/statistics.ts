import { mean, quantile } from 'd3-array';
import { clampValue } from '../../../../common/sprite/interpolation';

/** Returns 0 when `values` is empty. */
export const getMean = (values: number[]): number => mean(values) ?? 0;

/** Returns 0 when `values` is empty. */
export const getQuantile = (values: number[], fraction: number): number =>
  quantile(values, fraction) ?? 0;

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

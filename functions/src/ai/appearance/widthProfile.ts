import { groups } from 'd3-array';
import type { Point } from '../image/points';
import { getQuantile } from '../image/statistics';
import { THRESHOLDS } from './thresholds';

/** Row widths of a mask, without the narrow rows of hanger hooks, straps and handles. */
export interface WidthProfile {
  height: number;
  /** Number of narrow rows above the first wide one. */
  narrowTopHeight: number;
  /** A quantile of the mask pixels per row, between two fractions of `height`. */
  getWidth: (start: number, end: number, quantile: number) => number;
}

/** `points` must be in row-major order and not empty. */
export function createWidthProfile(points: Point[]): WidthProfile {
  const { minRowWidthRatio, typicalRowQuantile } = THRESHOLDS.outline;
  const allWidths = groups(points, ({ y }) => y).map(([, row]) => row.length);
  const minWidth = getQuantile(allWidths, typicalRowQuantile) * minRowWidthRatio;
  const widths = allWidths.filter((width) => width >= minWidth);
  return {
    height: widths.length,
    narrowTopHeight: allWidths.findIndex((width) => width >= minWidth),
    getWidth: (start, end, quantile) =>
      getQuantile(
        widths.slice(Math.floor(start * widths.length), Math.ceil(end * widths.length)),
        quantile,
      ),
  };
}

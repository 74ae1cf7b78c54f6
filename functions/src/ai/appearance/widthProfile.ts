import { groups } from 'd3-array';
import type { Point } from '../image/points';
import { getQuantile } from '../image/statistics';

/** Row widths of a mask, without the narrow rows of hanger hooks, straps and handles. */
export interface WidthProfile {
  height: number;
  /** Number of narrow rows above the first wide one. */
  narrowTopHeight: number;
  /** A quantile of the mask pixels per row, between two fractions of `height`. */
  getWidth: (start: number, end: number, quantile?: number) => number;
  /** Like `getWidth`, for the distance between a row's outermost pixels. */
  getSpan: (start: number, end: number, quantile?: number) => number;
}

/** `points` must be in row-major order and not empty. */
export function createWidthProfile(points: Point[], narrowRatio = 0.22): WidthProfile {
  const allRows = groups(points, ({ y }) => y).map(([, row]) => ({
    width: row.length,
    span: row[row.length - 1].x - row[0].x + 1,
  }));
  const typicalWidth = getQuantile(
    allRows.map(({ width }) => width),
    0.8,
  );
  const rows = allRows.filter(({ width }) => width >= typicalWidth * narrowRatio);
  const createGetter =
    (key: 'width' | 'span') =>
    (start: number, end: number, quantile = 0.5): number => {
      const band = rows.slice(Math.floor(start * rows.length), Math.ceil(end * rows.length));
      return getQuantile(
        band.map((row) => row[key]),
        quantile,
      );
    };
  return {
    height: rows.length,
    narrowTopHeight: allRows.indexOf(rows[0]),
    getWidth: createGetter('width'),
    getSpan: createGetter('span'),
  };
}

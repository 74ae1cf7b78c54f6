import { range } from 'd3-array';
import type { Rectangle } from './geometry';
import { getQuantile } from './statistics';

export interface Point {
  x: number;
  y: number;
}

/** `trimFraction` of the points may lie beyond each side, which excludes outliers. */
export function getBounds(points: Point[], trimFraction = 0): Rectangle {
  const columns = points.map(({ x }) => x);
  const rows = points.map(({ y }) => y);
  const left = getQuantile(columns, trimFraction);
  const top = getQuantile(rows, trimFraction);
  return {
    left,
    top,
    width: getQuantile(columns, 1 - trimFraction) - left + 1,
    height: getQuantile(rows, 1 - trimFraction) - top + 1,
  };
}

/** Distributes the points inside `bounds` over a grid, indexed by row and then by column. */
export function splitIntoCells<Member extends Point>(
  points: Member[],
  bounds: Rectangle,
  columnCount: number,
  rowCount: number,
): Member[][][] {
  const cells = range(rowCount).map(() => range(columnCount).map((): Member[] => []));
  for (const point of points) {
    const row = Math.floor(((point.y - bounds.top) / bounds.height) * rowCount);
    const column = Math.floor(((point.x - bounds.left) / bounds.width) * columnCount);
    cells[row]?.[column]?.push(point);
  }
  return cells;
}

import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { groupCells } from './groupCells';

/** A grid of 20 by 10 cells. `getVector` returns null for the background. */
function createGrid(getVector: (x: number) => number[] | null, boundary = 0.9) {
  const vectors = range(200).map((cell) => getVector(cell % 20));
  return {
    width: 20,
    height: 10,
    foreground: vectors.map((vector) => (vector ? 0.95 : 0.05)),
    boundary: vectors.map(() => boundary),
    vectors: vectors.map((vector) => vector ?? [0, 0]),
  };
}

const countCells = (grid: ReturnType<typeof createGrid>) =>
  groupCells(grid).map(({ length }) => length);

it('finds nothing in an empty grid', () => {
  expect(countCells(createGrid(() => null))).toEqual([]);
});

it('separates two touching garments, largest first', () => {
  expect(countCells(createGrid((x) => (x < 8 ? [0, 0] : [2, 0])))).toEqual([120, 80]);
});

it('joins two groups that have no boundary between them', () => {
  expect(countCells(createGrid((x) => (x < 8 ? [0, 0] : [2, 0]), 0.05))).toEqual([200]);
});

it('joins two separate pieces with similar vectors, such as a pair of shoes', () => {
  expect(countCells(createGrid((x) => (x < 5 || x >= 15 ? [x / 100, 0] : null)))).toEqual([100]);
});

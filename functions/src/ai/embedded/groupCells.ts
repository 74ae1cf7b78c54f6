import { greatest, groups, least, mean, range } from 'd3-array';
import type { Region } from '../image/masks';
import type { CellGrid } from '../models/runGarmentNetwork';

/** Distances are squared. Areas are shares of the grid, or of the largest group. */
const GROUPING = {
  minForeground: 0.5,
  /** Mean shift follows the cells within this distance of a centre. */
  shiftDistance: 0.5,
  /** A centre claims the cells within this distance. */
  claimDistance: 1,
  /** Two groups that touch along a lower mean boundary probability are one garment. */
  minBoundary: 0.25,
  minContactLength: 4,
  /** Two groups are one garment below this distance of centres, weighted by their ratio of areas. */
  minSeparation: 0.9,
  areaRatioExponent: 0.4,
  minArea: 0.008,
  minRelativeArea: 0.05,
};
const SHIFT_STEP_COUNT = 4;
const MAX_SEED_COUNT = 24;

function getDistance(first: number[], second: number[]): number {
  return first.reduce((sum, value, axis) => sum + (value - second[axis]) ** 2, 0);
}

function getCenter({ vectors }: CellGrid, cells: Region): number[] {
  return vectors[0].map((_, axis) => mean(cells, (cell) => vectors[cell][axis]) ?? 0);
}

/** Finds the modes of the vectors by mean shift, from the cells that lie deepest in a garment. */
function findCenters(grid: CellGrid, cells: Region): number[][] {
  const { foreground, boundary, vectors } = grid;
  const centers: number[][] = [];
  let unclaimed = cells;
  for (let seedCount = 0; seedCount < MAX_SEED_COUNT && unclaimed.length > 0; seedCount++) {
    const listNear = (point: number[], distance: number): Region =>
      unclaimed.filter((cell) => getDistance(vectors[cell], point) < distance);
    let center = vectors[greatest(unclaimed, (cell) => foreground[cell] - boundary[cell])!];
    for (let step = 0; step < SHIFT_STEP_COUNT; step++) {
      center = getCenter(grid, listNear(center, GROUPING.shiftDistance));
    }
    const coreArea = listNear(center, GROUPING.shiftDistance).length;
    if (coreArea >= (GROUPING.minArea / 2) * vectors.length) centers.push(center);
    const claimed = new Set(listNear(center, GROUPING.claimDistance));
    unclaimed = unclaimed.filter((cell) => !claimed.has(cell));
  }
  return centers;
}

/** Returns the mean boundary probability where two groups touch, or 1 if they barely do. */
function measureContact({ width, boundary }: CellGrid, first: Region, second: Region): number {
  const secondCells = new Set(second);
  const probabilities = first.flatMap((cell) => {
    const x = cell % width;
    return [cell - width, cell + width, x > 0 ? cell - 1 : -1, x < width - 1 ? cell + 1 : -1]
      .filter((neighbor) => secondCells.has(neighbor))
      .map((neighbor) => Math.max(boundary[cell], boundary[neighbor]));
  });
  return probabilities.length < GROUPING.minContactLength ? 1 : mean(probabilities)!;
}

/** A small group must lie further from a large one, since a sleeve or a hem often forms its own. */
function measureSeparation(grid: CellGrid, first: Region, second: Region): number {
  const areaRatio = Math.min(first.length / second.length, second.length / first.length);
  return (
    getDistance(getCenter(grid, first), getCenter(grid, second)) *
    areaRatio ** GROUPING.areaRatioExponent
  );
}

/** Merges the pair of `cellGroups` with the lowest score, until none is below `minScore`. */
function mergeGroups(
  cellGroups: Region[],
  getScore: (first: Region, second: Region) => number,
  minScore: number,
): Region[] {
  const pairs = cellGroups.flatMap((first, index) =>
    cellGroups
      .slice(index + 1)
      .map((second) => ({ members: [first, second], score: getScore(first, second) })),
  );
  const weakest = least(pairs, ({ score }) => score);
  if (!weakest || weakest.score >= minScore) return cellGroups;
  const others = cellGroups.filter((group) => !weakest.members.includes(group));
  return mergeGroups([weakest.members.flat(), ...others], getScore, minScore);
}

/** Returns the cells of each garment of `grid`, largest garment first. */
export function groupCells(grid: CellGrid): Region[] {
  const { foreground, vectors } = grid;
  const cells = range(foreground.length).filter(
    (cell) => foreground[cell] > GROUPING.minForeground,
  );
  const centers = findCenters(grid, cells);
  const clusters = groups(cells, (cell) =>
    least(centers, (center) => getDistance(center, vectors[cell])),
  );
  const bounded = mergeGroups(
    clusters.map(([, members]) => members),
    (first, second) => measureContact(grid, first, second),
    GROUPING.minBoundary,
  );
  const cellGroups = mergeGroups(
    bounded,
    (first, second) => measureSeparation(grid, first, second),
    GROUPING.minSeparation,
  ).sort((first, second) => second.length - first.length);
  return cellGroups.filter(
    ({ length }) =>
      length >=
      Math.max(
        GROUPING.minArea * foreground.length,
        GROUPING.minRelativeArea * cellGroups[0].length,
      ),
  );
}

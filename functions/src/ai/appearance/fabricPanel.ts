import { group, maxIndex, range } from 'd3-array';
import { createBody } from '../../../../common/sprite/body';
import { DEFAULT_BODY_SHAPE } from '../../../../common/sprite/defaultAvatar';
import { getFabricBounds } from '../../../../common/sprite/fittedGarments';
import type { Rectangle, Size } from '../image/geometry';
import type { Oklab } from '../image/oklab';
import type { SamplePixel } from './garmentSample';
import type { GarmentShape } from './garmentShape';

/** The photo's pixels under each sprite pixel, indexed by row and then by column. */
export type PanelCells = SamplePixel[][][];

/** Floyd–Steinberg's column offsets, row offsets and weights. */
const ERROR_DIFFUSION_KERNEL = [
  [1, 0, 7 / 16],
  [-1, 1, 3 / 16],
  [0, 1, 5 / 16],
  [1, 1, 1 / 16],
];

/** Returns the size of the garment on the default body, where a panel is drawn unscaled. */
export function getPanelSize(shape: GarmentShape): Size {
  const { width, height } = getFabricBounds(createBody(DEFAULT_BODY_SHAPE), shape);
  return { width, height };
}

/**
 * Distributes the `pixels` within `bounds` over a grid of `size`. Each row is stretched to the full
 * width, which closes the gap between two legs and straightens a flared or fitted outline.
 */
export function stretchIntoCells(pixels: SamplePixel[], bounds: Rectangle, size: Size): PanelCells {
  const cells = range(size.height).map(() => range(size.width).map((): SamplePixel[] => []));
  const innerPixels = pixels.filter(({ x }) => x >= bounds.left && x < bounds.left + bounds.width);
  for (const [y, row] of group(innerPixels, (pixel) => pixel.y)) {
    const cellRow = cells[Math.floor(((y - bounds.top) / bounds.height) * size.height)];
    row.forEach((pixel, index) => {
      cellRow?.[Math.floor((index / row.length) * size.width)].push(pixel);
    });
  }
  return cells;
}

/**
 * Returns one digit per cell: the index that `classifyColor` gives most of its pixels. A plain vote
 * would erase every motif smaller than a cell, so the losing shares carry over to the next cells.
 */
export function quantizeCells(
  cells: PanelCells,
  colorCount: number,
  classifyColor: (color: Oklab) => number,
): string[] {
  const errors = cells.map((row) => row.map(() => range(colorCount).map(() => 0)));
  const selectIndex = (cell: SamplePixel[], x: number, y: number): number => {
    const shares = range(colorCount).map(() => 0);
    for (const { color } of cell) shares[classifyColor(color)] += 1 / cell.length;
    const scores = shares.map((share, index) => share + errors[y][x][index]);
    // Only a colour that occurs in the cell can win it, so edges stay where they are.
    const bestIndex = maxIndex(scores, (score, index) => (shares[index] > 0 ? score : -Infinity));
    scores[bestIndex] -= Math.sign(cell.length);
    for (const [offsetX, offsetY, weight] of ERROR_DIFFUSION_KERNEL) {
      const neighborErrors = errors[y + offsetY]?.[x + offsetX];
      neighborErrors?.forEach((_, index) => (neighborErrors[index] += weight * scores[index]));
    }
    return bestIndex;
  };
  return cells.map((row, y) => row.map((cell, x) => selectIndex(cell, x, y)).join(''));
}

import { SPRITE_WIDTH } from './schemas';

// A cell is one pixel before its RGB value is resolved. From the lowest bit it holds a tone (3
// bits), an outline flag (1), a ramp index (5) and a material id (7). 0 is the empty cell.
export const TONE_MASK = 0b111;
export const OUTLINE_FLAG = 0b1000;
export const RAMP_SHIFT = 4;
export const RAMP_MASK = 0b11111;
export const MATERIAL_SHIFT = 9;

// A cell buffer has a margin around the sprite, so that neighbour lookups need no bounds check.
const MARGIN_X = 4;
const MARGIN_TOP = 18;
const ROW_COUNT = 122;
export const ROW_STRIDE = SPRITE_WIDTH + 2 * MARGIN_X;
const ORIGIN_INDEX = MARGIN_TOP * ROW_STRIDE + MARGIN_X;

export function createCellBuffer(): Uint16Array {
  return new Uint16Array(ROW_STRIDE * ROW_COUNT);
}

/** Returns the buffer index of sprite column `x` and body row `y`. */
export function getCellIndex(x: number, y: number): number {
  return ORIGIN_INDEX + y * ROW_STRIDE + x;
}

export function getCellRow(index: number): number {
  return Math.floor(index / ROW_STRIDE) - MARGIN_TOP;
}

export function mirrorColumn(x: number): number {
  return SPRITE_WIDTH - 1 - x;
}

export function countNeighbors(cells: Uint16Array, index: number): number {
  return (
    (cells[index - ROW_STRIDE] ? 1 : 0) +
    (cells[index - 1] ? 1 : 0) +
    (cells[index + 1] ? 1 : 0) +
    (cells[index + ROW_STRIDE] ? 1 : 0)
  );
}

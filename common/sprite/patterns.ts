import textures from './art/textures.json';
import { CENTER_X } from './body';
import { clampValue } from './interpolation';
import { SPRITE_HEIGHT, type Pattern } from './schemas';
import type { PixelRectangle } from './spriteCrops';

/** Returns 0 for the base colour, or n for `pattern.colors[n - 1]`. */
export type PatternSampler = (x: number, y: number) => number;

const CHEST_WIDTH = 12;

/** Pads short rows with the base colour and limits digits to `colorCount`. */
function parseTile(rows: readonly string[], colorCount: number): number[][] {
  const columnCount = Math.max(...rows.map((row) => row.length));
  return rows.map((row) =>
    Array.from(row.padEnd(columnCount, '0'), (digit) => Math.min(colorCount, Number(digit))),
  );
}

/** Maps `offset` within `length` pixels to one of `cellCount` equal cells. */
function getStretchedIndex(offset: number, length: number, cellCount: number): number {
  return clampValue(Math.floor(((offset + 0.5) / length) * cellCount), 0, cellCount - 1);
}

/** Folds `offset` into `length` pixels, as if they were mirrored at both ends. */
function reflectOffset(offset: number, length: number): number {
  const distance = (offset < 0 ? -offset - 1 : offset) % (2 * length);
  return distance < length ? distance : 2 * length - 1 - distance;
}

/** Stretches `tile` over `bounds`. Sleeves and flared hems lie outside, and mirror it. */
function createPanelSampler(tile: number[][], bounds: PixelRectangle): PatternSampler {
  const { width, height } = bounds;
  return (x, y) => {
    const row = tile[getStretchedIndex(reflectOffset(y - bounds.y, height), height, tile.length)];
    return row[getStretchedIndex(reflectOffset(x - bounds.x, width), width, row.length)];
  };
}

/** Returns `undefined` for a pattern that has no `panel`, `rows` or `texture`. */
export function createPatternSampler(
  pattern: Pattern,
  bounds: PixelRectangle,
): PatternSampler | undefined {
  if (pattern.panel) {
    return createPanelSampler(parseTile(pattern.panel, pattern.colors.length), bounds);
  }
  const rows = pattern.rows ?? (pattern.texture && textures[pattern.texture]);
  if (!rows) return undefined;
  const tile = parseTile(rows, pattern.colors.length);
  const rowCount = tile.length;
  const columnCount = tile[0].length;

  switch (pattern.kind) {
    case 'blocks':
      return (x, y) => {
        const row = tile[getStretchedIndex(y - bounds.y, bounds.height, rowCount)];
        return row[getStretchedIndex(x - bounds.x, bounds.width, columnCount)];
      };
    case 'graphic': {
      const halfWidth = Math.max(CHEST_WIDTH / 2, Math.ceil(columnCount / 2));
      const left = clampValue(
        CENTER_X - Math.ceil(columnCount / 2) + (pattern.offsetX ?? 0),
        CENTER_X - halfWidth,
        CENTER_X + halfWidth - columnCount,
      );
      const top = bounds.y + (rowCount > 9 ? 5 : 6);
      return (x, y) => tile[y - top]?.[x - left] ?? 0;
    }
    default: {
      // Whole repeats are added because a raised sleeve lies above `bounds.y`.
      const rowOffset = rowCount * SPRITE_HEIGHT - bounds.y;
      return (x, y) => tile[(y + rowOffset) % rowCount][(x + 1) % columnCount];
    }
  }
}

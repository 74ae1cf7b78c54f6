import { OUTLINE_FLAG, RAMP_SHIFT } from './cells';
import { Tone } from './colorRamps';
import { FEATURE_SYMBOLS } from './featureColors';
import { ACCENT_RAMP_INDEX, BASE_RAMP_INDEX } from './materials';

/** A part drawn as text, one symbol per pixel, with its top-left corner at (`x`, `y`). */
export interface Grid {
  x: number;
  y: number;
  rows: string[];
  /** The grid contains no outline; the renderer adds one. */
  autoOutline?: boolean;
}

/** The material that a symbol refers to: the grid's own, the skin or the unshaded colours. */
export const SymbolSource = { base: 0, accent: 1, skin: 2, feature: 3 } as const;

interface GridSymbol {
  source: number;
  /** The cell without its material id. */
  partialCell: number;
}

interface GridPixel extends GridSymbol {
  x: number;
}

const SKIN_TONES_BY_SYMBOL: Record<string, number> = {
  o: Tone.outline,
  s: Tone.shade,
  k: Tone.base,
};

function encodeTone(rampIndex: number, tone: number): number {
  return (rampIndex << RAMP_SHIFT) | tone | (tone === Tone.outline ? OUTLINE_FLAG : 0);
}

const SYMBOLS = new Map<string, GridSymbol>();
[...'012345'].forEach((symbol, tone) => {
  SYMBOLS.set(symbol, {
    source: SymbolSource.base,
    partialCell: encodeTone(BASE_RAMP_INDEX, tone),
  });
});
[...'abcde'].forEach((symbol, tone) => {
  const partialCell = encodeTone(ACCENT_RAMP_INDEX, tone);
  SYMBOLS.set(symbol, { source: SymbolSource.accent, partialCell });
});
Object.entries(SKIN_TONES_BY_SYMBOL).forEach(([symbol, tone]) => {
  const partialCell = (BASE_RAMP_INDEX << RAMP_SHIFT) | tone;
  SYMBOLS.set(symbol, { source: SymbolSource.skin, partialCell });
});
FEATURE_SYMBOLS.forEach((symbol, rampIndex) => {
  SYMBOLS.set(symbol, { source: SymbolSource.feature, partialCell: rampIndex << RAMP_SHIFT });
});

function parseGridRow(row: string, left: number): GridPixel[] {
  const pixels: GridPixel[] = [];
  for (let columnIndex = 0; columnIndex < row.length; columnIndex++) {
    if (row[columnIndex] === '.') continue;
    const symbol = SYMBOLS.get(row[columnIndex]);
    if (!symbol) throw new Error(`Unknown grid symbol "${row[columnIndex]}" in row "${row}"`);
    pixels.push({ x: left + columnIndex, source: symbol.source, partialCell: symbol.partialCell });
  }
  return pixels;
}

const parsedGrids = new WeakMap<Grid, GridPixel[][]>();

/** Returns the non-transparent pixels of each row of `grid`, parsed on first use. */
export function getGridPixels(grid: Grid): GridPixel[][] {
  let pixelRows = parsedGrids.get(grid);
  if (!pixelRows) {
    pixelRows = grid.rows.map((row) => parseGridRow(row, grid.x));
    parsedGrids.set(grid, pixelRows);
  }
  return pixelRows;
}

import type { RgbaImage } from '../rgbaImage';
import {
  countNeighbors,
  getCellIndex,
  MATERIAL_SHIFT,
  OUTLINE_FLAG,
  RAMP_MASK,
  RAMP_SHIFT,
  ROW_STRIDE,
  TONE_MASK,
} from './cells';
import { Tone } from './colorRamps';
import { SPRITE_HEIGHT, SPRITE_WIDTH } from './schemas';
import type { Surface } from './surface';

/**
 * Converts `surface`, shifted down by `offsetY` rows, to RGBA. Cells on the edge of the figure take
 * the outline tone, and an enclosed one-cell hole below an outline is filled with that outline.
 */
export function resolvePixels({ cells, materials }: Surface, offsetY: number): RgbaImage {
  const { rampsById } = materials;
  const pixels = new Int32Array(SPRITE_WIDTH * SPRITE_HEIGHT);
  for (let y = 0; y < SPRITE_HEIGHT; y++) {
    const rowIndex = getCellIndex(0, y - offsetY);
    const rowEndIndex = rowIndex + SPRITE_WIDTH;
    const pixelOffset = y * SPRITE_WIDTH - rowIndex;
    for (let index = rowIndex; index < rowEndIndex; index++) {
      const cell = cells[index];
      if (!cell) continue;
      const belowIndex = index + ROW_STRIDE;
      if (!cells[belowIndex] && cell & OUTLINE_FLAG && countNeighbors(cells, belowIndex) === 4) {
        cells[belowIndex] = cell;
      }
      const ramp = rampsById[cell >> MATERIAL_SHIFT][(cell >> RAMP_SHIFT) & RAMP_MASK];
      // countNeighbors is inlined here because a call per cell is slow without a JIT.
      const isInterior =
        cells[index - 1] && cells[index + 1] && cells[index - ROW_STRIDE] && cells[belowIndex];
      pixels[index + pixelOffset] = ramp.pixels[isInterior ? cell & TONE_MASK : Tone.outline];
    }
  }
  return { width: SPRITE_WIDTH, height: SPRITE_HEIGHT, data: new Uint8Array(pixels.buffer) };
}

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

/** Fills each enclosed one-cell hole below an outline with that outline. */
function fillHoles(cells: Uint16Array, startIndex: number, endIndex: number): void {
  for (let index = startIndex; index < endIndex; index++) {
    if (!(cells[index] & OUTLINE_FLAG)) continue;
    const belowIndex = index + ROW_STRIDE;
    if (!cells[belowIndex] && countNeighbors(cells, belowIndex) === 4) {
      cells[belowIndex] = cells[index];
    }
  }
}

/** Converts `surface`, shifted down by `offsetY` rows, to RGBA. Edge cells take the outline tone. */
export function resolvePixels({ cells, materials }: Surface, offsetY: number): RgbaImage {
  const { rampsById } = materials;
  fillHoles(cells, getCellIndex(0, -offsetY), getCellIndex(0, SPRITE_HEIGHT - offsetY));
  const pixels = new Int32Array(SPRITE_WIDTH * SPRITE_HEIGHT);
  for (let y = 0; y < SPRITE_HEIGHT; y++) {
    const rowIndex = getCellIndex(0, y - offsetY);
    for (let x = 0; x < SPRITE_WIDTH; x++) {
      const cell = cells[rowIndex + x];
      if (!cell) continue;
      const ramp = rampsById[cell >> MATERIAL_SHIFT][(cell >> RAMP_SHIFT) & RAMP_MASK];
      const isEdge = countNeighbors(cells, rowIndex + x) < 4;
      pixels[y * SPRITE_WIDTH + x] = ramp.pixels[isEdge ? Tone.outline : cell & TONE_MASK];
    }
  }
  return { width: SPRITE_WIDTH, height: SPRITE_HEIGHT, data: new Uint8Array(pixels.buffer) };
}

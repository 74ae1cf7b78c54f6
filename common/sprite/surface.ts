import { CENTER_X } from './body';
import {
  countNeighbors,
  createCellBuffer,
  getCellIndex,
  getCellRow,
  MATERIAL_SHIFT,
  OUTLINE_FLAG,
  RAMP_SHIFT,
  ROW_STRIDE,
  TONE_MASK,
} from './cells';
import { Tone } from './colorRamps';
import { BASE_RAMP_INDEX, MaterialTable, sampleMaterial, type Material } from './materials';

const NEIGHBOR_OFFSETS = [-ROW_STRIDE, -1, 1, ROW_STRIDE];

export interface OutlineOptions {
  /** The tone of the outline where it runs over a lower layer. */
  innerTone?: number;
  /** Cells of this material get no outline. */
  unoutlinedMaterial?: Material;
  /** Returns true where the outline is omitted over material `coveredMaterialId` on row `y`. */
  isSeam?: (coveredMaterialId: number, y: number) => boolean;
}

/** The cells of one sprite. Drawing calls fill a pending layer, which `commitLayer` merges in. */
export class Surface {
  readonly materials = new MaterialTable();
  readonly cells = createCellBuffer();
  private readonly layerCells = createCellBuffer();
  /** Indices written to the pending layer, in drawing order. Erased cells stay listed. */
  private layerIndices: number[] = [];

  setCellAtIndex(index: number, cell: number): void {
    if (!this.layerCells[index]) this.layerIndices.push(index);
    this.layerCells[index] = cell;
  }

  setCell(x: number, y: number, cell: number): void {
    this.setCellAtIndex(getCellIndex(x, y), cell);
  }

  getTone(x: number, y: number): number {
    return this.layerCells[getCellIndex(x, y)] & TONE_MASK;
  }

  /** Has no effect on an empty cell. */
  setTone(x: number, y: number, tone: number): void {
    const index = getCellIndex(x, y);
    const cell = this.layerCells[index];
    if (cell) this.layerCells[index] = (cell & ~TONE_MASK) | tone;
  }

  eraseCell(x: number, y: number): void {
    this.layerCells[getCellIndex(x, y)] = 0;
  }

  /** Fills columns `left` to `right` of row `y` and shades the last `shadeWidth` of them. */
  fillSpan(material: Material, y: number, left: number, right: number, shadeWidth: number): void {
    const rowIndex = getCellIndex(0, y);
    const { baseCell, samplePattern } = material;
    for (let x = left; x <= right; x++) {
      const cell = samplePattern ? sampleMaterial(material, x, y) : baseCell;
      this.setCellAtIndex(rowIndex + x, cell | (x > right - shadeWidth ? Tone.shade : Tone.base));
    }
  }

  fillCenteredSpan(material: Material, y: number, halfWidth: number, shadeWidth: number): void {
    this.fillSpan(material, y, CENTER_X - halfWidth, CENTER_X + halfWidth - 1, shadeWidth);
  }

  /** Erases the cells of the pending layer that have fewer than two neighbours. */
  eraseSpurs(): void {
    const { layerCells } = this;
    const spurIndices = this.layerIndices.filter((index) => countNeighbors(layerCells, index) < 2);
    for (const index of spurIndices) layerCells[index] = 0;
  }

  /** Grows the pending layer by one four-connected cell in the base colour of its materials. */
  outlineLayer(options: OutlineOptions = {}): void {
    const { innerTone = Tone.innerOutline, unoutlinedMaterial, isSeam } = options;
    const { cells, layerCells, layerIndices } = this;
    const fillCount = layerIndices.length;
    for (let listIndex = 0; listIndex < fillCount; listIndex++) {
      const fillIndex = layerIndices[listIndex];
      const fillCell = layerCells[fillIndex];
      const isInterior =
        layerCells[fillIndex - 1] &&
        layerCells[fillIndex + 1] &&
        layerCells[fillIndex - ROW_STRIDE] &&
        layerCells[fillIndex + ROW_STRIDE];
      if (isInterior || !fillCell || fillCell & OUTLINE_FLAG) continue;
      const materialId = fillCell >> MATERIAL_SHIFT;
      if (materialId === unoutlinedMaterial?.id) continue;
      const outlineCell =
        (materialId << MATERIAL_SHIFT) | (BASE_RAMP_INDEX << RAMP_SHIFT) | OUTLINE_FLAG;
      for (let direction = 0; direction < NEIGHBOR_OFFSETS.length; direction++) {
        const index = fillIndex + NEIGHBOR_OFFSETS[direction];
        if (layerCells[index]) continue;
        const coveredCell = cells[index];
        const coversFill = coveredCell !== 0 && !(coveredCell & OUTLINE_FLAG);
        if (coversFill && isSeam?.(coveredCell >> MATERIAL_SHIFT, getCellRow(index))) continue;
        this.setCellAtIndex(index, outlineCell | (coversFill ? innerTone : Tone.outline));
      }
    }
  }

  /** Merges the pending layer. With `hasShadow`, the row below its outline is shaded. */
  commitLayer(hasShadow: boolean): void {
    const { cells, layerCells, layerIndices } = this;
    for (let listIndex = 0; listIndex < layerIndices.length; listIndex++) {
      const index = layerIndices[listIndex];
      const cell = layerCells[index];
      if (!cell) continue;
      cells[index] = cell;
      if (hasShadow && cell & OUTLINE_FLAG && !layerCells[index + ROW_STRIDE]) {
        cells[index + ROW_STRIDE] = shadeCell(cells[index + ROW_STRIDE]);
      }
    }
    layerCells.fill(0);
    this.layerIndices = [];
  }

  commitOutlinedLayer(options?: OutlineOptions): void {
    this.outlineLayer(options);
    this.commitLayer(true);
  }
}

function shadeCell(cell: number): number {
  const tone = cell & TONE_MASK;
  return tone >= Tone.base && tone <= Tone.shine ? (cell & ~TONE_MASK) | Tone.shade : cell;
}

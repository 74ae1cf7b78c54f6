import { getCellIndex, MATERIAL_SHIFT, mirrorColumn, OUTLINE_FLAG, RAMP_SHIFT } from './cells';
import type { DrawContext } from './drawContext';
import { getGridPixels, SymbolSource, type Grid } from './grids';
import type { Material } from './materials';

export interface GridOptions {
  offsetX?: number;
  offsetY?: number;
  /** Mirrors the grid about the sprite's axis, after `offsetX` is applied. */
  isMirrored?: boolean;
  /** Draws only over the fill of this material, following its pattern. */
  clipMaterial?: Material;
  /** Receives coordinates without the offsets. */
  isVisible?: (x: number, y: number) => boolean;
  hasShadow?: boolean;
  innerTone?: number;
}

/** A grid that would cross the top of the sprite keeps these rows and loses the next ones. */
const CROWN_ROW_COUNT = 5;

export function drawGrid(
  { surface, body, skin, features }: DrawContext,
  grid: Grid,
  material: Material,
  options: GridOptions = {},
): void {
  const { offsetX = 0, offsetY = 0, isMirrored, clipMaterial, isVisible, innerTone } = options;
  const topSpriteY = grid.y + offsetY + body.spriteOffsetY - (grid.autoOutline ? 1 : 0);
  const overflowRowCount = Math.max(0, -topSpriteY);
  const materialBitsBySource = [material, material, skin, features].map(
    ({ id }) => id << MATERIAL_SHIFT,
  );

  getGridPixels(grid).forEach((pixels, rowIndex) => {
    const isCrown = rowIndex < CROWN_ROW_COUNT;
    if (!isCrown && rowIndex < CROWN_ROW_COUNT + overflowRowCount) return;
    const gridY = grid.y + rowIndex + (isCrown ? overflowRowCount : 0);
    const y = gridY + offsetY;
    const rowStartIndex = getCellIndex(0, y);
    for (let pixelIndex = 0; pixelIndex < pixels.length; pixelIndex++) {
      const { x: gridX, source, partialCell } = pixels[pixelIndex];
      if (isVisible && !isVisible(gridX, gridY)) continue;
      const x = isMirrored ? mirrorColumn(gridX + offsetX) : gridX + offsetX;
      let cell = materialBitsBySource[source] | partialCell;
      if (clipMaterial) {
        const coveredCell = surface.cells[rowStartIndex + x];
        if (coveredCell >> MATERIAL_SHIFT !== clipMaterial.id) continue;
        if (coveredCell & OUTLINE_FLAG) continue;
        if (source === SymbolSource.base && material.samplePattern) {
          cell += material.samplePattern(x, y) << RAMP_SHIFT;
        }
      }
      surface.setCellAtIndex(rowStartIndex + x, cell);
    }
  });
  if (grid.autoOutline) surface.outlineLayer({ innerTone, unoutlinedMaterial: features });
  surface.commitLayer(options.hasShadow ?? false);
}

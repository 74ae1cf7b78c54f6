import type { DrawContext } from './drawContext';
import { drawGrid, type GridOptions } from './drawGrid';
import type { Grid } from './grids';
import { FACE_PRESETS } from './headPresets';
import type { Material } from './materials';

export function getHeadOffset({ pose, traits }: DrawContext, extraOffsetY = 0): GridOptions {
  const [offsetX, offsetY] = pose.headOffset;
  return { offsetX, offsetY: offsetY + FACE_PRESETS[traits.faceShape].headOffsetY + extraOffsetY };
}

/** Draws `grid` relative to the head; `options.offsetY` is added to the head's offset. */
export function drawHeadPart(
  context: DrawContext,
  grid: Grid,
  material: Material,
  options: GridOptions = {},
): void {
  drawGrid(context, grid, material, { ...options, ...getHeadOffset(context, options.offsetY) });
}

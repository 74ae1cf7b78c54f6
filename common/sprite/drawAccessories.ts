import { getArmJoints } from './armGeometry';
import accessoryGrids from './art/accessoryGrids.json';
import { Tone } from './colorRamps';
import type { DrawContext } from './drawContext';
import { drawGrid, type GridOptions } from './drawGrid';
import type { Grid } from './grids';
import { SIDES, type Side } from './poses';
import { SPRITE_WIDTH, type GarmentAppearance } from './schemas';

const STRAP_START = { x: 25, y: 41 };
const REFERENCE_STRAP_LENGTH = 16;

/** Returns the hand that holds the bag. Without a hanging arm, any bag is worn across the body. */
function findBagSide({ outfit, pose }: DrawContext): Side | undefined {
  if (outfit.bag?.silhouette === 'crossbody') return undefined;
  return SIDES.filter((side) => pose.arms[side].forearmDirection === 'down').pop();
}

export function drawHeldBag(context: DrawContext): void {
  const { surface, body, pose, outfit } = context;
  const side = findBagSide(context);
  if (!outfit.bag || side === undefined) return;
  const [wristX, wristY] = getArmJoints(pose.arms[side], body)[2];
  const material = surface.materials.addSolid(outfit.bag);
  drawGrid(context, accessoryGrids.bags[outfit.bag.silhouette], material, {
    offsetX: Math.round(side ? SPRITE_WIDTH - wristX : wristX),
    offsetY: wristY,
  });
}

export function drawCrossbodyBag(context: DrawContext): void {
  const { surface, body, outfit } = context;
  if (!outfit.bag || findBagSide(context) !== undefined) return;
  const material = surface.materials.addSolid(outfit.bag);
  for (let step = 0; step < REFERENCE_STRAP_LENGTH + body.torsoDelta; step++) {
    const x = STRAP_START.x + step;
    const y = STRAP_START.y + step;
    surface.setCell(x, y, material.baseCell | Tone.deep);
    surface.setCell(x + 1, y, material.baseCell | Tone.base);
  }
  surface.commitLayer(false);
  drawGrid(context, accessoryGrids.bags.crossbody, material, {
    hasShadow: true,
    offsetX: body.torsoDelta,
    offsetY: 1 + body.torsoDelta,
  });
}

/** Draws a hat or a scarf with a full-strength outline. Its trim defaults to its base colour. */
export function drawAccessory(
  context: DrawContext,
  grid: Grid,
  { baseColor, accentColor = baseColor }: GarmentAppearance,
  options?: GridOptions,
): void {
  const material = context.surface.materials.addSolid({ baseColor, accentColor });
  drawGrid(context, grid, material, { ...options, hasShadow: true, innerTone: Tone.outline });
}

export function drawScarf(context: DrawContext): void {
  const { scarf } = context.outfit;
  if (scarf) drawAccessory(context, accessoryGrids.scarf, scarf);
}

import { getArmJoints } from './armGeometry';
import accessoryGrids from './art/accessoryGrids.json';
import { CENTER_X, CHEST_Y } from './body';
import { Tone } from './colorRamps';
import type { DrawContext } from './drawContext';
import { drawGrid, type GridOptions } from './drawGrid';
import type { Grid } from './grids';
import { SIDES, type Side } from './poses';
import { SPRITE_WIDTH, type GarmentAppearance } from './schemas';

const STRAP_START = { x: 25, y: 41 };
const REFERENCE_STRAP_LENGTH = 16;
const BACKPACK_STRAP_Y = 41;
/** Moves a belt from the waistband of trousers to the waist of a dress. */
const DRESS_BELT_OFFSET_Y = -5;

/** Returns the hand that holds the bag. Without a hanging arm, any bag is worn across the body. */
function findBagSide({ outfit, pose }: DrawContext): Side | undefined {
  if (outfit.bag?.silhouette === 'crossbody') return undefined;
  return SIDES.filter((side) => pose.arms[side].forearmDirection === 'down').pop();
}

export function drawHeldBag(context: DrawContext): void {
  const { surface, body, pose, outfit } = context;
  const side = findBagSide(context);
  if (!outfit.bag || outfit.bag.silhouette === 'backpack' || side === undefined) return;
  const [wristX, wristY] = getArmJoints(pose.arms[side], body)[2];
  const material = surface.materials.addSolid(outfit.bag);
  drawGrid(context, accessoryGrids.bags[outfit.bag.silhouette], material, {
    offsetX: Math.round(side ? SPRITE_WIDTH - wristX : wristX),
    offsetY: wristY,
  });
}

export function drawCrossbodyBag(context: DrawContext): void {
  const { surface, body, outfit } = context;
  if (!outfit.bag || outfit.bag.silhouette === 'backpack') return;
  if (findBagSide(context) !== undefined) return;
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

/** Draws `part` of a backpack on both sides, relative to the edge of the torso. */
export function drawBackpack(
  context: DrawContext,
  part: keyof typeof accessoryGrids.backpack,
): void {
  const { surface, body, outfit } = context;
  if (outfit.bag?.silhouette !== 'backpack') return;
  const material = surface.materials.addSolid(outfit.bag);
  const offsetX = CENTER_X - body.getHalfWidth(part === 'strap' ? BACKPACK_STRAP_Y : CHEST_Y);
  for (const side of SIDES) {
    drawGrid(context, accessoryGrids.backpack[part], material, { offsetX, isMirrored: side === 1 });
  }
}

export function drawNeckwear(context: DrawContext): void {
  const { neckwear } = context.outfit;
  if (!neckwear) return;
  const material = context.surface.materials.addSolid(neckwear);
  drawGrid(context, accessoryGrids.neckwear[neckwear.silhouette], material);
}

/** The belt is clipped to the top and the bottom, so that it fits every width. */
export function drawBelt(context: DrawContext): void {
  const { surface, body, outfit, top, bottom } = context;
  if (!outfit.belt) return;
  const material = surface.materials.addSolid(outfit.belt);
  const offsetY = body.torsoDelta + (top.skirt ? DRESS_BELT_OFFSET_Y : 0);
  for (const garment of bottom ? [top, bottom] : [top]) {
    drawGrid(context, accessoryGrids.belt, material, {
      offsetY,
      clipMaterial: garment.material,
    });
  }
}

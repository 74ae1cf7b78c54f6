import garmentGrids from './art/garmentGrids.json';
import { CENTER_X, SHOULDER_Y } from './body';
import { mirrorColumn } from './cells';
import { Tone } from './colorRamps';
import type { DrawContext } from './drawContext';
import { drawGrid } from './drawGrid';
import { clampValue, interpolateLinear } from './interpolation';
import type { Material } from './materials';
import { SIDES, type Side } from './poses';
import type { LegFit } from './presets/presetTypes';

const NECK_TOP_Y = 36;
const NECK_HALF_WIDTH = 3;
const REFERENCE_ANKLE_X = 27;
const REFERENCE_FOOT_Y = 90;
/** The innermost column of the viewer-left leg. */
const INSEAM_X = 30;

export interface Span {
  left: number;
  right: number;
}

function getAnkleX({ body, pose }: DrawContext, side: Side): number {
  return REFERENCE_ANKLE_X - pose.ankleOffsets[side] - body.stanceOffset;
}

/** Returns the columns of one leg at row `y`. Both edges run straight from hip to ankle. */
export function getLegSpan(context: DrawContext, side: Side, y: number, fit: LegFit): Span {
  const { body, pose } = context;
  const ankleX = getAnkleX(context, side);
  const hipX = CENTER_X - body.getHalfWidth(body.hipY);
  const outerAnkleX =
    fit === 'wide'
      ? Math.min(hipX, ankleX - 6)
      : ankleX - body.limbPadding - (fit === 'slim' ? 3 : 2);
  const innerAnkleX =
    fit === 'wide' ? INSEAM_X - 1 - pose.ankleOffsets[side] : ankleX + 1 + body.limbPadding;
  const fraction = clampValue((y - body.hipY) / (body.ankleY - body.hipY), 0, 1);
  const outerX = Math.round(interpolateLinear(hipX, outerAnkleX, fraction));
  const innerX = Math.round(interpolateLinear(INSEAM_X, Math.min(INSEAM_X, innerAnkleX), fraction));
  return side
    ? { left: mirrorColumn(innerX), right: mirrorColumn(outerX) }
    : { left: outerX, right: innerX };
}

/** Draws neck, torso and legs. Legs start at the hem, so that no narrow garment exposes them. */
export function drawBody(context: DrawContext): void {
  const { surface, body, skin, top, bottom, outfit } = context;
  for (let y = NECK_TOP_Y; y < body.crotchY; y++) {
    const halfWidth = y < SHOULDER_Y ? NECK_HALF_WIDTH + body.limbPadding : body.getHalfWidth(y);
    const isUnderChin = y <= SHOULDER_Y;
    surface.fillCenteredSpan(skin, y, halfWidth, isUnderChin ? halfWidth * 2 : 1);
  }
  const legTopY = Math.max(body.crotchY, top.hemY, bottom?.hemY ?? 0);
  const legMaterial = outfit.tights ? surface.materials.addSolid(outfit.tights) : skin;
  const footY = body.mapRow(REFERENCE_FOOT_Y);
  for (const side of SIDES) {
    for (let y = legTopY; y < footY; y++) {
      const { left, right } = getLegSpan(context, side, y, 'skin');
      surface.fillSpan(legMaterial, y, left, right, 1);
    }
  }
  surface.commitOutlinedLayer();
}

/** Draws the shafts of knee boots along the legs, from the knee to the foot grid. */
function drawBootShafts(context: DrawContext, material: Material): void {
  const { surface, body } = context;
  const topY = body.kneeY + 1;
  const bottomY = garmentGrids.shoes.kneeBoot.y + body.heightDelta;
  for (const side of SIDES) {
    for (let y = topY; y <= bottomY; y++) {
      const { left, right } = getLegSpan(context, side, y, 'slim');
      surface.fillSpan(material, y, left, right, y === topY + 2 ? right - left + 1 : 1);
      if (y !== topY + 2) surface.setTone(left + 1, y, Tone.light);
    }
  }
  surface.commitOutlinedLayer({ innerTone: Tone.outline });
}

export function drawShoes(context: DrawContext): void {
  const { shoes } = context.outfit;
  const material = context.surface.materials.addSolid(shoes);
  if (shoes.silhouette === 'kneeBoot') drawBootShafts(context, material);
  for (const side of SIDES) {
    drawGrid(context, garmentGrids.shoes[shoes.silhouette], material, {
      offsetX: getAnkleX(context, side),
      offsetY: context.body.heightDelta,
      isMirrored: side === 1,
    });
  }
}

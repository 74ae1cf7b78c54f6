import { getArmJoints, rasterizeArm, type ArmPixel } from './armGeometry';
import poseGrids from './art/poseGrids.json';
import { CENTER_X, CHEST_Y } from './body';
import { mirrorColumn } from './cells';
import { Tone } from './colorRamps';
import type { DrawContext } from './drawContext';
import { drawGrid } from './drawGrid';
import type { UpperGarment } from './fittedGarments';
import { sampleMaterial, type Material } from './materials';
import type { Side } from './poses';
import { SLEEVE_ARC_LENGTHS } from './presets/garmentLengths';
import type { OutlineOptions } from './surface';

interface ArmShape {
  pixels: ArmPixel[];
  wristY: number;
  /** Negative past the wrist. */
  getWristDistance: (pixel: ArmPixel) => number;
  /** From -1, facing away from the light at the top left, to 1. */
  getIllumination: (pixel: ArmPixel) => number;
}

const MAX_SLEEVE_RADIUS = 3.4;
const CUFF_LENGTH = 3;
const ARMPIT_TOP_Y = 44;
const ARMPIT_BOTTOM_Y = 50;

function getArmShape({ body, pose }: DrawContext, side: Side, garment?: UpperGarment): ArmShape {
  const { forearmDirection } = pose.arms[side];
  const joints = getArmJoints(pose.arms[side], body);
  // A loose garment has a dropped shoulder.
  if (garment?.ease) joints[0] = [joints[0][0] - 1, joints[0][1] + 0.7];
  const radius = Math.min(
    body.armRadius + (garment?.sleeveEase ?? 0),
    Math.max(MAX_SLEEVE_RADIUS, body.armRadius + 0.5),
  );
  const wristY = joints[2][1];
  return {
    pixels: rasterizeArm(joints, forearmDirection === 'down', radius),
    wristY,
    getWristDistance: ({ y, remainingLength }) =>
      forearmDirection && remainingLength < 5
        ? (y + 0.5 - wristY) * (forearmDirection === 'up' ? 1 : -1)
        : remainingLength,
    getIllumination: ({ normalX, normalY }) =>
      -((side ? -normalX : normalX) * 0.75 + normalY * 0.66) / radius,
  };
}

/** Omits the outline between the top of the arm and the torso. */
function createShoulderSeam(torsoMaterial: Material): OutlineOptions {
  return { isSeam: (materialId, y) => materialId === torsoMaterial.id && y < CHEST_Y };
}

export function drawBareArm(context: DrawContext, side: Side): void {
  const { surface, skin } = context;
  const { pixels, getWristDistance, getIllumination } = getArmShape(context, side);
  for (const pixel of pixels) {
    if (getWristDistance(pixel) < 0) continue;
    const tone = getIllumination(pixel) < -0.4 ? Tone.shade : Tone.base;
    surface.setCell(side ? mirrorColumn(pixel.x) : pixel.x, pixel.y, skin.baseCell | tone);
  }
  surface.eraseSpurs();
  surface.outlineLayer(createShoulderSeam(skin));
  surface.commitLayer(false);
}

/** Fills the pending layer with the part of the sleeve within `maxWristDistance` of the wrist. */
function fillSleeve(
  { surface, body, pose }: DrawContext,
  side: Side,
  garment: UpperGarment,
  { pixels, getWristDistance, getIllumination }: ArmShape,
  maxWristDistance: number,
): void {
  const { sleeveLength, hasCuff, isQuilted } = garment;
  const isHanging = pose.arms[side].forearmDirection === 'down';
  const maxArcLength = SLEEVE_ARC_LENGTHS[sleeveLength];
  const torsoLeft = CENTER_X - body.getHalfWidth(ARMPIT_TOP_Y) + (sleeveLength === 'long' ? 1 : 0);
  for (const pixel of pixels) {
    const { y, arcLength } = pixel;
    if (arcLength > maxArcLength) continue;
    const wristDistance = getWristDistance(pixel);
    if (wristDistance < 0.9 || wristDistance > maxWristDistance) continue;
    // A hanging sleeve passes behind the torso, which keeps the chest pattern visible.
    if (isHanging && y > ARMPIT_TOP_Y && y < ARMPIT_BOTTOM_Y && pixel.x >= torsoLeft) continue;

    const isCuff = hasCuff && wristDistance < CUFF_LENGTH;
    const isCrease =
      (hasCuff && !isCuff && wristDistance < CUFF_LENGTH + 1) ||
      (isQuilted && Math.floor(isHanging ? y : arcLength) % 4 === 3);
    const illumination = getIllumination(pixel);
    const litTone = illumination > 0.55 ? Tone.light : Tone.base;
    const tone = illumination < -0.4 || isCrease ? Tone.shade : litTone;
    const x = side ? mirrorColumn(pixel.x) : pixel.x;
    const cell = isCuff ? garment.material.baseCell : sampleMaterial(garment.sleeveMaterial, x, y);
    surface.setCell(x, y, cell | tone);
  }
  surface.eraseSpurs();
}

export function drawSleeve(context: DrawContext, side: Side, garment: UpperGarment): void {
  fillSleeve(context, side, garment, getArmShape(context, side, garment), Infinity);
  const torso = garment === context.undershirt ? context.top : garment;
  context.surface.commitOutlinedLayer(createShoulderSeam(torso.material));
}

/** Redraws the end of a long sleeve over a raised hand. */
export function drawCuff(context: DrawContext, side: Side, garment: UpperGarment): void {
  const shape = getArmShape(context, side, garment);
  fillSleeve(context, side, garment, shape, CUFF_LENGTH + 1);
  context.surface.outlineLayer({
    isSeam: (materialId, y) => materialId === garment.sleeveMaterial.id && y > shape.wristY + 2,
  });
  context.surface.commitLayer(false);
}

export function drawHand(context: DrawContext, side: Side): void {
  const arm = context.pose.arms[side];
  if (!arm.hand) return;
  const [wristX, wristY] = getArmJoints(arm, context.body)[2];
  drawGrid(context, poseGrids.hands[arm.hand], context.skin, {
    offsetX: Math.floor(wristX),
    offsetY: Math.ceil(wristY),
    isMirrored: side === 1,
  });
}

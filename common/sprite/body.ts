import bodyRig from './art/bodyRig.json';
import { clampValue, interpolateKeyframes } from './interpolation';
import type { BodyShape } from './schemas';

/** The first column right of the figure's axis of symmetry. */
export const CENTER_X = 32;
export const SHOULDER_Y = 40;
export const CHEST_Y = 47;
const REFERENCE_UPPER_HIP_Y = 61;
const REFERENCE_HIP_Y = 63;
/** Rows between the reference soles (row 93) and the last row of the sprite. */
const REFERENCE_SPRITE_OFFSET_Y = 2;
const MAX_WIDTH_DELTA = 6;

/**
 * Geometry of one body. Art data uses the reference rows of a 170 cm body. The head and the
 * shoulders keep those rows at every height; `mapRow` converts the rows below them.
 */
export interface Body {
  mapRow: (referenceY: number) => number;
  /** Half of the torso's width at row `y`; the hip's below the hip. */
  getHalfWidth: (y: number) => number;
  waistbandY: number;
  hipY: number;
  crotchY: number;
  kneeY: number;
  ankleY: number;
  /** Rows added to the torso. */
  torsoDelta: number;
  /** Rows added to the torso and the legs together. */
  heightDelta: number;
  /** Added to a body row to get its sprite row, which puts the soles on the last row. */
  spriteOffsetY: number;
  /** Outward offset of both ankles. */
  stanceOffset: number;
  /** Columns added to each side of the legs and the neck. */
  limbPadding: number;
  armRadius: number;
  /** Outward offsets of the shoulder, the elbow and the wrist. */
  armOffsets: number[];
}

function computeHalfWidth(halfWidths: number[], widthDelta: number, referenceY: number): number {
  const getPresetHalfWidth = (y: number): number => halfWidths[y - SHOULDER_Y];
  const presetHalfWidth = getPresetHalfWidth(referenceY);
  // Added weight first fills the waist up to the straight line from the chest to the hip.
  const chestToHipLine = [CHEST_Y, REFERENCE_UPPER_HIP_Y].map((y) => [y, getPresetHalfWidth(y)]);
  const waistDepth =
    referenceY > CHEST_Y
      ? Math.max(0, interpolateKeyframes(chestToHipLine, referenceY) - presetHalfWidth)
      : 0;
  return Math.round(
    presetHalfWidth +
      waistDepth * clampValue(widthDelta / 2, 0, 1) +
      widthDelta * interpolateKeyframes(bodyRig.sizing.widthFactorByRow, referenceY),
  );
}

export function createBody({ bodyType, heightCm, weightKg }: BodyShape): Body {
  const { sizing } = bodyRig;
  const preset = bodyRig.bodies[bodyType];
  const torsoDelta = Math.round(interpolateKeyframes(sizing.torsoRowsByHeight, heightCm));
  const legDelta = Math.round(interpolateKeyframes(sizing.legRowsByHeight, heightCm));
  const heightDelta = torsoDelta + legDelta;
  const bodyMassIndex = weightKg / (heightCm / 100) ** 2;
  const widthDelta = clampValue(
    interpolateKeyframes(sizing.halfWidthByBodyMassIndex, bodyMassIndex) * preset.weightScale,
    preset.minimumWidthDelta,
    MAX_WIDTH_DELTA,
  );

  const rowKeyframes = [
    [0, 0],
    [46, 46],
    [54, 54 + torsoDelta],
    [64, 64 + torsoDelta],
    [84, 84 + heightDelta],
    [110, 110 + heightDelta],
  ];
  const inverseRowKeyframes = rowKeyframes.map(([referenceY, y]) => [y, referenceY]);
  const mapRow = (referenceY: number): number =>
    Math.round(interpolateKeyframes(rowKeyframes, referenceY));
  const hipY = mapRow(REFERENCE_HIP_Y);
  const halfWidths = Array.from({ length: hipY - SHOULDER_Y + 1 }, (_, index) => {
    const referenceY = Math.round(interpolateKeyframes(inverseRowKeyframes, SHOULDER_Y + index));
    return computeHalfWidth(preset.halfWidths, widthDelta, referenceY);
  });

  const [shoulderOffset, elbowOffset, wristOffset] = preset.armOffsets;
  return {
    mapRow,
    getHalfWidth: (y) => halfWidths[clampValue(y, SHOULDER_Y, hipY) - SHOULDER_Y],
    waistbandY: mapRow(55),
    hipY,
    crotchY: mapRow(64),
    kneeY: mapRow(74),
    ankleY: mapRow(84),
    torsoDelta,
    heightDelta,
    spriteOffsetY: REFERENCE_SPRITE_OFFSET_Y - heightDelta,
    stanceOffset: Math.max(0, Math.round(widthDelta * 0.35)),
    limbPadding: widthDelta > 2.5 ? 1 : 0,
    armRadius: preset.armRadius + Math.max(0, widthDelta) * 0.18,
    armOffsets: [
      shoulderOffset + Math.round(widthDelta * 0.8),
      elbowOffset + Math.round(widthDelta),
      wristOffset + Math.round(widthDelta),
    ],
  };
}

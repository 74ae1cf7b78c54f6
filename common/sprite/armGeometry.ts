import type { Body } from './body';
import { clampValue, interpolateLinear } from './interpolation';
import { memoize } from './memoize';
import type { ArmPose, Point } from './poses';

/** A pixel of the viewer-left arm, located relative to the arm's centre line. */
export interface ArmPixel {
  x: number;
  y: number;
  /** The vector from the nearest point of the centre line to the pixel's centre. */
  normalX: number;
  normalY: number;
  /** Distance from the shoulder along the centre line; exceeds its length past the wrist. */
  arcLength: number;
  /** Distance to the wrist along the centre line; negative past it. */
  remainingLength: number;
}

/** Keeps raised hands inside the sprite on wide bodies. */
const MAX_RAISED_ARM_OFFSET = 4;
const ELBOW_CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Arms stop short of the sprite's axis. */
const LAST_ARM_COLUMN = 29;

/** Returns the shoulder, elbow and wrist of `arm` on `body`, as the viewer-left arm. */
export function getArmJoints(arm: ArmPose, { armOffsets, torsoDelta }: Body): Point[] {
  return arm.joints.map(([x, y], jointIndex) => {
    if (jointIndex === 0) return [x - armOffsets[0], y];
    if (arm.forearmDirection === 'up') {
      return [x - Math.min(MAX_RAISED_ARM_OFFSET, armOffsets[0]), y];
    }
    // Joined hands stay in front of the chest, so only the elbow moves.
    if (!arm.hand) return [jointIndex === 1 ? x - armOffsets[1] : x, y];
    return [x - armOffsets[jointIndex], y + (torsoDelta * jointIndex) / 2];
  });
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [
    interpolateLinear(start[0], end[0], fraction),
    interpolateLinear(start[1], end[1], fraction),
  ];
}

/** Samples two straight segments joined by a quadratic curve at the elbow. */
function sampleBentCenterLine([shoulder, elbow, wrist]: Point[]): Point[] {
  const curveStart = interpolatePoint(elbow, shoulder, 0.4);
  const curveEnd = interpolatePoint(elbow, wrist, 0.5);
  const curve = ELBOW_CURVE_FRACTIONS.map((fraction) =>
    interpolatePoint(
      interpolatePoint(curveStart, elbow, fraction),
      interpolatePoint(elbow, curveEnd, fraction),
      fraction,
    ),
  );
  return [shoulder, ...curve, wrist];
}

/** Returns the pixels within `radius` of the centre line through `joints`, in row-major order. */
export const rasterizeArm = memoize(
  (joints: Point[], isStraight: boolean, radius: number): ArmPixel[] => {
    const points = isStraight ? [joints[0], joints[2]] : sampleBentCenterLine(joints);
    const nearestPixels = new Map<number, ArmPixel & { distance: number }>();
    let totalLength = 0;
    for (let pointIndex = 1; pointIndex < points.length; pointIndex++) {
      const [startX, startY] = points[pointIndex - 1];
      const [endX, endY] = points[pointIndex];
      const deltaX = endX - startX;
      const deltaY = endY - startY;
      const length = Math.sqrt(deltaX ** 2 + deltaY ** 2);
      const isLastSegment = pointIndex === points.length - 1;
      const left = Math.floor(Math.min(startX, endX) - radius);
      const right = Math.min(LAST_ARM_COLUMN, Math.max(startX, endX) + radius);
      const bottom = Math.max(startY, endY) + radius;
      for (let y = Math.floor(Math.min(startY, endY) - radius); y <= bottom; y++) {
        for (let x = left; x <= right; x++) {
          const relativeX = x + 0.5 - startX;
          const relativeY = y + 0.5 - startY;
          const projection = (relativeX * deltaX + relativeY * deltaY) / length;
          const clampedProjection = clampValue(projection, 0, length);
          const normalX = relativeX - (deltaX * clampedProjection) / length;
          const normalY = relativeY - (deltaY * clampedProjection) / length;
          const distance = Math.sqrt(normalX ** 2 + normalY ** 2);
          const key = y * (LAST_ARM_COLUMN + 1) + x;
          if (distance > radius || distance >= (nearestPixels.get(key)?.distance ?? Infinity)) {
            continue;
          }
          const arcLength =
            totalLength + (isLastSegment ? Math.max(0, projection) : clampedProjection);
          nearestPixels.set(key, {
            x,
            y,
            normalX,
            normalY,
            distance,
            arcLength,
            remainingLength: 0,
          });
        }
      }
      totalLength += length;
    }
    const pixels = [...nearestPixels.values()];
    for (const pixel of pixels) pixel.remainingLength = totalLength - pixel.arcLength;
    return pixels.sort((first, second) => first.y - second.y || first.x - second.x);
  },
);

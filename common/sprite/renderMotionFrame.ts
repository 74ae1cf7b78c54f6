import type { RgbaImage } from '../rgbaImage';
import { createDrawContext } from './drawContext';
import { drawFigure } from './drawFigure';
import type { ArmPose, Point } from './poses';
import { resolvePixels } from './resolvePixels';
import type { SpriteConfig } from './schemas';

/** How one frame of an animation differs from the still sprite. */
export interface SpriteMotion {
  isBlinking?: boolean;
  /** Moves the wrist of the viewer-left arm to the right, in pixels. */
  wristOffsetX?: number;
}

function moveWrist(arm: ArmPose, offsetX: number): ArmPose {
  const [shoulder, elbow, [wristX, wristY]] = arm.joints;
  const wrist: Point = [wristX + offsetX, wristY];
  return { ...arm, joints: [shoulder, elbow, wrist] };
}

export function renderMotionFrame(
  config: SpriteConfig,
  { isBlinking = false, wristOffsetX = 0 }: SpriteMotion,
): RgbaImage {
  const context = createDrawContext(config);
  const [leftArm, rightArm] = context.pose.arms;
  const pose = { ...context.pose, arms: [moveWrist(leftArm, wristOffsetX), rightArm] as const };
  drawFigure({ ...context, pose, isBlinking });
  return resolvePixels(context.surface, context.body.spriteOffsetY);
}

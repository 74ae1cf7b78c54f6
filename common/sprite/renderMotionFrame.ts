import type { RgbaImage } from '../rgbaImage';
import { createDrawContext } from './drawContext';
import { drawFigure } from './drawFigure';
import { POSE_RIGS, type Point, type PoseRig } from './poses';
import { resolvePixels } from './resolvePixels';
import type { SpriteConfig } from './schemas';

/** How one frame of an animation differs from the still sprite. */
export interface SpriteMotion {
  isBlinking?: boolean;
  /** Raises the viewer-left arm to wave, with its wrist this many pixels to the right. */
  waveOffsetX?: number;
}

/** The other arm keeps its pose, so that a bag stays where it is. */
function addWave(pose: PoseRig, offsetX: number): PoseRig {
  const { arms, effects } = POSE_RIGS.wave;
  const [shoulder, elbow, [wristX, wristY]] = arms[0].joints;
  const wrist: Point = [wristX + offsetX, wristY];
  const otherArm = pose.joinedHands ? POSE_RIGS.hips.arms[1] : pose.arms[1];
  return {
    ...pose,
    arms: [{ ...arms[0], joints: [shoulder, elbow, wrist] }, otherArm],
    joinedHands: undefined,
    effects,
  };
}

export function renderMotionFrame(
  config: SpriteConfig,
  { isBlinking, waveOffsetX }: SpriteMotion,
): RgbaImage {
  const context = createDrawContext(config);
  const pose = waveOffsetX === undefined ? context.pose : addWave(context.pose, waveOffsetX);
  drawFigure({ ...context, pose, isBlinking });
  return resolvePixels(context.surface, context.body.spriteOffsetY);
}

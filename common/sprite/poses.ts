import type poseGrids from './art/poseGrids.json';
import type { Pose } from './schemas';

/** 0 is the viewer's left and 1 the viewer's right. */
export type Side = 0 | 1;
export const SIDES: readonly Side[] = [0, 1];

export type Point = readonly [x: number, y: number];

export interface ArmPose {
  /** Shoulder, elbow and wrist of the viewer-left arm, in continuous coordinates. */
  joints: readonly Point[];
  /** Absent when both hands are drawn as one grid. */
  hand?: keyof typeof poseGrids.hands;
  /** The hand is drawn in front of the head. */
  isFront?: boolean;
  /** Set for a vertical forearm, whose cuff is cut horizontally. */
  forearmDirection?: 'up' | 'down';
}

export interface Effect {
  name: keyof typeof poseGrids.effects;
  x: number;
  y: number;
}

export interface PoseRig {
  arms: readonly [ArmPose, ArmPose];
  /** Outward offset of each ankle. */
  ankleOffsets: readonly number[];
  headOffset: Point;
  /** A grid of both hands, in body coordinates. */
  joinedHands?: keyof typeof poseGrids.hands;
  /** Replaces the effects of the expression. */
  effects?: Effect[];
}

const ARMS = {
  down: {
    joints: [
      [24.3, 44],
      [21.8, 51.5],
      [19.3, 59],
    ],
    hand: 'rest',
    forearmDirection: 'down',
  },
  hip: {
    joints: [
      [24.5, 44],
      [16, 52.5],
      [22, 57],
    ],
    hand: 'hip',
  },
  peace: {
    joints: [
      [24.5, 44],
      [12, 52.5],
      [12, 43],
    ],
    isFront: true,
    hand: 'peace',
    forearmDirection: 'up',
  },
  wave: {
    joints: [
      [24.5, 44],
      [11, 48.5],
      [11, 38],
    ],
    isFront: true,
    hand: 'open',
    forearmDirection: 'up',
  },
  cheer: {
    joints: [
      [24.5, 44.5],
      [11, 40],
      [11, 32],
    ],
    isFront: true,
    hand: 'fist',
    forearmDirection: 'up',
  },
  heart: {
    joints: [
      [24.5, 44],
      [18.5, 56],
      [25, 53],
    ],
    isFront: true,
  },
} satisfies Record<string, ArmPose>;

export const POSE_RIGS: Record<Pose, PoseRig> = {
  stand: { arms: [ARMS.down, ARMS.down], ankleOffsets: [-1, 1], headOffset: [0, 0] },
  peace: { arms: [ARMS.peace, ARMS.hip], ankleOffsets: [-1, 3], headOffset: [0, 0] },
  heart: {
    arms: [ARMS.heart, ARMS.heart],
    ankleOffsets: [1, 1],
    headOffset: [0, 1],
    effects: [{ name: 'heart', x: 54, y: 36 }],
    joinedHands: 'heart',
  },
  wave: {
    arms: [ARMS.wave, ARMS.down],
    ankleOffsets: [2, -1],
    headOffset: [1, 0],
    effects: [{ name: 'motion', x: 1, y: 21 }],
  },
  hips: { arms: [ARMS.hip, ARMS.hip], ankleOffsets: [2, 2], headOffset: [0, 0] },
  cheer: {
    arms: [ARMS.cheer, ARMS.cheer],
    ankleOffsets: [3, 3],
    headOffset: [0, 0],
    effects: [
      { name: 'sparkle', x: 2, y: 15 },
      { name: 'sparkle', x: 57, y: 13 },
    ],
  },
};

import type { Expression, Pose } from '../common/sprite/schemas';

export const POSE_LABELS: Record<Pose, string> = {
  stand: 'Stand',
  peace: 'Peace',
  heart: 'Heart',
  wave: 'Wave',
  hips: 'Hips',
  cheer: 'Cheer',
};

export const EXPRESSION_LABELS: Record<Expression, string> = {
  smile: 'Smile',
  laugh: 'Laugh',
  wink: 'Wink',
  cool: 'Cool',
  surprised: 'Surprised',
  sleepy: 'Sleepy',
};

import type { Expression, Pose } from '../../common/sprite/schemas';

export const OUTLINE_COLORS = [
  { value: '#FFFFFF', label: 'White' },
  { value: '#FFC2D1', label: 'Pink' },
  { value: '#FFE08A', label: 'Yellow' },
  { value: '#A5D2F8', label: 'Blue' },
  { value: '#22262E', label: 'Black' },
];

interface AvatarPreset {
  id: Expression;
  name: string;
  pose: Pose;
}

/** Every expression, with the pose that the whole figure takes for it. */
export const AVATAR_PRESETS: AvatarPreset[] = [
  { id: 'smile', name: 'Smile', pose: 'wave' },
  { id: 'laugh', name: 'Laugh', pose: 'cheer' },
  { id: 'wink', name: 'Wink', pose: 'peace' },
  { id: 'cool', name: 'Cool', pose: 'hips' },
  { id: 'surprised', name: 'Surprised', pose: 'heart' },
  { id: 'sleepy', name: 'Sleepy', pose: 'stand' },
];

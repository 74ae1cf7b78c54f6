import type { AvatarTraits, BodyShape } from './schemas';

export const DEFAULT_AVATAR_TRAITS: AvatarTraits = {
  skinColor: '#fbd2b2',
  faceShape: 'round',
  hairStyle: 'bob',
  hairColor: '#7a4430',
  hairAccessoryColor: '#ffcf5a',
  eyeShape: 'round',
  eyeColor: '#8a5236',
  facialHair: 'none',
  glasses: 'none',
  glassesColor: '#7a4a3a',
  hasEarrings: false,
};

export const DEFAULT_BODY_SHAPE: BodyShape = { heightCm: 165, weightKg: 58, bodyType: 'standard' };

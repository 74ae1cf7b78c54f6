import type faceGrids from './art/faceGrids.json';
import type hairGrids from './art/hairGrids.json';
import type { Effect } from './poses';
import type { AvatarTraits, Expression, HairStyle } from './schemas';

type EyesName = keyof typeof faceGrids.eyes;
type MouthName = keyof typeof faceGrids.mouths;

interface FacePreset {
  headOffsetY: number;
  mouthOffsetY: number;
  smile: MouthName;
}

interface ExpressionPreset {
  /** Replaces the eye shape of the avatar. */
  eyes?: EyesName;
  rightEye?: EyesName;
  eyeOffsetY?: number;
  brows?: keyof typeof faceGrids.brows;
  /** Absent for the smile of the face shape or the facial hair. */
  mouth?: MouthName;
  effects?: Effect[];
}

export interface HairPreset {
  front?: keyof typeof hairGrids.front;
  back?: keyof typeof hairGrids.back;
  tie?: keyof typeof hairGrids.ties;
  /** Drawn in the accessory colour instead of the hair colour. */
  isFabric?: boolean;
  hatOffsetY?: number;
  /** Replaces this preset when a hat is worn. */
  underHat?: HairPreset;
}

export const FACE_PRESETS: Record<AvatarTraits['faceShape'], FacePreset> = {
  round: { headOffsetY: 0, mouthOffsetY: 0, smile: 'smile' },
  angular: { headOffsetY: -2, mouthOffsetY: 1, smile: 'wideSmile' },
};

export const SMILES_BY_FACIAL_HAIR: Partial<Record<AvatarTraits['facialHair'], MouthName>> = {
  moustache: 'smile',
  beard: 'beardSmile',
};

export const EXPRESSION_PRESETS: Record<Expression, ExpressionPreset> = {
  smile: {},
  laugh: { eyes: 'laugh', mouth: 'laugh' },
  wink: { rightEye: 'wink', mouth: 'open' },
  cool: { eyes: 'cool', brows: 'lowered', mouth: 'smirk' },
  surprised: {
    eyeOffsetY: -1,
    brows: 'raised',
    mouth: 'surprised',
    effects: [{ name: 'exclamation', x: 56, y: 8 }],
  },
  sleepy: {
    eyes: 'sleepy',
    brows: 'relaxed',
    mouth: 'sleepy',
    effects: [{ name: 'sleep', x: 52, y: 6 }],
  },
};

export const HAIR_PRESETS: Record<HairStyle, HairPreset> = {
  bald: { hatOffsetY: 1 },
  buzz: { front: 'buzz', hatOffsetY: 1 },
  short: { front: 'short' },
  parted: { front: 'parted' },
  bob: { front: 'bob', back: 'bob' },
  long: { front: 'long', back: 'long' },
  longFringe: { front: 'bob', back: 'long' },
  afro: { front: 'afro', back: 'afro', underHat: { front: 'curls', back: 'afroUnderHat' } },
  curls: { front: 'curls' },
  ponytail: {
    front: 'swept',
    back: 'ponytail',
    tie: 'ponytail',
    underHat: { front: 'swept', back: 'ponytail' },
  },
  bun: { front: 'swept', back: 'bun', tie: 'bun', underHat: { front: 'swept' } },
  braids: { front: 'braids', back: 'braids' },
  locs: { front: 'locs', back: 'locs' },
  headscarf: { front: 'headscarf', isFabric: true },
};

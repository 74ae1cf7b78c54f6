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

export interface EyePreset {
  brows: keyof typeof faceGrids.brows;
  /** Rows added to the brows, so that they stay close to a small eye. */
  browOffsetY: number;
  blush: 'full' | 'small' | 'none';
  /** Takes precedence over `eyes` and `rightEye` of the expression. */
  eyesByExpression?: Partial<Record<Expression, Pick<ExpressionPreset, 'eyes' | 'rightEye'>>>;
}

interface ExpressionPreset {
  /** Replaces the eye shape of the avatar. */
  eyes?: EyesName;
  rightEye?: EyesName;
  eyeOffsetY?: number;
  brows?: keyof typeof faceGrids.brows;
  /** Rows added to the brows of `eyebrowShape`, which `brows` does not replace. */
  browOffsetY?: number;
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
  /** The scalp highlight is drawn although `front` is set. */
  hasBareScalp?: boolean;
  hatOffsetY?: number;
  /** Replaces this preset when a hat is worn. */
  underHat?: HairPreset;
}

export const FACE_PRESETS: Record<AvatarTraits['faceShape'], FacePreset> = {
  round: { headOffsetY: 0, mouthOffsetY: 0, smile: 'smile' },
  angular: { headOffsetY: -2, mouthOffsetY: 1, smile: 'wideSmile' },
  oval: { headOffsetY: -1, mouthOffsetY: 0, smile: 'smile' },
  square: { headOffsetY: -2, mouthOffsetY: 1, smile: 'wideSmile' },
};

const PLAIN_EYES: EyePreset['eyesByExpression'] = {
  laugh: { eyes: 'plainLaugh' },
  wink: { rightEye: 'plainWink' },
  cool: { eyes: 'plainCool' },
  surprised: { eyes: 'plainWide' },
  sleepy: { eyes: 'plainSleepy' },
};

export const EYE_PRESETS: Record<AvatarTraits['eyeShape'], EyePreset> = {
  round: { brows: 'neutral', browOffsetY: 0, blush: 'full' },
  almond: { brows: 'neutral', browOffsetY: 0, blush: 'full' },
  soft: { brows: 'straight', browOffsetY: 0, blush: 'small' },
  small: { brows: 'level', browOffsetY: 1, blush: 'none', eyesByExpression: PLAIN_EYES },
  narrow: { brows: 'level', browOffsetY: 1, blush: 'none', eyesByExpression: PLAIN_EYES },
  monolid: { brows: 'neutral', browOffsetY: 1, blush: 'small', eyesByExpression: PLAIN_EYES },
  hooded: { brows: 'level', browOffsetY: 1, blush: 'none', eyesByExpression: PLAIN_EYES },
  lashed: {
    brows: 'neutral',
    browOffsetY: 0,
    blush: 'small',
    eyesByExpression: { surprised: { eyes: 'plainWide' } },
  },
};

export const LIPSTICK_MOUTHS: Record<MouthName, keyof typeof faceGrids.lipstickMouths> = {
  smile: 'smile',
  wideSmile: 'smile',
  beardSmile: 'grin',
  grin: 'grin',
  open: 'open',
  laugh: 'laugh',
  smirk: 'smirk',
  surprised: 'surprised',
  sleepy: 'sleepy',
};

export const SMILES_BY_FACIAL_HAIR: Partial<Record<AvatarTraits['facialHair'], MouthName>> = {
  moustache: 'smile',
  beard: 'beardSmile',
  fullMoustache: 'smile',
  goatee: 'smile',
  shortBeard: 'beardSmile',
};

export const EXPRESSION_PRESETS: Record<Expression, ExpressionPreset> = {
  smile: {},
  laugh: { eyes: 'laugh', mouth: 'laugh' },
  wink: { rightEye: 'wink', mouth: 'open' },
  cool: { eyes: 'cool', brows: 'lowered', browOffsetY: 1, mouth: 'smirk' },
  surprised: {
    eyeOffsetY: -1,
    brows: 'raised',
    browOffsetY: -1,
    mouth: 'surprised',
    effects: [{ name: 'exclamation', x: 56, y: 8 }],
  },
  sleepy: {
    eyes: 'sleepy',
    brows: 'relaxed',
    browOffsetY: 1,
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
  crewCut: { front: 'crewCut', hatOffsetY: 1 },
  fade: { front: 'fade', hatOffsetY: 1 },
  sidePart: { front: 'sidePart' },
  slickedBack: { front: 'slickedBack' },
  quiff: { front: 'quiff', underHat: { front: 'crewCut', hatOffsetY: 1 } },
  spiky: { front: 'spiky', underHat: { front: 'crewCut', hatOffsetY: 1 } },
  receding: { front: 'receding', hatOffsetY: 1 },
  recedingPart: { front: 'recedingPart', hatOffsetY: 1 },
  thinning: { front: 'thinning', hatOffsetY: 1 },
  baldTop: { front: 'baldTop', hasBareScalp: true, hatOffsetY: 1 },
  shortCoils: { front: 'shortCoils', hatOffsetY: 1 },
  recedingCoils: { front: 'recedingCoils', hatOffsetY: 1 },
  taperedAfro: { front: 'taperedAfro' },
  curlyCrop: { front: 'curlyCrop' },
  twists: { front: 'twists' },
  cornrows: { front: 'cornrows', back: 'cornrows', hatOffsetY: 1 },
  boxBraids: { front: 'boxBraids', back: 'braids' },
  pixie: { front: 'pixie' },
  bouffant: { front: 'bouffant' },
  sideBob: { front: 'sideBob', back: 'bob' },
  layeredBob: { front: 'layeredBob', back: 'bob' },
  curlyBob: { front: 'curlyBob', back: 'curlyBob' },
  wavyLob: { front: 'wavyLob', back: 'lob' },
  shoulderStraight: { front: 'shoulderStraight', back: 'lob' },
  shoulderCurls: { front: 'shoulderCurls', back: 'lob' },
  longStraight: { front: 'longStraight', back: 'longStraight' },
  longSideSwept: { front: 'longSideSwept', back: 'longSideSwept' },
  longWavy: { front: 'longWavy', back: 'longWavy' },
  longCurls: { front: 'longCurls', back: 'longWavy' },
  lowPonytail: { front: 'lowPonytail', back: 'nape', tie: 'lowPonytail' },
  pigtails: { front: 'pulledBack', back: 'pigtails', tie: 'pigtails' },
  spaceBuns: {
    front: 'pulledBack',
    back: 'spaceBuns',
    underHat: { front: 'pulledBack', back: 'lowBuns' },
  },
  afroPuff: {
    front: 'afroPuff',
    back: 'afroPuff',
    tie: 'afroPuff',
    underHat: { front: 'afroPuff', back: 'lowPuff', hatOffsetY: 1 },
  },
  turban: { front: 'turban', isFabric: true },
};

import { z } from 'zod';
import { categorySchema, type Category } from '../category';

export const SPRITE_WIDTH = 64;
export const SPRITE_HEIGHT = 96;

const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

export const poseSchema = z.enum(['stand', 'peace', 'heart', 'wave', 'hips', 'cheer']);
export type Pose = z.infer<typeof poseSchema>;

export const expressionSchema = z.enum(['smile', 'laugh', 'wink', 'cool', 'surprised', 'sleepy']);
export type Expression = z.infer<typeof expressionSchema>;

export const HEIGHT_RANGE_CM = { min: 100, max: 220 } as const;
export const WEIGHT_RANGE_KG = { min: 25, max: 200 } as const;

export const bodyTypeSchema = z.enum(['slim', 'standard', 'curvy', 'athletic']);
export type BodyType = z.infer<typeof bodyTypeSchema>;

export const bodyShapeSchema = z.object({
  heightCm: z.number().int().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max),
  bodyType: bodyTypeSchema,
});
export type BodyShape = z.infer<typeof bodyShapeSchema>;

/** The groups of the touch-up's hair tab. */
export const HAIR_STYLES_BY_GROUP = {
  short: [
    'short',
    'parted',
    'sidePart',
    'slickedBack',
    'quiff',
    'spiky',
    'crewCut',
    'fade',
    'pixie',
    'bouffant',
  ],
  medium: ['bob', 'sideBob', 'layeredBob', 'wavyLob', 'shoulderStraight'],
  long: ['long', 'longFringe', 'longStraight', 'longSideSwept', 'longWavy'],
  curly: [
    'shortCoils',
    'taperedAfro',
    'curls',
    'curlyCrop',
    'afro',
    'curlyBob',
    'shoulderCurls',
    'longCurls',
  ],
  braided: ['twists', 'cornrows', 'locs', 'braids', 'boxBraids'],
  tied: ['bun', 'ponytail', 'lowPonytail', 'pigtails', 'spaceBuns', 'afroPuff'],
  sparse: ['buzz', 'receding', 'recedingPart', 'recedingCoils', 'thinning', 'baldTop', 'bald'],
  covered: ['headscarf', 'turban'],
} as const;
export type HairStyleGroup = keyof typeof HAIR_STYLES_BY_GROUP;

export const hairStyleSchema = z.enum(Object.values(HAIR_STYLES_BY_GROUP).flat());
export type HairStyle = z.infer<typeof hairStyleSchema>;

export const avatarTraitsSchema = z.object({
  skinColor: hexColorSchema,
  faceShape: z.enum(['round', 'oval', 'angular', 'square']),
  hairStyle: hairStyleSchema,
  hairColor: hexColorSchema,
  /** Colour of a headscarf, a turban or a hair tie. */
  hairAccessoryColor: hexColorSchema,
  eyeShape: z.enum(['round', 'almond', 'lashed', 'soft', 'small', 'narrow', 'monolid', 'hooded']),
  eyeColor: hexColorSchema,
  facialHair: z.enum([
    'none',
    'stubble',
    'moustache',
    'fullMoustache',
    'goatee',
    'shortBeard',
    'beard',
  ]),
  glasses: z.enum([
    'none',
    'round',
    'oval',
    'rectangular',
    'thick',
    'catEye',
    'halfRim',
    'rimless',
    'sun',
  ]),
  glassesColor: hexColorSchema,
  hasEarrings: z.boolean(),
  /** Absent for the brows that go with `eyeShape`. */
  eyebrowShape: z.enum(['thin', 'arched', 'angled', 'thick', 'bushy']).optional(),
  /** Absent for `hairColor`. */
  eyebrowColor: hexColorSchema.optional(),
  lipstickColor: hexColorSchema.optional(),
  /** The `smile` expression shows teeth. */
  hasGrin: z.boolean().optional(),
  hasFreckles: z.boolean().optional(),
  hasSmileLines: z.boolean().optional(),
  hasForeheadLines: z.boolean().optional(),
});
export type AvatarTraits = z.infer<typeof avatarTraitsSchema>;

/** The first silhouette of a category is its default. */
export const SILHOUETTES_BY_CATEGORY = {
  top: [
    'tee',
    'looseTee',
    'cropTop',
    'sleevelessTop',
    'shirt',
    'sweater',
    'knit',
    'hoodie',
    'vNeckTee',
    'vNeckSweater',
    'turtleneck',
    'polo',
  ],
  bottom: [
    'slimTrousers',
    'jeans',
    'wideTrousers',
    'leggings',
    'shorts',
    'skirt',
    'straightSkirt',
    'dungarees',
  ],
  outer: ['jacket', 'bomber', 'zipJacket', 'cardigan', 'blazer', 'puffer', 'coat', 'gilet'],
  dress: ['dress', 'straightDress', 'jumpsuit'],
  shoes: ['sneaker', 'boot', 'loafer', 'maryJane', 'sandal', 'heel', 'kneeBoot'],
  bag: ['handbag', 'tote', 'crossbody', 'backpack'],
  accessory: [
    'cap',
    'beret',
    'beanie',
    'scarf',
    'roundGlasses',
    'sunglasses',
    'brimmedHat',
    'bucketHat',
    'belt',
    'necklace',
    'beadNecklace',
    'tie',
    'bowTie',
  ],
} as const satisfies Record<Category, readonly string[]>;

export const silhouetteSchema = z.enum(Object.values(SILHOUETTES_BY_CATEGORY).flat());
export type Silhouette = z.infer<typeof silhouetteSchema>;

export const sleeveLengthSchema = z.enum(['none', 'short', 'elbow', 'long']);
export type SleeveLength = z.infer<typeof sleeveLengthSchema>;

export const hemLengthSchema = z.enum([
  'crop',
  'waist',
  'hip',
  'thigh',
  'mini',
  'knee',
  'midi',
  'ankle',
]);
export type HemLength = z.infer<typeof hemLengthSchema>;

export const textureSchema = z.enum([
  'stripes',
  'wideStripes',
  'gingham',
  'plaid',
  'dots',
  'floral',
  'printFineSparse',
  'printFineDense',
  'printCoarseSparse',
  'printCoarseDense',
]);

/** In `rows`, `panel` and a texture, digit 0 selects `baseColor` and digit n selects `colors[n - 1]`. */
export const patternSchema = z.object({
  kind: z.enum(['stripes', 'checks', 'print', 'blocks', 'graphic']),
  colors: z.array(hexColorSchema).min(1).max(9),
  rows: z
    .array(z.string().regex(/^\d{1,16}$/))
    .min(1)
    .max(32)
    .optional(),
  texture: textureSchema.optional(),
  /** The front of the real garment, from shoulder or waist to hem. It replaces `rows` and `texture`. */
  panel: z
    .array(z.string().regex(/^\d{1,32}$/))
    .min(1)
    .max(48)
    .optional(),
  /** Horizontal offset of a graphic from the centre of the chest, in pixels. */
  offsetX: z.number().int().min(-8).max(8).optional(),
});
export type Pattern = z.infer<typeof patternSchema>;

/** How one garment is drawn. An absent length is the silhouette's own; no pattern means solid. */
export const garmentAppearanceSchema = z.object({
  silhouette: silhouetteSchema,
  sleeveLength: sleeveLengthSchema.optional(),
  hemLength: hemLengthSchema.optional(),
  baseColor: hexColorSchema,
  accentColor: hexColorSchema.optional(),
  sleeveColor: hexColorSchema.optional(),
  pattern: patternSchema.optional(),
});
export type GarmentAppearance = z.infer<typeof garmentAppearanceSchema>;

/** `category` decides the layer; a silhouette of another category is drawn as that category's default. */
export const wornGarmentSchema = z.object({
  category: categorySchema,
  appearance: garmentAppearanceSchema,
  /** A top under another top, or leggings under a skirt, a dress or shorts. */
  isUnderlayer: z.boolean().optional(),
  /** An outer garment that shows the top, even if its silhouette is zipped. */
  isOpen: z.boolean().optional(),
});
export type WornGarment = z.infer<typeof wornGarmentSchema>;

export const MAX_WORN_GARMENT_COUNT = 12;

/** The avatar without its clothes. */
export const figureSchema = z.object({
  avatarTraits: avatarTraitsSchema,
  bodyShape: bodyShapeSchema,
  pose: poseSchema,
  expression: expressionSchema,
});
export type Figure = z.infer<typeof figureSchema>;

/** The input of `renderSprite`. An absent top, bottom or pair of shoes is drawn as base clothes. */
export const spriteConfigSchema = figureSchema.extend({
  garments: z.array(wornGarmentSchema).max(MAX_WORN_GARMENT_COUNT),
});
export type SpriteConfig = z.infer<typeof spriteConfigSchema>;

import { z } from 'zod';
import { categorySchema } from './category';
import { errorCodeSchema } from './errors';
import { filmPlaceSchema } from './film/filmPlace';
import { timeOfDaySchema } from './scenes/sceneConfig';
import {
  avatarTraitsSchema,
  bodyShapeSchema,
  figureSchema,
  garmentAppearanceSchema,
  MAX_WORN_GARMENT_COUNT,
  spriteConfigSchema,
  wornGarmentSchema,
} from './sprite/schemas';
import { traitCorrectionsSchema } from './traitCorrections';

export const AI_PROVIDER_TIMEOUT_MS = 90_000;
export const AI_FUNCTION_TIMEOUT_MS = 120_000;
export const AI_CLIENT_TIMEOUT_MS = 130_000;
export const SELECTION_TIMEOUT_MS = 24 * 60 * 60 * 1000;
export const MAX_RUNNING_JOB_COUNT = 3;
export const MAX_CANDIDATE_COUNT = 12;
/** As a fraction of the photo's width or height. */
export const MIN_MARKED_BOX_SIDE = 0.03;
const BOX_ROUNDING_ERROR = 0.001;
export const LOOK_COUNT = 3;
export const MAX_REJECTED_LOOK_COUNT = 200;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 16_000_000;
/** Longest side of a photo that the app uploads. */
export const UPLOAD_PHOTO_SIZE_PX = 1536;
/** Renders are enlarged by this factor, nearest-neighbour, so that displays only scale them down. */
export const RENDER_SCALE = 12;

export const jobIdSchema = z.uuid();

/** Base64 of an encoded image. */
export const imageSchema = z.string().min(1);

/** A closet item to wear. An item whose appearance was never read sends its image instead. */
const itemInputSchema = z.union([
  wornGarmentSchema,
  z.object({ category: categorySchema, colour: z.string().nullish(), image: imageSchema }),
]);
export type ItemInput = z.infer<typeof itemInputSchema>;

const itemInputsSchema = z.array(itemInputSchema).max(MAX_WORN_GARMENT_COUNT);

/** Fractions of the upright photo. */
export const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

/** A box that the user drew around an item. Rounding may move an edge slightly off the photo. */
export const markedBoxSchema = boxSchema.refine(
  ({ x, y, width, height }) =>
    Math.min(width, height) >= MIN_MARKED_BOX_SIDE - BOX_ROUNDING_ERROR &&
    Math.min(x, y, 1 - x - width, 1 - y - height) >= -BOX_ROUNDING_ERROR,
  `box must lie inside the photo, with sides of at least ${MIN_MARKED_BOX_SIDE}`,
);

export const aiJobInputSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('cutout'),
    photo: imageSchema,
    /** With it, the job has exactly one candidate and never fails with 'noClothingFound'. */
    box: markedBoxSchema.optional(),
  }),
  z.object({
    kind: z.literal('avatar'),
    photo: imageSchema,
    bodyShape: bodyShapeSchema,
    /** The looks that the user declined with Retry. Each new look differs from them. */
    rejectedTraits: z.array(avatarTraitsSchema).max(MAX_REJECTED_LOOK_COUNT),
    /** Every new look has these traits. */
    corrections: traitCorrectionsSchema.optional(),
  }),
  z.object({
    kind: z.literal('dressUp'),
    figure: figureSchema,
    source: z.union([z.object({ items: itemInputsSchema }), z.object({ photo: imageSchema })]),
  }),
  z.object({
    kind: z.literal('film'),
    photo: imageSchema,
    figure: figureSchema,
    /** Null to wear the clothes of `photo`. */
    items: itemInputsSchema.nullable(),
    timeOfDay: timeOfDaySchema,
  }),
]);
export type AiJobInput = z.infer<typeof aiJobInputSchema>;
export type AiJobKind = AiJobInput['kind'];

/** The clockwise turn that stands a garment upright. */
export const rotationDegreesSchema = z.literal([0, 90, 180, 270]);
export type RotationDegrees = z.infer<typeof rotationDegreesSchema>;

/** Factors of the sRGB red, green and blue values, which correct exposure and colour cast. */
export const colorGainsSchema = z.tuple([z.number(), z.number(), z.number()]);
export type ColorGains = z.infer<typeof colorGainsSchema>;

/** A cut-out is `box` of its photo, multiplied by `colorGains` and turned by `rotationDegrees`. */
export const cutoutSourceSchema = z.object({
  box: boxSchema,
  rotationDegrees: rotationDegreesSchema,
  colorGains: colorGainsSchema.optional(),
});
export type CutoutSource = z.infer<typeof cutoutSourceSchema>;

/** Why a candidate may not be worth keeping: covered on its wearer, a mere strip, or no garment. */
export const doubtSchema = z.enum(['mostlyHidden', 'sliver', 'uncertain']);
export type Doubt = z.infer<typeof doubtSchema>;

export const candidateSchema = z.object({
  name: z.string(),
  category: categorySchema,
  colour: z.string(),
  box: boxSchema,
  /** Opaque JPEG of at most 640 px: the upright cut-out on white. */
  preview: imageSchema,
  appearance: garmentAppearanceSchema.optional(),
  doubt: doubtSchema.optional(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const cutoutSchema = z.object({
  /** Position of the cut-out's selection in the `selections` of `settleCutoutJob`. */
  selectionIndex: z.number().int(),
  /** Full-size upright WebP with transparency. */
  image: imageSchema,
  /** WebP with transparency for grids. */
  thumbnail: imageSchema,
  appearance: garmentAppearanceSchema,
  source: cutoutSourceSchema,
});
export type Cutout = z.infer<typeof cutoutSchema>;

/** `render` is a PNG. From items, `spriteConfig.garments` has the order of the request's `items`. */
const renderFields = { render: imageSchema, spriteConfig: spriteConfigSchema };
/** A film of format 1 has no `place`, and so only the scene of its render. */
const filmFields = { place: filmPlaceSchema.optional() };

/** An avatar's looks; `spriteConfig` shows the first. Absent from results of format 1. */
const looksSchema = z.array(avatarTraitsSchema).min(1).optional();

const cutoutResultSchemas = [
  z.object({ kind: z.literal('candidates'), candidates: z.array(candidateSchema) }),
  z.object({ kind: z.literal('cutout'), cutouts: z.array(cutoutSchema) }),
] as const;

export const aiJobResultSchema = z.discriminatedUnion('kind', [
  ...cutoutResultSchemas,
  z.object({ kind: z.literal('avatar'), ...renderFields, looks: looksSchema }),
  z.object({ kind: z.literal('dressUp'), ...renderFields }),
  z.object({ kind: z.literal('film'), ...renderFields, ...filmFields }),
]);
export type AiJobResult = z.infer<typeof aiJobResultSchema>;
export type AiJobResultOf<Kind extends AiJobResult['kind']> = Extract<AiJobResult, { kind: Kind }>;

/** The server stores no body data, so the app adds the request's `bodyShape` to this result. */
export const serverRenderSchema = z.object({
  kind: z.enum(['avatar', 'dressUp', 'film']),
  render: imageSchema,
  spriteConfig: spriteConfigSchema.omit({ bodyShape: true }),
  ...filmFields,
  looks: looksSchema,
});
const serverResultSchema = z.discriminatedUnion('kind', [
  ...cutoutResultSchemas,
  serverRenderSchema,
]);
export type ServerResult = z.infer<typeof serverResultSchema>;

export const aiJobStatusSchema = z.enum([
  'queued',
  'running',
  'awaitingSelection',
  'done',
  'failed',
]);
export type AiJobStatus = z.infer<typeof aiJobStatusSchema>;

/** What every job callable returns. */
export const aiJobSnapshotSchema = z.object({
  status: aiJobStatusSchema,
  /** Set when `status` is 'failed'. */
  errorCode: errorCodeSchema.nullable(),
  refundedTokens: z.number().int(),
  /** 'candidates' while 'awaitingSelection'; the paid result while 'done' and unconfirmed. */
  result: serverResultSchema.nullable(),
});
export type AiJobSnapshot = z.infer<typeof aiJobSnapshotSchema>;

export function isPlanRequired(kind: AiJobKind): boolean {
  return kind === 'avatar';
}

import { z } from 'zod';
import { boxSchema } from '../common/aiJobs';
import { categorySchema } from '../common/category';
import { errorCodeSchema } from '../common/errors';
import { filmSceneNameSchema } from '../common/film/filmPlace';
import { backdropSchema } from '../common/scenes/backdrops';
import { timeOfDaySchema } from '../common/scenes/sceneConfig';
import {
  avatarTraitsSchema,
  bodyShapeSchema,
  figureSchema,
  wornGarmentSchema,
} from '../common/sprite/schemas';
import { traitCorrectionsSchema } from '../common/traitCorrections';
import { MAX_NAME_LENGTH, snapSchema, visibilitySchema, wornOutfitSchema } from './records';

/** What a job is for. With the job's photo, it is enough to send the job again. */
export const aiJobContextSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('cutout'),
    /** The item whose image the cut-out replaces. Without it the cut-outs become new items. */
    itemId: z.string().optional(),
    /** The item that the user marked in a photo in which none was found. */
    box: boxSchema.optional(),
  }),
  z.object({
    kind: z.literal('avatar'),
    bodyShape: bodyShapeSchema,
    rejectedTraits: z.array(avatarTraitsSchema),
    corrections: traitCorrectionsSchema.optional(),
  }),
  z.object({
    kind: z.literal('dressUp'),
    figure: figureSchema,
    /** Empty when the clothes come from the job's photo. */
    itemIds: z.array(z.string()),
    /** The edited outfit, which the result replaces. */
    outfitId: z.string().optional(),
    /** The snap whose photo is sent. If it has no outfit, it gets the result. */
    snapId: z.string().optional(),
  }),
  z.object({
    kind: z.literal('film'),
    figure: figureSchema,
    date: z.iso.date(),
    wornOutfit: wornOutfitSchema,
    /** The garments of a saved outfit; null to wear the items of `wornOutfit`. */
    garments: z.array(wornGarmentSchema).nullable(),
    /** True to wear the clothes of the job's photo instead. */
    isOutfitFromPhoto: z.boolean().optional(),
    timeOfDay: timeOfDaySchema.optional(),
  }),
]);
export type AiJobContext = z.infer<typeof aiJobContextSchema>;
export type FilmContext = Extract<AiJobContext, { kind: 'film' }>;

/** One item that the user keeps from a cut-out job. */
export const cutoutSelectionSchema = z.object({
  candidateIndexes: z.array(z.number().int()),
  name: z.string().max(MAX_NAME_LENGTH),
  category: categorySchema,
  colour: z.string().nullable(),
});
export type CutoutSelection = z.infer<typeof cutoutSelectionSchema>;

/** A candidate, or several merged ones, with the user's edits. */
const candidateDraftSchema = cutoutSelectionSchema.extend({
  isKept: z.boolean(),
  /** The values before a merge, for undoing it. Empty for a single candidate. */
  parts: z.array(cutoutSelectionSchema),
});
export type CandidateDraft = z.infer<typeof candidateDraftSchema>;

/** A garment that was read from a photo, as the user corrected it. */
const correctedGarmentSchema = wornGarmentSchema.extend({ isRemoved: z.boolean().optional() });
export type CorrectedGarment = z.infer<typeof correctedGarmentSchema>;

/** What the user has chosen on a Dress-Up's result screen. */
const outfitChoicesSchema = z.object({
  name: z.string().max(MAX_NAME_LENGTH),
  itemIds: z.array(z.string()),
  backdrop: backdropSchema.optional(),
});
export type OutfitChoices = z.infer<typeof outfitChoicesSchema>;

/** What the user has decided on a film's review screen. */
const filmChoicesSchema = z.object({
  date: z.iso.date(),
  visibility: visibilitySchema,
  caption: snapSchema.shape.caption,
  /** Null for the scene that the server preselected. */
  scene: filmSceneNameSchema.nullable(),
  timeOfDay: timeOfDaySchema,
  /** Null for the outfit that the server drew. */
  outfit: figureSchema
    .pick({ pose: true, expression: true })
    .extend({ wornOutfit: wornOutfitSchema, garments: z.array(wornGarmentSchema) })
    .nullable(),
});
export type FilmChoices = z.infer<typeof filmChoicesSchema>;

/** The looks of an avatar result with the user's changes, and the selected one. */
const touchUpsSchema = z.object({
  looks: z.array(avatarTraitsSchema),
  lookIndex: z.number().int(),
});
export type TouchUps = z.infer<typeof touchUpsSchema>;

const batchMembershipSchema = z.object({
  /** The photo's position in the batch. */
  index: z.number().int(),
  /** The number of jobs that were started for the photo, this one included. */
  attemptCount: z.number().int(),
  /** True when the user discarded the batch. The job is refunded once it has an outcome. */
  isDiscarded: z.boolean(),
});

/** A photo of the batch that has no job yet. Its job takes over `id`. */
export const batchPhotoSchema = batchMembershipSchema.omit({ isDiscarded: true }).extend({
  id: z.string(),
  /** Null when the picked file could not be copied. */
  photoPath: z.string().nullable(),
  /** Why no job could be started. */
  errorCode: errorCodeSchema.nullable(),
  /** True until the user sends the photo to AI. It then waits on Add Item, outside the batch. */
  isUnsent: z.boolean().optional(),
});
export type BatchPhoto = z.infer<typeof batchPhotoSchema>;

/** What the user keeps of the batch, from the tap on Keep until every job of it is settled. */
export const batchDecisionSchema = z.object({
  id: z.string(),
  jobs: z.array(z.object({ jobId: z.string(), selections: z.array(cutoutSelectionSchema) })),
});
export type BatchDecision = z.infer<typeof batchDecisionSchema>;

/** A job from just before it is sent until the user has saved or discarded its outcome. */
export const aiJobRecordSchema = z.object({
  id: z.string(),
  context: aiJobContextSchema,
  phase: z.enum(['running', 'awaitingSelection', 'settling', 'done', 'failed']),
  photoPath: z.string().nullable(),
  /** Width divided by height. */
  photoAspectRatio: z.number().optional(),
  /** JSON file with the `AiJobResult`. */
  resultPath: z.string().nullable(),
  selections: z.array(cutoutSelectionSchema),
  /** Set once the user has changed a candidate. */
  drafts: z.array(candidateDraftSchema).optional(),
  /** Set once the user has changed a garment of a Dress-Up from a photo. */
  correctedGarments: z.array(correctedGarmentSchema).optional(),
  /** The choices that the user has changed on a Dress-Up's result screen. */
  outfitChoices: outfitChoicesSchema.partial().optional(),
  /** Set once the user has changed anything on a film's review screen. */
  filmChoices: filmChoicesSchema.optional(),
  /** Set once the user has selected or changed a look. */
  touchUps: touchUpsSchema.optional(),
  batch: batchMembershipSchema.optional(),
  errorCode: errorCodeSchema.nullable(),
  refundedTokens: z.number().int(),
  createdAt: z.number(),
});
export type AiJobRecord = z.infer<typeof aiJobRecordSchema>;

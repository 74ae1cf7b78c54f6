import { z } from 'zod';
import { categorySchema } from '../common/category';
import { errorCodeSchema } from '../common/errors';
import {
  avatarTraitsSchema,
  bodyShapeSchema,
  figureSchema,
  wornGarmentSchema,
} from '../common/sprite/schemas';
import { MAX_NAME_LENGTH, wornOutfitSchema } from './records';

/** What a job is for. With the job's photo, it is enough to send the job again. */
export const aiJobContextSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cutout') }),
  z.object({
    kind: z.literal('avatar'),
    bodyShape: bodyShapeSchema,
    rejectedTraits: z.array(avatarTraitsSchema),
  }),
  z.object({
    kind: z.literal('dressUp'),
    figure: figureSchema,
    /** Empty when the clothes come from the job's photo. */
    itemIds: z.array(z.string()),
  }),
  z.object({
    kind: z.literal('film'),
    figure: figureSchema,
    date: z.iso.date(),
    wornOutfit: wornOutfitSchema,
    /** The garments of a saved outfit; null to wear the items of `wornOutfit`. */
    garments: z.array(wornGarmentSchema).nullable(),
  }),
]);
export type AiJobContext = z.infer<typeof aiJobContextSchema>;

/** One item that the user keeps from a cut-out job. */
export const cutoutSelectionSchema = z.object({
  candidateIndexes: z.array(z.number().int()),
  name: z.string().max(MAX_NAME_LENGTH),
  category: categorySchema,
  colour: z.string().nullable(),
});
export type CutoutSelection = z.infer<typeof cutoutSelectionSchema>;

/** A job from just before it is sent until the user has saved or discarded its outcome. */
export const aiJobRecordSchema = z.object({
  id: z.string(),
  context: aiJobContextSchema,
  phase: z.enum(['running', 'awaitingSelection', 'settling', 'done', 'failed']),
  photoPath: z.string().nullable(),
  /** JSON file with the `AiJobResult`. */
  resultPath: z.string().nullable(),
  selections: z.array(cutoutSelectionSchema),
  errorCode: errorCodeSchema.nullable(),
  refundedTokens: z.number().int(),
  createdAt: z.number(),
});
export type AiJobRecord = z.infer<typeof aiJobRecordSchema>;

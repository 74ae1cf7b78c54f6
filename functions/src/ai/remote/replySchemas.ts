import { z } from 'zod';
import { boxSchema, type Box } from '../../../../common/aiJobs';
import { categorySchema } from '../../../../common/category';
import {
  avatarTraitsSchema,
  garmentAppearanceSchema,
  patternSchema,
} from '../../../../common/sprite/schemas';

/** Models round coordinates, so an edge may exceed the photo by this fraction. */
const BOX_TOLERANCE = 0.02;
const MIN_BOX_SIDE = 0.01;

function clipBox({ x, y, width, height }: Box): Box {
  const left = Math.max(x, 0);
  const top = Math.max(y, 0);
  const right = Math.min(x + width, 1);
  const bottom = Math.min(y + height, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function isInsidePhoto({ x, y, width, height }: Box): boolean {
  return Math.min(x, y) >= -BOX_TOLERANCE && Math.max(x + width, y + height) <= 1 + BOX_TOLERANCE;
}

const photoBoxSchema = boxSchema
  .refine(isInsidePhoto)
  .overwrite(clipBox)
  .refine(({ width, height }) => Math.min(width, height) >= MIN_BOX_SIDE);

/** A panel is sampled from pixels, which a language model cannot do. */
const appearanceReplySchema = garmentAppearanceSchema.extend({
  pattern: patternSchema.omit({ panel: true }).optional(),
});

export const garmentReplySchema = z.object({
  category: categorySchema,
  appearance: appearanceReplySchema,
});

const detectionSchema = garmentReplySchema.extend({ box: photoBoxSchema });

export const outfitReplySchema = z.object({
  hasPerson: z.boolean(),
  garments: z.array(garmentReplySchema),
});

export const detectionsReplySchema = z.object({ garments: z.array(detectionSchema) });

export const faceReplySchema = z.object({ traits: avatarTraitsSchema.optional() });

export const appearancesReplySchema = z.object({ appearances: z.array(appearanceReplySchema) });

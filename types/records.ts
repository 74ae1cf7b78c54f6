// The records that the phone stores. Every `…Path` is relative to the user's directory, and every
// time is in epoch milliseconds. A change here must still parse the records of earlier releases.
import { z } from 'zod';
import { cutoutSourceSchema } from '../common/aiJobs';
import { categorySchema } from '../common/category';
import { backdropSchema } from '../common/scenes/backdrops';
import { MAX_CAPTION_LENGTH } from '../common/social';
import {
  avatarTraitsSchema,
  bodyShapeSchema,
  figureSchema,
  garmentAppearanceSchema,
  patternSchema,
  spriteConfigSchema,
  type SpriteConfig,
} from '../common/sprite/schemas';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 200;
export const MAX_BRAND_LENGTH = 40;
export const MAX_SIZE_LENGTH = 12;
export const MAX_TAG_LENGTH = 20;
export const MAX_TAG_COUNT = 12;

export const seasonSchema = z.enum(['spring', 'summer', 'autumn', 'winter']);
export type Season = z.infer<typeof seasonSchema>;

export const itemSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_NAME_LENGTH),
  category: categorySchema,
  colour: z.string().nullable(),
  /** The name of the colour of its pattern or trim. */
  secondColor: z.string().nullable().optional(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  imagePath: z.string(),
  thumbnailPath: z.string(),
  /** The photo that the item was cut out of. Items from one photo share the file. */
  sourcePhotoPath: z.string().nullable(),
  /** The image from before the first edit, if it had no known position in a source photo. */
  uneditedImage: z.object({ imagePath: z.string(), isCutOut: z.boolean() }).optional(),
  /** Where the image lies in `uneditedImage`, or else in the source photo. Format 1 has none. */
  cutoutSource: cutoutSourceSchema.optional(),
  /** Null until AI has read the item or its owner has set a pixel look. */
  appearance: garmentAppearanceSchema.nullable(),
  /** The photo's pattern while its owner has chosen another or none. */
  hiddenPattern: patternSchema.optional(),
  /** False for a photo that was added as it is. */
  isCutOut: z.boolean(),
  price: z.number().nullable(),
  isArchived: z.boolean(),
  /** Empty means all year. Until its owner chooses, `getItemSeasons` suggests them. */
  seasons: z.array(seasonSchema).optional(),
  tags: z.array(z.string()).optional(),
  isFavorite: z.boolean().optional(),
  brand: z.string().optional(),
  size: z.string().optional(),
  createdAt: z.number(),
});
export type Item = z.infer<typeof itemSchema>;

/** A free combination has neither `renderPath` nor `spriteConfig`; a generated outfit has both. */
export const outfitSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_NAME_LENGTH),
  itemIds: z.array(z.string()),
  sourcePhotoPath: z.string().nullable(),
  renderPath: z.string().nullable(),
  /** What the render shows, the pose and expression included. */
  spriteConfig: spriteConfigSchema.nullable(),
  /** The pose and expression of a combination. */
  posture: figureSchema.pick({ pose: true, expression: true }).optional(),
  backdrop: backdropSchema.optional(),
  isFavorite: z.boolean(),
  createdAt: z.number(),
});
export type Outfit = z.infer<typeof outfitSchema>;
export type GeneratedOutfit = Outfit & { renderPath: string; spriteConfig: SpriteConfig };

export const avatarSchema = z.object({
  id: z.string(),
  traits: avatarTraitsSchema,
  bodyShape: bodyShapeSchema,
  facePhotoPath: z.string(),
  isCurrent: z.boolean(),
  createdAt: z.number(),
});
export type Avatar = z.infer<typeof avatarSchema>;

export const visibilitySchema = z.enum(['private', 'friends']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** What a snap shows its owner wearing. `outfitName` is a copy, so it outlives the outfit. */
export const wornOutfitSchema = z.object({
  outfitId: z.string().nullable(),
  outfitName: z.string().nullable(),
  itemIds: z.array(z.string()),
});
export type WornOutfit = z.infer<typeof wornOutfitSchema>;

export const snapSchema = wornOutfitSchema.extend({
  id: z.string(),
  /** The calendar day where the snap was taken. It does not follow the time zone. */
  date: z.iso.date(),
  mode: z.enum(['normal', 'aiFilm']),
  mediaType: z.enum(['photo', 'video']),
  mediaPath: z.string(),
  thumbnailPath: z.string(),
  /** Width divided by height. */
  aspectRatio: z.number(),
  durationMs: z.number().nullable(),
  caption: z.string().max(MAX_CAPTION_LENGTH).optional(),
  /** The owner's latest choice. The server agrees once `remoteKey` matches it. */
  visibility: visibilitySchema,
  /** Key of the server's copy; null while the server has none. */
  remoteKey: z.string().nullable(),
  likeCount: z.number().int(),
  createdAt: z.number(),
});
export type Snap = z.infer<typeof snapSchema>;

export const stickerSchema = z.object({
  id: z.string(),
  sourceType: z.enum(['avatar', 'outfit', 'item', 'received']),
  sourceId: z.string().nullable(),
  pngPath: z.string(),
  /** Width divided by height. */
  aspectRatio: z.number(),
  createdAt: z.number(),
});
export type Sticker = z.infer<typeof stickerSchema>;

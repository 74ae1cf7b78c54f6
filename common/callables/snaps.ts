import { z } from 'zod';
import { documentIdSchema, sharedSnapSchema, snapDescriptionSchema } from '../social';
import { defineCallable, emptyObjectSchema } from './defineCallable';

/** The HTTP function that uploads, serves and deletes the media of shared snaps. */
export const SNAP_MEDIA_FUNCTION_NAME = 'snapMedia';

const snapRequestSchema = z.object({ snapId: documentIdSchema });
/** `sharedSnap` is null while the snap is private. */
const visibilityResponseSchema = z.object({ sharedSnap: sharedSnapSchema.nullable() });

/** Precedes an upload. `revision` counts the withdrawals of the snap. */
export const getSnapStateCallable = defineCallable(
  'getSnapState',
  snapRequestSchema,
  visibilityResponseSchema.extend({ revision: z.number().int() }),
);

export const publishRequestSchema = snapRequestSchema.extend({
  visibility: z.literal('friends'),
  /** The result of `getSnapState` from before the upload of `mediaKey`. */
  revision: z.number().int(),
  mediaKey: documentIdSchema,
  description: snapDescriptionSchema,
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const setVisibilityCallable = defineCallable(
  'setVisibility',
  z.discriminatedUnion('visibility', [
    publishRequestSchema,
    snapRequestSchema.extend({ visibility: z.literal('private') }),
  ]),
  visibilityResponseSchema,
);

/** Replaces the day and caption of a shared snap. A private snap stays private. */
export const editSharedSnapCallable = defineCallable(
  'editSharedSnap',
  snapRequestSchema.extend({ description: snapDescriptionSchema }),
  visibilityResponseSchema,
);

export const setLikeCallable = defineCallable(
  'setLike',
  snapRequestSchema.extend({ ownerId: documentIdSchema, isLiked: z.boolean() }),
  emptyObjectSchema,
);

// The Firestore documents of friends and shared snaps. Times are epoch milliseconds.
import { z } from 'zod';

export const MAX_MEDIA_BYTES = 12 * 1024 * 1024;
export const MAX_CAPTION_LENGTH = 80;

/** A uid or snap ID from a request. It is safe as a segment of a document path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** The document `friendships/{uidA_uidB}`. */
export const friendshipSchema = z.object({
  memberIds: z.array(z.string()),
  requesterId: z.string(),
  addresseeId: z.string(),
  /** Names a sent request, since the requester cannot read the addressee's profile. */
  addresseeHandle: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: z.number(),
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** The document `users/{uid}/blockedUsers/{userId}`. */
export const blockedUserSchema = z.object({
  userId: z.string(),
  handle: z.string(),
  createdAt: z.number(),
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

/** The only fields of a snap that leave the phone. Parsing drops its outfit and items. */
export const snapDescriptionSchema = z.object({
  date: z.iso.date(),
  mode: z.enum(['normal', 'aiFilm']),
  /** Width divided by height. */
  aspectRatio: z.number().positive(),
  durationMs: z.number().nonnegative().nullable(),
  createdAt: z.number(),
  /** True if `createdAt` is not on `date` in the owner's time zone. */
  isBackdated: z.boolean().optional(),
  caption: z.string().max(MAX_CAPTION_LENGTH).optional(),
});
export type SnapDescription = z.infer<typeof snapDescriptionSchema>;

/** The document `users/{uid}/snaps/{snapId}`, which exists while friends can see the snap. */
export const sharedSnapSchema = snapDescriptionSchema.extend({
  mediaKey: z.string(),
  mediaType: z.enum(['photo', 'video']),
  likeCount: z.number().int(),
  publishedAt: z.number(),
});
export type SharedSnap = z.infer<typeof sharedSnapSchema>;

/** The document `users/{ownerId}/snaps/{snapId}/likes/{userId}`. */
export const likeSchema = z.object({
  ownerId: z.string(),
  snapId: z.string(),
  userId: z.string(),
  createdAt: z.number(),
});
export type Like = z.infer<typeof likeSchema>;

export const reportReasonSchema = z.enum(['spam', 'harassment', 'sexual', 'violence', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The document `reports/{id}`. It hides the snap `snapId` from its reporter. */
export const reportSchema = z.object({
  reporterId: z.string(),
  reportedId: z.string(),
  /** Null for a report of the person. */
  snapId: z.string().nullable(),
  reason: reportReasonSchema,
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export const pushMessageSchema = z.object({
  senderName: z.string(),
  subject: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['friendRequest', 'friendAccepted']) }),
    z.object({ kind: z.literal('like'), snapId: z.string() }),
  ]),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export function getOtherMemberId(friendship: Friendship, uid: string): string {
  return friendship.requesterId === uid ? friendship.addresseeId : friendship.requesterId;
}

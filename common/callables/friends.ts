import { z } from 'zod';
import { handleSchema } from '../account';
import { documentIdSchema, reportReasonSchema } from '../social';
import { defineCallable, emptyObjectSchema } from './defineCallable';

const userRequestSchema = z.object({ userId: documentIdSchema });

/** `status` is 'accepted' when the owner of `handle` had already sent the caller a request. */
export const sendFriendRequestCallable = defineCallable(
  'sendFriendRequest',
  z.object({ handle: handleSchema }),
  z.object({ status: z.enum(['pending', 'accepted']) }),
);

export const respondToFriendRequestCallable = defineCallable(
  'respondToFriendRequest',
  userRequestSchema.extend({ isAccepted: z.boolean() }),
  emptyObjectSchema,
);

/** Ends a friendship, or cancels a request. */
export const removeFriendCallable = defineCallable(
  'removeFriend',
  userRequestSchema,
  emptyObjectSchema,
);

export const setBlockedCallable = defineCallable(
  'setBlocked',
  userRequestSchema.extend({ isBlocked: z.boolean() }),
  emptyObjectSchema,
);

/** `snapId` names the user's offending snap; null reports the person. */
export const reportUserCallable = defineCallable(
  'reportUser',
  userRequestSchema.extend({ snapId: documentIdSchema.nullable(), reason: reportReasonSchema }),
  emptyObjectSchema,
);

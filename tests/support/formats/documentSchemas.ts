import type { z } from 'zod';
import { accountSchema, ledgerEntrySchema } from '../../../common/account';
import { profileSchema } from '../../../common/profile';
import {
  blockedUserSchema,
  friendshipSchema,
  likeSchema,
  reportSchema,
  sharedSnapSchema,
} from '../../../common/social';

/** The Firestore documents that the app reads, by collection ID. */
export const DOCUMENT_SCHEMAS: Record<string, z.ZodType> = {
  users: accountSchema,
  ledger: ledgerEntrySchema,
  profiles: profileSchema,
  friendships: friendshipSchema,
  blockedUsers: blockedUserSchema,
  snaps: sharedSnapSchema,
  likes: likeSchema,
  reports: reportSchema,
};

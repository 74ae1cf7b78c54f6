import { z } from 'zod';

/** The number of invitations for which one inviter is rewarded. */
export const MAX_INVITE_REWARD_COUNT = 20;

/** Normalises typed input (" k7p x4m " becomes "K7PX4M") and validates the result. */
export const inviteCodeSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{6}$/, 'An invite code has 6 letters and numbers.'));

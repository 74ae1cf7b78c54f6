import { z } from 'zod';
import type { TokenBalance } from './tokens';

/** Increment when the consent sheet's description of the data sent changes. */
export const AI_CONSENT_VERSION = 1;

/** Normalises typed input (" @Mia " becomes "mia") and validates the result. */
export const handleSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').trim().replace(/^@\s*/, '').toLowerCase())
  .pipe(
    z
      .string()
      .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and _.')
      .min(3, 'Use at least 3 characters.')
      .max(20, 'Use at most 20 characters.'),
  );

export const planTierSchema = z.enum(['none', 'trial', 'pro', 'proPlus']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** The document `users/{uid}`. Times are epoch milliseconds. */
export const accountSchema = z.object({
  handle: z.string(),
  inviteCode: z.string(),
  createdAt: z.number(),
  aiConsentVersion: z.number().int().nullable(),
  /** The outside AI service that the consent sheet named; null or absent when it named none. */
  aiConsentRecipient: z.string().nullable().optional(),
  planTier: planTierSchema,
  /** End of the current plan period; null while `planTier` is 'none'. */
  planRenewsAt: z.number().nullable(),
  /**
   * The tier that the storefront will charge for at `planRenewsAt`; null when the plan ends then.
   */
  renewalTier: z.enum(['pro', 'proPlus']).nullable(),
  trialUsed: z.boolean(),
  hasRedeemedInvite: z.boolean(),
  /** True once further invitations reward only the invitee. */
  hasReachedInviteLimit: z.boolean().optional(),
  /** True if the user had a password when they claimed their handle. */
  hadPassword: z.boolean().optional(),
  planTokens: z.number().int(),
  permanentTokens: z.number().int(),
});
export type Account = z.infer<typeof accountSchema>;

/** The document `users/{uid}/ledger/{id}`. */
export const ledgerEntrySchema = z.object({
  kind: z.enum(['plan', 'permanent']),
  delta: z.number().int(),
  reason: z.enum([
    'planGrant',
    'trialGrant',
    'pack',
    'invite',
    'aiSpend',
    'refund',
    'planExpire',
    'purchaseRevoked',
  ]),
  refId: z.string().nullable(),
  createdAt: z.number(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export function hasActivePlan(account: Account, nowMs: number): boolean {
  return account.planTier !== 'none' && (account.planRenewsAt ?? 0) > nowMs;
}

/** The balance at `nowMs`. Plan tokens of an ended period count as 0 before the server expires them. */
export function getSpendableBalance(account: Account, nowMs: number): TokenBalance {
  return {
    planTokens: hasActivePlan(account, nowMs) ? account.planTokens : 0,
    permanentTokens: account.permanentTokens,
  };
}

export function hasAiConsent(account: Account): boolean {
  return account.aiConsentVersion === AI_CONSENT_VERSION;
}

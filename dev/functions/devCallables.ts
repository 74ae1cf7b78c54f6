import { z } from 'zod';
import { planTierSchema } from '../../common/account';
import { defineCallable, emptyObjectSchema } from '../../common/callables/defineCallable';

/** 'real' is the release provider, 'remote' its remote backend at `aiServiceUrl`; the rest are fakes. */
export const aiModeSchema = z.enum(['real', 'succeed', 'fail', 'stall', 'remote']);
export type AiMode = z.infer<typeof aiModeSchema>;

const loopbackUrlSchema = z.string().regex(/^http:\/\/(127\.0\.0\.1|localhost):\d+(\/[\w/]*)?$/);

/** An absent field keeps its value. The token counts are the new balances. */
export const devAccountUpdateSchema = z
  .object({
    aiMode: aiModeSchema,
    aiServiceUrl: loopbackUrlSchema,
    planTier: planTierSchema,
    planTokens: z.number().int().min(0),
    permanentTokens: z.number().int().min(0),
    aiConsentVersion: z.number().int().nullable(),
    trialUsed: z.boolean(),
  })
  .partial();
export type DevAccountUpdate = z.infer<typeof devAccountUpdateSchema>;

export const devUpdateAccountCallable = defineCallable(
  'devUpdateAccount',
  devAccountUpdateSchema,
  emptyObjectSchema,
);

import { z } from 'zod';

export type PaidTier = 'pro' | 'proPlus';

export const planProductIdSchema = z.enum(['pro_monthly', 'pro_plus_monthly']);
export const packProductIdSchema = z.enum(['tokens_100', 'tokens_300', 'tokens_1200']);
/** The product IDs, which are the same in both stores. */
export const productIdSchema = z.union([planProductIdSchema, packProductIdSchema]);

export type PlanProductId = z.infer<typeof planProductIdSchema>;
export type PackProductId = z.infer<typeof packProductIdSchema>;
export type ProductId = z.infer<typeof productIdSchema>;

export const PLAN_TIERS: Record<PlanProductId, PaidTier> = {
  pro_monthly: 'pro',
  pro_plus_monthly: 'proPlus',
};

/** The tokens of one monthly period. */
export const PLAN_TOKEN_COUNTS: Record<PaidTier, number> = { pro: 300, proPlus: 3000 };

export const PACK_TOKEN_COUNTS: Record<PackProductId, number> = {
  tokens_100: 100,
  tokens_300: 300,
  tokens_1200: 1200,
};

export function isPlanProductId(productId: ProductId): productId is PlanProductId {
  return productId in PLAN_TIERS;
}

export function isUpgrade(currentTier: PaidTier, newTier: PaidTier): boolean {
  return PLAN_TOKEN_COUNTS[newTier] > PLAN_TOKEN_COUNTS[currentTier];
}

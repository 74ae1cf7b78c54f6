import { z } from 'zod';
import { planProductIdSchema } from '../../../../common/products';

export const productPurchaseSchema = z.object({
  /** 0 is purchased, 1 cancelled and 2 pending. */
  purchaseState: z.literal([0, 1, 2]),
  consumptionState: z.number(),
  productId: z.string().optional(),
  quantity: z.number().int().positive().default(1),
  /** 0 is a licence tester's free purchase. */
  purchaseType: z.number().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const lineItemSchema = z.object({
  productId: planProductIdSchema,
  expiryTime: z.string().transform(Date.parse).pipe(z.number()).default(0),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: planProductIdSchema }).optional(),
  itemReplacement: z
    .object({ productId: z.string().optional(), replacementMode: z.string().default('') })
    .optional(),
  offerPhase: z
    .object({
      freeTrial: z.object({}).optional(),
      prorationPeriod: z.object({ originalOfferPhaseType: z.string().optional() }).optional(),
    })
    .optional(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  testPurchase: z.object({}).optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(lineItemSchema).min(1),
});

export const voidedPurchasesSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string().optional() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

import { z } from 'zod';
import { planProductIdSchema, productIdSchema } from '../../../../common/products';

export const environmentSchema = z.enum(['Production', 'Sandbox']);
export type AppStoreEnvironment = z.infer<typeof environmentSchema>;

const transactionIdSchema = z.string().regex(/^\d+$/);

export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  productId: productIdSchema,
  transactionId: transactionIdSchema,
  originalTransactionId: transactionIdSchema,
  webOrderLineItemId: z.string().optional(),
  quantity: z.number().int().positive().default(1),
  expiresDate: z.number().optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
});
export type AppStoreTransaction = z.infer<typeof transactionSchema>;

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: planProductIdSchema.optional(),
});

export const transactionReplySchema = z.object({ signedTransactionInfo: z.string() });

const subscriptionStatusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const subscriptionReplySchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

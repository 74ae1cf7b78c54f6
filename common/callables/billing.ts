import { z } from 'zod';
import { inviteCodeSchema } from '../invitations';
import { productIdSchema } from '../products';
import { defineCallable, emptyObjectSchema } from './defineCallable';

const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

export const storefrontNameSchema = z.enum(['appStore', 'googlePlay']);
export type StorefrontName = z.infer<typeof storefrontNameSchema>;

export const receiptSchema = z.object({
  /** The storefront. Released apps and stored purchases use this field name. */
  store: storefrontNameSchema,
  productId: productIdSchema,
  /** An App Store signed transaction (JWS) or a Google Play purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** 'deferred' is granted when the running period ends; 'ended' has expired or was refunded. */
const receiptOutcomeSchema = z.enum(['granted', 'alreadyGranted', 'deferred', 'pending', 'ended']);
export type ReceiptOutcome = z.infer<typeof receiptOutcomeSchema>;

/** Precedes a payment. Rejects with 'storeUnavailable' if the server could not verify its receipt. */
export const preparePurchaseCallable = defineCallable(
  'preparePurchase',
  z.object({ store: storefrontNameSchema }),
  z.object({ accountToken: z.string() }),
);

export const verifyReceiptCallable = defineCallable(
  'verifyReceipt',
  receiptSchema,
  z.object({ outcome: receiptOutcomeSchema }),
);

export const redeemInviteCallable = defineCallable(
  'redeemInvite',
  z.object({ inviteCode: inviteCodeSchema }),
  emptyObjectSchema,
);

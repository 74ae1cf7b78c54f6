import { z } from 'zod';
import { receiptSchema } from '../../common/callables/billing';
import { defineCallable } from '../../common/callables/defineCallable';
import { productIdSchema } from '../../common/products';

/** 'renew' and 'lapse' end the current period now. 'approve' pays for the pending purchases. */
export const storefrontEventSchema = z.enum(['renew', 'cancel', 'lapse', 'refund', 'approve']);
export type StorefrontEvent = z.infer<typeof storefrontEventSchema>;

const fakeStorefrontRequestSchema = z.union([
  z.object({
    action: z.literal('purchase'),
    productId: productIdSchema,
    accountToken: z.string().nullable(),
    isPending: z.boolean(),
    hasFreeTrial: z.boolean(),
  }),
  z.object({ action: z.literal('restore') }),
  z.object({ action: storefrontEventSchema }),
]);
export type FakeStorefrontRequest = z.infer<typeof fakeStorefrontRequestSchema>;

/** The whole fake storefront is one function, because the emulator starts a process for each. */
export const fakeStorefrontCallable = defineCallable(
  'devFakeStorefront',
  fakeStorefrontRequestSchema,
  z.object({ receipts: z.array(receiptSchema) }),
);

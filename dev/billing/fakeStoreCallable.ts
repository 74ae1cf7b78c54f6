import { z } from 'zod';
import { receiptSchema } from '../../common/callables/billing';
import { defineCallable } from '../../common/callables/defineCallable';
import { productIdSchema } from '../../common/products';

/** 'renew' and 'lapse' end the current period now. 'approve' pays for the pending purchases. */
export const storeEventSchema = z.enum(['renew', 'cancel', 'lapse', 'refund', 'approve']);
export type StoreEvent = z.infer<typeof storeEventSchema>;

const fakeStoreRequestSchema = z.union([
  z.object({
    action: z.literal('purchase'),
    productId: productIdSchema,
    accountToken: z.string().nullable(),
    isPending: z.boolean(),
    hasFreeTrial: z.boolean(),
  }),
  z.object({ action: z.literal('restore') }),
  z.object({ action: storeEventSchema }),
]);
export type FakeStoreRequest = z.infer<typeof fakeStoreRequestSchema>;

/** The whole fake store is one function, because the emulator starts a process for each. */
export const fakeStoreCallable = defineCallable(
  'devFakeStore',
  fakeStoreRequestSchema,
  z.object({ receipts: z.array(receiptSchema) }),
);

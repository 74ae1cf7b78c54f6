import type { Receipt } from '../../../common/callables/billing';
import type { ProductId } from '../../../common/products';
import { listFakeProducts } from '../../../dev/billing/fakeProducts';
import type { Billing, PurchaseOptions, PurchaseResult } from '../../../services/BillingServices';

/** A storefront that accepts every payment and redelivers each receipt until it is finished. */
export function createFakeBillingServices() {
  const unfinishedReceipts = new Map<string, Receipt>();
  const listeners = new Set<(receipt: Receipt) => void>();
  let purchaseCount = 0;

  function createReceipt(productId: ProductId) {
    purchaseCount += 1;
    const receipt: Receipt = { store: 'appStore', productId, token: `token-${purchaseCount}` };
    unfinishedReceipts.set(receipt.token, receipt);
    return receipt;
  }

  const billing = {
    getProducts: jest.fn(async ({ isTrialUsed }: { isTrialUsed: boolean }) =>
      listFakeProducts(isTrialUsed),
    ),
    purchase: jest.fn(
      async (id: ProductId, _options: PurchaseOptions): Promise<PurchaseResult> => ({
        status: 'purchased',
        receipt: createReceipt(id),
      }),
    ),
    restore: jest.fn(async (): Promise<Receipt[]> => [...unfinishedReceipts.values()]),
    onUpdate(listener) {
      listeners.add(listener);
      for (const receipt of unfinishedReceipts.values()) listener(receipt);
      return () => void listeners.delete(listener);
    },
    finishPurchase: async ({ token }) => void unfinishedReceipts.delete(token),
    openSubscriptionSettings: jest.fn(async () => undefined),
  } satisfies Billing;

  /** Completes a payment outside `purchase`, as the approval of a pending one does. */
  function deliverPurchase(productId: ProductId) {
    const receipt = createReceipt(productId);
    for (const listener of listeners) listener(receipt);
  }

  return { billing: { ...billing, unfinishedReceipts, deliverPurchase } };
}

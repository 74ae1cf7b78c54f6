import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProductId } from '../../common/products';

/** 'pending' awaits the payment's approval; 'unverified' was paid and awaits the server. */
export type OpenPurchaseStatus = 'pending' | 'unverified';

export interface PurchaseState {
  openPurchases: Partial<Record<ProductId, OpenPurchaseStatus>>;
  /** A product that was granted in the background, until a toast has announced it. */
  unannouncedGrant: ProductId | null;
}

interface PurchaseStore extends StoreApi<PurchaseState> {
  /** The tokens of the receipts that are being verified in the background. */
  queuedReceiptTokens: Set<string>;
  setStatus(productId: ProductId, status: OpenPurchaseStatus | undefined): void;
}

/** Holds nothing durable: the phone's storefront redelivers unfinished purchases at each launch. */
export function createPurchaseStore(): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({ openPurchases: {}, unannouncedGrant: null }));
  return {
    ...store,
    queuedReceiptTokens: new Set(),
    setStatus: (productId, status) =>
      store.setState(({ openPurchases }) => ({
        openPurchases: { ...openPurchases, [productId]: status },
      })),
  };
}

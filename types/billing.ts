import type { StoreName } from '../common/callables/billing';
import type { ProductId } from '../common/products';

export interface StoreProduct {
  id: ProductId;
  store: StoreName;
  /** Formatted by the store, in the user's currency. */
  price: string;
  /** Whether a purchase would start with a free week. */
  hasFreeTrial: boolean;
}

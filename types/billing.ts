import type { StorefrontName } from '../common/callables/billing';
import type { ProductId } from '../common/products';

export interface StorefrontProduct {
  id: ProductId;
  store: StorefrontName;
  /** Formatted by the storefront, in the user's currency. */
  price: string;
  /** Whether a purchase would start with a free week. */
  hasFreeTrial: boolean;
}

import { isPlanProductId, type ProductId } from '../../common/products';
import type { StorefrontProduct } from '../../types/billing';

const PRICES: [ProductId, string][] = [
  ['pro_monthly', '£4.99'],
  ['pro_plus_monthly', '£29.99'],
  ['tokens_100', '£1.99'],
  ['tokens_300', '£5.49'],
  ['tokens_1200', '£17.99'],
];

export function listFakeProducts(isTrialUsed: boolean): StorefrontProduct[] {
  return PRICES.map(([id, price]) => ({
    id,
    store: 'appStore',
    price,
    hasFreeTrial: isPlanProductId(id) && !isTrialUsed,
  }));
}

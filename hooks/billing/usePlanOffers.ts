import { isPlanProductId, PLAN_TIERS, type PaidTier } from '../../common/products';
import type { StorefrontProduct } from '../../types/billing';
import { describeOffer, getSubscribedTier, type PlanOffer } from '../../utils/billing/planTexts';
import { useAccount } from '../useAccount';

interface PlanOffers {
  offers: (PlanOffer & { tier: PaidTier; product: StorefrontProduct })[];
  subscribedTier: PaidTier | null;
}

export function usePlanOffers(products: StorefrontProduct[]): PlanOffers {
  const { account, isPlanActive } = useAccount();
  const offers = products.flatMap((product) => {
    if (!isPlanProductId(product.id)) return [];
    const tier = PLAN_TIERS[product.id];
    return { tier, product, ...describeOffer(account, isPlanActive, tier, product) };
  });
  return { offers, subscribedTier: getSubscribedTier(account, isPlanActive) };
}

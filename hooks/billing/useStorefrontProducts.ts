import { useEffect, useState } from 'react';
import { getErrorCode } from '../../common/errors';
import type { StorefrontProduct } from '../../types/billing';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Returns null while loading, and no products when the storefront is unavailable. */
export function useStorefrontProducts(): StorefrontProduct[] | null {
  const { billing, reportError } = useServices();
  const isTrialUsed = useAccount().account.trialUsed;
  const isOnline = useIsOnline();
  const [products, setProducts] = useState<StorefrontProduct[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void billing
      .getProducts({ isTrialUsed })
      .catch((error: unknown) => {
        if (getErrorCode(error) === 'unknown') reportError(error);
        return [];
      })
      .then((loadedProducts) => {
        if (isCurrent) setProducts(loadedProducts);
      });
    return () => {
      isCurrent = false;
    };
    // isOnline repeats the request after a reconnection.
  }, [billing, reportError, isTrialUsed, isOnline]);

  return products;
}

import { useStorefrontProducts } from './useStorefrontProducts';

/** False once the storefront has reported that it sells nothing. */
export function useIsStorefrontOpen(): boolean {
  return useStorefrontProducts()?.length !== 0;
}

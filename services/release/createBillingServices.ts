import { AppError } from '../../common/errors';
import type { BillingServices } from '../BillingServices';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('storeUnavailable', 'This build has no storefront adapter'));
}

/**
 * Reports the storefront as unavailable. docs/billing.md gives the contract for a storefront
 * adapter.
 */
export function createBillingServices(): BillingServices {
  return {
    billing: {
      getProducts: rejectAsUnavailable,
      purchase: rejectAsUnavailable,
      restore: rejectAsUnavailable,
      onUpdate: () => () => undefined,
      finishPurchase: rejectAsUnavailable,
      openSubscriptionSettings: rejectAsUnavailable,
    },
  };
}

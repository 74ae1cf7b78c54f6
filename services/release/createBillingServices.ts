import { AppError } from '../../common/errors';
import type { BillingServices } from '../BillingServices';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('storeUnavailable', 'This build has no store adapter'));
}

/** Reports the store as unavailable. docs/billing.md gives the contract for a store adapter. */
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

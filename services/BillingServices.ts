import type { Receipt } from '../common/callables/billing';
import type { ProductId } from '../common/products';
import type { StorefrontProduct } from '../types/billing';
import type { Unsubscribe } from '../types/subscription';

export interface PurchaseOptions {
  /** The App Store's `appAccountToken`, or Google Play's `obfuscatedAccountId`. */
  accountToken: string;
  /** The value that `getProducts` reported, and that the user was shown. */
  hasFreeTrial: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' } | { status: 'cancelled' };

/**
 * The phone's storefront. Each promise rejects with 'storeUnavailable' when it cannot be reached.
 */
export interface Billing {
  /** With `isTrialUsed`, a free trial is offered only if the storefront applies it regardless. */
  getProducts(options: { isTrialUsed: boolean }): Promise<StorefrontProduct[]>;
  /**
   * Opens the storefront's payment sheet. Rejects with 'purchaseRefused' for a declined payment.
   */
  purchase(id: ProductId, options: PurchaseOptions): Promise<PurchaseResult>;
  /** Resolves to the running subscriptions and the unfinished purchases. */
  restore(): Promise<Receipt[]>;
  /** Delivers every unfinished purchase, then each one that changes outside `purchase`. */
  onUpdate(listener: (receipt: Receipt) => void): Unsubscribe;
  /** Stops the redelivery of a purchase that the server has processed. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Opens the storefront's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
}

export interface BillingServices {
  billing: Billing;
}

import type { Receipt, StorefrontName } from '../../../common/callables/billing';
import type { PackProductId, PlanProductId, ProductId } from '../../../common/products';

/** Identifies a purchase in requests to its storefront. */
export interface PurchaseReference {
  store: StorefrontName;
  productId: ProductId;
  lookupKey: string;
}

export interface GrantReference extends PurchaseReference {
  /**
   * Unique in the storefront for one pack or one subscription period, and unchanged by a restore.
   */
  grantKey: string;
}

interface PurchaseState extends GrantReference {
  status: 'purchased' | 'pending' | 'revoked';
  /** The value from `preparePurchase`, if the storefront recorded one. */
  accountToken: string | null;
  isAcknowledged: boolean;
}

export interface PackPurchase extends PurchaseState {
  kind: 'pack';
  productId: PackProductId;
  quantity: number;
}

/** The latest period of a subscription. */
export interface PlanPurchase extends PurchaseState {
  kind: 'plan';
  productId: PlanProductId;
  subscriptionKey: string;
  /** The subscription that this one replaced in a plan change. */
  replacedSubscriptionKey: string | null;
  expiresAt: number;
  isTrial: boolean;
  /** The product that the storefront will charge for, or is still trying to charge for. */
  renewalProductId: PlanProductId | null;
}

export type StorefrontPurchase = PackPurchase | PlanPurchase;

/**
 * One storefront. Methods reject with 'invalidReceipt', or 'storeUnavailable' if a retry can
 * succeed.
 */
export interface ReceiptVerifier {
  /** Authenticates `receipt` and resolves to the purchase's current state in the storefront. */
  verifyReceipt(receipt: Receipt): Promise<StorefrontPurchase>;
  fetchPurchase(reference: PurchaseReference): Promise<StorefrontPurchase>;
  /** Confirms the delivery of a purchase whose `isAcknowledged` is false. */
  acknowledgePurchase(purchase: StorefrontPurchase): Promise<void>;
  isRefunded(grant: GrantReference): Promise<boolean>;
  /** Resolves to true if the storefront has taken back its refund of the revoked `grant`. */
  isRefundReversed(grant: GrantReference): Promise<boolean>;
}

/** Rejects with 'storeUnavailable' for a storefront without settings. */
export type ReceiptVerifierLoader = (storefront: StorefrontName) => Promise<ReceiptVerifier>;

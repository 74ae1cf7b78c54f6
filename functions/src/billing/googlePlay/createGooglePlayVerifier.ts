import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { isPlanProductId, type PackProductId } from '../../../../common/products';
import type { Clock } from '../../Clock';
import type {
  PackPurchase,
  PlanPurchase,
  PurchaseReference,
  ReceiptVerifier,
  StorefrontPurchase,
} from '../ReceiptVerifier';
import { requestStorefront } from '../requestStorefront';
import {
  productPurchaseSchema,
  subscriptionPurchaseSchema,
  voidedPurchasesSchema,
  type LineItem,
} from './googlePlaySchemas';

const STATUS_BY_PURCHASE_STATE = ['purchased', 'revoked', 'pending'] as const;
/** The states in which `expiryTime` is the end of a period that was paid for. */
const ENTITLED_STATES = ['ACTIVE', 'CANCELED'];
const RENEWABLE_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'ON_HOLD', 'PAUSED'];
/** The replacement modes that start another product without charging its full price. */
const PRORATED_MODES = ['WITH_TIME_PRORATION', 'CHARGE_PRORATED_PRICE', 'WITHOUT_PRORATION'];
/** The list has a daily quota, so the checks of one scheduled run share one download. */
const VOIDED_LIST_LIFETIME_MS = 4 * 60 * 1000;

interface GooglePlayOptions {
  baseUrl: string;
  packageName: string;
  acceptsTestPurchases: boolean;
  getBearerToken: () => Promise<string>;
  clock: Clock;
}

/** Encodes a token from the app as one path segment. A URL would resolve "." and "..". */
function encodeToken(token: string): string {
  if (/^\.+$/.test(token)) throw new AppError('invalidReceipt', 'token consists of dots');
  return encodeURIComponent(token);
}

function isFreeTrial({ offerPhase }: LineItem): boolean {
  return (
    offerPhase?.freeTrial !== undefined ||
    offerPhase?.prorationPeriod?.originalOfferPhaseType === 'FREE_TRIAL'
  );
}

/** The client chooses the replacement mode, so it could get a period's tokens for a part of the price. */
function isProratedPlanChange({ productId, itemReplacement, offerPhase }: LineItem): boolean {
  if (!itemReplacement || !offerPhase?.prorationPeriod) return false;
  return (
    itemReplacement.productId !== productId &&
    PRORATED_MODES.includes(itemReplacement.replacementMode)
  );
}

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { baseUrl, packageName, acceptsTestPurchases, getBearerToken, clock } = options;
  let voidedList: { keys: Promise<Set<string>>; expiresAt: number } | null = null;

  function requestPath<Reply>(path: string, schema: z.ZodType<Reply>, method?: 'POST') {
    const prefix = `/androidpublisher/v3/applications/${packageName}/purchases`;
    const url = new URL(`${prefix}/${path}`, baseUrl);
    return requestStorefront({ url, method, getBearerToken }, schema);
  }

  function assertAccepted(isTestPurchase: boolean): void {
    if (isTestPurchase && !acceptsTestPurchases) {
      throw new AppError('invalidReceipt', 'acceptsTestPurchases is false');
    }
  }

  async function fetchPack(productId: PackProductId, token: string): Promise<PackPurchase> {
    const path = `products/${productId}/tokens/${encodeToken(token)}`;
    const purchase = await requestPath(path, productPurchaseSchema);
    assertAccepted(purchase.purchaseType === 0);
    if (purchase.productId && purchase.productId !== productId) {
      throw new AppError('invalidReceipt', `productId ${purchase.productId} is not ${productId}`);
    }
    return {
      kind: 'pack',
      store: 'googlePlay',
      productId,
      lookupKey: token,
      // A purchase made with a promo code has no orderId.
      grantKey: token,
      status: STATUS_BY_PURCHASE_STATE[purchase.purchaseState],
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
      isAcknowledged: purchase.consumptionState === 1,
      quantity: purchase.quantity,
    };
  }

  async function fetchPlan(token: string): Promise<PlanPurchase> {
    const path = `subscriptionsv2/tokens/${encodeToken(token)}`;
    const purchase = await requestPath(path, subscriptionPurchaseSchema);
    assertAccepted(purchase.testPurchase !== undefined);
    const state = purchase.subscriptionState;
    // A deferred plan change lists both products; the one that has not started has no expiryTime.
    const [item] = purchase.lineItems.sort((first, second) => second.expiryTime - first.expiryTime);
    const orderId = item.latestSuccessfulOrderId;
    const renewalProductId =
      item.deferredItemReplacement?.productId ??
      (item.autoRenewingPlan?.autoRenewEnabled ? item.productId : null);
    const isEntitled = ENTITLED_STATES.includes(state) && !isProratedPlanChange(item);
    const hasStarted = state !== 'PENDING_PURCHASE_CANCELED';
    return {
      kind: 'plan',
      store: 'googlePlay',
      productId: item.productId,
      lookupKey: token,
      grantKey: orderId ?? token,
      status: state === 'PENDING' ? 'pending' : 'purchased',
      accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      isAcknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      subscriptionKey: token,
      replacedSubscriptionKey: hasStarted ? (purchase.linkedPurchaseToken ?? null) : null,
      expiresAt: orderId && isEntitled ? item.expiryTime : 0,
      isTrial: isFreeTrial(item),
      renewalProductId: RENEWABLE_STATES.includes(state) ? renewalProductId : null,
    };
  }

  function fetchPurchase({ productId, lookupKey }: PurchaseReference): Promise<StorefrontPurchase> {
    return isPlanProductId(productId) ? fetchPlan(lookupKey) : fetchPack(productId, lookupKey);
  }

  /** Lists the purchase tokens and order IDs that were voided in the last 30 days. */
  async function fetchVoidedKeys(): Promise<Set<string>> {
    const keys = new Set<string>();
    const query = new URLSearchParams({ type: '1' });
    for (;;) {
      const page = await requestPath(`voidedpurchases?${query}`, voidedPurchasesSchema);
      for (const { purchaseToken, orderId } of page.voidedPurchases) {
        keys.add(purchaseToken).add(orderId ?? purchaseToken);
      }
      if (!page.tokenPagination?.nextPageToken) return keys;
      query.set('token', page.tokenPagination.nextPageToken);
    }
  }

  return {
    verifyReceipt: ({ store, productId, token }) =>
      fetchPurchase({ store, productId, lookupKey: token }),
    fetchPurchase,
    async acknowledgePurchase({ kind, productId, lookupKey }) {
      const path =
        kind === 'pack'
          ? `products/${productId}/tokens/${encodeToken(lookupKey)}:consume`
          : `subscriptions/${productId}/tokens/${encodeToken(lookupKey)}:acknowledge`;
      await requestPath(path, z.unknown(), 'POST');
    },
    async isRefunded({ grantKey }) {
      const nowMs = clock.getNowMs();
      if (!voidedList || voidedList.expiresAt <= nowMs) {
        voidedList = { keys: fetchVoidedKeys(), expiresAt: nowMs + VOIDED_LIST_LIFETIME_MS };
      }
      return (await voidedList.keys).has(grantKey);
    },
    // The API reports no reversal. A purchase leaves the voided list only because it is 30 days old.
    isRefundReversed: () => Promise.resolve(false),
  };
}

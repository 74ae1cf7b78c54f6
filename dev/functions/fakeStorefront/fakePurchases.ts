import { randomUUID } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { Receipt } from '../../../common/callables/billing';
import {
  isPlanProductId,
  isUpgrade,
  PLAN_TIERS,
  type PlanProductId,
  type ProductId,
} from '../../../common/products';
import { TRIAL_DURATION_MS } from '../../../common/tokens';
import { DAY_MS } from '../../../functions/src/consumeQuota';
import type {
  PlanPurchase,
  StorefrontPurchase,
} from '../../../functions/src/billing/ReceiptVerifier';
import type { ServerContext } from '../../../functions/src/ServerContext';

export const FAKE_PERIOD_MS = 30 * DAY_MS;

/** The document `devPurchases/{lookupKey}`. The emulator's function processes share no memory. */
export type FakePurchase = StorefrontPurchase & { buyerUid: string; createdAt: number };
export type FakeSubscription = FakePurchase & PlanPurchase;

export interface FakeOrder {
  productId: ProductId;
  accountToken?: string | null;
  isPending?: boolean;
  hasFreeTrial?: boolean;
}

export function getFakePurchases({ firestore }: ServerContext): CollectionReference<FakePurchase> {
  return firestore.collection('devPurchases') as CollectionReference<FakePurchase>;
}

/** Lists the purchases of `uid`, newest first. */
export async function listFakePurchases(
  context: ServerContext,
  uid: string,
): Promise<FakePurchase[]> {
  const { docs } = await getFakePurchases(context).where('buyerUid', '==', uid).get();
  return docs
    .map((document) => document.data())
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Finds the running subscription of `uid`. One that an upgrade replaced has ended. */
export async function findFakeSubscription(
  context: ServerContext,
  uid: string,
): Promise<FakeSubscription | undefined> {
  const subscriptions = (await listFakePurchases(context, uid))
    .filter((purchase) => purchase.kind === 'plan')
    .filter(({ status }) => status !== 'pending');
  const replacedKeys = subscriptions.map(({ replacedSubscriptionKey }) => replacedSubscriptionKey);
  return subscriptions.find(
    ({ status, expiresAt, subscriptionKey }) =>
      status === 'purchased' &&
      expiresAt > context.clock.getNowMs() &&
      !replacedKeys.includes(subscriptionKey),
  );
}

export async function saveFakePurchase(
  context: ServerContext,
  purchase: FakePurchase,
): Promise<Receipt> {
  await getFakePurchases(context).doc(purchase.lookupKey).set(purchase);
  return createFakeReceipt(purchase);
}

export function createFakeReceipt({ store, productId, lookupKey }: FakePurchase): Receipt {
  return { store, productId, token: lookupKey };
}

/** Returns the fields of a paid period of `productId` that starts at `nowMs`. */
export function createPaidPeriod(
  productId: PlanProductId,
  nowMs: number,
): Pick<PlanPurchase, 'productId' | 'grantKey' | 'expiresAt' | 'isTrial' | 'renewalProductId'> {
  return {
    productId,
    grantKey: randomUUID(),
    expiresAt: nowMs + FAKE_PERIOD_MS,
    isTrial: false,
    renewalProductId: productId,
  };
}

/** Pays for `order`. As in the App Store, an upgrade starts a period and a downgrade waits for one. */
export async function createFakePurchase(
  context: ServerContext,
  uid: string,
  { productId, accountToken = null, isPending = false, hasFreeTrial = false }: FakeOrder,
): Promise<Receipt> {
  const nowMs = context.clock.getNowMs();
  const key = randomUUID();
  const fields = {
    store: 'appStore',
    lookupKey: key,
    grantKey: key,
    status: isPending ? 'pending' : 'purchased',
    accountToken,
    isAcknowledged: false,
    buyerUid: uid,
    createdAt: nowMs,
  } as const;
  if (!isPlanProductId(productId)) {
    return saveFakePurchase(context, { ...fields, kind: 'pack', productId, quantity: 1 });
  }

  const subscription = await findFakeSubscription(context, uid);
  if (subscription && !isUpgrade(PLAN_TIERS[subscription.productId], PLAN_TIERS[productId])) {
    return saveFakePurchase(context, { ...subscription, renewalProductId: productId });
  }
  const isTrial = hasFreeTrial && !subscription;
  return saveFakePurchase(context, {
    ...fields,
    ...createPaidPeriod(productId, nowMs),
    ...(isTrial && { isTrial, expiresAt: nowMs + TRIAL_DURATION_MS }),
    kind: 'plan',
    subscriptionKey: key,
    replacedSubscriptionKey: subscription?.subscriptionKey ?? null,
  });
}

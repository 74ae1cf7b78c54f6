import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import type { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { isPlanProductId } from '../../../../common/products';
import type { PlanPurchase, ReceiptVerifier, StorefrontPurchase } from '../ReceiptVerifier';
import { requestStorefront } from '../requestStorefront';
import {
  environmentSchema,
  renewalInfoSchema,
  subscriptionReplySchema,
  transactionReplySchema,
  transactionSchema,
  type AppStoreEnvironment,
  type AppStoreTransaction,
} from './appStoreSchemas';
import { verifySignedData } from './verifySignedData';

/** Active, in billing retry and in the grace period. The others are expired and revoked. */
const RENEWABLE_STATUSES = [1, 3, 4];

interface AppStoreOptions {
  bundleId: string;
  /** The SHA-256 of the trusted root certificate, in uppercase hexadecimal. */
  rootFingerprint: string;
  /** The App Store Server API of each accepted environment. */
  baseUrls: Partial<Record<AppStoreEnvironment, string>>;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

function getCommonFields(transaction: AppStoreTransaction) {
  const isRevoked = transaction.revocationDate !== undefined || transaction.isUpgraded;
  return {
    store: 'appStore',
    lookupKey: `${transaction.environment}:${transaction.transactionId}`,
    status: isRevoked ? 'revoked' : 'purchased',
    accountToken: transaction.appAccountToken ?? null,
    // The app finishes an App Store transaction; the server has nothing to acknowledge.
    isAcknowledged: true,
  } as const;
}

export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const { bundleId, rootFingerprint, baseUrls, issuerId, keyId, privateKey } = options;

  const getBearerToken = (): Promise<string> =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  async function requestResource<Reply>(
    resource: 'transactions' | 'subscriptions',
    lookupKey: string,
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const [environment, transactionId] = lookupKey.split(':');
    const baseUrl = baseUrls[environmentSchema.parse(environment)];
    if (!baseUrl) throw new AppError('invalidReceipt', `environment ${environment} is refused`);
    const url = new URL(`/inApps/v1/${resource}/${transactionId}`, baseUrl);
    return requestStorefront({ url, getBearerToken }, replySchema);
  }

  async function verifyTransaction(jws: string): Promise<AppStoreTransaction> {
    const transaction = await verifySignedData(jws, rootFingerprint, transactionSchema);
    if (transaction.bundleId !== bundleId) {
      throw new AppError('invalidReceipt', `bundleId ${transaction.bundleId} is not ${bundleId}`);
    }
    return transaction;
  }

  async function fetchTransaction(lookupKey: string): Promise<AppStoreTransaction> {
    const reply = await requestResource('transactions', lookupKey, transactionReplySchema);
    return verifyTransaction(reply.signedTransactionInfo);
  }

  async function fetchLatestPeriod(knownTransaction: AppStoreTransaction): Promise<PlanPurchase> {
    const { environment, originalTransactionId } = knownTransaction;
    const subscriptionKey = `${environment}:${originalTransactionId}`;
    const reply = await requestResource('subscriptions', subscriptionKey, subscriptionReplySchema);
    const latest = reply.data
      .flatMap((group) => group.lastTransactions)
      .find((entry) => entry.originalTransactionId === originalTransactionId);
    if (!latest) throw new AppError('invalidReceipt', `${subscriptionKey} has no status`);

    const transaction = await verifyTransaction(latest.signedTransactionInfo);
    const { productId, webOrderLineItemId, expiresDate } = transaction;
    if (!isPlanProductId(productId) || !webOrderLineItemId || !expiresDate) {
      throw new AppError('invalidReceipt', `${subscriptionKey} is not a plan's subscription`);
    }
    const { autoRenewStatus, autoRenewProductId = productId } = await verifySignedData(
      latest.signedRenewalInfo,
      rootFingerprint,
      renewalInfoSchema,
    );
    const isRenewing = autoRenewStatus === 1 && RENEWABLE_STATUSES.includes(latest.status);
    return {
      ...getCommonFields(transaction),
      kind: 'plan',
      productId,
      // A restore changes a period's transactionId, but not its webOrderLineItemId.
      grantKey: `${environment}:period:${webOrderLineItemId}`,
      subscriptionKey,
      replacedSubscriptionKey: null,
      expiresAt: expiresDate,
      isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
      renewalProductId: isRenewing ? autoRenewProductId : null,
    };
  }

  async function fetchPurchase({ lookupKey }: { lookupKey: string }): Promise<StorefrontPurchase> {
    const transaction = await fetchTransaction(lookupKey);
    const { productId, quantity } = transaction;
    if (isPlanProductId(productId)) return fetchLatestPeriod(transaction);
    const commonFields = getCommonFields(transaction);
    return { ...commonFields, kind: 'pack', productId, quantity, grantKey: commonFields.lookupKey };
  }

  return {
    // A transaction signed before a refund or a renewal still verifies, so the storefront is asked
    // too.
    verifyReceipt: async ({ token }) =>
      fetchPurchase(getCommonFields(await verifyTransaction(token))),
    fetchPurchase,
    acknowledgePurchase: () => Promise.resolve(),
    async isRefunded({ lookupKey }) {
      const { revocationDate, isUpgraded } = await fetchTransaction(lookupKey);
      return revocationDate !== undefined && !isUpgraded;
    },
    isRefundReversed: async ({ lookupKey }) =>
      (await fetchTransaction(lookupKey)).revocationDate === undefined,
  };
}

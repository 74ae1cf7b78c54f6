import { AppError } from '../../../common/errors';
import type { ReceiptVerifier } from '../../../functions/src/billing/ReceiptVerifier';
import type { ServerContext } from '../../../functions/src/ServerContext';
import { getFakePurchases, type FakePurchase } from './fakePurchases';

/** Accepts the receipts of the fake store, whose token is the ID of a `devPurchases` document. */
export function createFakeVerifier(context: ServerContext): ReceiptVerifier {
  async function readPurchase(lookupKey: string): Promise<FakePurchase> {
    const matches = await getFakePurchases(context).where('lookupKey', '==', lookupKey).get();
    if (matches.empty) throw new AppError('invalidReceipt', `lookupKey ${lookupKey} is unknown`);
    return matches.docs[0].data();
  }

  return {
    verifyReceipt: ({ token }) => readPurchase(token),
    fetchPurchase: ({ lookupKey }) => readPurchase(lookupKey),
    async acknowledgePurchase({ lookupKey }) {
      await getFakePurchases(context).doc(lookupKey).update({ isAcknowledged: true });
    },
    async isRefunded({ lookupKey, grantKey }) {
      const purchase = await readPurchase(lookupKey);
      return purchase.status === 'revoked' && purchase.grantKey === grantKey;
    },
    async isRefundReversed({ lookupKey, grantKey }) {
      const purchase = await readPurchase(lookupKey);
      return purchase.status === 'purchased' && purchase.grantKey === grantKey;
    },
  };
}

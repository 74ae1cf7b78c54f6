import type { Receipt } from '../../../common/callables/billing';
import type { PlanProductId, ProductId } from '../../../common/products';
import { createFakeVerifier } from '../../../dev/functions/fakeStorefront/createFakeVerifier';
import {
  createFakePurchase,
  createPaidPeriod,
  getFakePurchases,
  type FakeOrder,
} from '../../../dev/functions/fakeStorefront/fakePurchases';
import { checkDuePlans } from '../../../functions/src/billing/checkDuePlans';
import { revokeRefundedPurchases } from '../../../functions/src/billing/revokeRefundedPurchases';
import { verifyReceipt } from '../../../functions/src/billing/verifyReceipt';
import { createTestContext } from '../server/testContext';

/** The fake store and the billing functions, in an emulator project of their own. */
export function createTestStorefront() {
  const context = createTestContext();
  const verifier = createFakeVerifier(context);
  const loadVerifier = async () => verifier;

  const verifyWithFakeVerifier = (uid: string, receipt: Receipt) =>
    verifyReceipt(context, loadVerifier, uid, receipt);
  /** Pays without telling the server. */
  const createPurchase = (uid: string, productId: ProductId, order: Partial<FakeOrder> = {}) =>
    createFakePurchase(context, uid, { productId, ...order });
  const updatePurchase = ({ token }: Receipt, fields: object) =>
    getFakePurchases(context).doc(token).update(fields);

  return {
    context,
    verifier,
    verifyReceipt: verifyWithFakeVerifier,
    createPurchase,
    updatePurchase,
    async buyProduct(uid: string, productId: ProductId, order?: Partial<FakeOrder>) {
      const receipt = await createPurchase(uid, productId, order);
      await verifyWithFakeVerifier(uid, receipt);
      return receipt;
    },
    /** Charges for a period that starts now, without telling the server. */
    renewSubscription: (receipt: Receipt, productId: PlanProductId = 'pro_monthly') =>
      updatePurchase(receipt, createPaidPeriod(productId, context.clock.getNowMs())),
    checkPlans: () => checkDuePlans(context, loadVerifier),
    checkRefunds: () => revokeRefundedPurchases(context, loadVerifier),
  };
}

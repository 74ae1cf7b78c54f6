import { preparePurchaseCallable, type ReceiptOutcome } from '../../common/callables/billing';
import type { StorefrontProduct } from '../../types/billing';
import { assertOnline } from '../connection';
import type { UserSession } from '../UserSession';
import { createPurchaseStore } from './purchaseStore';
import {
  isRetryable,
  verifyInBackground,
  verifyPurchase,
  type GrantListener,
} from './verifyPurchase';

/** After 'unverified' the verification continues in the background and calls `onGranted`. */
export async function buyProduct(
  session: UserSession,
  { id, store, hasFreeTrial }: StorefrontProduct,
  onGranted: GrantListener,
): Promise<ReceiptOutcome | 'cancelled' | 'unverified'> {
  const { billing, functions } = session.services;
  assertOnline(session.services);
  const { accountToken } = await functions.callFunction(preparePurchaseCallable, { store });
  const result = await billing.purchase(id, { accountToken, hasFreeTrial });
  if (result.status === 'pending') session.getStore(createPurchaseStore).setStatus(id, 'pending');
  if (result.status !== 'purchased') return result.status;
  try {
    return await verifyPurchase(session, result.receipt);
  } catch (error) {
    if (!isRetryable(error)) throw error;
    void verifyInBackground(session, result.receipt, onGranted);
    return 'unverified';
  }
}

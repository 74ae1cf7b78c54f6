import {
  verifyReceiptCallable,
  type Receipt,
  type ReceiptOutcome,
} from '../../common/callables/billing';
import { getErrorCode } from '../../common/errors';
import type { ProductId } from '../../common/products';
import type { Unsubscribe } from '../../types/subscription';
import { isOutcomeUnknown, waitBeforeRetry } from '../connection';
import type { UserSession } from '../UserSession';
import { createPurchaseStore } from './purchaseStore';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

export type GrantListener = (productId: ProductId) => void;

export function isRetryable(error: unknown): boolean {
  return isOutcomeUnknown(error) || getErrorCode(error) === 'storeUnavailable';
}

/** Sends `receipt` to the server. The purchase is finished only once the server has processed it. */
export async function verifyPurchase(
  session: UserSession,
  receipt: Receipt,
): Promise<ReceiptOutcome> {
  const { billing, functions, reportError } = session.services;
  const store = session.getStore(createPurchaseStore);
  try {
    const { outcome } = await functions.callFunction(verifyReceiptCallable, receipt);
    store.setStatus(receipt.productId, outcome === 'pending' ? 'pending' : undefined);
    if (outcome !== 'pending') await billing.finishPurchase(receipt).catch(reportError);
    return outcome;
  } catch (error) {
    store.setStatus(receipt.productId, isRetryable(error) ? 'unverified' : undefined);
    throw error;
  }
}

/** Verifies `receipt`, with exponential backoff, until the server decides or the session ends. */
export async function verifyInBackground(
  session: UserSession,
  receipt: Receipt,
  onGranted: GrantListener,
): Promise<void> {
  const { queuedReceiptTokens } = session.getStore(createPurchaseStore);
  if (queuedReceiptTokens.has(receipt.token)) return;
  queuedReceiptTokens.add(receipt.token);
  let delayMs = FIRST_RETRY_DELAY_MS;
  while (!session.hasEnded()) {
    try {
      if ((await verifyPurchase(session, receipt)) === 'granted') onGranted(receipt.productId);
      break;
    } catch (error) {
      // A refused receipt stays unfinished: another account on this phone may own it.
      if (!isRetryable(error)) break;
      await waitBeforeRetry(session, delayMs);
      delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    }
  }
  queuedReceiptTokens.delete(receipt.token);
}

/** Verifies the purchases that an earlier launch left unfinished, and those that arrive later. */
export function watchPurchases(session: UserSession, onGranted: GrantListener): Unsubscribe {
  return session.services.billing.onUpdate(
    (receipt) => void verifyInBackground(session, receipt, onGranted),
  );
}

import type { Receipt, ReceiptOutcome } from '../../../common/callables/billing';
import { readAccount, runAccountTransaction } from '../accounts/lockAccount';
import { logError } from '../logError';
import type { ServerContext } from '../ServerContext';
import { findBuyerUid } from './accountTokens';
import { applySubscription } from './applySubscription';
import { grantPack } from './grantPack';
import { assertOwner } from './grants';
import type { ReceiptVerifier, ReceiptVerifierLoader, StorefrontPurchase } from './ReceiptVerifier';

/** A failure is only logged: the grant stands, and the scheduled job acknowledges it again. */
export async function acknowledgePurchase(
  verifier: ReceiptVerifier,
  purchase: StorefrontPurchase,
): Promise<void> {
  if (purchase.isAcknowledged) return;
  await verifier
    .acknowledgePurchase(purchase)
    .catch((error) => logError(`Acknowledgement of ${purchase.productId} failed`, error));
}

/** Grants `purchase` to `uid` at most once. Purchases, restores and polling all end here. */
export async function applyPurchase(
  context: ServerContext,
  verifier: ReceiptVerifier,
  purchase: StorefrontPurchase,
  { uid, buyerUid }: { uid: string; buyerUid: string | null },
): Promise<ReceiptOutcome> {
  assertOwner(uid, buyerUid);
  if (purchase.status === 'pending') return 'pending';
  const outcome = await runAccountTransaction(context, uid, (account) =>
    purchase.kind === 'pack'
      ? grantPack(context.firestore, account, purchase)
      : applySubscription(context.firestore, account, purchase, buyerUid),
  );
  if (outcome !== 'ended') await acknowledgePurchase(verifier, purchase);
  return outcome;
}

export async function verifyReceipt(
  context: ServerContext,
  loadReceiptVerifier: ReceiptVerifierLoader,
  uid: string,
  receipt: Receipt,
): Promise<ReceiptOutcome> {
  await readAccount(context, uid);
  const verifier = await loadReceiptVerifier(receipt.store);
  const purchase = await verifier.verifyReceipt(receipt);
  const buyerUid = await findBuyerUid(context, purchase.accountToken);
  return applyPurchase(context, verifier, purchase, { uid, buyerUid });
}

import type { Firestore } from 'firebase-admin/firestore';
import type { ReceiptOutcome } from '../../../common/callables/billing';
import { PACK_TOKEN_COUNTS } from '../../../common/products';
import type { LockedAccount } from '../accounts/lockAccount';
import { appendLedgerEntries } from '../tokens/ledger';
import { lockGrant, writeGrant } from './grants';
import type { PackPurchase } from './ReceiptVerifier';

export async function grantPack(
  firestore: Firestore,
  account: LockedAccount,
  purchase: PackPurchase,
): Promise<ReceiptOutcome> {
  const grant = await lockGrant(firestore, account, purchase);
  if (purchase.status === 'revoked') return 'ended';
  if (grant.exists) return 'alreadyGranted';

  const tokenCount = PACK_TOKEN_COUNTS[purchase.productId] * purchase.quantity;
  writeGrant(account, grant, purchase, { tokenCount, period: null });
  appendLedgerEntries(account, [
    { kind: 'permanent', delta: tokenCount, reason: 'pack', refId: grant.id },
  ]);
  return 'granted';
}

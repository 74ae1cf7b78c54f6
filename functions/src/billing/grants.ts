import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { AppError } from '../../../common/errors';
import type { LockedAccount } from '../accounts/lockAccount';
import { createDocumentId, getGrants, type GrantRecord } from './billingDocuments';
import { getRefundCheckTime } from './checkSchedule';
import type { StorefrontPurchase } from './ReceiptVerifier';

/** Throws 'receiptOwnedByOtherAccount' if `ownerUid` is set and differs from `uid`. */
export function assertOwner(uid: string, ownerUid: string | null | undefined): void {
  if (ownerUid && ownerUid !== uid) {
    throw new AppError('receiptOwnedByOtherAccount', `The purchase does not belong to uid ${uid}`);
  }
}

/** Reads the grant of `purchase`, which need not exist, in the transaction of `account`. */
export async function lockGrant(
  firestore: Firestore,
  account: LockedAccount,
  { store, grantKey }: StorefrontPurchase,
): Promise<DocumentSnapshot<GrantRecord>> {
  const grant = await account.transaction.get(
    getGrants(firestore).doc(createDocumentId(store, grantKey)),
  );
  assertOwner(account.reference.id, grant.data()?.uid);
  return grant;
}

export function writeGrant(
  { transaction, reference, nowMs }: LockedAccount,
  grant: DocumentSnapshot<GrantRecord>,
  { store, productId, lookupKey, grantKey }: StorefrontPurchase,
  { tokenCount, period }: Pick<GrantRecord, 'tokenCount' | 'period'>,
): void {
  transaction.set(grant.ref, {
    uid: reference.id,
    store,
    productId,
    lookupKey,
    grantKey,
    tokenCount,
    period,
    grantedAt: nowMs,
    revokedAt: null,
    refundCheckAt: getRefundCheckTime({ grantedAt: nowMs, revokedAt: null, period }, nowMs),
  });
}

import { randomUUID } from 'node:crypto';
import { runAccountTransaction } from '../accounts/lockAccount';
import type { ServerContext } from '../ServerContext';
import { getBillingAccounts } from './billingDocuments';

/** Resolves to the UUID that binds storefront purchases to `uid`, creating it on first use. */
export function issueAccountToken(context: ServerContext, uid: string): Promise<string> {
  const reference = getBillingAccounts(context.firestore).doc(uid);
  return runAccountTransaction(context, uid, async ({ transaction }) => {
    const accountToken = (await transaction.get(reference)).data()?.accountToken ?? randomUUID();
    transaction.set(reference, { accountToken }, { merge: true });
    return accountToken;
  });
}

/** Resolves to the uid that `accountToken` was issued to, or null if no account has it. */
export async function findBuyerUid(
  { firestore }: ServerContext,
  accountToken: string | null,
): Promise<string | null> {
  if (!accountToken) return null;
  const buyers = await getBillingAccounts(firestore)
    .where('accountToken', '==', accountToken.toLowerCase())
    .limit(1)
    .get();
  return buyers.docs.at(0)?.id ?? null;
}

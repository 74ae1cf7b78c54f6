import { createHmac } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../ServerContext';
import { requireAuthUser } from './authUsers';
import type { AccountHistory } from './createAccount';

/** The documents `identityHashes/{hash}`, one for the email address and one per OAuth subject. */
function getHashReferences(
  firestore: Firestore,
  hashKey: string,
  { email, providerData }: UserRecord,
): DocumentReference<Partial<AccountHistory>>[] {
  const identities = providerData
    .filter(({ providerId }) => providerId !== 'password')
    .map(({ providerId, uid }) => `${providerId}:${uid}`);
  if (email) identities.push(`email:${email.toLowerCase()}`);
  return identities.map((identity) => {
    const hash = createHmac('sha256', hashKey).update(identity).digest('hex');
    return firestore.collection('identityHashes').doc(hash);
  });
}

/** Records the rewards that `user` has had. A user who had none leaves no document. */
export function writeIdentityHistory(
  firestore: Firestore,
  transaction: Transaction,
  hashKey: string,
  user: UserRecord,
  { trialUsed, hasRedeemedInvite }: AccountHistory,
): void {
  if (!trialUsed && !hasRedeemedInvite) return;
  const usedRewards = {
    ...(trialUsed && { trialUsed }),
    ...(hasRedeemedInvite && { hasRedeemedInvite }),
  };
  for (const reference of getHashReferences(firestore, hashKey, user)) {
    transaction.set(reference, usedRewards, { merge: true });
  }
}

/** Resolves to the rewards that deleted accounts with a sign-in identity of `uid` have had. */
export async function readIdentityHistory(
  context: ServerContext,
  hashKey: string,
  uid: string,
): Promise<AccountHistory> {
  const user = await requireAuthUser(context, uid);
  const references = getHashReferences(context.firestore, hashKey, user);
  const snapshots = await Promise.all(references.map((reference) => reference.get()));
  return {
    trialUsed: snapshots.some((snapshot) => snapshot.data()?.trialUsed),
    hasRedeemedInvite: snapshots.some((snapshot) => snapshot.data()?.hasRedeemedInvite),
  };
}
